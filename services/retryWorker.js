import { ApiError } from './apiError';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;

/**
 * Returns the exponential backoff, or the `Retry-After` of `error` if longer.
 *
 * @param {Error} error
 * @param {number} failureCount
 * @param {number} [jitterFactor] Multiplies the backoff.
 */
export function getRetryDelayMs(error, failureCount, jitterFactor = 1) {
  const backoffMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)
  );
  return Math.max(
    backoffMs * jitterFactor,
    (error.retryAfterSeconds ?? 0) * 1000
  );
}

/**
 * Runs `task` in the background, one run at a time: at start, on `schedule`,
 * on reconnection, and with exponential backoff after it throws.
 *
 * @param {object} options
 * @param {() => Promise<void>} options.task
 * @param {ReturnType<typeof import('./connectivity').createConnectivityService>} options.connectivity
 */
export function createRetryWorker({ task, connectivity }) {
  let isStarted = false;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let timer = null;

  function setTimer(delayMs) {
    clearTimeout(timer);
    timer = isStarted ? setTimeout(runTask, delayMs) : null;
  }

  /** Requests a run after the backoff delay that `error` calls for. */
  function scheduleRetry(error) {
    if (!(error instanceof ApiError)) {
      console.warn('Background task failed', error);
    }
    failureCount += 1;
    setTimer(getRetryDelayMs(error, failureCount, 0.75 + Math.random() / 4));
  }

  async function runTask() {
    if (isRunning) {
      isRerunRequested = true;
      return;
    }
    if (!connectivity.store.getState().isConnected) {
      return;
    }
    isRunning = true;
    isRerunRequested = false;
    try {
      await task();
      failureCount = 0;
      if (isRerunRequested) {
        setTimer(0);
      }
    } catch (error) {
      scheduleRetry(error);
    } finally {
      isRunning = false;
    }
  }

  /** Requests a run now, or after the current one. */
  function schedule() {
    setTimer(0);
  }

  return {
    schedule,
    scheduleRetry,

    /** @returns {() => void} Stops the worker. */
    start() {
      isStarted = true;
      const unsubscribe = connectivity.subscribeToReconnect(() => {
        // A response to the running task is no recovery: its next request can fail again.
        if (!isRunning) {
          failureCount = 0;
          schedule();
        }
      });
      schedule();
      return () => {
        isStarted = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
