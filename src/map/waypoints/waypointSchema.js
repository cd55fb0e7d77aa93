import { object, string, ValidationError } from 'yup';
import { MAX_NOTE_LENGTH, nameSchema } from '../../tracks/recordSchema.js';

export const WAYPOINT_SCHEMA = object({
  name: nameSchema,
  note: string().trim().max(MAX_NOTE_LENGTH, 'Use at most 2,000 characters.'),
});

export function describeSaveFailure(error) {
  return error instanceof ValidationError
    ? error.message
    : 'The waypoint could not be saved. Free some space on this phone and try again.';
}
