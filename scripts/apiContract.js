/**
 * Keeps server/openapi.json and types/api.d.ts equal to the server's handlers.
 *
 * Usage: node scripts/apiContract.js generate | --check
 */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n\n';

/** @returns {Promise<Record<string, string>>} File contents by relative path. */
async function buildContractFiles() {
  // Cargo reads server/.cargo/config.toml only from its working directory.
  const document = execFileSync('cargo', ['run', '--quiet', '--', 'openapi'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { default: generateTypes, astToString } =
    await import('openapi-typescript');
  const types = astToString(await generateTypes(JSON.parse(document)));
  return {
    'server/openapi.json': document,
    'types/api.d.ts': TYPES_HEADER + types,
  };
}

async function main(mode) {
  if (mode !== 'generate' && mode !== '--check') {
    throw new Error('Usage: node scripts/apiContract.js generate | --check');
  }
  for (const [name, content] of Object.entries(await buildContractFiles())) {
    const file = path.join(ROOT_DIRECTORY, name);
    if (mode === 'generate') {
      fs.writeFileSync(file, content);
    } else if (fs.readFileSync(file, 'utf8') !== content) {
      throw new Error(`${name} is stale. Run: npm run api:generate`);
    }
  }
}

main(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
