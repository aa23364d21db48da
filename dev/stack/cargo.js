import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './apiServer';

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
