import {
  changePasswordSchema,
  forgotPasswordSchema,
  refreshSchema,
  signInSchema,
} from '../../../rules/schemas/auth.js';
import { resource } from '../../http/resource.js';
import {
  changePassword,
  checkCredentials,
  checkCurrentPassword,
  signIn,
} from './operations.js';
import { resetPage } from './reset-page.js';
import { requestReset, RESET_JOB, resetWorker } from './reset.js';
import { endSession, refreshSession } from './sessions.js';
import { createThrottles } from './throttles.js';

const routes = resource('Sign-in', {
  'POST /auth/login': {
    access: 'public',
    summary: 'Sign in with email and password',
    input: signInSchema,
    answer: 'Session',
    prepare: checkCredentials,
    run: signIn,
  },
  'POST /auth/refresh': {
    access: 'public',
    summary: 'Get a new access token',
    input: refreshSchema,
    answer: 'Session',
    run: refreshSession,
  },
  'POST /auth/logout': {
    access: 'public',
    summary: 'End the session of a refresh token',
    input: refreshSchema,
    status: 204,
    run: endSession,
  },
  'POST /auth/forgot': {
    access: 'public',
    summary: 'Email a reset link; the answer is the same for an unknown email',
    input: forgotPasswordSchema,
    status: 204,
    transaction: false,
    run: requestReset,
  },
  'POST /auth/password': {
    access: 'signedIn',
    summary: 'Change your password and end your other sessions',
    input: changePasswordSchema,
    status: 204,
    prepare: checkCurrentPassword,
    run: changePassword,
  },
});

export default async function auth(app) {
  app.decorate('throttles', createThrottles(app));
  app.jobs.add(RESET_JOB, resetWorker(app));
  await app.register(routes);
  await app.register(resetPage);
}
