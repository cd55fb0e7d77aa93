import { runTransaction } from 'firebase/firestore';
import { collection, doc, getDoc, getDocs, getFirestore, query } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { ConnectionError } from './ConnectionError.js';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

/** Rejects with a ConnectionError after `timeoutMs`, and for every SDK failure but a refusal. */
async function awaitResponse(request, timeoutMs) {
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

// The Lite client sends each read as one HTTP request. The full client reads through its listener
// stream, and after one stream error rejects every server read until a backoff of up to 90 s ends.
const getLiteClient = (firestore) => getFirestore(firestore.app);

/** Resolves with the server's snapshot of the document at `path`, which must exist. */
export async function fetchDocument(firestore, path, timeoutMs) {
  const snapshot = await awaitResponse(getDoc(doc(getLiteClient(firestore), path)), timeoutMs);
  if (!snapshot.exists()) throw new Error(`path ${path} does not exist`);
  return snapshot;
}

/** Resolves with the server's matching snapshots. `constraints` come from firebase/firestore/lite. */
export async function queryDocuments(firestore, { collectionName, constraints }, timeoutMs) {
  const documentQuery = query(collection(getLiteClient(firestore), collectionName), ...constraints);
  return (await awaitResponse(getDocs(documentQuery), timeoutMs)).docs;
}
