import {
  CANNED_HANDLERS,
  CANNED_SESSION,
  createErrorResponse,
} from '../../dev/fakeApi/cannedResponses';
import { buildFaceScan } from '../support/recordBuilders';
import { loadServices, startWorkers, waitUntil } from '../support/testServices';

const ROUTE = 'POST /ai/analyze';

let services;
let fakeApi;
beforeEach(async () => {
  services = await loadServices();
  fakeApi = services.adapters.fakeApi;
});

async function storePendingScan({ hasFiles = true } = {}) {
  const scan = buildFaceScan({
    analysisStatus: 'pending',
    analysisVersion: null,
    face: { attractiveness: null, beautyScore: null },
  });
  if (hasFiles) {
    const embeddingText = JSON.stringify(Array(128).fill(0.1));
    await services.adapters.files.write(
      `captures/${scan.id}/embedding.json`,
      embeddingText
    );
  }
  await services.records.putMany([scan]);
  return scan.id;
}

async function waitForOutcome(id) {
  await waitUntil(() => services.records.get(id).analysisStatus !== 'pending');
  return services.records.get(id);
}

test("the server's estimate completes the beauty score", async () => {
  const id = await storePendingScan();

  await services.analysis.analyzeRecord(id);

  // 0.4 × 96 + 0.3 × (100 − 2 × 9) + 0.3 × 70
  expect(services.records.get(id).face.beautyScore).toBe(84);
});

test('an analysis request carries no session token', async () => {
  await services.session.begin(CANNED_SESSION);

  await services.analysis.analyzeRecord(await storePendingScan());

  expect(fakeApi.requests).toMatchObject([{ route: ROUTE, token: null }]);
});

test('a 422 is final and keeps its reason', async () => {
  fakeApi.setHandler(ROUTE, () => createErrorResponse(422, 'photo_greyscale'));
  const id = await storePendingScan();

  await services.analysis.analyzeRecord(id);
  await services.analysis.analyzeRecord(id);

  expect(services.records.get(id)).toMatchObject({
    analysisStatus: 'rejected',
    rejectionReason: 'photo_greyscale',
  });
  expect(fakeApi.requests).toHaveLength(1);
});

test.each([
  [400, 'invalid_request'],
  [413, 'payload_too_large'],
])(
  'a %i is final, because the same input would fail again',
  async (status, code) => {
    fakeApi.setHandler(ROUTE, () => createErrorResponse(status, code));
    const id = await storePendingScan();

    await services.analysis.analyzeRecord(id);

    expect(services.records.get(id)).toMatchObject({
      analysisStatus: 'rejected',
      rejectionReason: 'scan_failed',
    });
  }
);

test('a 422 from a proxy leaves the scan pending', async () => {
  const fetch = async () => new Response('<html>', { status: 422 });
  services = await loadServices({ ...services.adapters, fetch });
  const id = await storePendingScan();

  await expect(services.analysis.analyzeRecord(id)).rejects.toThrow();

  expect(services.records.get(id).analysisStatus).toBe('pending');
});

test('a scan without its photo is rejected instead of retried', async () => {
  const id = await storePendingScan({ hasFiles: false });

  await services.analysis.analyzeRecord(id);

  expect(services.records.get(id)).toMatchObject({
    analysisStatus: 'rejected',
    rejectionReason: 'unreadable_image',
  });
});

test('a pending scan finishes after a restart', async () => {
  const id = await storePendingScan();
  services = await loadServices(services.adapters);

  startWorkers(services);

  expect((await waitForOutcome(id)).analysisStatus).toBe('complete');
});

test('a pending scan finishes when the network returns', async () => {
  services.adapters.network.setConnected(false);
  const id = await storePendingScan();
  startWorkers(services);

  services.adapters.network.setConnected(true);

  expect((await waitForOutcome(id)).analysisStatus).toBe('complete');
});

test.each([
  [429, 'rate_limited'],
  [503, 'overloaded'],
])('a %i is retried', async (status, code) => {
  fakeApi.setHandler(ROUTE, request =>
    fakeApi.requests.length === 1
      ? createErrorResponse(status, code, { 'Retry-After': '1' })
      : CANNED_HANDLERS[ROUTE](request)
  );
  const id = await storePendingScan();

  startWorkers(services);

  expect((await waitForOutcome(id)).analysisStatus).toBe('complete');
});

test('an unreachable server is retried without a network event', async () => {
  fakeApi.setReachable(false);
  const id = await storePendingScan();
  startWorkers(services);
  await waitUntil(
    () => !services.connectivity.store.getState().isServerReachable
  );

  fakeApi.setReachable(true);

  expect((await waitForOutcome(id)).analysisStatus).toBe('complete');
});

test('a scan with missing landmarks blocks no other scan', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const faultyId = await storePendingScan({ hasFiles: false });
  await services.captureFiles.writePhoto(faultyId, Uint8Array.of(0xff, 0xd8));
  const id = await storePendingScan();

  startWorkers(services);

  expect((await waitForOutcome(id)).analysisStatus).toBe('complete');
});

test('a result does not restore a scan discarded during its analysis', async () => {
  const id = await storePendingScan();
  fakeApi.setHandler(ROUTE, async request => {
    await services.records.deleteMany([id]);
    return CANNED_HANDLERS[ROUTE](request);
  });

  await services.analysis.analyzeRecord(id);

  expect(services.records.list()).toEqual([]);
});
