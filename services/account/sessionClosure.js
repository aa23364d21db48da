import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from '../../utils/serialQueue';
import { isRefusal } from '../apiError';
import { createRetryWorker } from '../retryWorker';
import { parseStoredJson } from '../storedJson';

const CLOSURE_KEY = 'pendingSessionClosure';

const closureSchema = z.object({
  isDeletion: z.boolean(),
  token: z.string(),
  userId: z.string(),
  requestedAt: z.number(),
});

/**
 * Sign-out and account deletion. Each is recorded first, takes effect on the
 * phone at once, and is sent until the server answers, across restarts.
 * Signing in sends the pending closure first, so there is at most one.
 */
export function createSessionClosure({
  api,
  connectivity,
  exportFiles,
  records,
  secureStore,
  session,
  sync,
}) {
  const store = createStore(() => ({
    /**
     * Progress of the latest account deletion. `refused`: the session had
     * expired, so the account still exists.
     *
     * @type {'pending' | 'deleted' | 'refused' | null}
     */
    deletionStatus: null,
  }));
  const enqueueTask = createSerialQueue();
  let pendingClosure = null;

  /** Erases the account's records, and the guest records made before the request. */
  async function eraseRecords({ userId, requestedAt }) {
    await sync.removeCheckpoint(userId);
    const ids = records
      .list()
      .filter(
        ({ ownerId, createdAt }) =>
          ownerId === userId ||
          (ownerId === null && Date.parse(createdAt) <= requestedAt)
      )
      .map(record => record.id);
    await records.eraseMany([
      ...ids,
      ...records.store.getState().unreadableIds,
    ]);
  }

  /** Idempotent, because a restart repeats it. */
  async function applyToPhone(closure) {
    if (session.store.getState().token === closure.token) {
      await session.end();
    }
    exportFiles.removeAll();
    if (closure.isDeletion) {
      await eraseRecords(closure);
      store.setState({ deletionStatus: 'pending' });
    }
    pendingClosure = closure;
  }

  /** @returns {Promise<boolean>} Whether the server has carried `closure` out. */
  async function requestClosure({ isDeletion, token }) {
    try {
      await (isDeletion
        ? api.request('DELETE', '/me', { token })
        : api.request('POST', '/auth/sign-out', { token }));
      return true;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // This is the answer to a repeat of a deletion whose reply was lost.
      return error.code === 'account_deleted';
    }
  }

  const sendPending = () =>
    enqueueTask(async () => {
      if (!pendingClosure) {
        return;
      }
      const isDone = await requestClosure(pendingClosure);
      await secureStore.removeItem(CLOSURE_KEY);
      if (pendingClosure.isDeletion) {
        store.setState({ deletionStatus: isDone ? 'deleted' : 'refused' });
      }
      pendingClosure = null;
    });

  const worker = createRetryWorker({ task: sendPending, connectivity });

  async function closeSession({ isDeletion }) {
    const { token, user } = session.store.getState();
    const requestedAt = Date.now();
    const closure = { isDeletion, token, userId: user.id, requestedAt };
    await enqueueTask(async () => {
      await secureStore.setItem(CLOSURE_KEY, JSON.stringify(closure));
      await applyToPhone(closure);
    });
    worker.schedule();
  }

  return {
    store,
    start: worker.start,

    /** @throws {import('../apiError').ApiError} While the server cannot take it. */
    sendPending,

    /** Call it after the session and the records have loaded. */
    async load() {
      const text = await secureStore.getItem(CLOSURE_KEY);
      const closure = parseStoredJson(text, closureSchema);
      if (closure) {
        await applyToPhone(closure);
      }
    },

    /** The account's records stay on the phone, hidden until it signs in again. */
    signOut: () => closeSession({ isDeletion: false }),

    /** Resolves when the phone is erased; `store` reports the server's answer. */
    deleteAccount: () => closeSession({ isDeletion: true }),

    clearDeletionStatus: () => store.setState({ deletionStatus: null }),
  };
}
