import { CANNED_HANDLERS } from './cannedResponses';
import { assertJsonBody, ERROR_RESPONSE, findOperation } from './contract';

/**
 * @typedef {object} FakeRequest
 * @property {string} route Such as `GET /media/{key}`.
 * @property {Record<string, string>} params Path parameters.
 * @property {Record<string, string>} query
 * @property {string | null} token
 * @property {any} body Parsed JSON, or undefined.
 *
 * @typedef {{ status?: number, headers?: object, body?: object | Uint8Array }} FakeResponse
 * @typedef {(request: FakeRequest) => FakeResponse | Promise<FakeResponse>} FakeHandler
 */

async function parseRequest(request) {
  const url = new URL(request.url);
  const { operation, ...match } = findOperation(request.method, url.pathname);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  const body = isJson ? await request.json() : undefined;
  assertJsonBody(operation.requestBody, body, `Request of ${match.route}`);
  const token = request.headers.get('Authorization')?.split(' ')[1] ?? null;
  const query = Object.fromEntries(url.searchParams);
  return { operation, fakeRequest: { ...match, query, token, body } };
}

function createResponse({ status = 200, headers, body }, operation, route) {
  const definition =
    status >= 400 ? ERROR_RESPONSE : operation.responses[status];
  if (!definition) {
    throw new Error(`openapi.json has no status ${status} for ${route}`);
  }
  assertJsonBody(definition, body, `Response of ${route}`);
  const content = ArrayBuffer.isView(body) ? body : JSON.stringify(body);
  return new Response(content, { status, headers });
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/**
 * Returns a `fetch` with canned responses. A request or response that
 * violates `server/openapi.json` is added to `contractErrors`.
 */
export function createFakeApi() {
  const handlers = { ...CANNED_HANDLERS };
  /** @type {FakeRequest[]} */
  const requests = [];
  const contractErrors = [];
  let isReachable = true;

  async function checkContract(check) {
    try {
      return await check();
    } catch (error) {
      contractErrors.push(error.message);
      throw error;
    }
  }

  return {
    requests,
    contractErrors,

    /**
     * @param {string} route Such as `POST /scans`.
     * @param {FakeHandler} handler May throw, which stands for a lost reply.
     */
    setHandler(route, handler) {
      handlers[route] = handler;
    },

    /** @param {boolean} value False makes every request fail without a response. */
    setReachable(value) {
      isReachable = value;
    },

    /** @param {Request} request */
    async fetch(request) {
      const { operation, fakeRequest } = await checkContract(() =>
        parseRequest(request)
      );
      const { route } = fakeRequest;
      if (!isReachable || !handlers[route]) {
        throw new TypeError(`Network request to ${route} failed`);
      }
      requests.push(fakeRequest);
      const result = await Promise.race([
        handlers[route](fakeRequest),
        rejectOnAbort(request.signal),
      ]);
      return checkContract(() => createResponse(result, operation, route));
    },
  };
}
