export const MAX_BODY_KB = 256;
export const MAX_TEXT_LENGTH = 20_000;
// For an array whose schema sets no limit of its own.
export const MAX_ARRAY_LENGTH = 500;
export const MAX_KEY_LENGTH = 200;
export const MAX_UPLOAD_FIELDS = 20;

// PDFs to draw and pictures to read, waiting for their one thread.
export const MAX_WAITING_TASKS = 50;
// Long enough for a full-size picture over a poor mobile connection.
export const REQUEST_TIMEOUT_MS = 10 * 60_000;
