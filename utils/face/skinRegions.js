/**
 * The polygons in which the server measures skin, as landmark indices. They
 * equal server/classifiers/src/skin/regions.json.
 */
export const SKIN_REGIONS = {
  forehead: [69, 67, 109, 10, 338, 297, 299, 337, 9, 108],
  rightCheek: [117, 118, 119, 100, 142, 36, 205, 187],
  leftCheek: [346, 347, 348, 329, 371, 266, 425, 411],
  nose: [6, 122, 196, 236, 134, 45, 4, 275, 363, 456, 419, 351],
  chin: [201, 200, 421, 428, 396, 175, 171, 208],
};
