import { fieldRefusal, Refusal } from './refusal.js';

export const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'Email or password is incorrect');

export const sessionEnded = () =>
  new Refusal(401, 'session_ended', 'Your session has ended. Sign in again.');

// Not a 401, which the app would take for an expired session.
export const wrongCurrentPassword = () =>
  fieldRefusal(
    'wrong_password',
    'currentPassword',
    'That is not your current password.',
  );

export const resetLinkSpent = () =>
  new Refusal(
    422,
    'reset_link_spent',
    'This link has expired or was already used. Ask for a new one on the sign-in screen.',
  );

export const emailTaken = () =>
  fieldRefusal(
    'email_taken',
    'email',
    'Another account already uses this email.',
  );

export const codeTaken = () =>
  fieldRefusal('code_taken', 'code', 'Another agent already has this code.');

export const builtInAgent = () =>
  new Refusal(
    422,
    'built_in_agent',
    'The UNKNOWN agent is built in and cannot be changed.',
  );

export const lastAdmin = () =>
  new Refusal(
    422,
    'last_admin',
    'This is the last active administrator. Add another one first.',
  );

export const agentNotOnFile = () =>
  fieldRefusal(
    'agent_not_on_file',
    'agentId',
    'That agent is not on file. Choose another.',
  );
