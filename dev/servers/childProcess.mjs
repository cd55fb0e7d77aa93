import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import which from 'which';

export class PrerequisiteError extends Error {}

export function requireProgram(programName, description) {
  if (!which.sync(programName, { nothrow: true })) {
    throw new PrerequisiteError(
      `Missing prerequisite: ${description} ("${programName}" is not on PATH).`,
    );
  }
}

/**
 * Starts a server, logs it to output/logs/, and resolves with `{ stop }` when its output matches
 * `readyPattern`. It has its own process group, so Ctrl-C reaches it once, through `stop`.
 */
export async function startServerProcess({
  name,
  command,
  commandArguments,
  env,
  readyPattern,
  signal,
}) {
  mkdirSync('output/logs', { recursive: true });
  const logPath = `output/logs/${name}.log`;
  const log = createWriteStream(logPath);
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');
  let isStopping = false;

  async function stop() {
    if (!isStopping) child.kill('SIGINT');
    isStopping = true;
    await exited;
  }

  signal?.addEventListener('abort', stop);
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.pipe(log, { end: false });
      stream.on('data', (chunk) => readyPattern.test(String(chunk)) && resolve());
    }
    exited.then(
      ([code]) => reject(new Error(`${name} exited with code ${code}; see ${logPath}`)),
      reject,
    );
  });
  return { stop };
}
