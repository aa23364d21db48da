/**
 * Sends one request to the server, for seeds and tests.
 *
 * @param {string} apiUrl
 * @param {string} method
 * @param {string} path
 * @param {{ token?: string, body?: object | FormData }} [options]
 * @returns {Promise<any>} The JSON body, or null when it is empty.
 * @throws {Error} With `status`, unless the response is 2xx.
 */
export async function sendApiRequest(apiUrl, method, path, options = {}) {
  const { token, body } = options;
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    const message = `${method} ${path} failed with status ${response.status}: ${text}`;
    throw Object.assign(new Error(message), { status: response.status });
  }
  return text ? JSON.parse(text) : null;
}
