import { JPEG_QUALITY } from '../utils/face/photoFormat';
import { PhotoRejectedError } from '../utils/face/photoRejection';
import {
  createRgbaFrame,
  getFrameToViewMatrix,
} from '../utils/lipstick/frameGeometry';
import { createLipRenderer } from '../utils/lipstick/lipRenderer';
import { findLips } from '../utils/lipstick/lipTracker';
import { createModelRunner } from './face/modelRunner';

/**
 * @typedef {import('../utils/lipstick/lipFitting').Lips} Lips
 * @typedef {import('../utils/lipstick/lipLook').LipLook} LipLook
 * @typedef {{image: import('@shopify/react-native-skia').SkImage, lips: Lips}} Still
 *   A photo and its lips. The owner disposes of `image`.
 *
 * The `lipCamera` adapter.
 * @typedef {object} LipCamera
 * @property {(options: {canPrompt: boolean}) => Promise<{status: 'ready', source: object} | {status: 'denied' | 'unavailable'}>} prepare
 *   Checks the permission, finds the front camera and loads the models.
 * @property {import('react').ComponentType<LipCameraViewProps>} View The
 *   mirrored preview, which covers its parent.
 *
 * @typedef {object} LipCameraViewProps
 * @property {import('react').Ref<{takePhoto: () => Promise<Uint8Array>}>} ref
 *   `takePhoto` returns a JPEG, mirrored like the preview.
 * @property {object} source From `prepare`.
 * @property {boolean} isActive
 * @property {(lips: Lips | null) => void} onLips Called for every frame; must be stable.
 * @property {(error: Error) => void} onError Must be stable.
 */

/** Draws a look over camera frames and photos. It uses no network. */
export function createLipstickService({
  files,
  graphics,
  models,
  photoNormalizer,
  photoPicker,
}) {
  const { runModel } = createModelRunner(models);
  let renderer = null;

  /** Draws the photo, when there is one, and then the look, when there is one. */
  function drawScene(canvas, { image, lips, look }) {
    const { FilterMode, MipmapMode } = graphics;
    if (image) {
      canvas.drawImageOptions(
        image,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Linear
      );
    }
    if (look) {
      renderer ??= createLipRenderer(graphics);
      renderer.drawLips(canvas, lips, look);
    }
  }

  function readFrame(image) {
    const size = { width: image.width(), height: image.height() };
    const pixels = image.readPixels(0, 0, {
      ...size,
      colorType: graphics.ColorType.RGBA_8888,
      alphaType: graphics.AlphaType.Unpremul,
    });
    return createRgbaFrame(pixels, size);
  }

  /**
   * @param {Uint8Array} bytes An encoded photo.
   * @returns {Promise<Still>}
   * @throws {PhotoRejectedError} With `unreadable_image` or `face_count`.
   */
  async function openStill(bytes) {
    const data = graphics.Skia.Data.fromBytes(bytes);
    const image = graphics.Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!image) throw new PhotoRejectedError('unreadable_image');
    try {
      const lips = await findLips(readFrame(image), runModel);
      if (lips === null) throw new PhotoRejectedError('face_count');
      return { image, lips };
    } catch (error) {
      image.dispose();
      throw error;
    }
  }

  return {
    openStill,

    /** @returns {Promise<Still | null>} Null when the picker is cancelled. */
    async pickStill() {
      const picked = await photoPicker.pickPhoto();
      if (picked === null) return null;
      try {
        const photo = await photoNormalizer.normalizePhoto(picked.uri);
        return await openStill(photo.bytes);
      } finally {
        await files.discardTemporary(picked.uri);
      }
    },

    /**
     * @param {{image?: Still['image'], lips: Lips | null, look: LipLook | null}} scene
     *   Without `image`, the picture is a transparent overlay.
     * @param {{width: number, height: number}} viewSize A view that the frame covers.
     * @returns {import('@shopify/react-native-skia').SkPicture} The caller disposes of it.
     */
    recordPicture(scene, viewSize) {
      const recorder = graphics.Skia.PictureRecorder();
      const canvas = recorder.beginRecording({ x: 0, y: 0, ...viewSize });
      if (scene.lips !== null) {
        canvas.concat(getFrameToViewMatrix(scene.lips.frame, viewSize));
        drawScene(canvas, scene);
      }
      const picture = recorder.finishRecordingAsPicture();
      recorder.dispose();
      return picture;
    },

    /**
     * @param {Still} still
     * @param {LipLook} look
     * @returns {{bytes: Uint8Array, fileName: string, mimeType: string}} A JPEG
     *   of the photo's own size, without metadata.
     */
    exportStill({ image, lips }, look) {
      const { Skia, ImageFormat } = graphics;
      const surface = Skia.Surface.Make(image.width(), image.height());
      drawScene(surface.getCanvas(), { image, lips, look });
      const snapshot = surface.makeImageSnapshot();
      const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
      snapshot.dispose();
      surface.dispose();
      return { bytes, fileName: 'lumela-lipstick.jpg', mimeType: 'image/jpeg' };
    },
  };
}
