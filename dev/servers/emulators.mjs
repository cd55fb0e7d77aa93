import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import getPort from 'get-port';
import { PROJECT_ID } from '../firebaseProject.js';
import { requireProgram, startServerProcess } from './childProcess.mjs';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** Returns the variables that point the Admin SDK and the tests at `emulators`. */
export function getEmulatorEnvironment({ host, ports }) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // Stops the Admin SDK from probing for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    HEADLAND_EMULATORS: JSON.stringify({ host, ports }),
  };
}

/** Starts Auth, Firestore and Functions on free ports, so tests can run beside `npm run dev`. */
export async function startEmulators({ host, signal }) {
  requireProgram('firebase', 'the Firebase CLI');
  requireProgram('java', 'Java, for the Firestore emulator');
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  const ports = {};
  for (const name of EMULATOR_NAMES) {
    ports[name] = await getPort({ host });
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = await getPort({ host });
  const configPath = `firebase.emulators-${ports.hub}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  try {
    const server = await startServerProcess({
      name: 'emulators',
      command: 'firebase',
      commandArguments: [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${PROJECT_ID}`,
        `--config=${configPath}`,
      ],
      env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      readyPattern: /All emulators ready/,
      signal,
    });
    return { host, ports, stop: server.stop };
  } finally {
    rmSync(configPath);
  }
}
