import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI without network access and returns its standard output. */
export function runExpo(cliArguments) {
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...cliArguments], {
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
