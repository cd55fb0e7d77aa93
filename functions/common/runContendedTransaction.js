import { GrpcStatus } from 'firebase-admin/firestore';
import { firestore } from './admin.js';

const MAX_RESTART_COUNT = 5;

const isClosedTransactionError = ({ code, message }) =>
  code === GrpcStatus.INVALID_ARGUMENT && /transaction is invalid or closed/i.test(message);

/**
 * Runs a transaction that competes for locks. The SDK retries one that is aborted at its commit,
 * but not one that is closed between two reads. That one has written nothing, so it starts again.
 */
export async function runContendedTransaction(runOperations, options) {
  for (let restartCount = 0; ; restartCount += 1) {
    try {
      return await firestore.runTransaction(runOperations, options);
    } catch (error) {
      if (restartCount === MAX_RESTART_COUNT || !isClosedTransactionError(error)) throw error;
    }
  }
}
