import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import getPort from 'get-port';

/** Runs the `npm run dev` script and resolves with its URL and the function that stops it. */
async function startDevScript() {
  const scriptArguments = ['--no-warnings', 'dev/startBrowser.mjs', `--port=${await getPort()}`];
  const child = spawn(process.execPath, scriptArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');

  async function stopServers() {
    child.kill('SIGINT');
    await exited;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/localhost:\d+/.exec(line)?.[0];
    if (url) return { url, stopServers };
  }
  throw new Error('dev/startBrowser.mjs exited before it printed a URL');
}

/** Starts the servers, unless HEADLAND_URL names an app that `npm run dev` already serves. */
export default async function startTestServers() {
  const { url, stopServers } = process.env.HEADLAND_URL
    ? { url: process.env.HEADLAND_URL }
    : await startDevScript();
  const environment = JSON.parse(readFileSync(`output/servers-${new URL(url).port}.json`, 'utf8'));
  Object.assign(process.env, environment, { HEADLAND_URL: url });
  return stopServers;
}
