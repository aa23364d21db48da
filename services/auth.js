import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../utils/serialQueue';
import { parseStoredJson } from './storedJson';

const ATTEMPT_KEY = 'signInAttempt';
/** The server's lifetime of a link and its code. */
export const SIGN_IN_LIFETIME_MINUTES = 15;

const attemptSchema = z.object({
  codeVerifier: z.string(),
  /** Null for Google. */
  email: z.string().nullable(),
  returnTo: z.string().nullable(),
  /** Null until the server has sent the e-mail. */
  sentAt: z.number().nullable(),
});

function isAwaitingCode(attempt) {
  return (
    Boolean(attempt?.sentAt) &&
    Date.now() - attempt.sentAt < SIGN_IN_LIFETIME_MINUTES * 60_000
  );
}

/**
 * Sign-in by e-mail link, code and Google. The attempt's secret
 * `codeVerifier` binds each of them to this phone, and outlives a restart.
 */
export function createAuthService({
  api,
  computeSha256,
  createId,
  googleSignIn,
  secureStore,
  session,
  sessionClosure,
}) {
  const store = createStore(() => ({
    /** The address whose code Sign-in asks for. */
    pendingEmail: null,
    /** The address that the form starts with after a step back. */
    previousEmail: '',
    /** The route that the latest attempt started from. */
    returnTo: null,
    /** True from a sign-in until the user answers about their guest history. */
    shouldOfferGuestUpload: false,
  }));
  const enqueueSignIn = createSerialQueue();
  let attempt = null;

  const createVerifier = () => (createId() + createId()).replace(/-/g, '');
  /** Without an attempt, a new verifier lets the server name the refusal. */
  const getVerifier = () => attempt?.codeVerifier ?? createVerifier();

  async function saveAttempt(newAttempt) {
    await secureStore.setItem(ATTEMPT_KEY, JSON.stringify(newAttempt));
    attempt = newAttempt;
    store.setState({ returnTo: attempt.returnTo });
  }

  /** @returns {Promise<string>} The attempt's `codeChallenge`. */
  async function startAttempt({ email, returnTo }) {
    // A resend keeps the verifier, so the earlier e-mail stays valid.
    const isResend = email !== null && email === attempt?.email;
    const { codeVerifier, sentAt } = isResend
      ? attempt
      : { codeVerifier: createVerifier(), sentAt: null };
    await saveAttempt({ codeVerifier, email, returnTo, sentAt });
    return computeSha256(codeVerifier);
  }

  /** Does nothing when signed in: Android delivers Google's answer twice. */
  const signIn = createSession =>
    enqueueSignIn(async () => {
      if (session.getUserId()) {
        return;
      }
      await sessionClosure.sendPending();
      const newSession = await createSession();
      store.setState({ shouldOfferGuestUpload: true });
      await session.begin(newSession);
      attempt = null;
      store.setState({ pendingEmail: null, previousEmail: '' });
      await secureStore.removeItem(ATTEMPT_KEY);
    });

  const redeemProof = (path, proof) =>
    signIn(() =>
      api.request('POST', path, {
        body: { ...proof, codeVerifier: getVerifier() },
      })
    );

  /** The server checks the token's nonce, which makes a `state` check redundant. */
  const signInWithGoogleToken = ({ idToken, language }) =>
    redeemProof('/auth/google', { idToken, language });

  return {
    store,
    signInWithGoogleToken,

    async load() {
      const text = await secureStore.getItem(ATTEMPT_KEY);
      attempt = parseStoredJson(text, attemptSchema);
      store.setState({
        pendingEmail: isAwaitingCode(attempt) ? attempt.email : null,
        returnTo: attempt?.returnTo ?? null,
      });
    },

    /** @param {{ email: string, language: string, returnTo: string | null }} request */
    async sendEmail({ email, language, returnTo }) {
      const codeChallenge = await startAttempt({ email, returnTo });
      await api.request('POST', '/auth/email', {
        body: { email, language, codeChallenge },
      });
      await saveAttempt({ ...attempt, sentAt: Date.now() });
      store.setState({ pendingEmail: email });
    },

    /** Returns to the address form. The link that was sent stays valid. */
    clearPendingEmail: () =>
      store.setState({
        pendingEmail: null,
        previousEmail: attempt?.email ?? '',
      }),

    /** @param {string} code Six ASCII digits. */
    signInWithCode: code =>
      redeemProof('/auth/verify', {
        email: store.getState().pendingEmail,
        code,
      }),

    /** @param {string} token From the link in the e-mail. */
    signInWithLink: token => redeemProof('/auth/verify', { token }),

    /**
     * Opens Google in the system browser. Resolves without a session when the
     * user cancels.
     *
     * @param {{ config: object, language: string, returnTo: string | null }} request
     *   `config` is the `google` field of `GET /config`.
     */
    async signInWithGoogle({ config, language, returnTo }) {
      const nonce = await startAttempt({ email: null, returnTo });
      const idToken = await googleSignIn.requestIdToken({ ...config, nonce });
      if (idToken) {
        await signInWithGoogleToken({ idToken, language });
      }
    },

    /** @param {{ createSession: () => Promise<object> }} shortcut One of `adapters.signInShortcuts`. */
    signInWithShortcut: shortcut => signIn(shortcut.createSession),

    closeGuestUploadOffer: () =>
      store.setState({ shouldOfferGuestUpload: false }),
  };
}
