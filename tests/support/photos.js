// Test photos built from the committed fixtures, for Jest and Playwright.
const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/test-photos');
const BACKGROUND = '#d5d7d4';

/** For each EXIF orientation, how a camera stores an upright scene. */
const SENSOR_TRANSFORMS = {
  1: image => image,
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flop().rotate(270),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

const openFixture = name => sharp(path.join(FIXTURE_DIRECTORY, name));
const encodeJpeg = (image, options) =>
  image.jpeg({ quality: 95, ...options }).toBuffer();

/** Ends a sharp pipeline, since sharp fixes the order of operations within one. */
async function renderImage(image) {
  return sharp(await image.png({ compressionLevel: 0 }).toBuffer());
}

/** 600x720; passes the capture checks and the skin analysis. */
function openAstronaut() {
  return renderImage(
    openFixture('astronaut.png')
      .extract({ left: 125, top: 10, width: 200, height: 240 })
      .resize(600, 720)
      .sharpen({ sigma: 2, m1: 1, m2: 1 })
  );
}

/** 600x720; passes the capture checks, and wears glasses. */
function openHopper() {
  return renderImage(
    openFixture('grace_hopper.jpg')
      .extract({ left: 85, top: 10, width: 360, height: 432 })
      .resize(600, 720)
  );
}

/** A builder of the astronaut photo after `transform`, as a JPEG. */
const editAstronaut = transform => async () =>
  encodeJpeg(await transform(await openAstronaut()));

/** A builder of the astronaut photo in the format that `encode` selects. */
const encodeAstronaut = encode => async () =>
  encode(await openAstronaut()).toBuffer();

/** A builder of the astronaut with Hopper beside her at `scale`. */
const addSecondFace = scale =>
  editAstronaut(async image => {
    const width = Math.round(600 * scale);
    const input = await (await openHopper()).resize(width).toBuffer();
    return image
      .extend({ right: width, background: BACKGROUND })
      .composite([{ input, left: 600, top: 0 }]);
  });

const cropAstronaut = (left, top, width, height) =>
  editAstronaut(image =>
    image.extract({ left, top, width, height }).resize(720)
  );

const PHOTO_BUILDERS = {
  astronaut: editAstronaut(image => image),
  /** Its face is wide enough to get no advice. */
  largeAstronaut: editAstronaut(image => image.resize(840)),
  hopper: async () => encodeJpeg(await openHopper()),

  twoFaces: addSecondFace(1),
  smallSecondFace: addSecondFace(1 / 3),
  /** Hopper's face is a quarter of the size, in front of a corner. */
  tinySecondFace: editAstronaut(async image => {
    const input = await (await openHopper()).resize(150).toBuffer();
    return image
      .extend({ bottom: 80, background: BACKGROUND })
      .composite([{ input, gravity: 'southeast' }]);
  }),
  cat: () => encodeJpeg(openFixture('chelsea.png').resize({ height: 600 })),
  noFace: () =>
    encodeJpeg(
      sharp({
        create: {
          width: 600,
          height: 800,
          channels: 3,
          background: BACKGROUND,
        },
      })
    ),
  tilted: editAstronaut(async image =>
    (await renderImage(image.rotate(22, { background: BACKGROUND }))).extract({
      left: 113,
      top: 86,
      width: 600,
      height: 720,
    })
  ),
  smallFace: () => encodeJpeg(openFixture('astronaut.png')),
  smallImage: editAstronaut(image => image.resize(330)),
  frameFilling: cropAstronaut(160, 190, 280, 340),
  cutOff: cropAstronaut(205, 230, 190, 240),

  mirrored: editAstronaut(image => image.flop()),
  greyscale: editAstronaut(image => image.toColourspace('b-w')),
  dark: editAstronaut(image => image.linear(0.2)),
  warmLight: editAstronaut(image => image.linear([1, 0.92, 0.8], [0, 0, 0])),
  blurred: editAstronaut(image => image.blur(5)),
  twelveMegapixels: editAstronaut(image => image.resize(3160)),
  fortyEightMegapixels: editAstronaut(image => image.resize(6325)),
  withGps: editAstronaut(image =>
    image.withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 0/1',
      },
    })
  ),
  cmyk: editAstronaut(image =>
    image.withIccProfile('cmyk').toColourspace('cmyk')
  ),
  displayP3: editAstronaut(image => image.withIccProfile('p3')),
  progressive: encodeAstronaut(image =>
    image.jpeg({ quality: 95, progressive: true })
  ),
  /** Every file is named `.jpg`, so these also disagree with their extension. */
  png: encodeAstronaut(image => image.png()),
  palette: encodeAstronaut(image => image.png({ palette: true, effort: 1 })),
  alpha: encodeAstronaut(image => image.ensureAlpha().png()),
  sixteenBit: encodeAstronaut(image => image.toColourspace('rgb16').png()),
  webp: encodeAstronaut(image => image.webp({ quality: 95 })),
  heif: encodeAstronaut(image => image.avif({ quality: 90, effort: 0 })),

  async truncated() {
    const bytes = await PHOTO_BUILDERS.astronaut();
    return bytes.subarray(0, Math.floor(bytes.length / 3));
  },
  empty: async () => Buffer.alloc(0),
  notAnImage: async () => Buffer.from('This file contains text.'),
};

function formatExifDate(date) {
  const [month, day, ...time] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ].map(value => String(value).padStart(2, '0'));
  return `${date.getFullYear()}:${month}:${day} ${time.join(':')}`;
}

/**
 * @param {keyof typeof PHOTO_BUILDERS} name
 * @param {object} [options]
 * @param {Date | string} [options.capturedAt] Written as the EXIF capture date, in local time.
 * @param {number} [options.orientation] An EXIF orientation from 1 to 8; the photo still displays upright.
 * @returns {Promise<Buffer>}
 */
async function buildPhoto(name, { capturedAt, orientation } = {}) {
  const bytes = await PHOTO_BUILDERS[name]();
  if (!capturedAt && !orientation) return bytes;
  const image = sharp(bytes);
  if (orientation) {
    SENSOR_TRANSFORMS[orientation](image).withMetadata({ orientation });
  }
  if (capturedAt) {
    const DateTimeOriginal = formatExifDate(new Date(capturedAt));
    image.withExifMerge({ IFD2: { DateTimeOriginal } });
  }
  return encodeJpeg(image);
}

/** @returns {Promise<string>} The path of a new file with `buildPhoto`'s result. */
async function writePhoto(name, options) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}-${randomUUID()}.jpg`);
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await fs.writeFile(filePath, await buildPhoto(name, options));
  return filePath;
}

module.exports = {
  PHOTO_NAMES: Object.keys(PHOTO_BUILDERS),
  buildPhoto,
  writePhoto,
};
