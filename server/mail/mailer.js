import { createTransport } from 'nodemailer';
import { FinalFailure } from '../jobs/runner.js';
import { layOut } from './layout.js';

// Nodemailer's own are minutes long, and would hold up every later email.
const TIMEOUTS_MS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

// Staff read this on the movement.
const reasonFor = ({ response, message, code }) =>
  response
    ? `The mail server refused it: ${response}`
    : `It did not reach the mail server: ${message || code}`;

// Answers `sendMail(to, letter)`; layout.js says what a letter holds.
export function createMailer({ smtpUrl, mailFrom }) {
  const transport =
    smtpUrl && createTransport({ ...TIMEOUTS_MS, url: smtpUrl });
  return async (to, letter) => {
    if (!transport) {
      throw new FinalFailure('No SMTP server is configured. Set SMTP_URL.');
    }
    await transport
      .sendMail({ from: mailFrom, to, ...layOut(letter) })
      .catch(error => {
        throw new Error(reasonFor(error), { cause: error });
      });
  };
}
