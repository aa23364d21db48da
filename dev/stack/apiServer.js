import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

function getBinaryPath() {
  return (
    process.env.LUMELA_SERVER_BINARY ??
    path.join(SERVER_DIRECTORY, 'target/debug/lumela-server')
  );
}

const isRunning = child => child.exitCode === null && child.signalCode === null;

async function waitUntilHealthy(child, apiUrl) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`The server at ${apiUrl} did not become healthy`);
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
      await waitUntilHealthy(child, apiUrl);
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
