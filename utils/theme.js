/** Design tokens. The app has a light theme only; camera screens use `dark*`. */

export const colors = {
  page: '#FAF7F5',
  card: '#FFFFFF',
  inset: '#F3ECE8',
  tint: '#F7ECEC',
  tintStrong: '#EFD9D9',
  border: '#E8E0DB',
  inputBorder: '#D9CEC7',

  heading: '#191716',
  body: '#3D3734',
  secondary: '#665E59',
  /** Links, active icons and accent text. Fails AA contrast on `tintStrong`. */
  accent: '#8F5A5A',
  warning: '#8A5000',
  error: '#C0261A',
  onPrimary: '#FFFFFF',

  // Fills and strokes only: these fail AA contrast as text.
  primary: '#9C686D',
  decoration: '#C98B8B',
  decorationSoft: '#E0BBB4',
  chevron: '#968981',
  warningPanel: '#FBF1E1',
  errorPanel: '#F9ECEA',

  darkPage: '#191716',
  darkSurface: '#2E2A28',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D9CEC7',
  scrim: 'rgba(25, 23, 22, 0.5)',
};

export const gradients = {
  blush: ['#FCF3F1', colors.tintStrong],
  /** `colors.page`, from transparent to opaque. */
  pageFade: [`${colors.page}00`, colors.page],
  rose: [colors.decoration, colors.accent],
};

/** Swatch of each skin tone category, lightest first. */
export const toneColors = {
  fair: '#F3D9C6',
  light: '#E3B898',
  medium: '#C8946C',
  tan: '#A06C46',
  deep: '#623F2B',
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  icon: 8,
  notice: 12,
  button: 14,
  card: 16,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 48,
  tabBar: 62,
  /** Content stays a phone-width column on tablets. */
  maxContentWidth: 560,
};

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 3px 10px rgba(61, 55, 52, 0.05)',
  floating: '0 6px 20px rgba(61, 55, 52, 0.1)',
  primary: '0 8px 16px rgba(156, 104, 109, 0.18)',
};

/** The white, hairline-bordered surface of cards and pills. */
export const surface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  boxShadow: shadows.card,
};

/** Returns the corners of an arch-shaped photo that is `width` points wide. */
export function getArchStyle(width) {
  return {
    borderRadius: radii.card,
    borderTopStartRadius: width / 2,
    borderTopEndRadius: width / 2,
  };
}
