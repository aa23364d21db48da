import { getMean } from '../../utils/numbers';

/** Hand-picked rectangles of the `astronaut` test photo, in its pixels. */
export const ASTRONAUT_SIZE = { width: 600, height: 720 };
export const AREAS = {
  lowerLip: { x: 272, y: 423, width: 46, height: 6 },
  lipHighlight: { x: 276, y: 424, width: 6, height: 4 },
  lipBody: { x: 300, y: 424, width: 10, height: 5 },
  upperLip: { x: 285, y: 395, width: 24, height: 3 },
  leftTooth: { x: 281, y: 405, width: 9, height: 10 },
  rightTooth: { x: 298, y: 406, width: 10, height: 10 },
  leftCheek: { x: 200, y: 335, width: 24, height: 24 },
  rightCheek: { x: 365, y: 340, width: 24, height: 24 },
  chin: { x: 270, y: 455, width: 50, height: 20 },
};

/**
 * @param {{pixels: Uint8Array, width: number}} image Unpadded RGBA.
 * @returns {number[][]} `[red, green, blue]` of each pixel of `area`.
 */
export function readArea({ pixels, width }, area) {
  return Array.from({ length: area.width * area.height }, (_, index) => {
    const row = area.y + Math.floor(index / area.width);
    const offset = 4 * (row * width + area.x + (index % area.width));
    return [...pixels.subarray(offset, offset + 3)];
  });
}

/** @returns {number[]} The mean `[red, green, blue]` of `area`. */
export function getMeanColor(image, area) {
  const colors = readArea(image, area);
  return [0, 1, 2].map(channel => getMean(colors.map(color => color[channel])));
}

/** @returns {number} The distance between the mean colours of `area` in two images. */
export function getColorChange(first, second, area) {
  const secondColor = getMeanColor(second, area);
  return Math.hypot(
    ...getMeanColor(first, area).map(
      (value, channel) => value - secondColor[channel]
    )
  );
}
