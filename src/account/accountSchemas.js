import { object, string } from 'yup';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;

const displayName = string()
  .trim()
  .required('Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`);
const email = string()
  .trim()
  .required('Enter your email address.')
  .email('Enter an email address like name@example.com.');
const password = string().required('Enter your password.');
const newPassword = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({ email, password });
export const createAccountSchema = object({ displayName, email, password: newPassword });
export const resetPasswordSchema = object({ email });
export const profileSchema = object({ displayName });
export const deleteAccountSchema = object({ password });
