import { useEffect, useImperativeHandle, useRef } from 'react';

import { createModelRunner } from '../../services/face/modelRunner';
import { createRgbaFrame } from '../../utils/lipstick/frameGeometry';
import { createLipTracker, trackLips } from '../../utils/lipstick/lipTracker';
import { createFaceAdapters } from './createFaceAdapters';

const VIDEO_CONSTRAINTS = { facingMode: 'user', width: 1280, height: 720 };
const STATUS_BY_ERROR_NAME = {
  NotAllowedError: 'denied',
  NotFoundError: 'unavailable',
};

const openStream = () =>
  navigator.mediaDevices.getUserMedia({
    video: { ...VIDEO_CONSTRAINTS, resizeMode: 'none' },
  });
const stopStream = stream => stream.getTracks().forEach(track => track.stop());

async function prepare() {
  try {
    stopStream(await openStream());
  } catch (error) {
    const status = STATUS_BY_ERROR_NAME[error.name];
    if (!status) throw error;
    return { status };
  }
  return {
    status: 'ready',
    source: createModelRunner(createFaceAdapters().models),
  };
}

function createContext({ videoWidth, videoHeight }) {
  return new OffscreenCanvas(videoWidth, videoHeight).getContext('2d', {
    willReadFrequently: true,
  });
}

function readFrame(context, video) {
  const { width, height } = context.canvas;
  context.drawImage(video, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  return { ...createRgbaFrame(data, { width, height }), isMirrored: true };
}

const waitForFrame = video =>
  new Promise(resolve => video.requestVideoFrameCallback(resolve));

/** Plays the webcam in `video` and tracks its frames until `signal` aborts. */
async function streamLips({ video, runModel, onLips, signal }) {
  const stream = await openStream();
  if (signal.aborted) {
    stopStream(stream);
    return;
  }
  signal.addEventListener('abort', () => stopStream(stream));
  video.srcObject = stream;
  await waitForFrame(video);

  const context = createContext(video);
  const tracker = createLipTracker();
  while (!signal.aborted) {
    const nextFrame = waitForFrame(video);
    const frame = readFrame(context, video);
    onLips(await trackLips(tracker, frame, runModel, performance.now()));
    await nextFrame;
  }
}

async function takePhoto(video) {
  const context = createContext(video);
  context.scale(-1, 1);
  context.drawImage(video, -video.videoWidth, 0);
  const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** @param {import('../../services/lipstick').LipCameraViewProps} props */
function WebcamView({ ref, source, isActive, onLips, onError }) {
  const videoRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(videoRef.current),
  }));

  useEffect(() => {
    if (!isActive) return undefined;
    const controller = new AbortController();
    streamLips({
      video: videoRef.current,
      runModel: source.runModel,
      onLips,
      signal: controller.signal,
    }).catch(onError);
    return () => controller.abort();
  }, [source, isActive, onLips, onError]);

  return <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />;
}

/**
 * Stand-in for the phone's front camera.
 * @type {import('../../services/lipstick').LipCamera}
 */
export const lipCamera = {
  prepare,
  View: WebcamView,
};

const videoStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};
