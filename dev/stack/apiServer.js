import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { isRunning, waitUntilServing } from './childProcess';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

function getBinaryPath() {
  return (
    process.env.LUMELA_SERVER_BINARY ??
    path.join(SERVER_DIRECTORY, 'target/debug/lumela-server')
  );
}

/**
 * Controls one process of the built server binary.
 *
 * @param {{ apiUrl: string, environment: Record<string, string> }} options
 */
export function createApiServer({ apiUrl, environment }) {
  const env = { ...process.env, ...environment };
  let child = null;

  return {
    getPid: () => child.pid,

    async start() {
      child = spawn(getBinaryPath(), [], { env, stdio: 'inherit' });
      await once(child, 'spawn');
      await waitUntilServing(child, `${apiUrl}/health`);
    },

    /** @param {NodeJS.Signals} [signal] */
    async stop(signal = 'SIGTERM') {
      if (child && isRunning(child)) {
        child.kill(signal);
        await once(child, 'exit');
      }
    },

    /** Runs a subcommand, such as `sweep`, with the server's configuration. */
    runSubcommand: (...args) =>
      promisify(execFile)(getBinaryPath(), args, { env }),
  };
}
