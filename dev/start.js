import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import {
  API_PORT,
  INBOX_PORT,
  PHONE_METRO_PORT,
  PREVIEW_PORT,
} from './addresses';
import { seedCommunity } from './seed/seedCommunity';
import { runCargo } from './stack/cargo';
import {
  ensureDatabase,
  getDatabaseUrl,
  queryDatabase,
} from './stack/database';
import { DEV_MEDIA_DIRECTORY, startStack } from './stack/startStack';

const lanHost = process.env.LUMELA_HOST;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function startMetro(entryName, args) {
  const projectRoot = path.join(__dirname, entryName);
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', projectRoot, ...args],
    {
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
}

/** A failure is reported and not thrown, because the stack works without posts. */
async function seedEmptyFeed(stack) {
  const posts = await queryDatabase(
    stack.databaseUrl,
    'SELECT FROM posts LIMIT 1'
  );
  if (posts.length > 0) {
    return;
  }
  console.log('Seeding Stars, the moderation queue and Twin Finder.');
  await seedCommunity(stack).catch(error =>
    console.error(`The seed failed: ${error.message}`)
  );
}

async function runDevelopmentStack() {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  console.log('Building the server. The first build takes several minutes.');
  runCargo(['build', '--locked']);

  const stack = await startStack({
    databaseUrl,
    mediaDirectory: DEV_MEDIA_DIRECTORY,
    apiPort: API_PORT,
    inboxPort: INBOX_PORT,
    lanHost,
    environment: {
      APP_URL: lanHost ? 'lumela://' : `${previewUrl}/`,
      CLIENT_RATE_LIMIT_MULTIPLIER: '100',
      CORS_ALLOWED_ORIGINS: previewUrl,
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
    },
  });
  await seedEmptyFeed(stack);
  const bundlers = [
    startMetro('browser', ['--web', '--port', `${PREVIEW_PORT}`]),
    startMetro('phone', ['--dev-client', '--port', `${PHONE_METRO_PORT}`]),
  ];
  console.log(`
  Browser preview    ${previewUrl}
  Phone bundler      http://${lanHost ?? 'localhost'}:${PHONE_METRO_PORT}
  Server             ${stack.apiUrl}
  Inbox              ${stack.inboxUrl}

  Ctrl-C stops everything.
`);

  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...bundlers.map(bundler => once(bundler, 'exit')),
  ]);
  bundlers.forEach(bundler => bundler.kill());
  await stack.stop();
}

runDevelopmentStack().catch(error => {
  console.error(error.message);
  process.exit(1);
});
