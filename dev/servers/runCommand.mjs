import { PrerequisiteError } from './childProcess.mjs';

/** Runs `startServers(controller)`. Ctrl-C or a failure aborts `controller`, which stops them. */
export async function runCommand(startServers) {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signalName, () => controller.abort());
  try {
    await startServers(controller);
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
    controller.abort();
  }
}
