import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** @param {import('node:child_process').ChildProcess} child */
export const isRunning = child =>
  child.exitCode === null && child.signalCode === null;

/**
 * Resolves once `url` answers below status 500. Kills `child` on a timeout.
 *
 * @param {import('node:child_process').ChildProcess} child
 * @param {string} url
 */
export async function waitUntilServing(child, url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response && response.status < 500) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`${child.spawnfile} did not start serving ${url}`);
}
