import { HttpsError, onCall } from 'firebase-functions/https';
import { ValidationError } from 'yup';
import { firestore } from './admin.js';

/** Returns an HttpsError whose `details.reason` lets the app choose a message for the user. */
export function createRefusal(code, reason, message) {
  return new HttpsError(code, message, { reason });
}

function validateData(schema, data) {
  try {
    return schema.validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) throw new HttpsError('invalid-argument', error.message);
    throw error;
  }
}

/**
 * Defines a callable function for signed-in users whose account has not been deleted.
 * `handleRequest` receives `{ userId, data }`, with `data` validated by the yup `schema`.
 */
export function defineUserFunction(schema, handleRequest) {
  return onCall(async (request) => {
    const userId = request.auth?.uid;
    if (!userId || (await firestore.doc(`deletedUsers/${userId}`).get()).exists) {
      throw new HttpsError('unauthenticated', 'request.auth must identify an existing user');
    }
    return handleRequest({ userId, data: validateData(schema, request.data) });
  });
}
