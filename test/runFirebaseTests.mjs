import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getEmulatorEnvironment, startEmulators } from '../dev/servers/emulators.mjs';
import { runCommand } from '../dev/servers/runCommand.mjs';

await runCommand(async ({ signal }) => {
  const emulators = await startEmulators({ host: '127.0.0.1', signal });
  const jestArguments = [
    ...process.argv.slice(2),
    '--runInBand',
    '--forceExit',
    '--selectProjects=firebase',
  ];
  const jest = spawn(process.execPath, ['node_modules/jest/bin/jest.js', ...jestArguments], {
    env: { ...process.env, ...getEmulatorEnvironment(emulators) },
    stdio: 'inherit',
  });
  const [exitCode] = await once(jest, 'exit');
  process.exitCode = exitCode ?? 1;
  await emulators.stop();
});
