import {
  getDetectionRegion,
  getLandmarkRegion,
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
import { getLandmarkBounds } from '../../utils/face/landmarkBounds';
import {
  decodeLandmarks,
  LANDMARK_INPUT_SIZE,
} from '../../utils/face/landmarkDecoding';
import { averageWithMirror } from '../../utils/face/mirrorAverage';
import { PhotoRejectedError } from '../../utils/face/photoRejection';
import {
  getTileRegions,
  getZoomRegions,
  hasWideTileOverlap,
} from '../../utils/face/searchRegions';

/** An ear can reach a presence logit of about 0, and a clear face exceeds 10. */
const MIN_SECOND_FACE_LOGIT = 4;
/** The detector underestimates a face that is wider than this fraction of a tile. */
const MAX_TILE_FACE_FRACTION = 0.7;

/** Whether the centre of `region` lies inside the box of one of `faces`. */
function isOnKnownFace({ centerX, centerY }, faces) {
  return faces
    .map(getLandmarkBounds)
    .some(
      ({ x, y, width, height }) =>
        centerX > x &&
        centerX < x + width &&
        centerY > y &&
        centerY < y + height
    );
}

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

  /**
   * The detector also fires on pets and patterns, so a face counts only when
   * the landmark model confirms it.
   * @returns {Promise<number[][][]>} `knownFaces`, and the new faces in `searchRegion`.
   */
  async function addFaces(knownFaces, image, searchRegion) {
    const faces = [...knownFaces];
    for (const detection of await detectFaces(image, searchRegion)) {
      const region = getDetectionRegion(detection);
      if (isOnKnownFace(region, faces)) continue;
      const minLogit = faces.length === 0 ? 0 : MIN_SECOND_FACE_LOGIT;
      const pixels = readRegion(image, region, LANDMARK_INPUT_SIZE);
      const { points, presenceLogit } = decodeLandmarks(
        await runLandmarkModel(pixels),
        region
      );
      if (
        presenceLogit > minLogit &&
        !isOnKnownFace(getLandmarkRegion(points, 1), faces)
      ) {
        faces.push(points);
      }
    }
    return faces;
  }

  /** Stops searching once there are two faces. */
  async function addTileFaces(knownFaces, image, tiles) {
    let faces = knownFaces;
    for (const tile of tiles) {
      if (faces.length > 1) break;
      faces = await addFaces(faces, image, tile);
    }
    return faces;
  }

  async function findFaces(image) {
    const size = [image.width(), image.height()];
    const tiles = getTileRegions(...size);
    // For most selfies the tiles suffice, which saves a run of the detector.
    if (hasWideTileOverlap(...size)) {
      const faces = await addTileFaces([], image, tiles);
      const maxWidth = MAX_TILE_FACE_FRACTION * tiles[0].side;
      const fitsTile = face => getLandmarkBounds(face).width <= maxWidth;
      if (faces.length > 0 && faces.every(fitsTile)) return faces;
    }
    let faces = [];
    for (const region of getZoomRegions(...size)) {
      if (faces.length > 0) break;
      faces = await addFaces(faces, image, region);
    }
    return addTileFaces(faces, image, tiles);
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
