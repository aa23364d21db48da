import { rename, rm, writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { Client } from 'pg';

/**
 * Holds the server's next transaction that causes `event` in its commit. If
 * the server dies there, the transaction commits and no response reports it.
 *
 * @param {object} stack
 * @param {string} event A trigger event, such as `INSERT ON scans`.
 */
export async function setBreakpoint({ databaseUrl }, event) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(`
    CREATE FUNCTION wait_for_release() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER breakpoint AFTER ${event} INITIALLY DEFERRED
      FOR EACH ROW EXECUTE FUNCTION wait_for_release();
    SELECT pg_advisory_lock(1)`);

  async function countHeldTransactions() {
    const { rowCount } = await client.query(`
      SELECT FROM pg_locks
      WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`);
    return rowCount;
  }

  return {
    waitUntilReached: () => expect.poll(countHeldTransactions).toBe(1),

    /** Terminates every other connection to the test's database. */
    terminateOtherConnections: () =>
      client.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
          AND backend_type = 'client backend'`),

    /** Resolves once the held transaction has ended. */
    async release() {
      await client.query(
        'SELECT pg_advisory_unlock(1); SELECT pg_advisory_lock(1)'
      );
      await client.end();
    },
  };
}

/**
 * Puts a file in place of the media directory. Permissions would not stop a
 * server that runs as root.
 *
 * @returns {Promise<() => Promise<void>>} Ends the outage.
 */
export async function startStoreOutage({ mediaDirectory }) {
  const movedDirectory = `${mediaDirectory}.moved`;
  await rename(mediaDirectory, movedDirectory);
  await writeFile(mediaDirectory, '');
  return async () => {
    await rm(mediaDirectory);
    await rename(movedDirectory, mediaDirectory);
  };
}
