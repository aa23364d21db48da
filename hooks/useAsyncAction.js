import { useState } from 'react';

import { showToast } from '../components/toast';

/**
 * Wraps `action` for a button: it runs once at a time, and a failure shows
 * `failureMessage` in a toast.
 *
 * @param {(...args: unknown[]) => Promise<unknown>} action
 * @param {string} failureMessage
 * @returns {{ run: (...args: unknown[]) => Promise<unknown>, isRunning: boolean }}
 *   `run` resolves to the result of `action`, or to null after a failure.
 */
export function useAsyncAction(action, failureMessage) {
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunning) return null;
    setIsRunning(true);
    try {
      return await action(...args);
    } catch (error) {
      console.warn('A user action failed', error);
      showToast(failureMessage, { tone: 'error' });
      return null;
    } finally {
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
