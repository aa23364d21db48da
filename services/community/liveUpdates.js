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
  let stopConnection = null;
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
      let shouldBackOff = true;

      // A dead connection can take minutes to report its close event.
      function finishSocket(code) {
        clearTimeout(silenceTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        closeSocket = null;
        resolve({ code, shouldBackOff });
      }

      function restartSilenceTimer() {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(finishSocket, SILENCE_TIMEOUT_MS);
      }

      closeSocket = () => {
        shouldBackOff = false;
        finishSocket();
      };
      restartSilenceTimer();
      socket.onclose = ({ code }) => finishSocket(code);
      socket.onopen = () => {
        if (hasMissedEvents) publishEvent({ type: 'reconnected' });
      };
      socket.onmessage = ({ data }) => {
        const event = JSON.parse(data);
        shouldBackOff &&= event.type !== 'heartbeat';
        restartSilenceTimer();
        publishEvent(event);
      };
    });
  }

  async function receiveEvents() {
    const { token } = session.store.getState();
    if (!token) return;
    const { code, shouldBackOff } = await runSocket(token);
    hasMissedEvents = true;
    if (code === REVOKED_CLOSE_CODE) {
      // Its 401 tells a revoked session from a deleted account.
      await api.request('GET', '/me', { token });
    }
    if (shouldBackOff) {
      const message = `The socket closed with code ${code}`;
      throw new ApiError({ code: 'network_error', message });
    }
    worker.schedule();
  }

  const worker = createRetryWorker({ task: receiveEvents, connectivity });

  /** @returns {() => void} Closes the socket and stops reconnecting. */
  function startConnection() {
    const stopWorker = worker.start();
    const unsubscribe = session.store.subscribe(({ token }, previous) => {
      if (token !== previous.token) {
        closeSocket?.();
        worker.schedule();
      }
    });
    hasMissedEvents = false;
    return () => {
      unsubscribe();
      stopWorker();
      closeSocket?.();
    };
  }

  return {
    /**
     * @param {(event: LiveEvent) => void} listener
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener);
      stopConnection ??= startConnection();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopConnection();
          stopConnection = null;
        }
      };
    },
  };
}
