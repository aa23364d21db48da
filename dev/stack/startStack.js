import { createHash, randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { sendApiRequest } from './apiRequest';
import { createApiServer } from './apiServer';
import { ensureDatabase } from './database';
import { startGoogleStandIn } from './googleStandIn';
import { startInbox } from './inbox';
import { startMailSink } from './mailSink';

const SESSION_SECRET = 'lumela-development-session-secret-not-for-production';
const LOOPBACK_HOST = '127.0.0.1';

export const DEV_MEDIA_DIRECTORY = path.resolve(__dirname, '../.data/media');

/**
 * Starts the real server with a mail sink, a Google stand-in and an inbox.
 * The server learns of the stand-ins through its ordinary configuration.
 *
 * @param {object} options
 * @param {string} options.databaseUrl Created when it does not exist.
 * @param {string} options.mediaDirectory
 * @param {number} options.apiPort
 * @param {number} [options.inboxPort]
 * @param {string} [options.lanHost] Makes the stack reachable on the network.
 * @param {Record<string, string>} [options.environment] Further server settings.
 */
export async function startStack(options) {
  const { databaseUrl, mediaDirectory, apiPort, inboxPort, lanHost } = options;
  const bindHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = lanHost ?? LOOPBACK_HOST;
  const apiUrl = `http://${publicHost}:${apiPort}`;

  await ensureDatabase(databaseUrl);
  await mkdir(mediaDirectory, { recursive: true });
  const mail = await startMailSink();
  const google = await startGoogleStandIn({ bindHost, publicHost });
  const server = createApiServer({
    apiUrl,
    environment: {
      ...google.environment,
      BIND_ADDRESS: `${bindHost}:${apiPort}`,
      CONTACT_EMAIL: 'hello@example.com',
      DATABASE_URL: databaseUrl,
      MAIL_FROM: 'Lumela <hello@example.com>',
      MEDIA_URL: pathToFileURL(mediaDirectory).href,
      PUBLIC_URL: apiUrl,
      SESSION_SECRET,
      SMTP_URL: mail.url,
      ...options.environment,
    },
  });

  const request = (...args) => sendApiRequest(apiUrl, ...args);

  /**
   * Signs an account in through the Google stand-in, creating it if necessary.
   *
   * @param {{ email: string, displayName: string, role?: string }} account
   * @returns {Promise<{ token: string, user: object }>}
   */
  async function createSession({ email, displayName, role }) {
    const codeVerifier = randomBytes(32).toString('hex');
    const nonce = createHash('sha256').update(codeVerifier).digest('hex');
    const idToken = await google.createIdToken({ email, nonce });
    const { token } = await request('POST', '/auth/google', {
      body: { idToken, codeVerifier, language: 'en' },
    });
    if (role === 'moderator') {
      await server.runSubcommand('grant-moderator', email);
    }
    const body = { displayName };
    return { token, user: await request('PATCH', '/me', { token, body }) };
  }

  const inbox = await startInbox({
    bindHost,
    port: inboxPort,
    messages: mail.messages,
    createSession,
  });
  await server.start();

  return {
    apiUrl,
    inboxUrl: `http://${publicHost}:${inbox.port}`,
    databaseUrl,
    mediaDirectory,
    mail,
    server,
    createSession,
    request,

    /** @param {NodeJS.Signals} [signal] Sent to the server. */
    async stop(signal) {
      await server.stop(signal);
      [inbox, google, mail].forEach(standIn => standIn.stop());
    },
  };
}
