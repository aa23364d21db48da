import { colors } from '../../utils/theme';

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

test.each([
  ['secondary', 'tintStrong'],
  ['accent', 'page'],
  ['accent', 'tint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['error', 'errorPanel'],
  ['warning', 'warningPanel'],
  ['onDarkSecondary', 'darkSurface'],
  ['decorationSoft', 'heading'],
])('%s text on %s meets AA contrast', (...names) => {
  const luminances = names.map(name => computeLuminance(colors[name]) + 0.05);
  const contrast = Math.max(...luminances) / Math.min(...luminances);
  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
