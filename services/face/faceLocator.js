import {
  getDetectionRegion,
  getLandmarkRegion,
  getLetterboxRegion,
  LANDMARK_CROP_SCALE,
} from '../../utils/face/cropRegions';
import {
  decodeDetections,
  DETECTOR_INPUT_SIZE,
} from '../../utils/face/faceDetection';
import {
  createInputTensor,
  INPUT_RANGES,
  mirrorPixels,
} from '../../utils/face/inputTensors';
import {
  decodeLandmarks,
  LANDMARK_INPUT_SIZE,
} from '../../utils/face/landmarkDecoding';
import { averageWithMirror } from '../../utils/face/mirrorAverage';
import { PhotoRejectedError } from '../../utils/face/photoRejection';

/** Finds the one face of a decoded image, and its landmarks. */
export function createFaceLocator({ readRegion, runModel }) {
  async function detectFaces(image, region) {
    const pixels = readRegion(image, region, DETECTOR_INPUT_SIZE);
    const input = createInputTensor(pixels, INPUT_RANGES.detector);
    return decodeDetections(await runModel('detector', input), region);
  }

  function runLandmarkModel(pixels) {
    const input = createInputTensor(pixels, INPUT_RANGES.landmarks);
    return runModel('landmarks', input);
  }

  async function findFaces(image) {
    const frame = getLetterboxRegion(image.width(), image.height());
    const faces = [];
    for (const detection of await detectFaces(image, frame)) {
      const region = getDetectionRegion(detection);
      const pixels = readRegion(image, region, LANDMARK_INPUT_SIZE);
      const face = decodeLandmarks(await runLandmarkModel(pixels), region);
      if (face.presenceLogit > 0) faces.push(face.points);
    }
    return faces;
  }

  async function refineLandmarks(image, points) {
    const region = getLandmarkRegion(points, LANDMARK_CROP_SCALE);
    const pixels = readRegion(image, region, LANDMARK_INPUT_SIZE);
    const [coordinates, presence] = await runLandmarkModel(pixels);
    const [mirroredCoordinates] = await runLandmarkModel(
      mirrorPixels(pixels, LANDMARK_INPUT_SIZE)
    );
    const average = averageWithMirror(coordinates, mirroredCoordinates);
    return decodeLandmarks([average, presence], region).points;
  }

  return {
    /**
     * @returns {Promise<number[][]>} The 468 landmarks as `[x, y, z]` in image pixels.
     * @throws {PhotoRejectedError} Unless the image has exactly one face.
     */
    async locateFace(image) {
      const faces = await findFaces(image);
      if (faces.length !== 1) throw new PhotoRejectedError('face_count');
      return refineLandmarks(image, faces[0]);
    },
  };
}
