import { TimeoutError } from 'p-timeout';

/** `code` is 'unavailable' or 'not-found', with the meanings that Firestore gives them. */
export function createRequestError(code, message) {
  return Object.assign(new Error(message), { code });
}

export function isUnreachable(error) {
  return error instanceof TimeoutError || ['unavailable', 'deadline-exceeded'].includes(error.code);
}
