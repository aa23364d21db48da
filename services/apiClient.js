import createClient from 'openapi-fetch';

import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} RequestOptions
 * @property {object | FormData} [body]
 * @property {{ path?: object, query?: object }} [params]
 * @property {'json' | 'arrayBuffer'} [parseAs]
 * @property {number} [timeoutMs]
 * @property {string | null} [token] Defaults to the current session; null sends none.
 */

/** On Android, a body that a lost connection cuts short is no error to `fetch`. */
function assertCompleteBody({ data, response }) {
  const expectedLength = Number(response.headers.get('Content-Length'));
  if (data.byteLength < expectedLength) {
    throw new Error(`body has ${data.byteLength} of ${expectedLength} bytes`);
  }
}

/** The only module that sends HTTP requests to the server. */
export function createApiClient({ apiUrl, fetch, session, connectivity }) {
  /** @type {import('openapi-fetch').Client<import('../types/api').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  async function sendRequest(method, path, { timeoutMs, ...options }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const result = await client.request(method, path, {
        ...options,
        signal: controller.signal,
      });
      if (options.parseAs === 'arrayBuffer' && result.data) {
        assertCompleteBody(result);
      }
      connectivity.setServerReachable(true);
      return result;
    } catch (error) {
      connectivity.setServerReachable(false);
      throw new ApiError({
        code: controller.signal.aborted ? 'timeout' : 'network_error',
        message: `${method} ${path} got no response: ${error.message}`,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /**
     * Sends a request and returns the response body. A 401 ends the session.
     *
     * @param {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
     * @param {keyof import('../types/api').paths} path The route pattern in the OpenAPI document.
     * @param {RequestOptions} [options]
     * @throws {ApiError}
     */
    async request(method, path, options = {}) {
      const {
        token = session.store.getState().token,
        timeoutMs = DEFAULT_TIMEOUT_MS,
        ...fetchOptions
      } = options;
      const { data, error, response } = await sendRequest(method, path, {
        ...fetchOptions,
        timeoutMs,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      if (response.ok) {
        return data;
      }

      // A proxy's error page has no envelope.
      const code = error?.error?.code ?? 'unexpected_response';
      if (response.status === 401 && token) {
        await session.revoke({ token, code });
      }
      throw new ApiError({
        code,
        message: `${method} ${path} failed with status ${response.status} (${code})`,
        status: response.status,
        retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
      });
    },
  };
}
