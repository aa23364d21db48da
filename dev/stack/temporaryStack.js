import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { dropDatabase, getDatabaseUrl } from './database';
import { startStack } from './startStack';

/** Below the ephemeral range, where another socket could take the port before the server binds it. */
const FIRST_PORT = 20_000;
const PORTS_PER_WORKER = 100;

function findApiPort() {
  const workerIndex = Number(process.env.TEST_PARALLEL_INDEX ?? 0);
  const firstPort = FIRST_PORT + workerIndex * PORTS_PER_WORKER;
  return getPort({
    host: '127.0.0.1',
    port: getPort.makeRange(firstPort, firstPort + PORTS_PER_WORKER - 1),
  });
}

/**
 * Starts a stack on a new database and media directory, for one test or
 * benchmark. `stop` removes both.
 *
 * @param {Record<string, string>} [environment] Further server settings.
 */
export async function startTemporaryStack(environment) {
  const databaseName = `lumela_test_${randomBytes(8).toString('hex')}`;
  const stack = await startStack({
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'lumela-media-')),
    apiPort: await findApiPort(),
    environment: {
      // Every simulated phone shares the loopback address.
      CLIENT_RATE_LIMIT_MULTIPLIER: '10000',
      DATABASE_POOL_SIZE: '5',
      RUST_LOG: 'error',
      ...environment,
    },
  });
  return {
    ...stack,
    async stop() {
      await stack.stop('SIGKILL');
      await dropDatabase(stack.databaseUrl);
      await rm(stack.mediaDirectory, { recursive: true, force: true });
    },
  };
}
