import sharp from 'sharp';
import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createFaceAnalyzer } from '../../services/faceAnalyzer';
import { getLandmarkBounds } from '../../utils/face/landmarkBounds';
import { createTestAnalyzer } from './analyzerSupport';

let analyzer;
let photo;
let measurement;

beforeAll(async () => {
  analyzer = await createTestAnalyzer();
  photo = await analyzer.loadPhoto('astronaut');
  measurement = await analyzer.measureFace(photo);
});

async function embedPhoto(name) {
  const loadedPhoto = await analyzer.loadPhoto(name);
  const { landmarks } = await analyzer.measureFace(loadedPhoto);
  return analyzer.computeEmbedding(loadedPhoto, landmarks);
}

function getEuclideanDistance(first, second) {
  return Math.hypot(...first.map((value, index) => value - second[index]));
}

test('the same photo gives an identical measurement', async () => {
  expect(await analyzer.measurePhoto('astronaut')).toEqual(measurement);
});

test('overlapping calls give the results of sequential calls', async () => {
  const otherPhoto = await analyzer.loadPhoto('hopper');
  const otherMeasurement = await analyzer.measureFace(otherPhoto);

  const results = await Promise.all(
    [photo, otherPhoto, photo].map(item => analyzer.measureFace(item))
  );

  expect(results).toEqual([measurement, otherMeasurement, measurement]);
});

test('the nose tip landmark lies on the nose', () => {
  const [x, y] = measurement.landmarks[1];

  expect(measurement.landmarks).toHaveLength(468);
  expect(x).toBeCloseTo(0.49, 1);
  expect(y).toBeCloseTo(0.51, 1);
});

test('stages are reported in order', async () => {
  const onStage = jest.fn();

  await analyzer.measureFace(photo, { onStage });

  expect(onStage.mock.calls).toEqual([['landmarks'], ['metrics']]);
});

test('an aborted signal stops the measurement before its next stage', async () => {
  const controller = new AbortController();
  const onStage = jest.fn(() => controller.abort());

  await expect(
    analyzer.measureFace(photo, { signal: controller.signal, onStage })
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(onStage).toHaveBeenCalledTimes(1);
});

test('a stored photo with corrupt bytes is unreadable', async () => {
  await expect(
    analyzer.measureFace({ ...photo, bytes: new Uint8Array(100) })
  ).rejects.toMatchObject({ reason: 'unreadable_image' });
});

test('a model that failed to load is loaded again by the next call', async () => {
  const adapters = await createFaceAdapters();
  const load = jest
    .fn(adapters.models.load)
    .mockRejectedValueOnce(new Error('Out of memory'));
  const recovering = createFaceAnalyzer({ ...adapters, models: { load } });

  await expect(recovering.warmUp()).rejects.toThrow('Out of memory');
  expect(await recovering.measureFace(photo)).toEqual(measurement);
});

test('landmarks restored from JSON give the original embedding', async () => {
  const restoredLandmarks = JSON.parse(JSON.stringify(measurement.landmarks));

  const embedding = await analyzer.computeEmbedding(photo, restoredLandmarks);

  expect(embedding).toHaveLength(128);
  expect(embedding).toEqual(await embedPhoto('astronaut'));
});

test('embeddings are near for one person and far for two', async () => {
  const [astronaut, mirrored, hopper] = await Promise.all(
    ['astronaut', 'mirrored', 'hopper'].map(embedPhoto)
  );

  expect(getEuclideanDistance(astronaut, mirrored)).toBeLessThan(0.3);
  expect(getEuclideanDistance(astronaut, hopper)).toBeGreaterThan(0.6);
});

describe('the analysis crop', () => {
  let crop;
  let bytes;

  beforeAll(async () => {
    crop = await analyzer.createAnalysisCrop(photo, measurement.landmarks);
    bytes = Buffer.from(crop.image, 'base64');
  });

  test('is a 768 px square JPEG', async () => {
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 768,
      height: 768,
    });
  });

  test('is level and 1.3 times the landmark box', () => {
    const { width, height } = getLandmarkBounds(crop.landmarks);

    expect(crop.landmarks[33][1]).toBeCloseTo(crop.landmarks[263][1], 3);
    expect(Math.max(width, height)).toBeCloseTo(1 / 1.3, 3);
  });

  test('has its face where its landmarks say', async () => {
    const { landmarks } = await analyzer.measureFace({ bytes });

    for (const index of [1, 33, 263, 152]) {
      expect(
        getEuclideanDistance(landmarks[index], crop.landmarks[index])
      ).toBeLessThan(0.02);
    }
  });
});
