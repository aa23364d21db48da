import sharp from 'sharp';

import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { createModelRunner } from '../../services/face/modelRunner';
import { createLipstickService } from '../../services/lipstick';
import { LIP_STYLES } from '../../utils/lipstick/lipLook';
import { findLips } from '../../utils/lipstick/lipTracker';
import { getMean } from '../../utils/numbers';
import { buildPhoto } from '../support/photos';
import {
  AREAS,
  ASTRONAUT_SIZE,
  getColorChange,
  getMeanColor,
  readArea,
} from './astronautAreas';
import { convertToPaddedBgra, decodeFrame } from './frames';

const RED_LOOK = { hexColor: '#B3203A', style: 'satin', opacity: 100 };

let adapters, service, runModel, photo, original, lips;

beforeAll(async () => {
  adapters = await createFaceAdapters();
  service = createLipstickService(adapters);
  ({ runModel } = createModelRunner(adapters.models));
  photo = await buildPhoto('astronaut');
  original = await decodeFrame(photo);
  lips = await findLips(original, runModel);
});

/** Draws on a transparent surface and composites it source-over, as a phone does. */
async function renderLook(patch, trackedLips = lips) {
  const { width, height } = ASTRONAUT_SIZE;
  const surface = adapters.graphics.Skia.Surface.Make(width, height);
  const scene = { lips: trackedLips, look: { ...RED_LOOK, ...patch } };
  surface.getCanvas().drawPicture(service.recordPicture(scene, ASTRONAUT_SIZE));
  const overlay = Buffer.from(surface.makeImageSnapshot().encodeToBytes());
  const pixels = await sharp(photo)
    .composite([{ input: overlay }])
    .raw()
    .toBuffer();
  return { pixels, width };
}

const readLuma = (image, area) =>
  readArea(image, area).map(([r, g, b]) => 0.299 * r + 0.587 * g + 0.114 * b);

function getCovariance(first, second) {
  const [firstMean, secondMean] = [first, second].map(getMean);
  return getMean(
    first.map(
      (value, index) => (value - firstMean) * (second[index] - secondMean)
    )
  );
}

/** Luma of the real highlight above that of the rest of the lower lip. */
const getShine = image =>
  getMean(readLuma(image, AREAS.lipHighlight)) -
  getMean(readLuma(image, AREAS.lipBody));

describe.each(LIP_STYLES)('%s at 100%%', style => {
  let result;
  beforeAll(async () => {
    result = await renderLook({ style });
  });

  test.each(['upperLip', 'lipBody'])('turns %s red', areaName => {
    const [red, green] = getMeanColor(result, AREAS[areaName]);
    expect(red / green).toBeGreaterThan(2.5);
  });

  test.each(['leftTooth', 'rightTooth', 'leftCheek', 'rightCheek', 'chin'])(
    'leaves %s unchanged',
    areaName => {
      expect(getColorChange(original, result, AREAS[areaName])).toBeLessThan(1);
    }
  );

  test('keeps the texture of the lips', () => {
    const before = readLuma(original, AREAS.lowerLip);
    const after = readLuma(result, AREAS.lowerLip);
    const [deviationBefore, deviationAfter] = [before, after].map(values =>
      Math.sqrt(getCovariance(values, values))
    );
    const correlation =
      getCovariance(before, after) / (deviationBefore * deviationAfter);
    expect(correlation).toBeGreaterThan(0.8);
    expect(deviationAfter / getMean(after)).toBeGreaterThan(
      (0.4 * deviationBefore) / getMean(before)
    );
  });
});

test('the real highlight shines most in gloss and least in matte', async () => {
  const [matte, satin, gloss] = await Promise.all(
    ['matte', 'satin', 'gloss'].map(style => renderLook({ style }))
  );
  expect(getShine(satin)).toBeGreaterThan(1.5 * getShine(matte));
  expect(getShine(gloss)).toBeGreaterThan(1.5 * getShine(satin));
});

test.each([20, 60])(
  'opacity %i gives that share of the change',
  async opacity => {
    const fullChange = getColorChange(
      original,
      await renderLook(),
      AREAS.lipBody
    );
    const result = await renderLook({ opacity });
    expect(
      getColorChange(original, result, AREAS.lipBody) / fullChange
    ).toBeCloseTo(opacity / 100, 1);
  }
);

test('the edge of the lips is feathered', async () => {
  const result = await renderLook({ style: 'matte' });
  const changes = Array.from({ length: 20 }, (_, row) =>
    getColorChange(original, result, {
      x: 305,
      y: 427 + row,
      width: 1,
      height: 1,
    })
  );
  const partial = changes.filter(
    change => change > 0.1 * changes[0] && change < 0.8 * changes[0]
  );
  expect(partial.length).toBeGreaterThanOrEqual(2);
  expect(changes.at(-1)).toBe(0);
});

test('a padded BGRA frame gives the same pixels as RGBA', async () => {
  const bgraLips = await findLips(convertToPaddedBgra(original), runModel);
  const [actual, expected] = [
    await renderLook({}, bgraLips),
    await renderLook(),
  ];
  expect(actual.pixels.equals(expected.pixels)).toBe(true);
});

test.each([
  ['up', 0, true],
  ['right', 90, false],
  ['down', 180, false],
  ['left', 270, true],
])(
  'a buffer oriented %s (%i degrees, mirrored: %s) tints the lips in the view',
  async (orientation, degrees, isMirrored) => {
    const unrotated = await sharp(photo).flop(isMirrored).png().toBuffer();
    const buffer = await sharp(unrotated).rotate(degrees).toBuffer();
    const frame = { ...(await decodeFrame(buffer)), orientation, isMirrored };
    const result = await renderLook({}, await findLips(frame, runModel));
    expect(
      getColorChange(await renderLook(), result, AREAS.lowerLip)
    ).toBeLessThan(10);
    expect(getColorChange(original, result, AREAS.leftTooth)).toBeLessThan(1);
  }
);

describe('a still photo', () => {
  test('is exported at its own size with the look', async () => {
    const { bytes } = service.exportStill(
      await service.openStill(photo),
      RED_LOOK
    );
    const exported = await decodeFrame(bytes);
    expect(exported).toMatchObject(ASTRONAUT_SIZE);
    expect(
      getColorChange(await renderLook(), exported, AREAS.lipBody)
    ).toBeLessThan(10);
  });

  test('follows its EXIF orientation', async () => {
    const still = await service.openStill(
      await buildPhoto('astronaut', { orientation: 5 })
    );
    expect(still.lips.region.centerY).toBeCloseTo(lips.region.centerY, -1);
  });

  test.each([
    ['noFace', 'face_count'],
    ['cat', 'face_count'],
    ['notAnImage', 'unreadable_image'],
  ])('%s is rejected with %s', async (name, reason) => {
    await expect(
      service.openStill(await buildPhoto(name))
    ).rejects.toMatchObject({ reason });
  });
});
