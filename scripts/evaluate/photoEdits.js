// Simulated changes between two photos of one face; each is a `PhotoEdit`.
import sharp from 'sharp';

import { encodeLosslessly } from './dataset';

export const STUDIO_BACKGROUND = '#d5d7d4';
const DISPLAY_GAMMA = 2.2;

export const mirrorPhoto = image => image.flop();

export const changeExposure = stops => image =>
  image.linear(2 ** (stops / DISPLAY_GAMMA));

export const compressPhoto = quality => async image =>
  sharp(await image.jpeg({ quality }).toBuffer());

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
