import { colors } from './theme';

/** One registered family per weight, so serif styles set no `fontWeight`. */
export const serifFonts = {
  medium: 'CormorantGaramond_500Medium',
  semibold: 'CormorantGaramond_600SemiBold',
};

const SERIF_MAX_FONT_SCALE = 1.3;
const SANS_MAX_FONT_SCALE = 2;
/** System glyphs are larger than Cormorant Garamond's at an equal font size. */
const SYSTEM_HEADING_SCALE = 0.8;
/** Minimum line height, in em, that fits Arabic and Devanagari diacritics. */
const SYSTEM_SCRIPT_LINE_HEIGHT = 1.5;

const createSerifStyle = (fontSize, lineHeight, fontFamily) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums'],
  color: colors.heading,
});

const createSansStyle = (fontSize, lineHeight, fontWeight, color) => ({
  fontSize,
  lineHeight,
  fontWeight,
  color,
});

/** Serif variants for numbers, which keep their typeface in every language. */
const NUMERAL_VARIANTS = {
  scoreLarge: createSerifStyle(44, 48, serifFonts.semibold),
  score: createSerifStyle(34, 40, serifFonts.semibold),
  scoreSmall: createSerifStyle(24, 28, serifFonts.semibold),
};

const WORD_VARIANTS = {
  hero: createSerifStyle(56, 64, serifFonts.medium),
  display: createSerifStyle(34, 40, serifFonts.medium),
  title: createSerifStyle(26, 30, serifFonts.medium),
  subtitle: createSerifStyle(21, 26, serifFonts.semibold),
  header: createSansStyle(17, 22, '600', colors.heading),
  button: createSansStyle(16, 21, '600', colors.heading),
  body: createSansStyle(15, 22, '400', colors.body),
  bodyStrong: createSansStyle(15, 20, '500', colors.heading),
  label: createSansStyle(14, 19, '600', colors.heading),
  caption: createSansStyle(13, 18, '400', colors.secondary),
  captionStrong: createSansStyle(13, 18, '600', colors.heading),
  footnote: createSansStyle(12, 16, '400', colors.secondary),
  footnoteStrong: createSansStyle(12, 16, '600', colors.heading),
  micro: createSansStyle(11, 14, '500', colors.secondary),
  eyebrow: {
    ...createSansStyle(12, 16, '600', colors.accent),
    letterSpacing: 1.92,
    textTransform: 'uppercase',
  },
};

const VARIANTS = { ...NUMERAL_VARIANTS, ...WORD_VARIANTS };

/** @typedef {keyof typeof VARIANTS} TextVariant */

function convertToSystemScript({ fontFamily, letterSpacing, ...style }) {
  const fontSize = fontFamily
    ? Math.round(style.fontSize * SYSTEM_HEADING_SCALE)
    : style.fontSize;
  return {
    fontWeight: '500',
    ...style,
    fontSize,
    lineHeight: Math.max(
      style.lineHeight,
      Math.round(fontSize * SYSTEM_SCRIPT_LINE_HEIGHT)
    ),
  };
}

/**
 * @param {TextVariant} variant
 * @param {boolean} usesSystemScript true for a script that the serif lacks
 * @returns {import('react-native').TextStyle}
 */
export function getTextStyle(variant, usesSystemScript) {
  return usesSystemScript && variant in WORD_VARIANTS
    ? convertToSystemScript(WORD_VARIANTS[variant])
    : VARIANTS[variant];
}

/**
 * @param {TextVariant} variant
 * @returns {number} upper bound of the system font scale for `variant`
 */
export function getMaxFontScale(variant) {
  return VARIANTS[variant].fontFamily
    ? SERIF_MAX_FONT_SCALE
    : SANS_MAX_FONT_SCALE;
}
