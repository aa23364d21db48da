import { z } from 'zod';

import { parseStoredJson } from '../storedJson';

const KEY_PREFIX = 'syncCheckpoint:';

const checkpointSchema = z.object({
  /** The last applied revision of each change feed, by path. */
  cursors: z.record(z.string(), z.number()),
  lastSyncedAt: z.string().nullable(),
});

/** How far each account has synced on this phone. */
export function createCheckpointStore({ keyValueStore }) {
  async function read(userId) {
    const text = await keyValueStore.getItem(KEY_PREFIX + userId);
    const checkpoint = parseStoredJson(text, checkpointSchema);
    return checkpoint ?? { cursors: {}, lastSyncedAt: null };
  }

  return {
    read,

    async update(userId, patch) {
      const checkpoint = { ...(await read(userId)), ...patch };
      await keyValueStore.setItem(
        KEY_PREFIX + userId,
        JSON.stringify(checkpoint)
      );
    },

    remove: userId => keyValueStore.removeItem(KEY_PREFIX + userId),

    /** Makes the next sync of every account read its feeds from the start. */
    async removeAll() {
      const keys = await keyValueStore.getAllKeys();
      for (const key of keys.filter(key => key.startsWith(KEY_PREFIX))) {
        await keyValueStore.removeItem(key);
      }
    },
  };
}
