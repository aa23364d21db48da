// An iPhone photo is in Display P3, and the image manipulator keeps it so.
// Native Skia converts colours only when it draws on a surface with a colour
// space, and the only one that it offers is Display P3. So a photo is drawn
// on such a surface first, and a colour filter takes those values to sRGB.
import { JPEG_QUALITY } from '../../utils/face/photoFormat';
import { runInDisposalScope } from '../face/disposalScope';

// prettier-ignore
const LINEAR_P3_TO_SRGB = [
  1.22494, -0.22494, 0, 0, 0,
  -0.04206, 1.04206, 0, 0, 0,
  -0.01964, -0.07864, 1.09828, 0, 0,
  0, 0, 0, 1, 0,
];

function createP3ToSrgbPaint(Skia, track) {
  const { ColorFilter } = Skia;
  const steps = [
    ColorFilter.MakeSRGBToLinearGamma(),
    ColorFilter.MakeMatrix(LINEAR_P3_TO_SRGB),
    ColorFilter.MakeLinearToSRGBGamma(),
  ].map(track);
  const paint = track(Skia.Paint());
  paint.setColorFilter(
    steps.reduce((inner, outer) => track(ColorFilter.MakeCompose(outer, inner)))
  );
  return paint;
}

/**
 * @param {typeof import('@shopify/react-native-skia')} graphics
 * @param {Uint8Array} bytes An encoded image with any colour profile.
 * @returns {Uint8Array} An sRGB JPEG without metadata.
 */
export function convertToSrgbJpeg({ Skia, ImageFormat }, bytes) {
  return runInDisposalScope(track => {
    const data = track(Skia.Data.fromBytes(bytes));
    const image = track(Skia.Image.MakeImageFromEncoded(data));
    const size = [image.width(), image.height()];

    const p3Surface = track(
      Skia.Surface.MakeOffscreen(...size, { colorSpace: 'display-p3' })
    );
    p3Surface.getCanvas().drawImage(image, 0, 0);
    p3Surface.flush();
    const p3Texture = track(p3Surface.makeImageSnapshot());
    const p3Image = track(p3Texture.makeNonTextureImage());

    const surface = track(Skia.Surface.Make(...size));
    surface
      .getCanvas()
      .drawImage(p3Image, 0, 0, createP3ToSrgbPaint(Skia, track));
    return track(surface.makeImageSnapshot()).encodeToBytes(
      ImageFormat.JPEG,
      JPEG_QUALITY
    );
  });
}
