// The app's own scan, for the scripts that run it under Node.
import { setTimeout as sleep } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';

import { createFaceAdapters } from '../dev/node/createFaceAdapters';
import { requestAnalysis } from '../services/analysisApi';
import { createApiClient } from '../services/apiClient';
import { isTransientError } from '../services/apiError';
import { createFaceAnalyzer } from '../services/faceAnalyzer';
import { PhotoRejectedError } from '../utils/face/photoRejection';

const MAX_ATTEMPT_COUNT = 10;

/** A guest's client, without the app's connectivity state. */
function createGuestApiClient(apiUrl) {
  return createApiClient({
    apiUrl,
    fetch,
    session: { store: createStore(() => ({ token: null })) },
    connectivity: { setServerReachable() {} },
  });
}

/**
 * A batch outruns the rate limit, and pauses long enough for the server to
 * close an idle connection just as the next request uses it.
 */
async function requestWithRetries(api, input) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await requestAnalysis(api, input);
    } catch (error) {
      if (!isTransientError(error) || attempt === MAX_ATTEMPT_COUNT)
        throw error;
      await sleep(1000 * (error.retryAfterSeconds ?? 1));
    }
  }
}

/** @param {{apiUrl?: string}} [options] Only the `request` methods need the server. */
export async function createScanner({ apiUrl } = {}) {
  const analyzer = createFaceAnalyzer(await createFaceAdapters());
  const api = createGuestApiClient(apiUrl);

  return {
    /**
     * @param {string | Uint8Array} source A path or the file's bytes.
     * @returns {Promise<object>} `rejection` and, when that is null, `photo`,
     *   `embedding` and the fields of `measureFace`.
     */
    async scanPhoto(source) {
      try {
        const photo = await analyzer.normalizePhoto(source);
        const measurement = await analyzer.measureFace(photo);
        const { landmarks } = measurement;
        const embedding = await analyzer.computeEmbedding(photo, landmarks);
        return { rejection: null, photo, embedding, ...measurement };
      } catch (error) {
        if (!(error instanceof PhotoRejectedError)) throw error;
        return { rejection: error.reason };
      }
    },

    /** @returns {Promise<number>} */
    async requestAttractiveness({ embedding }) {
      const input = { kind: 'attractiveness', embedding };
      return (await requestWithRetries(api, input)).attractiveness;
    },

    /**
     * @param {'skin' | 'mood'} kind
     * @returns {Promise<{result: object | null, rejection: string | null}>}
     */
    async requestCropAnalysis(kind, { photo, landmarks }) {
      const crop = await analyzer.createAnalysisCrop(photo, landmarks);
      try {
        const response = await requestWithRetries(api, { kind, ...crop });
        return { result: response[kind], rejection: null };
      } catch (error) {
        if (error.status !== 422) throw error;
        return { result: null, rejection: error.code };
      }
    },
  };
}
