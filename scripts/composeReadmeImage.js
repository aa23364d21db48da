// Composes docs/images/screens.png from the output of `npm run screenshots`.
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '../utils/theme';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../screenshots/en/large');
const OUTPUT_PATH = path.resolve(__dirname, '../docs/images/screens.png');
const SCREEN_NAMES = [
  'home',
  'face-result',
  'skin-result',
  'tracker',
  'lipstick-live',
];
const OUTPUT_WIDTH = 1600;
/** Stands in for the safe areas, which the browser preview lacks. */
const SAFE_AREA = { top: 20, bottom: 8 };
const SCREEN = { width: 390, height: 844 + SAFE_AREA.top + SAFE_AREA.bottom };
const CORNER_RADIUS = 40;
const MARGIN = 24;

const createOutline = attributes =>
  Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN.width}" height="${SCREEN.height}">
      <rect x="1" y="1" width="${SCREEN.width - 2}" height="${SCREEN.height - 2}" rx="${CORNER_RADIUS}" ${attributes}/>
    </svg>`);

async function createLayer(name, index) {
  const border = `fill="none" stroke="${colors.inputBorder}" stroke-width="2"`;
  const input = await sharp(path.join(SCREENSHOT_DIRECTORY, `${name}.png`))
    .extend({ ...SAFE_AREA, extendWith: 'copy' })
    .composite([
      { input: createOutline('fill="black"'), blend: 'dest-in' },
      { input: createOutline(border) },
    ])
    .toBuffer();
  return { input, left: MARGIN + index * (SCREEN.width + MARGIN), top: MARGIN };
}

async function composeImage() {
  const fullSizeImage = await sharp({
    create: {
      width: MARGIN + SCREEN_NAMES.length * (SCREEN.width + MARGIN),
      height: SCREEN.height + 2 * MARGIN,
      channels: 3,
      background: colors.page,
    },
  })
    .composite(await Promise.all(SCREEN_NAMES.map(createLayer)))
    .png()
    .toBuffer();
  await sharp(fullSizeImage)
    .resize(OUTPUT_WIDTH)
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT_PATH);
}

composeImage();
