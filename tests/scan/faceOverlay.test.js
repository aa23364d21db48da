import fc from 'fast-check';

import { CANONICAL_VERTICES } from '../../utils/face/faceMesh';
import {
  createLoopPath,
  FACE_CONTOUR,
  mapPointToPreview,
} from '../../utils/faceOverlay';

const side = fc.integer({ min: 100, max: 4000 });
const size = fc.record({ width: side, height: side });

test('a tall view crops the sides of the photo', () => {
  const preview = {
    photo: { width: 300, height: 400 },
    view: { width: 400, height: 800 },
    isMirrored: false,
  };
  expect(mapPointToPreview([0, 0], preview)).toEqual([-100, 0]);
  expect(mapPointToPreview([0.75, 0.25], preview)).toEqual([350, 200]);
});

test('the front camera reflects a point across the centre of the view', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      size,
      size,
      fc.tuple(fraction, fraction),
      (photo, view, point) => {
        const [x, y] = mapPointToPreview(point, {
          photo,
          view,
          isMirrored: false,
        });
        const mirrored = mapPointToPreview(point, {
          photo,
          view,
          isMirrored: true,
        });
        expect(mirrored).toEqual([expect.closeTo(view.width - x), y]);
      }
    ),
    { seed: 1 }
  );
});

test('the face contour goes once around the face, in order', () => {
  const angles = FACE_CONTOUR.map(index => {
    const [x, y] = CANONICAL_VERTICES[index];
    return (Math.atan2(-x, -y) + 2 * Math.PI) % (2 * Math.PI);
  });
  expect(angles).toEqual([...new Set(angles)].sort((a, b) => a - b));
});

test('a loop path curves through the midpoints of its sides', () => {
  const triangle = [
    [0, 0],
    [4, 0],
    [0, 4],
  ];
  expect(createLoopPath(triangle)).toBe(
    'M0.0 2.0Q0.0 0.0 2.0 0.0Q4.0 0.0 2.0 2.0Q0.0 4.0 0.0 2.0Z'
  );
});
