import { ApiError } from '../../services/apiError';
import { createCaptureSession } from '../../services/captureSession';
import { buildFaceScan } from '../support/recordBuilders';
import { loadServices, waitUntil } from '../support/testServices';

const CAPTURE = { kind: 'face', uri: 'file:///photo.jpg' };

let services;
let draft;
let analyzeRecord;
let session;

beforeEach(async () => {
  services = await loadServices();
  draft = buildFaceScan({ saved: false, analysisStatus: 'pending' });
  analyzeRecord = jest.fn();
  session = createCaptureSession({
    ...services,
    analysis: { analyzeRecord },
    captures: {
      createDraft: async () => (await services.records.putMany([draft]))[0],
    },
  });
});

const completeDraft = () =>
  services.records.updateMany([draft.id], () => ({
    analysisStatus: 'complete',
  }));

function failAnalysis(code) {
  analyzeRecord.mockRejectedValue(new ApiError({ code, message: code }));
}

test('an offline scan is returned as pending without a request', async () => {
  services.connectivity.store.setState({ isConnected: false });

  expect((await session.submitPhoto(CAPTURE)).analysisStatus).toBe('pending');
  expect(analyzeRecord).not.toHaveBeenCalled();
});

test('an overloaded server gives a pending result', async () => {
  failAnalysis('overloaded');
  expect((await session.submitPhoto(CAPTURE)).analysisStatus).toBe('pending');
});

test('a timed-out scan finishes when the queue completes it', async () => {
  failAnalysis('timeout');
  const result = session.submitPhoto(CAPTURE);
  await waitUntil(() => session.store.getState().status === 'timedOut');

  await completeDraft();

  expect((await result).analysisStatus).toBe('complete');
});

test('a reset during the measurement erases the draft that follows', async () => {
  const result = session.submitPhoto(CAPTURE);
  await session.reset();

  expect(await result).toBeNull();
  expect(services.records.list()).toEqual([]);
});

test('a reset keeps a draft that was already returned', async () => {
  analyzeRecord.mockImplementation(completeDraft);
  await session.submitPhoto(CAPTURE);
  await session.reset();

  expect(services.records.get(draft.id)).toBeDefined();
});
