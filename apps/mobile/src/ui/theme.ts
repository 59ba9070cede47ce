import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import type { TextStyle, ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const PAGE_MARGIN = 20;
export const BORDER_RADIUS = 4;
export const MIN_TARGET_SIZE = 48;
export const MAX_COLUMN_WIDTH = 560;
export const TAB_BAR_HEIGHT = 62;

/** Centres content on a wide window. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
} as const satisfies ViewStyle;

export const FONT_ASSETS = { RobotoSlab_700Bold, SourceSans3_400Regular, SourceSans3_600SemiBold };

/** Each family holds one weight. Setting `fontWeight` as well makes Android fall back to the system font. */
export const FONT_FAMILIES = {
  slab: 'RobotoSlab_700Bold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.slab, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.slab, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
});

function createPaperTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): MD3Theme {
  const { paper, sheet, tint, ink, fadedInk, rule, accent, onAccent, noRep, scrim } = palette;
  return {
    ...baseTheme,
    roundness: BORDER_RADIUS,
    fonts: {
      ...PAPER_FONTS,
      bodyLarge: { ...PAPER_FONTS.bodyLarge, ...TEXT_STYLES.body },
      bodyMedium: { ...PAPER_FONTS.bodyMedium, ...TEXT_STYLES.secondary },
      labelLarge: { ...PAPER_FONTS.labelLarge, ...TEXT_STYLES.strong },
    },
    colors: {
      ...baseTheme.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: tint,
      onPrimaryContainer: ink,
      secondary: fadedInk,
      secondaryContainer: tint,
      onSecondaryContainer: ink,
      background: paper,
      onBackground: ink,
      surface: sheet,
      onSurface: ink,
      surfaceVariant: tint,
      onSurfaceVariant: fadedInk,
      surfaceDisabled: tint,
      onSurfaceDisabled: fadedInk,
      outline: fadedInk,
      outlineVariant: rule,
      error: noRep,
      inverseSurface: inversePalette.sheet,
      inverseOnSurface: inversePalette.ink,
      inversePrimary: inversePalette.accent,
      backdrop: scrim,
      shadow: 'transparent',
      elevation: {
        level0: 'transparent',
        level1: sheet,
        level2: sheet,
        level3: sheet,
        level4: sheet,
        level5: sheet,
      },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);

export function usePalette(): Palette {
  return useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
}
