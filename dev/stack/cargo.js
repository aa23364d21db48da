import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { SERVER_DIRECTORY } from './apiServer';
import { ensureDatabase, getDatabaseUrl } from './database';

/**
 * Runs Cargo inside `server/`, where it finds `.cargo/config.toml`.
 *
 * @param {string[]} args
 * @param {Record<string, string>} [environment]
 */
export function runCargo(args, environment) {
  const { error, status } = spawnSync('cargo', args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) {
    const cause = error?.message ?? `exit code ${status}`;
    throw new Error(`cargo ${args.join(' ')} failed: ${cause}`);
  }
}

/** @returns {string} The path of the binary. */
export function buildReleaseBinary() {
  runCargo(['build', '--release', '--locked']);
  return path.join(SERVER_DIRECTORY, 'target/release/lumela-server');
}

/**
 * Runs `cargo test` with a database from which the tests create their own.
 *
 * @param {string[]} args
 * @param {Record<string, string>} [environment]
 */
export async function runServerTests(args, environment) {
  const databaseUrl = getDatabaseUrl('lumela_test');
  await ensureDatabase(databaseUrl);
  runCargo(['test', '--locked', ...args], {
    ...environment,
    DATABASE_URL: databaseUrl,
  });
}
