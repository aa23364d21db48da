import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../utils/serialQueue';
import { parseStoredJson } from './storedJson';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';
const REVOCATION_KEY = 'sessionRevocation';
const userSchema = z.looseObject({ id: z.string() });
const revocationSchema = z.object({ code: z.string(), userId: z.string() });

/**
 * @typedef {import('../types/api').components['schemas']['User']} User
 * @typedef {object} SessionState
 * @property {string | null} token
 * @property {User | null} user Null for a guest.
 * @property {{ code: string, userId: string } | null} revocation Set when the server ended
 *   the session, and kept across restarts until `clearRevocation`.
 */

/** The signed-in user and the session token. */
export function createSessionService({ keyValueStore, secureStore }) {
  /** @type {import('zustand').StoreApi<SessionState>} */
  const store = createStore(() => ({
    token: null,
    user: null,
    revocation: null,
  }));
  const enqueueWrite = createSerialQueue();

  async function removeSession() {
    store.setState({ token: null, user: null });
    await keyValueStore.removeItem(USER_KEY);
    await secureStore.removeItem(TOKEN_KEY);
  }

  return {
    store,

    /** @returns {string | null} The ID that new records belong to. */
    getUserId: () => store.getState().user?.id ?? null,

    async load() {
      const userText = await keyValueStore.getItem(USER_KEY);
      const user = parseStoredJson(userText, userSchema);
      const token = await secureStore.getItem(TOKEN_KEY);
      const revocationText = await keyValueStore.getItem(REVOCATION_KEY);
      store.setState({
        revocation: parseStoredJson(revocationText, revocationSchema),
      });
      if (user && token) {
        store.setState({ token, user });
      } else if (user || token) {
        // The iOS keychain survives a reinstall; the stored user does not.
        await removeSession();
      }
    },

    /** @param {{ token: string, user: User }} session */
    begin: ({ token, user }) =>
      enqueueWrite(async () => {
        await keyValueStore.removeItem(USER_KEY);
        await secureStore.setItem(TOKEN_KEY, token);
        await keyValueStore.setItem(USER_KEY, JSON.stringify(user));
        store.setState({ token, user });
      }),

    /** @param {User} user Ignored unless it is the signed-in user. */
    setUser: user =>
      enqueueWrite(async () => {
        if (store.getState().user?.id === user.id) {
          await keyValueStore.setItem(USER_KEY, JSON.stringify(user));
          store.setState({ user });
        }
      }),

    end: () => enqueueWrite(() => removeSession()),

    /**
     * Ends the session after a 401, unless `token` belongs to an earlier one.
     *
     * @param {{ token: string, code: string }} refusal
     */
    revoke: ({ token, code }) =>
      enqueueWrite(async () => {
        const state = store.getState();
        if (state.token === token) {
          const revocation = { code, userId: state.user.id };
          await keyValueStore.setItem(
            REVOCATION_KEY,
            JSON.stringify(revocation)
          );
          await removeSession();
          store.setState({ revocation });
        }
      }),

    clearRevocation: () =>
      enqueueWrite(async () => {
        await keyValueStore.removeItem(REVOCATION_KEY);
        store.setState({ revocation: null });
      }),
  };
}
