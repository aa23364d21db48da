import { getToothWeights, TONE } from './lipColors';
import { MIDDLE_INDEX, MOUTH_SIZE } from './lipContours';

/**
 * How each style reflects light.
 * - `contrast`: how strongly the lips' own shading shows in the pigment.
 * - `lightGain`: share of that contrast above the mean; low values remove shine.
 * - `depth`: scale of the pigment; a wet surface looks deeper.
 * - `haze`: white that a powdery surface scatters.
 * - `shine`: strength of the highlights.
 * - `shineStart`, `shineEnd`: the luma range over which a highlight appears,
 *   in standard deviations above the lower lip's mean.
 */
// prettier-ignore
const FINISHES = {
  matte: { contrast: 0.9, lightGain: 0.45, depth: 0.95, haze: 0.03, shine: 0, shineStart: 0, shineEnd: 1 },
  satin: { contrast: 1, lightGain: 0.75, depth: 1, haze: 0, shine: 0.3, shineStart: -1, shineEnd: 2.5 },
  gloss: { contrast: 1.3, lightGain: 0.6, depth: 0.98, haze: 0, shine: 0.78, shineStart: 0, shineEnd: 2.3 },
};

/** Lips of this luma show the pigment at its nominal brightness. */
const REFERENCE_LUMA = 0.5;
/**
 * How much darker lips, or dimmer light, darken the pigment. The exponent grows
 * with the pigment's lightness, because pale colours would otherwise look chalky.
 */
const EXPOSURE_EXPONENT = { base: 0.3, perLightness: 0.8 };
/** Share of the luma difference between the two lips that is kept as shading. */
const LIP_SHADING_SHARE = 0.45;
/** Keeps sensor noise on evenly lit lips from becoming highlights. */
const MIN_DEVIATION = 0.03;
/** Relative deviation of luma above which the lips' shading is softened. */
const TYPICAL_DEVIATION = 0.15;

/** SkSL that recolours the lip patch. Coordinates are in mouth space. */
export const LIP_SHADER_SOURCE = `
uniform shader lipPatch;
uniform float3 pigment;
uniform float3 shadowTint;
uniform float opacity;
uniform float contrast;
uniform float lightGain;
uniform float haze;
uniform float shine;
uniform float2 shineRange;
uniform float2 meanLuma;    // upper lip, lower lip
uniform float4 middleEdges; // y of the four contours, below the corners
uniform float3 toothWeights;

half4 main(float2 point) {
  float3 color = lipPatch.eval(point).rgb;
  float luma = dot(color, float3(0.299, 0.587, 0.114));

  // Parabolas through the corners approximate the contours.
  float2 centered = point - ${MOUTH_SIZE / 2};
  float arch = max(1 - centered.x * centered.x / ${(MOUTH_SIZE / 2) ** 2}, 0.02);
  float4 below = centered.y - arch * middleEdges;
  float isLower = saturate(0.5 + 0.15 * (below.y + below.z));

  // The pigment takes the shading of the bare lips, and with it their texture.
  float relativeLuma = luma / mix(meanLuma.x, meanLuma.y, isLower);
  float shade = max(1 + contrast * (relativeLuma - 1), 0.6 * relativeLuma);
  shade = min(shade, mix(1, shade, lightGain));
  // Light bounces within creases, so shadows are more saturated, not grey.
  float3 tinted = shade * (pigment + haze) * mix(shadowTint, float3(1), saturate(shade));

  // Highlights are the brightest real pixels on the body of each lip.
  float across = mix(below.x / (below.x - below.y), below.z / (below.z - below.w), isLower);
  float body = saturate(5 * across * (1 - across)) * arch * arch;
  float highlight = saturate((relativeLuma - shineRange.x) / (shineRange.y - shineRange.x));
  tinted += (1 - tinted) * shine * highlight * highlight * body * mix(0.4, 1, isLower);

  // Teeth can show on either side of the inner contours.
  float redness = (color.r - color.g) / (color.r + color.g + 0.063);
  float atOpening = saturate(1.9 + 0.5 * min(below.y, -below.z));
  float isTooth = atOpening * saturate(dot(toothWeights, float3(redness, luma, 1)));
  return half4(saturate(tinted), 1) * opacity * (1 - isTooth);
}`;

function parseHexColor(hexColor) {
  return [1, 3, 5].map(
    start => parseInt(hexColor.slice(start, start + 2), 16) / 255
  );
}

/**
 * @param {import('./lipFitting').Lips} lips
 * @param {import('./lipLook').LipLook} look
 * @returns {number[]} The uniforms of `LIP_SHADER_SOURCE`, in declaration order.
 */
export function getLipUniforms({ contours, tone }, look) {
  const finish = FINISHES[look.style];
  const lowerLuma = Math.max(tone[TONE.lowerLuma], 0.02);
  const upperLuma = Math.max(tone[TONE.upperLuma], 0.02);
  const color = parseHexColor(look.hexColor);
  const brightest = Math.max(...color, 0.01);
  const lightness = (brightest + Math.min(...color)) / 2;
  const exposure = Math.min(
    1,
    ((upperLuma + lowerLuma) / 2 / REFERENCE_LUMA) **
      (EXPOSURE_EXPONENT.base + EXPOSURE_EXPONENT.perLightness * lightness ** 2)
  );
  const deviation =
    Math.max(tone[TONE.lowerDeviation], MIN_DEVIATION) / lowerLuma;
  const tooth = getToothWeights(tone);
  const { upperOuter, upperInner, lowerInner, lowerOuter } = contours;
  return [
    ...color.map(channel => channel * exposure * finish.depth),
    ...color.map(channel => channel / brightest),
    look.opacity / 100,
    finish.contrast * Math.min(1, Math.sqrt(TYPICAL_DEVIATION / deviation)),
    finish.lightGain,
    finish.haze,
    finish.shine,
    1 + finish.shineStart * deviation,
    1 + finish.shineEnd * deviation,
    upperLuma + LIP_SHADING_SHARE * (lowerLuma - upperLuma),
    lowerLuma,
    ...[upperOuter, upperInner, lowerInner, lowerOuter].map(
      curve => curve[MIDDLE_INDEX][1] - MOUTH_SIZE / 2
    ),
    tooth.redness,
    tooth.luma,
    tooth.offset,
  ];
}
