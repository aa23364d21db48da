import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createFaceLocator } from '../../services/face/faceLocator';
import { createImageCropper } from '../../services/face/imageCropper';
import { createModelRunner } from '../../services/face/modelRunner';
import { MIRROR_INDICES } from '../../utils/face/faceMesh';
import { alignHead } from '../../utils/face/headPose';
import { loadSelfie } from '../evaluate/dataset';
import { getMeanVector, normalizeVector } from '../evaluate/statistics';

/** The shape minus its mirror image, signed by yaw, as x0, y0, x1, y1, ... */
function getSignedAsymmetry(points) {
  const { pose, frontalPoints } = alignHead(points);
  const sign = Math.sign(pose.yaw);
  return frontalPoints.flatMap(([x, y], index) => {
    const [otherX, otherY] = frontalPoints[MIRROR_INDICES[index]];
    return [sign * (x + otherX), sign * (y - otherY)];
  });
}

/**
 * The asymmetry that a turned head leaves after pose alignment. This uses the
 * locator alone, since the capture checks refuse the three-quarter views.
 * @returns {Promise<number[][]>} 468 `[x, y]` offsets with a total length of 1.
 */
export async function fitYawPattern(subjects) {
  const { graphics, models, photoNormalizer } = await createFaceAdapters();
  const { withImage, readRegion } = createImageCropper(graphics);
  const { runModel } = createModelRunner(models);
  const { locateFace } = createFaceLocator({ readRegion, runModel });

  const asymmetries = [];
  for (const subject of subjects) {
    for (const view of ['left', 'right']) {
      const selfie = await loadSelfie(subject, view);
      const { bytes } = await photoNormalizer.normalizePhoto(selfie);
      asymmetries.push(getSignedAsymmetry(await withImage(bytes, locateFace)));
    }
  }
  const pattern = normalizeVector(getMeanVector(asymmetries));
  return MIRROR_INDICES.map((_, index) =>
    pattern.slice(2 * index, 2 * index + 2)
  );
}
