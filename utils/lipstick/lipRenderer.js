import {
  getCropToImageMatrix,
  getImageToCropMatrix,
} from '../face/cropRegions';
import { BYTES_PER_PIXEL } from './frameGeometry';
import { MOUTH_SIZE } from './lipContours';
import { getLipVertices, LIP_MESH_INDICES } from './lipMesh';
import { getLipUniforms, LIP_SHADER_SOURCE } from './lipShader';

/**
 * Compiles the lipstick shader, so keep one renderer for the life of the app.
 *
 * @param {object} graphics The `graphics` adapter.
 */
export function createLipRenderer(graphics) {
  const { Skia, AlphaType, BlendMode, ColorType } = graphics;
  const { FilterMode, MipmapMode, TileMode, VertexMode } = graphics;
  const effect = Skia.RuntimeEffect.Make(LIP_SHADER_SOURCE);
  const paint = Skia.Paint();

  function createPatchImage({ pixels, redOffset, width, height }) {
    const data = Skia.Data.fromBytes(pixels);
    const image = Skia.Image.MakeImage(
      {
        width,
        height,
        colorType: redOffset === 0 ? ColorType.RGBA_8888 : ColorType.BGRA_8888,
        alphaType: AlphaType.Opaque,
      },
      data,
      BYTES_PER_PIXEL * width
    );
    data.dispose();
    return image;
  }

  /**
   * Draws the tint alone, in frame pixels, to be composited source-over.
   * @param {import('@shopify/react-native-skia').SkCanvas} canvas
   * @param {import('./lipFitting').Lips} lips
   * @param {import('./lipLook').LipLook} look
   */
  function drawLips(canvas, lips, look) {
    const { patch, region, contours } = lips;
    const image = createPatchImage(patch);
    const patchToMouth = Skia.Matrix(getImageToCropMatrix(region, MOUTH_SIZE));
    patchToMouth.translate(patch.x, patch.y);
    const patchShader = image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      patchToMouth
    );
    const shader = effect.makeShaderWithChildren(getLipUniforms(lips, look), [
      patchShader,
    ]);
    paint.setShader(shader);

    const vertices = getLipVertices(contours);
    const mesh = Skia.MakeVertices(
      VertexMode.Triangles,
      vertices,
      null,
      vertices.map(({ alpha }) => Float32Array.of(1, 1, 1, alpha)),
      LIP_MESH_INDICES
    );

    canvas.save();
    canvas.concat(getCropToImageMatrix(region, MOUTH_SIZE));
    canvas.drawVertices(mesh, BlendMode.Modulate, paint);
    canvas.restore();
    for (const resource of [mesh, shader, patchShader, image]) {
      resource.dispose();
    }
  }

  return { drawLips };
}
