import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = 'output/phone';

// Development code, and libraries that need a browser or a global that Hermes lacks.
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|\.test\.js$|node_modules\/(maplibre-gl|react-dom|react-native-web|fast-png|pmtiles|firebase-admin)\//;

function listBundleSources(platformName) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platformName}`;
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8')).sources;
}

export function checkBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...bytecodeFlags,
  ]);
  for (const platformName of ['ios', 'android']) {
    const sources = listBundleSources(platformName);
    assert.ok(
      sources.includes('/src/platform/location.js'),
      `${platformName} bundle lacks src/platform`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  }
}
