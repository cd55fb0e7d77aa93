// The app's forms import this module too, so it has no server dependency.
import { string } from 'yup';

export const MAX_MEMBER_COUNT = 12;
const MAX_CIRCLE_NAME_LENGTH = 40;
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_HOURS = 48;

export const circleNameSchema = string()
  .trim()
  .required('Enter a name for the circle.')
  .max(MAX_CIRCLE_NAME_LENGTH, `Use at most ${MAX_CIRCLE_NAME_LENGTH} characters.`);

/** Accepts lower case, spaces and hyphens, and casts to the stored form. */
export const inviteCodeSchema = string()
  .transform((value) =>
    typeof value === 'string' ? value.replace(/[\s-]/g, '').toUpperCase() : value,
  )
  .required('Enter the invite code.')
  .matches(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `A code has ${INVITE_CODE_LENGTH} letters and digits.`,
  );

export const documentIdSchema = string().matches(/^[\w-]{1,128}$/);
