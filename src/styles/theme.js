import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { LINE_PALETTE } from '../../core/network/service/lineColors.js';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };
export const sizes = {
  touchTarget: 48,
  topBar: 50,
  chipRow: 56,
  button: 52,
  addStopButton: 88,
  icon: 24,
  smallIcon: 16,
  switch: 42,
  routeDisc: 38,
  thumbnail: 60,
  routeLine: 5,
  overviewLine: 4,
  thinLine: 3,
  wideLine: 11,
  contentMaxWidth: 640,
  sidePanel: 420,
  tabletMinWidth: 700,
  wideLayoutMinWidth: 900,
};

// Beyond this, bars, buttons and banners leave a small phone no room for content.
export const MAX_PINNED_FONT_SCALE = 1.4;
// Beyond this, words break. At this scale a headline is still no smaller than body text at 200%.
export const MAX_HEADLINE_FONT_SCALE = 1.6;

/** Returns the six-digit hex `color` at 40% opacity. */
export const fadeColor = (color) => `${color}66`;

// No fontFamily is set: with any, Android draws every weight below 700 as regular.
const defineFont = (fontSize, lineHeight, fontWeight) => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing: 0,
  fontVariant: ['tabular-nums'],
  // Paper's default is the app's direction, which truncates a right-to-left name at its start.
  writingDirection: 'auto',
});

const fonts = {
  ...MD3LightTheme.fonts,
  default: { fontWeight: '400', letterSpacing: 0 },
  displaySmall: defineFont(38, 46, '700'),
  headlineMedium: defineFont(26, 32, '700'),
  headlineSmall: defineFont(22, 28, '600'),
  titleLarge: defineFont(20, 26, '600'),
  titleMedium: defineFont(16, 22, '600'),
  titleSmall: defineFont(14, 20, '600'),
  bodyLarge: defineFont(16, 22, '400'),
  bodyMedium: defineFont(14, 20, '400'),
  bodySmall: defineFont(12, 16, '400'),
  labelLarge: defineFont(14, 20, '500'),
  labelMedium: defineFont(12, 16, '500'),
  labelSmall: defineFont(11, 14, '700'),
};

const brandColors = {
  banner: '#0B5F58',
  onBanner: '#FFFFFF',
  onBannerVariant: '#CDEBE6',
  accent: '#FFC53D',
  onAccent: '#231A00',
  flaggedPath: '#F0AE14',
  stopDisc: '#FFFFFF',
  onStopDisc: '#17201F',
};

function createTheme(baseTheme, colors) {
  const { surface, primary, primaryContainer, onPrimaryContainer, onSurface } = colors;
  const levels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, surface]);
  return {
    ...baseTheme,
    fonts,
    floatingShadow: '0 1px 4px rgba(0, 0, 0, 0.18)',
    colors: {
      ...baseTheme.colors,
      ...brandColors,
      ...colors,
      secondary: primary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      onBackground: onSurface,
      elevation: { level0: 'transparent', ...Object.fromEntries(levels) },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, {
  primary: '#0B5F58',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDEBE6',
  onPrimaryContainer: '#06403B',
  background: '#F3F5F4',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EDEB',
  onSurface: '#17201F',
  onSurfaceVariant: '#566260',
  outline: '#788583',
  outlineVariant: '#D3DAD8',
  inverseSurface: '#25302E',
  inverseOnSurface: '#E6EDEB',
  inversePrimary: '#FFC53D',
  error: '#B3261E',
  errorContainer: '#FBE2DF',
  onErrorContainer: '#8C1D18',
  successContainer: '#DCF2E3',
  onSuccessContainer: '#14603A',
  warningContainer: '#FFF1C7',
  onWarningContainer: '#664A00',
  routePalette: LINE_PALETTE,
  onRoute: '#FFFFFF',
  backdrop: 'rgba(16, 22, 23, 0.45)',
  mapGround: '#E6EBE4',
  mapGrid: '#CBD4CC',
});

export const darkTheme = createTheme(MD3DarkTheme, {
  primary: '#7FD4C9',
  onPrimary: '#00332E',
  primaryContainer: '#0F4742',
  onPrimaryContainer: '#CDEBE6',
  background: '#101617',
  surface: '#1A2222',
  surfaceVariant: '#273231',
  onSurface: '#E6EDEB',
  onSurfaceVariant: '#A9B6B4',
  outline: '#82908E',
  outlineVariant: '#384544',
  inverseSurface: '#E6EDEB',
  inverseOnSurface: '#17201F',
  inversePrimary: '#0B5F58',
  error: '#FFB4AB',
  errorContainer: '#54201C',
  onErrorContainer: '#FFDAD5',
  successContainer: '#153D29',
  onSuccessContainer: '#A9E5BF',
  warningContainer: '#453606',
  onWarningContainer: '#FFE08F',
  routePalette: [
    '#FF7A85',
    '#6FA8FF',
    '#62D08F',
    '#F070EE',
    '#FFAB5C',
    '#4FE0F2',
    '#C9B3FF',
    '#D3D94F',
    '#B39A8A',
  ],
  onRoute: '#101617',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  mapGround: '#1B2426',
  mapGrid: '#313E40',
});
