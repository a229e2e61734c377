import formbody from '@fastify/formbody';
import { MIN_PASSWORD_LENGTH } from '../../../rules/limits.js';
import {
  resetLinkSchema,
  resetPasswordSchema,
} from '../../../rules/schemas/auth.js';
import { html } from '../../html.js';
import { explain } from '../../http/errors.js';
import { resource } from '../../http/resource.js';
import { checkReset, holderOfLink, resetPassword } from './reset.js';

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

function page(reply, title, content) {
  reply.headers(HEADERS);
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>${title} · Cargo Tracker</title>
      <style>
        main {
          max-width: 22rem;
          margin: 12vh auto;
          padding: 0 1rem;
          font:
            1rem/1.5 system-ui,
            sans-serif;
        }
        input,
        button {
          box-sizing: border-box;
          width: 100%;
          min-height: 3rem;
          margin-top: 0.5rem;
          padding: 0 0.75rem;
          font: inherit;
        }
      </style>
      <main>
        <p>Cargo Tracker</p>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`.toString();
}

const formPage = (reply, token, problem) =>
  page(
    reply,
    'Choose a new password',
    html`<form method="post" action="reset">
      <input type="hidden" name="token" value="${token}" />
      <label>
        New password, at least ${MIN_PASSWORD_LENGTH} characters
        <input
          type="password"
          name="newPassword"
          autocomplete="new-password"
          minlength="${MIN_PASSWORD_LENGTH}"
          required
        />
      </label>
      <p role="alert"><strong>${problem}</strong></p>
      <button>Save password</button>
    </form>`,
  );

async function showForm(db, nobody, { token }, { reply }) {
  await holderOfLink(db, token);
  return formPage(reply, token);
}

async function submitForm(trx, nobody, input, { reply }) {
  await resetPassword(trx, input);
  return page(
    reply,
    'Password changed',
    html`<p>Go back to the app and sign in with your new password.</p>`,
  );
}

async function showRefusal(error, request, reply) {
  const { message, fields } = await explain(error, request, reply);
  return fields?.newPassword
    ? formPage(reply, request.body?.token, fields.newPassword)
    : page(reply, 'Password not changed', html`<p>${message}</p>`);
}

const routes = resource('Sign-in', {
  'GET /auth/reset': {
    access: 'public',
    summary: 'The page that a reset link opens (HTML)',
    input: resetLinkSchema,
    answer: 'text/html',
    run: showForm,
  },
  'POST /auth/reset': {
    access: 'public',
    summary:
      "That page's form: sets the password and ends every session (HTML)",
    input: resetPasswordSchema,
    answer: 'text/html',
    prepare: checkReset,
    run: submitForm,
  },
});

export async function resetPage(app) {
  app.setErrorHandler(showRefusal);
  await app.register(formbody);
  await app.register(routes);
}
