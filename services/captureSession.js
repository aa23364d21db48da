import { createStore } from 'zustand/vanilla';

import { PhotoRejectedError } from '../utils/face/photoRejection';

/** Keeps a fast scan from showing the Analyzing screen as a flash. */
const MIN_ANALYSIS_DISPLAY_MS = 600;

/**
 * @typedef {object} CaptureState
 * @property {'idle' | 'analyzing' | 'timedOut' | 'rejected' | 'finished'} status
 * @property {'landmarks' | 'metrics' | 'analysis'} stage
 * @property {string | null} uri The submitted file.
 * @property {string | null} draftId Set once the photo is measured and stored.
 * @property {string | null} reason A key of the `rejections` messages.
 */

/** @type {CaptureState} */
const IDLE_STATE = {
  status: 'idle',
  stage: 'landmarks',
  uri: null,
  draftId: null,
  reason: null,
};

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

function getFailureReason(error, stage) {
  if (error instanceof PhotoRejectedError) return error.reason;
  console.warn(`The scan failed in stage ${stage}`, error);
  // Decoding and the models run in the first stage; later, only writes throw.
  return stage === 'landmarks' ? 'scan_failed' : 'storage_full';
}

/**
 * The state of one Capture screen, from a photo to a draft record. The session
 * owns the draft until `submitPhoto` returns it.
 */
export function createCaptureSession({
  analysis,
  captures,
  connectivity,
  records,
}) {
  const store = createStore(() => IDLE_STATE);
  let controller = null;
  let resolveTimeout = null;

  const isPending = id => records.get(id)?.analysisStatus === 'pending';

  /** A draft that cannot be erased now expires at a later launch. */
  const discardDraft = id =>
    records
      .eraseMany([id])
      .catch(error => console.warn(`Erasing draft ${id} failed`, error));

  /** Resolves to true for Retry; to false once the user or the queue moves on. */
  async function waitForRetry(id) {
    const choice = new Promise(resolve => (resolveTimeout = resolve));
    const unsubscribe = records.store.subscribe(() => {
      if (!isPending(id)) resolveTimeout(false);
    });
    store.setState({ status: 'timedOut' });
    const shouldRetry = await choice;
    unsubscribe();
    return shouldRetry;
  }

  /** After any failure but a timeout, the analysis queue takes over. */
  async function waitForAnalysis(id, signal) {
    while (isPending(id) && connectivity.store.getState().isConnected) {
      store.setState({ status: 'analyzing' });
      try {
        await analysis.analyzeRecord(id);
      } catch (error) {
        const isTimeout = error.code === 'timeout' && !signal.aborted;
        if (!isTimeout || !(await waitForRetry(id))) return;
      }
    }
  }

  async function scanPhoto(capture, signal) {
    const minDisplay = sleep(MIN_ANALYSIS_DISPLAY_MS);
    const { id } = await captures.createDraft({
      ...capture,
      signal,
      onStage: stage => store.setState({ stage }),
    });
    if (signal.aborted) {
      await discardDraft(id);
      return null;
    }
    store.setState({ stage: 'analysis', draftId: id });
    await Promise.all([waitForAnalysis(id, signal), minDisplay]);
    if (signal.aborted) return null;

    const draft = records.get(id);
    if (draft.analysisStatus === 'rejected') {
      await discardDraft(id);
      throw new PhotoRejectedError(draft.rejectionReason);
    }
    store.setState({ status: 'finished' });
    return draft;
  }

  function showFailure(error) {
    const reason = getFailureReason(error, store.getState().stage);
    store.setState({ ...IDLE_STATE, status: 'rejected', reason });
  }

  /** Returns to the camera, and discards the scan in progress. */
  async function reset() {
    const { draftId, status } = store.getState();
    controller?.abort();
    resolveTimeout?.(false);
    store.setState(IDLE_STATE);
    if (draftId && status !== 'finished') await discardDraft(draftId);
  }

  return {
    store,
    reset,
    retryAnalysis: () => resolveTimeout(true),
    continueAsPending: () => resolveTimeout(false),

    /** Takes back a finished draft after its receiver's write failed. */
    async rejectDraft(error) {
      await discardDraft(store.getState().draftId);
      showFailure(error);
    },

    /**
     * @param {Parameters<typeof captures.createDraft>[0]} capture
     * @returns {Promise<import('./records/recordSchema').StoredRecord | null>}
     *   A complete or pending draft; null after a rejection or `reset`.
     */
    async submitPhoto(capture) {
      controller = new AbortController();
      const { signal } = controller;
      store.setState({ ...IDLE_STATE, status: 'analyzing', uri: capture.uri });
      try {
        return await scanPhoto(capture, signal);
      } catch (error) {
        if (!signal.aborted) showFailure(error);
        return null;
      }
    },
  };
}
