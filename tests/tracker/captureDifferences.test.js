import { findCaptureDifferences } from '../../utils/captureDifferences';
import { buildSkinScan } from '../support/recordBuilders';

const reference = buildSkinScan();
const buildConditions = conditions => ({
  captureConditions: { ...reference.captureConditions, ...conditions },
});

test('a close retake has no differences', () => {
  const retake = buildSkinScan(
    buildConditions({ brightness: 0.2, faceWidth: 0.53, yaw: 3 })
  );

  expect(findCaptureDifferences(reference, retake)).toEqual([]);
});

test.each([
  ['brightness', buildConditions({ brightness: -1 })],
  ['color', buildConditions({ colorCast: 0.3 })],
  ['distance', buildConditions({ faceWidth: 0.36 })],
  ['distance', { advice: ['move_closer'] }],
  ['angle', buildConditions({ pitch: 15 })],
  ['version', { analysisVersion: 2 }],
])('names a difference in %s', (expectedName, overrides) => {
  expect(findCaptureDifferences(reference, buildSkinScan(overrides))).toEqual([
    expectedName,
  ]);
});
