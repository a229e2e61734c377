import { changedMeanwhile } from './general.js';
import { Refusal } from './refusal.js';

export const notFailed = current =>
  changedMeanwhile(
    current.state === 'Sent'
      ? 'This email has been sent.'
      : 'This email is waiting to be sent.',
    current,
  );

export const noRecipient = () =>
  new Refusal(
    422,
    'no_recipient',
    'The receipt has no known owner to write to.',
  );
