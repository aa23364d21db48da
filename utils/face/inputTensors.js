/** The value of black and of white in each model's input. */
export const INPUT_RANGES = {
  detector: [-1, 1],
  landmarks: [0, 1],
  embedding: [0, 255],
};

/**
 * Drops the alpha channel and scales the rest. Skia has no three-channel
 * format, so this is the only loop over pixels that JavaScript runs.
 * @param {Uint8Array} pixels RGBA.
 * @param {number[]} range One of `INPUT_RANGES`.
 * @returns {Float32Array} RGB.
 */
export function createInputTensor(pixels, range) {
  'worklet';
  const black = range[0];
  const step = (range[1] - black) / 255;
  const byteCount = pixels.length;
  const tensor = new Float32Array((byteCount / 4) * 3);
  for (let source = 0, target = 0; source < byteCount; source += 4) {
    tensor[target++] = black + step * pixels[source];
    tensor[target++] = black + step * pixels[source + 1];
    tensor[target++] = black + step * pixels[source + 2];
  }
  return tensor;
}

/** A copy of square RGBA `pixels` with left and right exchanged. */
export function mirrorPixels(pixels, size) {
  const mirrored = pixels.slice();
  const words = new Uint32Array(mirrored.buffer);
  for (let rowStart = 0; rowStart < words.length; rowStart += size) {
    words.subarray(rowStart, rowStart + size).reverse();
  }
  return mirrored;
}
