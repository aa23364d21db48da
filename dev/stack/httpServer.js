import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Serves `handleRequest(request, response, url)` for a development stand-in.
 *
 * @param {{ bindHost: string, port?: number }} address Port 0 picks a free one.
 * @param {Function} handleRequest
 * @returns {Promise<{ port: number, stop: () => void }>}
 */
export async function startHttpServer({ bindHost, port = 0 }, handleRequest) {
  const server = createServer(async (request, response) => {
    try {
      await handleRequest(request, response, new URL(request.url, 'http://_'));
    } catch (error) {
      console.error(error);
      response.writeHead(500).end();
    }
  });
  await once(server.listen(port, bindHost), 'listening');
  return {
    port: server.address().port,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export function sendHtml(response, html) {
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
  response.end(html);
}

export function sendJson(response, body) {
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

/** Wraps `bodyHtml` in the page that the stand-ins share. */
export function renderPage(title, bodyHtml) {
  return `<!doctype html><meta name="viewport" content="width=device-width">
<title>${title}</title>
<body style="font: 16px/1.6 sans-serif; max-width: 40em; margin: 2em auto; padding: 0 1em">
<h1>${title}</h1>${bodyHtml}`;
}
