// `npm run seed`: adds members to the development database through a server
// instance of its own, so it works with and without `npm run dev`.
import getPort from 'get-port';

import { runCommand } from '../../scripts/runCommand';
import { runCargo } from '../stack/cargo';
import { getDatabaseUrl } from '../stack/database';
import { DEV_MEDIA_DIRECTORY, startStack } from '../stack/startStack';
import { seedCommunity } from './seedCommunity';

runCommand({ usage: 'npm run seed', minArgumentCount: 0 }, async () => {
  runCargo(['build', '--locked']);
  const stack = await startStack({
    databaseUrl: getDatabaseUrl(),
    mediaDirectory: DEV_MEDIA_DIRECTORY,
    apiPort: await getPort({ host: '127.0.0.1' }),
    environment: { CLIENT_RATE_LIMIT_MULTIPLIER: '100', RUST_LOG: 'warn' },
  });
  try {
    const members = await seedCommunity(stack);
    console.log(`Added ${members.length} members with posts and twin profiles`);
  } finally {
    await stack.stop();
  }
});
