import { findCaptureDifferences } from '../../utils/captureDifferences';
import { buildSkinScan } from '../support/recordBuilders';

const reference = buildSkinScan();
const withConditions = conditions => ({
  captureConditions: { ...reference.captureConditions, ...conditions },
});

test('a close retake has no differences', () => {
  const retake = buildSkinScan(
    withConditions({ brightness: 0.2, faceWidth: 0.53, yaw: 3 })
  );

  expect(findCaptureDifferences(reference, retake)).toEqual([]);
});

test.each([
  ['brightness', withConditions({ brightness: -1 })],
  ['color', withConditions({ colorCast: 0.3 })],
  ['distance', withConditions({ faceWidth: 0.36 })],
  ['distance', { advice: ['move_closer'] }],
  ['angle', withConditions({ pitch: 15 })],
  ['version', { analysisVersion: 2 }],
])('names a difference in %s', (expectedName, overrides) => {
  expect(findCaptureDifferences(reference, buildSkinScan(overrides))).toEqual([
    expectedName,
  ]);
});
