import * as fc from 'fast-check';

import {
  getLetterboxRegion,
  transformPoint,
} from '../../utils/face/cropRegions';
import {
  createRgbaFrame,
  getContainedSize,
  getFrameToViewMatrix,
} from '../../utils/lipstick/frameGeometry';
import {
  copyPatch,
  createModelInput,
  sampleRegion,
} from '../../utils/lipstick/frameSampling';
import {
  applyOneEuroFilter,
  createOneEuroFilter,
} from '../../utils/lipstick/oneEuroFilter';
import { convertToPaddedBgra } from './frames';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 100 };
const length = fc.integer({ min: 100, max: 2000 });
const size = fc.record({ width: length, height: length });

/** 2x2 pixels: red and green above blue and white. */
const TINY_FRAME = createRgbaFrame(
  Uint8Array.from(
    [
      [255, 0, 0],
      [0, 255, 0],
      [0, 0, 255],
      [255, 255, 255],
    ].flatMap(color => [...color, 255])
  ),
  { width: 2, height: 2 }
);

describe('getFrameToViewMatrix', () => {
  test.each([
    ['up', false, [0, 0]],
    ['up', true, [100, 0]],
    ['right', false, [0, 100]],
    ['right', true, [100, 100]],
    ['down', false, [100, 100]],
    ['left', false, [100, 0]],
  ])(
    'maps the origin of a buffer oriented %s (mirrored: %s) to %j',
    (orientation, isMirrored, expected) => {
      const frame = { width: 50, height: 50, orientation, isMirrored };
      const matrix = getFrameToViewMatrix(frame, { width: 100, height: 100 });
      expect(transformPoint(matrix, 0, 0)).toEqual(expected);
    }
  );

  test('centres the frame and covers the view with the least scale', () => {
    const orientations = fc.constantFrom('up', 'right', 'down', 'left');
    fc.assert(
      fc.property(
        size,
        size,
        orientations,
        fc.boolean(),
        (frame, view, orientation, isMirrored) => {
          const matrix = getFrameToViewMatrix(
            { ...frame, orientation, isMirrored },
            view
          );
          const start = transformPoint(matrix, 0, 0);
          const end = transformPoint(matrix, frame.width, frame.height);
          const overflows = [view.width, view.height].map(
            (viewLength, axis) => {
              expect(start[axis] + end[axis]).toBeCloseTo(viewLength);
              return Math.abs(end[axis] - start[axis]) - viewLength;
            }
          );
          expect(Math.min(...overflows)).toBeCloseTo(0);
        }
      ),
      PROPERTY_OPTIONS
    );
  });
});

test('getContainedSize keeps the aspect ratio inside the bounds', () => {
  expect(
    getContainedSize({ width: 300, height: 400 }, { width: 90, height: 80 })
  ).toEqual({ width: 60, height: 80 });
});

describe('sampleRegion', () => {
  function sampleInput(frame, region, minValue = 0) {
    const input = createModelInput(2, minValue);
    sampleRegion(input, frame, { ...getLetterboxRegion(2, 2), ...region });
    return [...input.values];
  }

  test.each([
    ['RGBA', TINY_FRAME],
    ['padded BGRA', convertToPaddedBgra(TINY_FRAME)],
  ])('reads %s as RGB', (_, frame) => {
    expect(sampleInput(frame).join('')).toBe('100010001111');
  });

  test('follows the rotation of the region', () => {
    expect(sampleInput(TINY_FRAME, { angle: Math.PI / 2 }).join('')).toBe(
      '010111100001'
    );
  });

  test('gives black outside the frame', () => {
    expect(sampleInput(TINY_FRAME, { centerX: -5 }, -1)).toEqual(
      Array(12).fill(-1)
    );
  });

  test('refuses three-byte pixels', () => {
    const frame = {
      ...TINY_FRAME,
      pixelFormat: 'rgb-rgb-8-bit',
      bytesPerRow: 6,
    };
    expect(() => sampleInput(frame)).toThrow('bytesPerRow 6');
  });
});

describe('copyPatch', () => {
  test('clips to the frame and drops row padding', () => {
    const bounds = { x: 1, y: -3, width: 9, height: 9 };
    const patch = copyPatch(
      convertToPaddedBgra(TINY_FRAME),
      bounds,
      new Uint8Array(0)
    );
    expect(patch).toMatchObject({ x: 1, y: 0, width: 1, height: 2 });
    expect([...patch.pixels]).toEqual([0, 255, 0, 255, 255, 255, 255, 255]);
  });

  test('gives null outside the frame', () => {
    const bounds = { x: 4, y: 0, width: 2, height: 2 };
    expect(copyPatch(TINY_FRAME, bounds, new Uint8Array(0))).toBeNull();
  });
});

describe('applyOneEuroFilter', () => {
  function filterSeries(values, { beta = 10, intervalMs = 33 } = {}) {
    const filter = createOneEuroFilter(1, {
      minCutoff: 1,
      beta,
      derivativeCutoff: 1,
    });
    return values.map((value, index) => {
      const sample = Float32Array.of(value);
      applyOneEuroFilter(filter, sample, index * intervalMs, 1);
      return sample[0];
    });
  }

  test('stays within the range of its input, even for equal timestamps', () => {
    const series = fc.array(fc.integer({ min: -999, max: 999 }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(series, fc.nat(100), (values, intervalMs) =>
        filterSeries(values, { intervalMs }).every(
          value => value >= Math.min(...values) && value <= Math.max(...values)
        )
      ),
      PROPERTY_OPTIONS
    );
  });

  test('lags less in motion than a fixed cutoff', () => {
    const ramp = Array.from({ length: 20 }, (_, index) => index / 10);
    const getLag = beta => ramp.at(-1) - filterSeries(ramp, { beta }).at(-1);
    expect(getLag(10)).toBeLessThan(getLag(0) / 10);
  });
});
