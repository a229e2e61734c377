// A problem that the person running a command can fix. The command line prints
// its message as one line, without a stack.
export class OperatorError extends Error {}
