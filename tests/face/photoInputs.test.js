import exifr from 'exifr';
import sharp from 'sharp';

import { PhotoRejectedError } from '../../utils/face/photoRejection';
import { buildPhoto } from '../support/photos';
import { createTestAnalyzer } from './analyzerSupport';

let analyzer;
let reference;

beforeAll(async () => {
  analyzer = await createTestAnalyzer();
  reference = await analyzer.measurePhoto('astronaut');
});

function getChange({ face }, metric) {
  return Math.abs(face[metric] - reference.face[metric]);
}

function expectReferenceResult(measurement) {
  expect(getChange(measurement, 'symmetry')).toBeLessThanOrEqual(1.5);
  expect(getChange(measurement, 'goldenDeviationPct')).toBeLessThan(0.5);
  expect(measurement.face.faceShape).toBe(reference.face.faceShape);
}

describe('accepted photos', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i is made upright',
    async orientation => {
      const measurement = await analyzer.measurePhoto('astronaut', {
        orientation,
      });

      expectReferenceResult(measurement);
      expect(measurement.captureConditions.roll).toBeCloseTo(
        reference.captureConditions.roll,
        0
      );
    }
  );

  test.each([
    'mirrored',
    'progressive',
    'cmyk',
    'png',
    'palette',
    'alpha',
    'sixteenBit',
    'webp',
    'heif',
    'displayP3',
    'fortyEightMegapixels',
  ])('the %s photo gives the result of a plain JPEG', async name => {
    expectReferenceResult(await analyzer.measurePhoto(name));
  });

  test('a Display P3 photo gets the colours of its sRGB original', async () => {
    const [original, converted] = await Promise.all(
      ['astronaut', 'displayP3'].map(async name =>
        sharp((await analyzer.loadPhoto(name)).bytes).stats()
      )
    );

    original.channels.forEach(({ mean }, channel) =>
      expect(converted.channels[channel].mean).toBeCloseTo(mean, 0)
    );
  });

  test('a greyscale photo is measured', async () => {
    const measurement = await analyzer.measurePhoto('greyscale');

    expect(getChange(measurement, 'goldenDeviationPct')).toBeLessThan(0.5);
  });

  test('a face with glasses is measured', async () => {
    const { face } = await analyzer.measurePhoto('hopper');

    expect(face.symmetry).toBeGreaterThan(90);
  });

  test('a large photo is reduced to 1280 px', async () => {
    expect(await analyzer.loadPhoto('twelveMegapixels')).toMatchObject({
      width: 1067,
      height: 1280,
    });
  });

  test('a location is absent from the stored photo and the analysis crop', async () => {
    const original = await buildPhoto('withGps');
    const photo = await analyzer.normalizePhoto(original);
    const crop = await analyzer.createAnalysisCrop(photo, reference.landmarks);

    expect(await exifr.gps(original)).toMatchObject({ latitude: 51.5 });
    for (const bytes of [photo.bytes, Buffer.from(crop.image, 'base64')]) {
      expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
    }
  });
});

describe('rejected photos', () => {
  test.each([
    ['twoFaces', 'face_count'],
    ['smallSecondFace', 'face_count'],
    ['tinySecondFace', 'face_count'],
    ['noFace', 'face_count'],
    ['cat', 'face_count'],
    ['cutOff', 'face_too_close'],
    ['tilted', 'head_tilted'],
    ['smallFace', 'face_too_small'],
    ['smallImage', 'image_too_small'],
    ['truncated', 'unreadable_image'],
    ['empty', 'unreadable_image'],
    ['notAnImage', 'unreadable_image'],
  ])('the %s photo is rejected with %s', async (name, reason) => {
    const result = analyzer.measurePhoto(name);

    await expect(result).rejects.toBeInstanceOf(PhotoRejectedError);
    await expect(result).rejects.toMatchObject({ reason });
  });
});

describe('advice', () => {
  test.each([
    ['largeAstronaut', []],
    ['astronaut', ['move_closer']],
    ['frameFilling', ['move_back']],
    ['dark', ['too_dark', 'move_closer']],
    ['blurred', ['blurred', 'move_closer']],
  ])('the %s photo gets %j', async (name, advice) => {
    expect((await analyzer.measurePhoto(name)).advice).toEqual(advice);
  });

  test('warm light raises the colour cast', async () => {
    const { captureConditions } = await analyzer.measurePhoto('warmLight');

    expect(captureConditions.colorCast).toBeGreaterThan(
      reference.captureConditions.colorCast + 0.3
    );
  });
});
