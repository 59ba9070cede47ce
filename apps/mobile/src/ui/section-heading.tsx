import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

interface SectionHeadingProps {
  title: string;
  /** Right-aligned secondary text, such as a count or a column name. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, style }: SectionHeadingProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.heading, { borderBottomColor: palette.ink }, style]}>
      <Text variant="overline" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 2,
  },
  title: { flex: 1 },
});
