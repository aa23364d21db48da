import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../build/phone');
const PLATFORMS = ['ios', 'android'];
const TOOLING_PATTERN =
  /^\/(dev|e2e|scripts|tests)\/|\/node_modules\/(@litertjs|canvaskit-wasm)\//;
/** Hermes ships no compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

function exportBundles() {
  const args = [
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...args],
    {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
}

function listBundledModules(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find(name => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, mapName))).sources;
}

// Builds the release bundles and fails when one holds development code.
exportBundles();
for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes('/startApp.js')) {
    throw new Error(`The ${platform} source map does not list /startApp.js`);
  }
  const toolingModules = modules.filter(name => TOOLING_PATTERN.test(name));
  if (toolingModules.length > 0) {
    throw new Error(
      `The ${platform} bundle holds ${toolingModules.join(', ')}`
    );
  }
  console.log(`${platform}: ${modules.length} modules, no development code`);
}
