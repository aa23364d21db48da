import sharp from 'sharp';

import { createFaceAdapters } from '../../dev/node/createFaceAdapters';
import { convertToSrgbJpeg } from '../../services/native/srgbConversion';

// CanvasKit has no Display P3 surface, so the input holds untagged P3 values,
// as the phone's surface would after the first draw.
test.each([
  ['light skin', [231, 172, 140]],
  ['dark skin', [104, 62, 44]],
  ['grey', [128, 128, 128]],
])('Display P3 values of %s become its sRGB values', async (_, [r, g, b]) => {
  const { graphics } = await createFaceAdapters();
  const tagged = await sharp({
    create: { width: 16, height: 16, channels: 3, background: { r, g, b } },
  })
    .withIccProfile('p3')
    .png()
    .toBuffer();
  const p3Values = await sharp(tagged, { ignoreIcc: true }).png().toBuffer();

  const pixels = await sharp(convertToSrgbJpeg(graphics, p3Values))
    .raw()
    .toBuffer();

  [r, g, b].forEach((expected, channel) =>
    expect(Math.abs(pixels[channel] - expected)).toBeLessThanOrEqual(2)
  );
});
