import { MIRROR_INDICES } from './faceMesh';
import { LANDMARK_INPUT_SIZE } from './landmarkDecoding';

/**
 * Averages the landmark model's coordinates for a crop and for its mirror
 * image, which cancels the model's own left-right bias.
 * @param {Float32Array} coordinates 468x3, in crop pixels.
 * @param {Float32Array} mirroredCoordinates The same for the mirrored crop.
 * @returns {Float32Array} 468x3, in the pixels of the unmirrored crop.
 */
export function averageWithMirror(coordinates, mirroredCoordinates) {
  return coordinates.map((value, offset) => {
    const axis = offset % 3;
    const counterpart =
      mirroredCoordinates[3 * MIRROR_INDICES[(offset - axis) / 3] + axis];
    const unmirrored =
      axis === 0 ? LANDMARK_INPUT_SIZE - counterpart : counterpart;
    return (value + unmirrored) / 2;
  });
}
