import { PALETTE, RADII, readableInk, textOn, TYPE_SCALE } from '@jobcard/domain';
// Not by its other name, MD3LightTheme: Paper's Babel plugin does not know that one, and bundles all of Paper.
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONTS } from './fonts';

export const SIDE_MARGIN = 20;
export const TOUCH_TARGET = 48;

export type Tone = 'neutral' | 'warning' | 'success' | 'danger';

/** Each ink reads at 4.5:1 on its own wash. */
export const TONES: Record<Tone, { ink: string; wash: string }> = {
  neutral: { ink: PALETTE.mutedText, wash: '#e9ecf0' },
  warning: { ink: PALETTE.warning, wash: '#fff3e6' },
  success: { ink: PALETTE.success, wash: '#e8f5eb' },
  danger: { ink: PALETTE.danger, wash: '#fdeeee' },
};

/** `primary` and `secondary` are inks, for text and outlines. `brand` is the company's colour as a fill. */
export type BrandTheme = MD3Theme & { colors: { brand: string; onBrand: string } };

const face = (fontFamily: string, fontSize: number): MD3Theme['fonts']['bodyLarge'] => ({
  fontFamily,
  fontSize,
  // Each weight is a family of its own, which must not be emboldened again.
  fontWeight: 'normal',
  letterSpacing: 0,
  lineHeight: Math.round(fontSize * 1.35),
});

const { caption, small, body, title, display } = TYPE_SCALE;
const fonts: MD3Theme['fonts'] = {
  ...DefaultTheme.fonts,
  default: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  headlineLarge: face(FONTS.semiBold, display),
  headlineSmall: face(FONTS.semiBold, title),
  titleLarge: face(FONTS.semiBold, title),
  titleMedium: face(FONTS.semiBold, body),
  titleSmall: face(FONTS.semiBold, small),
  labelLarge: face(FONTS.semiBold, body),
  labelMedium: face(FONTS.semiBold, caption),
  labelSmall: face(FONTS.semiBold, caption),
  bodyLarge: face(FONTS.regular, body),
  bodyMedium: face(FONTS.regular, small),
  bodySmall: face(FONTS.regular, caption),
};

export function brandTheme(
  brand: string = PALETTE.brand,
  secondary: string = PALETTE.brandSecondary,
): BrandTheme {
  const { surface } = PALETTE;
  return {
    ...DefaultTheme,
    roundness: RADII.control,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      brand,
      onBrand: textOn(brand),
      primary: readableInk(brand),
      secondary: readableInk(secondary),
      background: PALETTE.ground,
      surface,
      surfaceVariant: TONES.neutral.wash,
      onSurface: PALETTE.text,
      onSurfaceVariant: PALETTE.mutedText,
      outline: '#8a9099',
      outlineVariant: PALETTE.hairline,
      error: PALETTE.danger,
      backdrop: 'rgba(20, 28, 38, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
