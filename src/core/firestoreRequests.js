import { runTransaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { ConnectionError } from './ConnectionError.js';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

/** Rejects with a ConnectionError after `timeoutMs`, and for every SDK failure but a refusal. */
export async function awaitResponse(request, timeoutMs) {
  try {
    const timeoutError = new ConnectionError(`No response in timeoutMs ${timeoutMs}`);
    return await pTimeout(request, timeoutMs, timeoutError);
  } catch (error) {
    if (!error.code || REFUSAL_CODES.includes(error.code)) throw error;
    throw new ConnectionError(`Request failed with code ${error.code}`, { cause: error });
  }
}

/** A transaction fails offline, whereas a plain write stays queued and commits at a later time. */
export function commitTransaction(firestore, runOperations, timeoutMs) {
  return awaitResponse(runTransaction(firestore, runOperations, TRANSACTION_OPTIONS), timeoutMs);
}
