import {
  checkFraming,
  checkImageSize,
  getCaptureAdvice,
} from '../../utils/face/captureChecks';

const LANDMARKS = [
  [0.25, 0.2],
  [0.75, 0.8],
];
const CONDITIONS = {
  faceWidth: 0.5,
  faceWidthPx: 480,
  roll: 0,
  yaw: 0,
  brightness: 0,
  sharpness: -0.6,
  eyeAperture: 0.35,
};

test.each([{ faceWidth: 0.35 }, { roll: -14.9 }, { yaw: 10 }])(
  '%j is accepted',
  change => {
    expect(() =>
      checkFraming(LANDMARKS, { ...CONDITIONS, ...change })
    ).not.toThrow();
  }
);

test.each([
  [{ faceWidth: 0.349 }, 'face_too_small'],
  [{ roll: 15 }, 'head_tilted'],
  [{ roll: -15 }, 'head_tilted'],
  [{ yaw: 10.1 }, 'head_turned'],
  [{ yaw: -10.1 }, 'head_turned'],
])('%j is rejected with %s', (change, reason) => {
  expect(() => checkFraming(LANDMARKS, { ...CONDITIONS, ...change })).toThrow(
    reason
  );
});

test('the short side must be at least 480 px', () => {
  expect(() => checkImageSize(640, 480)).not.toThrow();
  expect(() => checkImageSize(479, 1280)).toThrow('image_too_small');
});

test('closed eyes are not taken for a dark photo', () => {
  const conditions = { ...CONDITIONS, brightness: -3, eyeAperture: 0.1 };

  expect(getCaptureAdvice(LANDMARKS, conditions)).toEqual([]);
});
