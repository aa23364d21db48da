// Simulated changes of light, camera and face; each returns a `PhotoEdit`.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

import { encodeLosslessly } from './dataset';
import { DISPLAY_GAMMA } from './photoEdits';

/** Frames in the order of assignment to subjects. Widths are millimetres. */
const FRAME_STYLES = [
  { name: 'Black plastic', color: '#141416', width: 4 },
  { name: 'White plastic', color: '#ebe8e1', width: 3 },
  { name: 'Clear plastic', color: '#ebd7cd', width: 3, opacity: 0.45 },
  { name: 'Gold wire', color: '#cdaa5f', width: 1 },
  { name: 'Silver wire', color: '#bebec3', width: 1 },
  { name: 'Rimless', color: '#96969b', width: 1.3, rimOpacity: 0.25 },
];

/** Between the outer eye corners of a typical adult. */
const EYE_DISTANCE_MM = 90;
const CHEEK_CENTER_LANDMARK = 101;

/**
 * @param {number} stops
 * @param {number} warmth The log gain of red and the log loss of blue.
 */
export const changeLight = (stops, warmth) => image =>
  image.linear(
    [warmth, 0, -warmth].map(
      logGain => (2 ** stops * Math.exp(logGain)) ** (1 / DISPLAY_GAMMA)
    ),
    [0, 0, 0]
  );

/** @returns {number} Uniform between the limits, and fixed for each `seed`. */
function drawNumber(seed, minimum, maximum) {
  const fraction =
    createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
  return minimum + fraction * (maximum - minimum);
}

/** Another day's photo: a seeded change of exposure, cast, scale and focus. */
export async function simulateRetake(image, subjectIndex) {
  const drawParameter = (name, ...limits) =>
    drawNumber(`${name} ${subjectIndex}`, ...limits);
  const { width } = await image.metadata();
  return changeLight(
    drawParameter('exposure', -0.5, 0.5),
    drawParameter('cast', -0.15, 0.15)
  )(image)
    .resize(Math.round(width * drawParameter('scale', 0.7, 1)))
    .blur({
      sigma: drawParameter('blur', 0.3, 1),
      precision: 'float',
      minAmplitude: 0.01,
    });
}

/**
 * Draws the SVG `shapes` on a face. Their unit is the millimetre, and their
 * origin is `[x, y]` in the landmarks' 0 to 1 coordinates.
 */
async function drawOnFace(image, landmarks, [x, y], { shapes, blend }) {
  const { width, height } = await image.metadata();
  const scale =
    (width * (landmarks[263][0] - landmarks[33][0])) / EYE_DISTANCE_MM;
  const svg = `<svg width="${width}" height="${height}">
    <g transform="translate(${x * width} ${y * height}) scale(${scale})">${shapes}</g>
  </svg>`;
  const overlay = { input: Buffer.from(svg), blend };
  return sharp(
    await encodeLosslessly(image.composite([overlay]).removeAlpha())
  );
}

/** A flushed patch 20 mm wide on one cheek of each of `scans`. */
export const addRedPatch = scans => (image, subjectIndex) => {
  const { landmarks } = scans[subjectIndex];
  if (!landmarks) return image;
  return drawOnFace(image, landmarks, landmarks[CHEEK_CENTER_LANDMARK], {
    blend: 'multiply',
    shapes: `<radialGradient id="patch">
        <stop offset="0.6" stop-color="#ffd9e6"/><stop offset="1" stop-color="#fff"/>
      </radialGradient>
      <circle cx="-4" r="10" fill="url(#patch)"/>`,
  });
};

export const getFrameStyle = subjectIndex =>
  FRAME_STYLES[subjectIndex % FRAME_STYLES.length];

/** Glasses of seeded height on each of `scans`. */
export const addGlasses = scans => (image, subjectIndex) => {
  const { landmarks } = scans[subjectIndex];
  if (!landmarks) return image;
  const style = getFrameStyle(subjectIndex);
  const { color, width, opacity = 1, rimOpacity = 1 } = style;
  const lensHeight = drawNumber(`lens ${subjectIndex}`, 32, 48);
  const drawRim = x =>
    `<rect x="${x}" y="${5 - lensHeight / 2}" width="50" height="${lensHeight}" rx="16" opacity="${rimOpacity}"/>`;
  const eyeCenter = [0, 1].map(
    axis => (landmarks[33][axis] + landmarks[263][axis]) / 2
  );
  return drawOnFace(image, landmarks, eyeCenter, {
    blend: 'over',
    shapes: `<g fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}">
        ${drawRim(-59)}${drawRim(9)}<path d="M-10 -3 Q0 -8 10 -3"/>
      </g>`,
  });
};
