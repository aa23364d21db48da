const ANALYSIS_TIMEOUT_MS = 30_000;

/**
 * Calls `POST /ai/analyze`. The request carries no session token, so the
 * server cannot link its input to an account.
 *
 * @param {ReturnType<typeof import('./apiClient').createApiClient>} api
 * @param {{ kind: 'attractiveness', embedding: number[] }
 *   | { kind: 'skin' | 'mood', image: string, landmarks: number[][] }} input
 */
export function requestAnalysis(api, input) {
  return api.request('POST', '/ai/analyze', {
    body: input,
    timeoutMs: ANALYSIS_TIMEOUT_MS,
    token: null,
  });
}
