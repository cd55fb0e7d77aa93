import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { printTestLogins, startBackend } from './servers/backend.mjs';
import { PrerequisiteError } from './servers/childProcess.mjs';
import { runCommand } from './servers/runCommand.mjs';

const { values } = parseArgs({
  options: { host: { type: 'string' }, simulate: { type: 'string', multiple: true, default: [] } },
});

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress)
    throw new PrerequisiteError('Missing prerequisite: a network shared with the phone.');
  return lanAddress.address;
}

await runCommand(async (controller) => {
  const { signal } = controller;
  const environment = await startBackend({ host: values.host ?? findLanAddress(), signal });
  printTestLogins();
  const bundler = spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', 'dev/phone', '--dev-client', '--scheme=headland'],
    {
      env: { ...process.env, ...environment, EXPO_PUBLIC_DEV_SIMULATE: values.simulate.join(',') },
      stdio: 'inherit',
    },
  );
  signal.addEventListener('abort', () => bundler.kill('SIGINT'));
  await once(bundler, 'exit');
  controller.abort();
});
