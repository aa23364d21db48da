const MIN_SHAPE_CONFIDENCE = 0.5;

/** Returns whether the confidence is too low to name a single face shape. */
export function isMixedShape({ shapeConfidence }) {
  return shapeConfidence < MIN_SHAPE_CONFIDENCE;
}

/**
 * @param {{ faceShape: string, shapeConfidence: number }} face
 * @returns {string} A key of the `shapes` messages: `mixed` at low confidence.
 */
export function getDisplayedShape(face) {
  return isMixedShape(face) ? 'mixed' : face.faceShape;
}
