const MIN_SHAPE_CONFIDENCE = 0.5;

/**
 * @param {{ faceShape: string, shapeConfidence: number }} face
 * @returns {string} A key of the `shapes` messages: `mixed` at low confidence.
 */
export function getDisplayedShape({ faceShape, shapeConfidence }) {
  return shapeConfidence < MIN_SHAPE_CONFIDENCE ? 'mixed' : faceShape;
}
