import { Skia, useTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { FONT_ASSETS, FONT_FAMILIES } from '../../ui';

/** Returns null while loading. Skia's `useFonts` is not used: it rejects the URL strings of Expo's web assets. */
export function useCardFonts(): SkTypefaceFontProvider | null {
  const slab = useTypeface(FONT_ASSETS[FONT_FAMILIES.slab]);
  const regular = useTypeface(FONT_ASSETS[FONT_FAMILIES.regular]);
  const semibold = useTypeface(FONT_ASSETS[FONT_FAMILIES.semibold]);

  return useMemo(() => {
    if (!slab || !regular || !semibold) return null;
    const fontProvider = Skia.TypefaceFontProvider.Make();
    fontProvider.registerFont(slab, FONT_FAMILIES.slab);
    fontProvider.registerFont(regular, FONT_FAMILIES.regular);
    fontProvider.registerFont(semibold, FONT_FAMILIES.semibold);
    return fontProvider;
  }, [slab, regular, semibold]);
}
