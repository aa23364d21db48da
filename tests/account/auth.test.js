import {
  CANNED_SESSION,
  CANNED_USER,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { SIGN_IN_LIFETIME_MINUTES } from '../../services/auth';
import { loadServices } from '../support/testServices';
import { listRequests } from './accountSupport';

const REQUEST = {
  email: CANNED_USER.email,
  language: 'en',
  returnTo: '/twins',
};
const LINK_TOKEN = 'a'.repeat(64);

let services;
let adapters;

const listBodies = route =>
  listRequests(adapters, route).map(request => request.body);

beforeEach(async () => {
  services = await loadServices();
  adapters = services.adapters;
  adapters.fakeApi.setHandler('POST /auth/email', () => ({ status: 202 }));
  for (const route of ['POST /auth/verify', 'POST /auth/google']) {
    adapters.fakeApi.setHandler(route, () => ({ body: CANNED_SESSION }));
  }
});

afterEach(() => jest.restoreAllMocks());

test('a link is redeemed after a restart with the verifier of its challenge', async () => {
  await services.auth.sendEmail(REQUEST);
  const { auth, session } = await loadServices(adapters);

  await auth.signInWithLink(LINK_TOKEN);

  const [{ codeVerifier }] = listBodies('POST /auth/verify');
  expect(listBodies('POST /auth/email')).toMatchObject([
    { codeChallenge: await adapters.computeSha256(codeVerifier) },
  ]);
  expect(session.getUserId()).toBe(CANNED_USER.id);
});

test('a restart returns to the code step and remembers returnTo', async () => {
  await services.auth.sendEmail(REQUEST);

  const { auth } = await loadServices(adapters);

  expect(auth.store.getState()).toMatchObject({
    pendingEmail: REQUEST.email,
    returnTo: '/twins',
  });
});

test('a restart after the code has expired returns to the address form', async () => {
  await services.auth.sendEmail(REQUEST);
  const expiresAt = Date.now() + SIGN_IN_LIFETIME_MINUTES * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(expiresAt);

  const { auth } = await loadServices(adapters);

  expect(auth.store.getState().pendingEmail).toBeNull();
});

test('a restart after a failed send returns to the address form', async () => {
  adapters.fakeApi.setHandler('POST /auth/email', () =>
    createErrorResponse(503, 'mail_unavailable')
  );
  await expect(services.auth.sendEmail(REQUEST)).rejects.toThrow();

  const { auth } = await loadServices(adapters);

  expect(auth.store.getState().pendingEmail).toBeNull();
});

test('a resend keeps the challenge, so the first e-mail stays valid', async () => {
  await services.auth.sendEmail(REQUEST);

  await services.auth.sendEmail(REQUEST);

  const [first, second] = listBodies('POST /auth/email');
  expect(second.codeChallenge).toBe(first.codeChallenge);
});

describe('Google', () => {
  const signInWithGoogle = () =>
    services.auth.signInWithGoogle({ ...REQUEST, config: {} });

  test('gets the hash of the verifier as its nonce', async () => {
    const requestIdToken = jest.spyOn(adapters.googleSignIn, 'requestIdToken');

    await signInWithGoogle();

    const [{ codeVerifier }] = listBodies('POST /auth/google');
    expect(requestIdToken).toHaveBeenCalledWith({
      nonce: await adapters.computeSha256(codeVerifier),
    });
  });

  test('an answer that arrives twice is redeemed once', async () => {
    const answer = { idToken: 'google-id-token', language: 'en' };

    await Promise.all([
      services.auth.signInWithGoogleToken(answer),
      services.auth.signInWithGoogleToken(answer),
    ]);

    expect(listBodies('POST /auth/google')).toHaveLength(1);
  });

  test('cancelling signs nobody in', async () => {
    jest.spyOn(adapters.googleSignIn, 'requestIdToken').mockResolvedValue(null);

    await signInWithGoogle();

    expect(services.session.getUserId()).toBeNull();
  });
});

test('a pending account deletion is sent before the next sign-in', async () => {
  adapters.fakeApi.setHandler('DELETE /me', () => ({ status: 204 }));
  await services.session.begin(CANNED_SESSION);
  await services.sessionClosure.deleteAccount();

  await services.auth.signInWithLink(LINK_TOKEN);

  expect(adapters.fakeApi.requests.map(request => request.route)).toEqual([
    'DELETE /me',
    'POST /auth/verify',
  ]);
});
