import fc from 'fast-check';

import { computePhotoFrame, mapPointToView } from '../../utils/photoFraming';

const EPSILON = 1e-6;
const createFraction = (min, max) => fc.double({ min, max, noNaN: true });
const createSize = (min, max) =>
  fc.record({
    width: fc.integer({ min, max }),
    height: fc.integer({ min, max }),
  });

const framingInput = fc.record({
  view: createSize(24, 800),
  photo: createSize(480, 4000),
  faceBox: fc.record({
    x: createFraction(-0.1, 0.5),
    y: createFraction(-0.1, 0.5),
    width: createFraction(0.1, 0.6),
    height: createFraction(0.1, 0.6),
  }),
  zoom: createFraction(0.2, 1),
});

function checkFrames(checkFrame) {
  fc.assert(
    fc.property(framingInput, input =>
      checkFrame(computePhotoFrame(input), input)
    ),
    { seed: 1 }
  );
}

test('the photo covers the view', () => {
  checkFrames((frame, { view }) => {
    const [right, bottom] = mapPointToView(frame, [1, 1]);
    expect(Math.max(frame.x, frame.y)).toBeLessThanOrEqual(0);
    expect(right).toBeGreaterThan(view.width - EPSILON);
    expect(bottom).toBeGreaterThan(view.height - EPSILON);
  });
});

test('the photo keeps its aspect ratio', () => {
  checkFrames((frame, { photo }) => {
    expect(frame.width / frame.height).toBeCloseTo(photo.width / photo.height);
  });
});

describe('a small off-centre face', () => {
  const frame = computePhotoFrame({
    view: { width: 200, height: 200 },
    photo: { width: 1000, height: 1000 },
    faceBox: { x: 0.2, y: 0.4, width: 0.2, height: 0.25 },
    zoom: 0.5,
  });

  test('spans the zoom fraction of the view', () => {
    expect(frame.height * 0.25).toBeCloseTo(100);
  });

  test('is centred horizontally', () => {
    expect(mapPointToView(frame, [0.3, 0.5])[0]).toBeCloseTo(100);
  });
});
