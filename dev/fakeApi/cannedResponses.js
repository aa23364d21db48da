export const CANNED_USER = {
  id: '7b0c5f0e-3f5c-4d57-9d0a-1c1f4c2b8a01',
  email: 'maya@example.com',
  displayName: 'Maya',
  language: 'en',
  role: 'user',
  twinOptIn: false,
  twinScanId: null,
  communityConsentAt: null,
  disclaimerAcceptedAt: '2027-01-01T09:00:00Z',
  createdAt: '2027-01-01T09:00:00Z',
};

export const CANNED_SESSION = { token: 'fixed-test-token', user: CANNED_USER };

const CANNED_ANALYSES = {
  attractiveness: 70,
  skin: { texture: 72, evenness: 66, redness: 30, shine: 41, tone: 'light' },
  mood: { label: 'calm', confidence: 0.8 },
};

const getEmptyFeed = () => ({
  body: { changes: [], cursor: 0, hasMore: false },
});

/** The handlers that a new fake API starts with, by route. */
export const CANNED_HANDLERS = {
  'GET /me': () => ({ body: CANNED_USER }),
  'GET /moods': getEmptyFeed,
  'GET /notes': getEmptyFeed,
  'GET /scans': getEmptyFeed,
  'POST /ai/analyze': ({ body: { kind } }) => ({
    body: { analysisVersion: 1, [kind]: CANNED_ANALYSES[kind] },
  }),
};

/**
 * Returns a response with the server's error envelope.
 *
 * @param {number} status
 * @param {string} code
 * @param {Record<string, string>} [headers]
 */
export function createErrorResponse(status, code, headers) {
  return { status, headers, body: { error: { code, message: code } } };
}
