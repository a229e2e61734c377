import { object } from 'yup';
import { MAX_EMAIL_LENGTH } from '../limits.js';
import { email, newPassword, password, text } from './fields.js';

export const signInSchema = object({
  email: text(MAX_EMAIL_LENGTH).lowercase().required('Enter your email.'),
  password: password().required('Enter your password.'),
});

export const refreshSchema = object({
  refreshToken: text().required('Send the refresh token.'),
});

export const forgotPasswordSchema = object({
  email: email().required('Enter your email.'),
});

const chosenPassword = () => newPassword().required('Enter a new password.');

export const changePasswordSchema = object({
  currentPassword: password().required('Enter your current password.'),
  newPassword: chosenPassword(),
});

export const resetLinkSchema = object({ token: text() });

export const resetPasswordSchema = resetLinkSchema.shape({
  newPassword: chosenPassword(),
});
