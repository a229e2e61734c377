import { SAMPLE_PASSWORD } from '../../server/demo/accounts.js';
import { signIn } from '../support/steps.js';
import { photographing, typing } from './moves.js';
import { dialog, screen, state, stop } from './walk.js';

export const signedOut = [
  { ...state('Sign-in', [], 'Forgot password?'), route: 'SignIn' },
  screen('ForgotPassword', 'Forgot password', 'Forgot password?', 'Send link'),
  dialog('Server address', /Change$/, 'Your warehouse tells you this.'),
  state(
    'Wrong password',
    [typing({ Email: 'nobody@example.com', Password: 'wrong' }), 'Sign in'],
    'Email or password is incorrect',
  ),
];

export const signInAs = (phone, { email }) =>
  signIn(phone, { email, password: SAMPLE_PASSWORD });

export const documents = [
  stop('Document viewer', 'Page 1', 'Added by', {
    route: 'Viewer',
    leave: 'Close',
  }),
  stop('Page review', photographing('Add photo'), 'Page 1 of 1', {
    route: 'AddPages',
    makesContent: true,
    leave: ['Remove', 'Back'],
  }),
];

export const account = [
  screen(
    'ChangePassword',
    'Change password',
    'Change password',
    'Current password',
  ),
  dialog('Sign out', 'Sign out', 'Sign out?'),
];
