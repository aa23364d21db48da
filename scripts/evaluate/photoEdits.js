// Simulated changes between two photos of one face; each is a `PhotoEdit`.
import sharp from 'sharp';

import { encodeLosslessly, loadSelfie, SELFIE_FRAME } from './dataset';

const CORNERS = ['northwest', 'northeast', 'southwest', 'southeast'];
const STUDIO_BACKGROUND = '#d5d7d4';
export const DISPLAY_GAMMA = 2.2;

export const mirrorPhoto = image => image.flop();

export const changeExposure = stops => image =>
  image.linear(2 ** (stops / DISPLAY_GAMMA));

export const compressPhoto = quality => async image =>
  sharp(await image.jpeg({ quality }).toBuffer());

/** Crops the centre so that the face is about as wide as the photo, or wider. */
export const zoomIn = width => image => {
  const height = Math.round((width * 4) / 3);
  return image
    .extract({
      left: Math.round((SELFIE_FRAME.width - width) / 2),
      top: Math.round((SELFIE_FRAME.height - height) / 2),
      width,
      height,
    })
    .resize(SELFIE_FRAME.width);
};

/** Puts the next subject's smiling photo at `scale` in one of the corners. */
export const addSecondFace = (subjects, scale) => async (image, index) => {
  const other = await loadSelfie(
    subjects[(index + 1) % subjects.length],
    'smiling'
  );
  const input = await encodeLosslessly(
    sharp(other).resize(Math.round(scale * SELFIE_FRAME.width))
  );
  return image.composite([{ input, gravity: CORNERS[index % CORNERS.length] }]);
};

/** Keeps the frame, so the face keeps its share of the width. */
export const rotatePhoto = degrees => async image => {
  const { width, height } = await image.metadata();
  const rotated = sharp(
    await encodeLosslessly(
      image.rotate(degrees, { background: STUDIO_BACKGROUND })
    )
  );
  const bounds = await rotated.metadata();
  return rotated.extract({
    left: Math.round((bounds.width - width) / 2),
    top: Math.round((bounds.height - height) / 2),
    width,
    height,
  });
};
