const MAX_BRIGHTNESS_DIFFERENCE_STOPS = 0.6;
const MAX_COLOR_CAST_DIFFERENCE = 0.15;
const MAX_FACE_WIDTH_RATIO = 1.2;
const MAX_POSE_DIFFERENCE_DEGREES = 8;

const hasSmallFace = scan => scan.advice.includes('move_closer');

/**
 * Names what differs between the photos or analyses of two scans.
 *
 * @param {import('./scanHistory').Scan} firstScan
 * @param {import('./scanHistory').Scan} secondScan
 * @returns {('brightness' | 'color' | 'distance' | 'angle' | 'version')[]}
 */
export function findCaptureDifferences(firstScan, secondScan) {
  const first = firstScan.captureConditions;
  const second = secondScan.captureConditions;
  const getDifference = name => Math.abs(first[name] - second[name]);
  const faceWidthRatio =
    Math.max(first.faceWidth, second.faceWidth) /
    Math.min(first.faceWidth, second.faceWidth);

  const differences = {
    brightness: getDifference('brightness') > MAX_BRIGHTNESS_DIFFERENCE_STOPS,
    color: getDifference('colorCast') > MAX_COLOR_CAST_DIFFERENCE,
    distance:
      faceWidthRatio > MAX_FACE_WIDTH_RATIO ||
      hasSmallFace(firstScan) !== hasSmallFace(secondScan),
    angle:
      Math.hypot(getDifference('yaw'), getDifference('pitch')) >
      MAX_POSE_DIFFERENCE_DEGREES,
    version: firstScan.analysisVersion !== secondScan.analysisVersion,
  };
  return Object.keys(differences).filter(name => differences[name]);
}
