// Renders the PNGs of assets/images/ from mark.svg: npx tsx scripts/renderIcons.js
import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { colors } from '../utils/theme';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../assets/images');
const ICON_BACKGROUND = `
  <linearGradient id="rose" x2="1" y2="1">
    <stop stop-color="${colors.decoration}"/>
    <stop offset="1" stop-color="${colors.accent}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#rose)"/>`;

/** `markSize` is in percent of the image; Android masks all but the middle 61. */
const IMAGES = [
  {
    name: 'icon',
    size: 1024,
    markSize: 66,
    color: colors.page,
    isOpaque: true,
  },
  { name: 'adaptive-icon', size: 1024, markSize: 46, color: colors.page },
  { name: 'mark', size: 512, markSize: 100, color: colors.primary },
];

function renderImage({ name, size, markSize, color, isOpaque }) {
  const mark = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const offset = (100 - markSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100" color="${color}">
      ${isOpaque ? ICON_BACKGROUND : ''}
      <g transform="translate(${offset} ${offset}) scale(${markSize / 100})">${mark}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  return (isOpaque ? image.removeAlpha() : image).toFile(
    path.join(IMAGE_DIRECTORY, `${name}.png`)
  );
}

IMAGES.forEach(renderImage);
