import { writeFileSync } from 'node:fs';
import getPort from 'get-port';
import { startBackend } from './backend.mjs';
import { startServerProcess } from './childProcess.mjs';

const HOST = '127.0.0.1';

/** Requests the bundle, so the first page load does not wait for the bundler. */
async function buildBundle(url, signal) {
  const html = await (await fetch(url, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
  const response = await fetch(url + bundlePath, { signal });
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed: ${body.slice(0, 2000)}`);
}

/** Starts the backend and the browser entry on loopback until `signal` aborts. Returns the URL. */
export async function startBrowserApp({ preferredPort, isGuestOnly, signal }) {
  const environment = await startBackend({ host: HOST, isGuestOnly, signal });
  const port = await getPort({ port: preferredPort });
  await startServerProcess({
    name: 'bundler',
    command: process.execPath,
    commandArguments: [
      'node_modules/expo/bin/cli',
      'start',
      'dev/browser',
      '--web',
      '--localhost',
      `--port=${port}`,
    ],
    env: { ...environment, BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    readyPattern: /Waiting on http/,
    signal,
  });
  // The browser tests read this file to reach the same emulators.
  writeFileSync(`output/servers-${port}.json`, JSON.stringify(environment));
  const url = `http://localhost:${port}`;
  await buildBundle(url, signal);
  return url;
}
