// Runs the API tests against two instances that share a database and an S3
// bucket. `rclone serve s3` keeps each test's bucket in a directory.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { runServerTests } from '../dev/stack/cargo';
import { waitUntilServing } from '../dev/stack/childProcess';
import { runCommand } from './runCommand';

const COMMAND = { usage: 'npm run test:s3 -- [FILTER]', minArgumentCount: 0 };
const ACCESS_KEY_ID = 'lumela';

async function spawnRclone({ directory, address, secretKey }) {
  const args = [
    ...['serve', 's3', directory, '--addr', address],
    ...['--auth-key', `${ACCESS_KEY_ID},${secretKey}`],
    // Removing empty directories would race with concurrent uploads.
    ...['--no-cleanup', '--log-level', 'CRITICAL'],
  ];
  const rclone = spawn('rclone', args, { stdio: 'inherit' });
  await once(rclone, 'spawn').catch(error => {
    throw new Error(`rclone 1.65 or later must be on PATH: ${error.message}`);
  });
  return rclone;
}

runCommand(COMMAND, async filters => {
  const directory = await mkdtemp(path.join(tmpdir(), 'lumela-s3-'));
  const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const secretKey = randomUUID();
  let rclone;
  try {
    rclone = await spawnRclone({ directory, address, secretKey });
    await waitUntilServing(rclone, `http://${address}`);
    await runServerTests(['--test', 'api', ...filters], {
      LUMELA_TEST_S3_DIRECTORY: directory,
      AWS_ACCESS_KEY_ID: ACCESS_KEY_ID,
      AWS_SECRET_ACCESS_KEY: secretKey,
      AWS_ENDPOINT: `http://${address}`,
      AWS_ALLOW_HTTP: 'true',
      RCLONE_S3_PROVIDER: 'Rclone',
      RCLONE_S3_ENV_AUTH: 'true',
      RCLONE_S3_ENDPOINT: `http://${address}`,
    });
  } finally {
    rclone?.kill();
    await rm(directory, { recursive: true, force: true });
  }
});
