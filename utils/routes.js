/**
 * @param {'face' | 'skin'} kind
 * @returns {string} The route of Capture for a new scan of `kind`.
 */
export function getCaptureRoute(kind) {
  return `/capture?kind=${kind}`;
}
