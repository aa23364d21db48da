import path from 'node:path';

import sirv from 'sirv';

import { startHttpServer } from '../../dev/stack/httpServer';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../build/preview');

/**
 * Serves the output of `npm run build:preview`. `LUMELA_PREVIEW_URL` selects
 * a running Metro server instead.
 *
 * @returns {Promise<{ url: string, stop: () => void }>}
 */
export async function startPreviewServer() {
  if (process.env.LUMELA_PREVIEW_URL) {
    return { url: process.env.LUMELA_PREVIEW_URL, stop() {} };
  }
  const serveFile = sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true });
  const { port, stop } = await startHttpServer(
    { bindHost: '127.0.0.1' },
    (request, response) => serveFile(request, response)
  );
  return { url: `http://127.0.0.1:${port}`, stop };
}
