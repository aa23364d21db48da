import {
  checkFraming,
  checkImageSize,
  getCaptureAdvice,
} from '../../utils/face/captureChecks';
import {
  getImageToCropMatrix,
  getLandmarkRegion,
  transformPoint,
} from '../../utils/face/cropRegions';
import {
  EMBEDDING_INPUT_SIZE,
  getEmbeddingRegion,
  orientFacePixels,
} from '../../utils/face/embeddingRegion';
import {
  estimateLight,
  estimateSharpness,
  EYE_CROP_SIZE,
  getEyeCrops,
} from '../../utils/face/eyeSampling';
import { measureFeatures } from '../../utils/face/faceFeatures';
import { getDistance, LANDMARKS } from '../../utils/face/faceMesh';
import { computeFaceMetrics } from '../../utils/face/faceMetrics';
import { alignHead, removeYawPattern } from '../../utils/face/headPose';
import { createInputTensor, INPUT_RANGES } from '../../utils/face/inputTensors';
import { roundTo } from '../../utils/numbers';
import { createFaceLocator } from './faceLocator';

const LANDMARK_DECIMAL_COUNT = 4;
const ANALYSIS_CROP_SIZE = 768;
/** Side of the analysis crop, in multiples of the landmark box. */
const ANALYSIS_CROP_SCALE = 1.3;

function toUnitCoordinates(points, width, height) {
  return points.map(point => [
    roundTo(point[0] / width, LANDMARK_DECIMAL_COUNT),
    roundTo(point[1] / height, LANDMARK_DECIMAL_COUNT),
  ]);
}

function toImagePixels(landmarks, image) {
  const width = image.width();
  const height = image.height();
  return landmarks.map(point => [point[0] * width, point[1] * height]);
}

function getFraming(image, points, pose) {
  const faceWidthPx = getDistance(points, ...LANDMARKS.cheekbones);
  return {
    faceWidth: roundTo(faceWidthPx / image.width(), 3),
    faceWidthPx: Math.round(faceWidthPx),
    yaw: roundTo(pose.yaw, 1),
    pitch: roundTo(pose.pitch, 1),
    roll: roundTo(pose.roll, 1),
  };
}

/** The steps of `createFaceAnalyzer`, on an image that Skia has decoded. */
export function createFacePipeline({ readRegion, encodeRegion, runModel }) {
  const { locateFace } = createFaceLocator({ readRegion, runModel });

  function readEyes(image, points) {
    return getEyeCrops(points).map(eye => ({
      ...eye,
      pixels: readRegion(image, eye.region, EYE_CROP_SIZE),
    }));
  }

  async function measureFace(image, onStage) {
    checkImageSize(image.width(), image.height());
    onStage?.('landmarks');
    const points = await locateFace(image);
    const landmarks = toUnitCoordinates(points, image.width(), image.height());
    const { pose, frontalPoints } = alignHead(points);
    const framing = getFraming(image, points, pose);
    checkFraming(landmarks, framing);

    onStage?.('metrics');
    const eyes = readEyes(image, points);
    const { brightness, colorCast } = estimateLight(eyes);
    const captureConditions = {
      ...framing,
      brightness: roundTo(brightness, 2),
      colorCast: roundTo(colorCast, 2),
    };
    return {
      landmarks,
      captureConditions,
      advice: getCaptureAdvice(landmarks, {
        ...captureConditions,
        sharpness: estimateSharpness(eyes),
        eyeAperture: measureFeatures(frontalPoints).eyes,
      }),
      face: computeFaceMetrics(removeYawPattern(frontalPoints)),
    };
  }

  async function computeEmbedding(image, landmarks) {
    const region = getEmbeddingRegion(toImagePixels(landmarks, image));
    const pixels = orientFacePixels(
      readRegion(image, region, EMBEDDING_INPUT_SIZE)
    );
    const input = createInputTensor(pixels, INPUT_RANGES.embedding);
    const [embedding] = await runModel('embedding', input);
    return Array.from(embedding, value => roundTo(value, 6));
  }

  function createAnalysisCrop(image, landmarks) {
    const points = toImagePixels(landmarks, image);
    const region = getLandmarkRegion(points, ANALYSIS_CROP_SCALE);
    const matrix = getImageToCropMatrix(region, ANALYSIS_CROP_SIZE);
    return {
      image: encodeRegion(image, region, ANALYSIS_CROP_SIZE),
      landmarks: toUnitCoordinates(
        points.map(point => transformPoint(matrix, point[0], point[1])),
        ANALYSIS_CROP_SIZE,
        ANALYSIS_CROP_SIZE
      ),
    };
  }

  return { measureFace, computeEmbedding, createAnalysisCrop };
}
