export const API_PORT = 8080;
export const INBOX_PORT = 8025;
export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

/**
 * Returns the addresses of the stack that `npm run dev` starts on `host`.
 *
 * @param {string} host
 */
export function getDevAddresses(host) {
  return {
    apiUrl: `http://${host}:${API_PORT}`,
    inboxUrl: `http://${host}:${INBOX_PORT}`,
  };
}
