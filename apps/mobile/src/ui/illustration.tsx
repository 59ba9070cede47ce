import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { SPACING, usePalette } from './theme';

const ILLUSTRATIONS = {
  filming: require('../../assets/illustration-filming.png'),
  logbook: require('../../assets/illustration-logbook.png'),
};

/** A decorative line drawing in the theme's ink colour. `npm run draw-assets` generates the files. */
export function Illustration({ name }: { name: keyof typeof ILLUSTRATIONS }): ReactElement {
  const palette = usePalette();
  return <Image aria-hidden source={ILLUSTRATIONS[name]} tintColor={palette.ink} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: 240, height: 150, marginBottom: SPACING.lg },
});
