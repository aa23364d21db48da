import { ApiError } from '../apiError';
import { createRetryWorker } from '../retryWorker';

const PROTOCOL = 'lumela.v1';
const REVOKED_CLOSE_CODE = 4401;
/** Longer than two of the server's heartbeat intervals. */
const SILENCE_TIMEOUT_MS = 60_000;

/**
 * @typedef {import('../../types/api').components['schemas']['LiveEvent']
 *   | { type: 'reconnected' }} LiveEvent `reconnected` means that events may have been missed.
 */

/** The WebSocket of community events. It is open while it has a subscriber. */
export function createLiveUpdates({
  api,
  apiUrl,
  connectivity,
  createWebSocket,
  session,
}) {
  const listeners = new Set();
  let closeSocket = null;
  let stopWorker = null;
  let hasMissedEvents = false;

  const publishEvent = event => listeners.forEach(listener => listener(event));

  /** Resolves when the socket has closed. */
  function runSocket(token) {
    // A subprotocol keeps the token out of the URL, and so out of access logs.
    const socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, [
      PROTOCOL,
      `bearer.${token}`,
    ]);
    return new Promise(resolve => {
      let silenceTimer = null;
      let wasStable = false;

      // A dead connection can take minutes to report its close event.
      function finishSocket(code) {
        clearTimeout(silenceTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        closeSocket = null;
        resolve({ code, wasStable });
      }

      function restartSilenceTimer() {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(finishSocket, SILENCE_TIMEOUT_MS);
      }

      closeSocket = finishSocket;
      restartSilenceTimer();
      socket.onclose = ({ code }) => finishSocket(code);
      socket.onopen = () => {
        if (hasMissedEvents) publishEvent({ type: 'reconnected' });
      };
      socket.onmessage = ({ data }) => {
        const event = JSON.parse(data);
        wasStable ||= event.type === 'heartbeat';
        restartSilenceTimer();
        publishEvent(event);
      };
    });
  }

  async function receiveEvents() {
    const { token } = session.store.getState();
    if (!token) return;
    const { code, wasStable } = await runSocket(token);
    hasMissedEvents = listeners.size > 0;
    if (code === REVOKED_CLOSE_CODE) {
      // Its 401 tells a revoked session from a deleted account.
      await api.request('GET', '/me', { token });
    }
    if (wasStable || listeners.size === 0) {
      worker.schedule();
    } else {
      const message = `The socket closed with code ${code}`;
      throw new ApiError({ code: 'network_error', message });
    }
  }

  const worker = createRetryWorker({ task: receiveEvents, connectivity });

  return {
    /**
     * @param {(event: LiveEvent) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener);
      stopWorker ??= worker.start();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWorker();
          stopWorker = null;
          closeSocket?.();
        }
      };
    },
  };
}
