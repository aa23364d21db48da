// Creates community data through the real API, for the seed and for tests.
// `stack` is the result of `startStack`. A `photo` is a name from
// tests/support/photos.js, an absolute path or a file's bytes.
import { randomUUID } from 'node:crypto';

import { computeBeautyScore } from '../../utils/face/beautyScore';
import { measurePhoto } from './photos';

const CONSENT = { isGiven: true, isAdult: true };
const REPORT_REASONS = ['not_me', 'offensive', 'not_me', 'not_a_face', 'other'];

/** @typedef {{ token: string, user: object }} Session */

/**
 * Creates an account with a new address.
 *
 * @returns {Promise<Session>}
 */
export function createMember(stack, displayName, role = 'user') {
  const email = `member-${randomUUID()}@example.com`;
  return stack.createSession({ email, displayName, role });
}

async function uploadPhoto(stack, { token }, bytes) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return (await stack.request('POST', '/media', { token, body })).key;
}

/**
 * Measures `photo` as the app does and saves the face scan.
 *
 * @param {Session} session
 * @returns {Promise<object>} The API's Scan, with the raw `embedding` added.
 */
export async function saveFaceScan(stack, session, photo = 'astronaut') {
  const measurement = await measurePhoto(photo);
  if (measurement.rejection) {
    throw new Error(`photo fails a capture check: ${measurement.rejection}`);
  }
  const { embedding } = measurement;
  const { analysisVersion, attractiveness } = await stack.request(
    'POST',
    '/ai/analyze',
    { body: { kind: 'attractiveness', embedding } }
  );
  const face = { ...measurement.face, attractiveness };
  const now = new Date().toISOString();
  const body = {
    id: randomUUID(),
    kind: 'face',
    subject: 'self',
    photoKey: await uploadPhoto(stack, session, measurement.photo.bytes),
    photoWidth: measurement.photo.width,
    photoHeight: measurement.photo.height,
    landmarks: measurement.landmarks,
    captureConditions: measurement.captureConditions,
    capturedAt: now,
    createdAt: now,
    analysisVersion,
    face: { ...face, beautyScore: computeBeautyScore(face) },
  };
  const { token } = session;
  const scan = await stack.request('POST', '/scans', { token, body });
  return { ...scan, embedding };
}

/** @returns {Promise<object>} The API's Post. */
export function shareScan(stack, { token }, scan) {
  const body = { scanId: scan.id, consent: CONSENT };
  return stack.request('POST', '/stars', { token, body });
}

/** @param {object} scan A result of `saveFaceScan`. */
export function optInToTwins(stack, { token }, { id, embedding }) {
  const body = { scanId: id, embedding, consent: CONSENT };
  return stack.request('PUT', '/me/twin-profile', { token, body });
}

/**
 * Creates an account with one post.
 *
 * @returns {Promise<Session & { scan: object, post: object }>}
 */
export async function createAuthor(stack, displayName, photo) {
  const session = await createMember(stack, displayName);
  const scan = await saveFaceScan(stack, session, photo);
  return { ...session, scan, post: await shareScan(stack, session, scan) };
}

/**
 * Creates an account that is findable as a twin.
 *
 * @returns {Promise<Session & { scan: object }>}
 */
export async function createTwin(stack, displayName, photo) {
  const session = await createMember(stack, displayName);
  const scan = await saveFaceScan(stack, session, photo);
  return { ...session, scan, user: await optInToTwins(stack, session, scan) };
}

/** @param {Session[]} sessions Each likes the post. */
export async function addLikes(stack, postId, sessions) {
  for (const { token } of sessions) {
    await stack.request('POST', `/stars/${postId}/like`, { token });
  }
}

/** Reports the post from `reportCount` new accounts, with mixed reasons. */
export async function addReports(stack, postId, reportCount) {
  for (let index = 0; index < reportCount; index++) {
    const { token } = await createMember(stack, `Reporter ${index + 1}`);
    const body = { reason: REPORT_REASONS[index % REPORT_REASONS.length] };
    await stack.request('POST', `/stars/${postId}/report`, { token, body });
  }
}
