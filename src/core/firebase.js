import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

const CALL_TIMEOUT_MS = 30_000;

/**
 * Returns `{ app, auth, firestore, functions, functionsUrl }`. `functionsUrl` is the public address
 * of the project's HTTP functions. `emulators` is `{ host, ports }` or undefined.
 */
export function createFirebase({ options, functionsUrl, persistence, emulators, appName }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  // The Lite client logs a lost connection as an error, with the query and its location cells.
  // Each failure is also a rejection, which its caller reports.
  setLiteLogLevel('silent');
  const functions = getFunctions(app);
  if (!emulators) return { app, auth, firestore, functions, functionsUrl };

  const { host, ports } = emulators;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectLiteEmulator(getLiteFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  const emulatorUrl = `http://${host}:${ports.functions}/${options.projectId}/${functions.region}`;
  return { app, auth, firestore, functions, functionsUrl: emulatorUrl };
}

/** Calls a Cloud Function and returns its data. A refusal has `error.details.reason`. */
export async function callFunction(firebase, functionName, data) {
  const callable = httpsCallable(firebase.functions, functionName, { timeout: CALL_TIMEOUT_MS });
  return (await callable(data)).data;
}
