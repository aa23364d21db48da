import { act, renderRouter } from 'expo-router/testing-library';

import { CANNED_SESSION } from '../../dev/fakeApi/cannedResponses';
import { createServices } from '../../services/createServices';
import { camera } from '../../services/native/camera';
import { ServicesContext } from '../../stores/servicesContext';
import { createTestAdapters } from '../support/createTestAdapters';
import {
  buildFaceScan,
  buildMood,
  buildSkinScan,
  storeScans,
} from '../support/recordBuilders';

/** Outlasts every chain of storage reads and requests that a screen starts. */
const SETTLE_DURATION_MS = 1000;
const EARLIER_CAPTURED_AT = '2026-12-20T09:00:00.000Z';

const POST = {
  id: '5a1d7c1e-8d0b-4c58-9a43-0f6d2f3b7c11',
  authorId: '11111111-1111-4111-8111-111111111111',
  authorDisplayName: 'Karim',
  scanId: null,
  imageKey: '22222222-2222-4222-8222-222222222222',
  thumbnailKey: '33333333-3333-4333-8333-333333333333',
  beautyScore: 80,
  faceShape: 'oval',
  likeCount: 0,
  likedByMe: false,
  isMine: false,
  isHiddenByModerator: false,
  status: 'visible',
  createdAt: '2027-01-05T09:00:00Z',
};
export const POST_ID = POST.id;

function createAdapters() {
  const adapters = createTestAdapters({
    camera: {
      ...camera,
      useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
    },
    createWebSocket: () => ({ close() {} }),
    lipCamera: { prepare: async () => ({ status: 'ready' }), View: () => null },
    models: { load: async () => ({}) },
  });
  const getPage = () => ({ body: { posts: [POST], nextCursor: null } });
  adapters.fakeApi.setHandler('GET /stars', getPage);
  adapters.fakeApi.setHandler('GET /me/posts', getPage);
  adapters.fakeApi.setHandler('GET /stars/{id}', () => ({ body: POST }));
  return adapters;
}

async function storeRecords(services) {
  await storeScans(services, [
    buildFaceScan({ id: 'face' }),
    buildFaceScan({ id: 'earlier-face', capturedAt: EARLIER_CAPTURED_AT }),
    buildFaceScan({ id: 'face-a', subject: 'duelA' }),
    buildFaceScan({ id: 'face-b', subject: 'duelB' }),
    buildFaceScan({ id: 'draft', saved: false }),
    buildSkinScan({ id: 'skin' }),
    buildSkinScan({ id: 'earlier-skin', capturedAt: EARLIER_CAPTURED_AT }),
    buildMood({ id: 'mood' }),
  ]);
  await services.records.putMany([
    {
      ...buildMood({ id: 'duel', kind: 'duel', saved: false }),
      scanAId: 'face-a',
      scanBId: 'face-b',
    },
  ]);
  await services.notes.addNote({ date: '2026-12-28', text: 'New serum' });
}

export const settleScreen = () =>
  act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));

/**
 * Renders the whole app at `url`, past Onboarding, with a record of each kind.
 *
 * @param {string} url
 * @param {{ role?: 'user' | 'moderator' }} [options] Without `role`, a guest.
 */
export async function renderApp(url, { role } = {}) {
  const services = createServices(createAdapters());
  await services.load();
  await services.settings.update({
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  await storeRecords(services);
  if (role) {
    const user = { ...CANNED_SESSION.user, role };
    services.adapters.fakeApi.setHandler('GET /me', () => ({ body: user }));
    await services.session.begin({ ...CANNED_SESSION, user });
  }
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await settleScreen();
  return services;
}
