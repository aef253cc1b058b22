export const space = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  control: 14,
  button: 16,
  card: 18,
  sheet: 26,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Bottom padding that lets content scroll clear of the floating button. */
export const FAB_CLEARANCE = 88;

export const HEADER_BAR_HEIGHT = 52;

export const MOTION_DURATION_MS = 200;

const fonts = {
  regular: 'Cairo_400Regular',
  bold: 'Cairo_700Bold',
} as const;

/** Cairo has tall metrics, so every variant sets its line height. */
export const typography = {
  chip: {fontSize: 12, lineHeight: 16, fontFamily: fonts.bold},
  caption: {fontSize: 13, lineHeight: 18, fontFamily: fonts.regular},
  label: {fontSize: 13, lineHeight: 18, fontFamily: fonts.bold},
  body: {fontSize: 15, lineHeight: 20, fontFamily: fonts.regular},
  strong: {fontSize: 15, lineHeight: 20, fontFamily: fonts.bold},
  section: {fontSize: 17, lineHeight: 22, fontFamily: fonts.bold},
  title: {fontSize: 20, lineHeight: 26, fontFamily: fonts.bold},
  screen: {fontSize: 22, lineHeight: 28, fontFamily: fonts.bold},
  display: {fontSize: 28, lineHeight: 36, fontFamily: fonts.bold},
} as const;
