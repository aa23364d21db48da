import escapeHtml from 'escape-html';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { TEST_ACCOUNTS } from '../testLogins';
import { renderPage, sendHtml, sendJson, startHttpServer } from './httpServer';

const CLIENT_ID = 'lumela-development';
const ISSUER = 'https://google.invalid';
const KEY_HEADER = { alg: 'RS256', kid: 'development' };

/**
 * Starts a stand-in for Google's OpenID Connect implicit flow: an account
 * chooser and a key set.
 *
 * @param {{ bindHost: string, publicHost: string }} hosts
 */
export async function startGoogleStandIn({ bindHost, publicHost }) {
  const { privateKey, publicKey } = await generateKeyPair(KEY_HEADER.alg);
  const publicJwk = { ...(await exportJWK(publicKey)), ...KEY_HEADER };

  /** The `hd` claim makes Google authoritative for `email`. */
  function createIdToken({ email, nonce }) {
    const hd = email.split('@')[1];
    return new SignJWT({ email, email_verified: true, hd, nonce })
      .setProtectedHeader(KEY_HEADER)
      .setIssuer(ISSUER)
      .setAudience(CLIENT_ID)
      .setSubject(`google-${email}`)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
  }

  async function renderAccountChooser(query) {
    const renderLink = (label, result) => {
      const fragment = new URLSearchParams({
        ...result,
        state: query.get('state'),
      });
      const href = escapeHtml(`${query.get('redirect_uri')}#${fragment}`);
      return `<p><a href="${href}">${label}</a></p>`;
    };
    const accountLinks = await Promise.all(
      TEST_ACCOUNTS.map(async ({ email }) =>
        renderLink(email, {
          id_token: await createIdToken({ email, nonce: query.get('nonce') }),
        })
      )
    );
    const cancelLink = renderLink('Cancel', { error: 'access_denied' });
    return renderPage('Google stand-in', accountLinks.join('') + cancelLink);
  }

  const { port, stop } = await startHttpServer(
    { bindHost },
    async (request, response, url) => {
      if (url.pathname === '/keys') {
        sendJson(response, { keys: [{ ...publicJwk, use: 'sig' }] });
      } else {
        sendHtml(response, await renderAccountChooser(url.searchParams));
      }
    }
  );

  return {
    createIdToken,
    stop,
    environment: {
      GOOGLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_ISSUER: ISSUER,
      GOOGLE_JWKS_URL: `http://127.0.0.1:${port}/keys`,
      GOOGLE_AUTHORIZATION_URL: `http://${publicHost}:${port}/authorize`,
    },
  };
}
