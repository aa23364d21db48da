/** A failed API request. Screens translate `code` and never show `message`. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The server's code, or `network_error` or `timeout`.
   * @param {string} details.message
   * @param {number | null} [details.status] Null when no response arrived.
   * @param {number | null} [details.retryAfterSeconds]
   */
  constructor({ code, message, status = null, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns whether the request got no response. */
export function isNetworkError(error) {
  return error instanceof ApiError && error.status === null;
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error) {
  return (
    error instanceof ApiError &&
    ([null, 408, 429].includes(error.status) || error.status >= 500)
  );
}

/** Returns whether the server itself, and not a proxy, refused the request finally. */
export function isRefusal(error) {
  return (
    error instanceof ApiError &&
    !isTransientError(error) &&
    error.code !== 'unexpected_response'
  );
}
