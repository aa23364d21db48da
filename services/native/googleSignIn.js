import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { ApiError } from '../apiError';

/**
 * Builds the OpenID Connect request for an ID token.
 *
 * @param {{ clientId: string, authorizationUrl: string, redirectUri: string, nonce: string }} options
 */
export async function createGoogleRequest({
  authorizationUrl,
  clientId,
  redirectUri,
  nonce,
}) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce },
  });
  await request.makeAuthUrlAsync({ authorizationEndpoint: authorizationUrl });
  return request;
}

export const googleSignIn = {
  /** @returns {Promise<string | null>} Null when the user cancels. */
  async requestIdToken(options) {
    const request = await createGoogleRequest(options);
    // `promptAsync` would wait for `redirectUri`, which is the server's page.
    // That page hands on to the app's own URL.
    const result = await openAuthSessionAsync(
      request.url,
      createURL('google-callback')
    );
    if (result.type !== 'success') {
      return null;
    }
    const { error, params } = request.parseReturnUrl(result.url);
    if (error && error.code !== 'access_denied') {
      throw new ApiError({
        code: 'google_token_invalid',
        message: `Google refused the sign-in (${error.code})`,
        status: 400,
      });
    }
    return params.id_token ?? null;
  },
};
