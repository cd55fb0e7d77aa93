import { seedEmulators } from '../seed/seedEmulators.mjs';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { getEmulatorEnvironment, startEmulators } from './emulators.mjs';
import { startTileServer } from './tileServer.mjs';

/**
 * Starts the tile server and, unless `isGuestOnly`, the seeded emulators. Aborting `signal` stops
 * them. Returns the environment variables through which dev entry points and tests find them.
 */
export async function startBackend({ host, isGuestOnly, signal }) {
  const tileServer = await startTileServer({ host });
  signal.addEventListener('abort', tileServer.stop);
  const emulators = isGuestOnly ? null : await startEmulators({ host, signal });
  const emulatorEnvironment = emulators ? getEmulatorEnvironment(emulators) : {};
  Object.assign(process.env, emulatorEnvironment);
  if (emulators) await seedEmulators({ signal });
  const servers = {
    tileServerUrl: tileServer.url,
    emulators: emulators && { host, ports: emulators.ports },
  };
  return { ...emulatorEnvironment, EXPO_PUBLIC_DEV_SERVERS: JSON.stringify(servers) };
}

export function printTestLogins() {
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email } of TEST_LOGINS) console.log(`  ${email}`);
}
