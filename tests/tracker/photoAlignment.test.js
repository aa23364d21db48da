import fc from 'fast-check';

import { LANDMARKS } from '../../utils/face/faceMesh';
import { computeAlignedFrame } from '../../utils/photoAlignment';

const VIEW_SIZE = 300;

/** Maps a 0-1 photo point as a view does: rotation about the frame's centre. */
function mapPoint({ x, y, width, height, rotation }, [pointX, pointY]) {
  const offsetX = (pointX - 0.5) * width;
  const offsetY = (pointY - 0.5) * height;
  return [
    x + width / 2 + offsetX * Math.cos(rotation) - offsetY * Math.sin(rotation),
    y +
      height / 2 +
      offsetX * Math.sin(rotation) +
      offsetY * Math.cos(rotation),
  ];
}

test('the eyes of any photo land on the same two view points', () => {
  const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const side = fc.integer({ min: 480, max: 1600 });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.tuple(generateNumber(0.1, 0.4), generateNumber(0.2, 0.6)),
      fc.tuple(generateNumber(0.5, 0.9), generateNumber(0.2, 0.6)),
      (photo, rightEye, leftEye) => {
        const landmarks = [];
        LANDMARKS.rightEyeCorners.forEach(
          index => (landmarks[index] = rightEye)
        );
        LANDMARKS.leftEyeCorners.forEach(index => (landmarks[index] = leftEye));

        const frame = computeAlignedFrame({
          landmarks,
          photo,
          viewSize: VIEW_SIZE,
        });

        expect([
          ...mapPoint(frame, rightEye),
          ...mapPoint(frame, leftEye),
        ]).toEqual([105, 126, 195, 126].map(value => expect.closeTo(value)));
      }
    ),
    { seed: 1 }
  );
});
