import { getImageToCropMatrix } from '../../utils/face/cropRegions';
import { JPEG_QUALITY } from '../../utils/face/photoFormat';
import { PhotoRejectedError } from '../../utils/face/photoRejection';
import { runInDisposalScope } from './disposalScope';

/**
 * Decoding, cropping and resampling in Skia. It draws on CPU surfaces, whose
 * pixels do not depend on a GPU driver, so a photo always gives one result.
 * @param {typeof import('@shopify/react-native-skia')} graphics
 */
export function createImageCropper(graphics) {
  const { Skia, AlphaType, ColorType, FilterMode, MipmapMode } = graphics;
  const { ImageFormat, TileMode } = graphics;

  /** Draws `region` on a square surface and returns `readSurface(surface, track)`. */
  function renderRegion(image, region, size, readSurface) {
    return runInDisposalScope(track => {
      const paint = track(Skia.Paint());
      paint.setShader(
        track(
          image.makeShaderOptions(
            TileMode.Clamp,
            TileMode.Clamp,
            FilterMode.Linear,
            MipmapMode.Nearest
          )
        )
      );
      const surface = track(Skia.Surface.Make(size, size));
      const canvas = surface.getCanvas();
      canvas.concat(getImageToCropMatrix(region, size));
      canvas.drawPaint(paint);
      return readSurface(surface, track);
    });
  }

  return {
    /** Decodes `bytes` for the duration of `processImage(image)`. */
    async withImage(bytes, processImage) {
      const data = Skia.Data.fromBytes(bytes);
      const image = Skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      if (!image) throw new PhotoRejectedError('unreadable_image');
      try {
        return await processImage(image);
      } finally {
        image.dispose();
      }
    },

    /** @returns {Uint8Array} RGBA. The image's edge repeats outside it. */
    readRegion: (image, region, size) =>
      renderRegion(image, region, size, surface =>
        surface.getCanvas().readPixels(0, 0, {
          width: size,
          height: size,
          colorType: ColorType.RGBA_8888,
          alphaType: AlphaType.Unpremul,
        })
      ),

    /** @returns {string} A JPEG in base64. */
    encodeRegion: (image, region, size) =>
      renderRegion(image, region, size, (surface, track) =>
        track(surface.makeImageSnapshot()).encodeToBase64(
          ImageFormat.JPEG,
          JPEG_QUALITY
        )
      ),
  };
}
