import fc from 'fast-check';

import { classifyFeatures } from '../../utils/face/faceFeatures';
import {
  CANONICAL_VERTICES,
  getDistance,
  MIRROR_INDICES,
} from '../../utils/face/faceMesh';
import { classifyFaceShape } from '../../utils/face/faceShape';
import { alignHead, removeYawPattern } from '../../utils/face/headPose';
import {
  computeGoldenDeviationPct,
  computeProportions,
} from '../../utils/face/proportions';
import { computeSymmetry } from '../../utils/face/symmetry';
import {
  assertProperty,
  createNumberArbitrary,
  faceArbitrary,
  rotatePoints,
} from './properties';

const angleArbitrary = createNumberArbitrary(-30, 30);
const cameraArbitrary = fc.record({
  yaw: angleArbitrary,
  pitch: angleArbitrary,
  roll: angleArbitrary,
  scale: createNumberArbitrary(10, 80),
  offset: createNumberArbitrary(0, 1000),
});

function projectFace(points, { yaw, pitch, roll, scale, offset }) {
  const turned = rotatePoints(rotatePoints(points, pitch, 2, 1), yaw, 2, 0);
  return rotatePoints(turned, roll, 0, 1).map(point =>
    point.map(value => scale * value + offset)
  );
}

function normalizePose(points) {
  return removeYawPattern(alignHead(points).frontalPoints);
}

function movePoint(points, index, offsetX, offsetY) {
  const [x, y, z] = points[index];
  return points.with(index, [x + offsetX, y + offsetY, z]);
}

describe('symmetry', () => {
  test('is 100 for a symmetric face at any tilt', () => {
    assertProperty(angleArbitrary, roll => {
      const points = rotatePoints(CANONICAL_VERTICES, roll, 0, 1);
      expect(computeSymmetry(points)).toBeCloseTo(100, 6);
    });
  });

  test('falls by 400 times the mean paired distance over the eye distance', () => {
    const pairCount = MIRROR_INDICES.filter(
      (other, index) => other > index
    ).length;
    const eyeDistance = getDistance(CANONICAL_VERTICES, [33, 133], [362, 263]);

    assertProperty(createNumberArbitrary(0, 5), offset => {
      expect(
        computeSymmetry(movePoint(CANONICAL_VERTICES, 234, 0, offset))
      ).toBeCloseTo(100 - (400 * (offset / pairCount)) / eyeDistance, 6);
    });
  });

  test('is never negative', () => {
    const sheared = CANONICAL_VERTICES.map(([x, y]) => [x, y + 3 * x]);

    expect(computeSymmetry(sheared)).toBe(0);
  });

  test('is the same for a face and its mirror image', () => {
    assertProperty(faceArbitrary, points => {
      const mirrored = MIRROR_INDICES.map(index => points[index]).map(
        ([x, y, z]) => [-x, y, z]
      );
      expect(computeSymmetry(normalizePose(mirrored))).toBeCloseTo(
        computeSymmetry(normalizePose(points)),
        2
      );
    });
  });
});

describe('pose normalisation', () => {
  test('removes position, size and head rotation', () => {
    assertProperty(faceArbitrary, cameraArbitrary, (points, camera) => {
      const expected = normalizePose(points).flat();
      const errors = normalizePose(projectFace(points, camera))
        .flat()
        .map((value, index) => Math.abs(value - expected[index]));
      expect(Math.max(...errors)).toBeLessThan(1e-6);
    });
  });

  test('reports yaw and roll separately', () => {
    assertProperty(cameraArbitrary, camera => {
      const { pose } = alignHead(
        projectFace(CANONICAL_VERTICES, { ...camera, pitch: 0 })
      );
      expect(pose.yaw).toBeCloseTo(camera.yaw, 4);
      expect(pose.roll).toBeCloseTo(camera.roll, 4);
      expect(pose.pitch).toBeCloseTo(0, 4);
    });
  });
});

describe('proportions', () => {
  test('a longer chin raises length to width and lowers lip to chin', () => {
    assertProperty(faceArbitrary, points => {
      const before = computeProportions(points);
      const after = computeProportions(movePoint(points, 152, 0, 1));
      expect(after.lengthWidth).toBeGreaterThan(before.lengthWidth);
      expect(after.lipChin).toBeLessThan(before.lipChin);
    });
  });

  test('golden deviation is the mean absolute percentage from 1.618', () => {
    assertProperty(createNumberArbitrary(0, 0.5), fraction => {
      const deviation = computeGoldenDeviationPct({
        lengthWidth: 1.618 * (1 + fraction),
        eyeSpacing: 1.618 * (1 - fraction),
        noseLip: 1.618,
        lipChin: 1.618,
      });
      expect(deviation).toBeCloseTo(50 * fraction, 6);
    });
  });
});

describe('face shape', () => {
  const AVERAGE_RATIOS = { length: 1.388, taper: 1.09, cheek: 1.201 };

  test.each([
    ['oval', {}],
    ['round', { length: 1.3 }],
    ['oblong', { length: 1.48 }],
    ['square', { taper: 1 }],
    ['heart', { taper: 1.18 }],
    ['diamond', { cheek: 1.215 }],
  ])('is %s for the average with %j', (faceShape, ratios) => {
    expect(classifyFaceShape({ ...AVERAGE_RATIOS, ...ratios })).toMatchObject({
      faceShape,
    });
  });

  test('gives two shapes and a probability, however unusual the ratios', () => {
    const ratio = createNumberArbitrary(0.2, 5);

    assertProperty(
      fc.record({ length: ratio, taper: ratio, cheek: ratio }),
      ratios => {
        const result = classifyFaceShape(ratios);
        expect(result.secondFaceShape).not.toBe(result.faceShape);
        expect(result.shapeConfidence).toBeGreaterThanOrEqual(1 / 6);
        expect(result.shapeConfidence).toBeLessThanOrEqual(1);
      }
    );
  });
});

describe('features', () => {
  const scaleHeight = factor =>
    CANONICAL_VERTICES.map(([x, y]) => [x, factor * y]);

  test('a flattened face has the first label of each scale', () => {
    expect(classifyFeatures(scaleHeight(0.5))).toEqual({
      eyes: 'narrow',
      lips: 'slim',
      brows: 'straight',
    });
  });

  test('a stretched face has the last label of each scale', () => {
    expect(classifyFeatures(scaleHeight(2))).toEqual({
      eyes: 'round',
      lips: 'full',
      brows: 'arched',
    });
  });
});
