import {
  getCropToImageMatrix,
  getImageToCropMatrix,
} from '../face/cropRegions';
import { BYTES_PER_PIXEL } from './frameGeometry';
import {
  getOpenness,
  getSplineSegments,
  interpolatePoint,
  MOUTH_SIZE,
} from './lipContours';
import { getLipUniforms, LIP_SHADER_SOURCE } from './lipShader';

/** Standard deviation of the edge's blur, in mouth units. */
const FEATHER_SIGMA = 0.9;

/**
 * Joins nearly closed lips, so that no bare line shows between them. The
 * shader keeps the teeth in such a narrow opening clear.
 */
function getOpeningCurves(contours) {
  const { upperInner, lowerInner } = contours;
  const fraction = 0.5 * (1 - getOpenness(contours));
  const getFraction = index =>
    lowerInner[index][1] > upperInner[index][1] ? fraction : 0.5;
  const moveCurve = (curve, opposite) =>
    curve.map((point, index) =>
      interpolatePoint(point, opposite[index], getFraction(index))
    );
  return [moveCurve(upperInner, lowerInner), moveCurve(lowerInner, upperInner)];
}

/** Adds the closed shape that runs along `first` and back along `second`. */
function addLoop(builder, first, second) {
  builder.moveTo(...first[0]);
  for (const curve of [first, [...second].reverse()]) {
    getSplineSegments(curve).forEach(segment => builder.cubicTo(...segment));
  }
  builder.close();
}

/**
 * Compiles the lipstick shader. Keep one renderer for the life of the app:
 * native Skia cannot dispose of its mask filter.
 *
 * @param {object} graphics The `graphics` adapter.
 */
export function createLipRenderer(graphics) {
  const { Skia, AlphaType, BlurStyle, ColorType } = graphics;
  const { FilterMode, MipmapMode, TileMode } = graphics;
  const effect = Skia.RuntimeEffect.Make(LIP_SHADER_SOURCE);
  const paint = Skia.Paint();
  paint.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, FEATHER_SIGMA, true)
  );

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

    // The opening winds against the outline, which makes it a hole.
    const [upperOpening, lowerOpening] = getOpeningCurves(contours);
    const builder = Skia.PathBuilder.Make();
    addLoop(builder, contours.upperOuter, contours.lowerOuter);
    addLoop(builder, lowerOpening, upperOpening);
    const path = builder.build();

    canvas.save();
    canvas.concat(getCropToImageMatrix(region, MOUTH_SIZE));
    canvas.drawPath(path, paint);
    canvas.restore();
    for (const resource of [path, builder, shader, patchShader, image]) {
      resource.dispose();
    }
  }

  return { drawLips };
}
