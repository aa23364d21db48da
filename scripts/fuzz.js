// Runs Schemathesis over server/openapi.json against a temporary stack on
// loopback. Any 5xx, or a body that contradicts its schema, fails the command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  addReports,
  createAuthor,
  createMember,
  optInToTwins,
  saveFaceScan,
} from '../dev/seed/members';
import { SERVER_DIRECTORY } from '../dev/stack/apiServer';
import { runCargo } from '../dev/stack/cargo';
import { startTemporaryStack } from '../dev/stack/temporaryStack';
import { runCommand } from './runCommand';

const COMMAND = {
  usage: 'npm run fuzz -- [--examples COUNT] [--seconds LIMIT]',
  options: {
    examples: { type: 'string', default: '50' },
    seconds: { type: 'string', default: '240' },
  },
  minArgumentCount: 0,
};
/** Schemathesis writes its caches into the working directory. */
const WORKING_DIRECTORY = path.resolve(__dirname, '../build/fuzz');
/** These would end the session that the remaining operations need. */
const SESSION_ENDING_OPERATIONS = ['DELETE /me', 'POST /auth/sign-out'];

/** @returns {Promise<boolean>} Whether every check passed. */
async function runSchemathesis({ apiUrl }, { examples, seconds }, extraArgs) {
  const args = [
    ...['run', path.join(SERVER_DIRECTORY, 'openapi.json'), '--url', apiUrl],
    ...['--checks', 'not_a_server_error,response_schema_conformance'],
    ...['--max-examples', examples, '--max-time', seconds],
    ...['--max-redirects', '0', '--request-timeout', '30'],
    ...['--suppress-health-check', 'all', '--warnings', 'off'],
    ...['--generation-database', 'none', '--continue-on-failure'],
    ...extraArgs,
  ];
  const options = { cwd: WORKING_DIRECTORY, stdio: 'inherit' };
  const child = spawn('schemathesis', args, options);
  const [exitCode] = await once(child, 'exit').catch(error => {
    throw new Error(`schemathesis must be on PATH: ${error.message}`);
  });
  return exitCode === 0;
}

/** Returns a moderator's token. Its lists hold IDs that later requests reuse. */
async function seedAccounts(stack) {
  const author = await createAuthor(stack, 'Author');
  await optInToTwins(stack, author, author.scan);
  await addReports(stack, author.post.id, 3);
  const moderator = await createMember(stack, 'Moderator', 'moderator');
  const scan = await saveFaceScan(stack, moderator);
  await optInToTwins(stack, moderator, scan);
  return moderator.token;
}

runCommand(COMMAND, async (_, limits) => {
  if (!process.env.LUMELA_SERVER_BINARY) runCargo(['build', '--locked']);
  await mkdir(WORKING_DIRECTORY, { recursive: true });
  const stack = await startTemporaryStack();
  try {
    const token = await seedAccounts(stack);
    const outcomes = [
      await runSchemathesis(stack, limits, []),
      await runSchemathesis(stack, limits, [
        ...['--header', `Authorization: Bearer ${token}`],
        ...SESSION_ENDING_OPERATIONS.flatMap(name => ['--exclude-name', name]),
      ]),
    ];
    // This throws if the session ended early, which would hide most routes.
    await stack.request('GET', '/me', { token });
    if (outcomes.includes(false))
      throw new Error('Schemathesis found failures');
  } finally {
    await stack.stop();
  }
});
