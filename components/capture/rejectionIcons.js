const ICONS_BY_REASON = {
  face_count: 'person-outline',
  face_too_close: 'contract-outline',
  face_too_small: 'expand-outline',
  head_tilted: 'sync-outline',
  head_turned: 'swap-horizontal-outline',
  skin_not_visible: 'scan-outline',
  photo_greyscale: 'color-palette-outline',
  photo_overexposed: 'sunny-outline',
  photo_too_dark: 'bulb-outline',
  photo_blurred: 'aperture-outline',
  light_uneven: 'contrast-outline',
  glasses_detected: 'glasses-outline',
  eyes_not_visible: 'eye-outline',
  storage_full: 'server-outline',
};

/** @returns {string} The Ionicons name that illustrates `reason`. */
export function getRejectionIcon(reason) {
  return ICONS_BY_REASON[reason] ?? 'image-outline';
}
