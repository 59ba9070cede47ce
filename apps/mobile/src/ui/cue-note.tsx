import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { SPACING, usePalette } from './theme';

interface CueNoteProps {
  cue: string;
  heading?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function CueNote({ cue, heading = 'For your next set', children, style }: CueNoteProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.note, { backgroundColor: palette.tint, borderLeftColor: palette.accent }, style]}>
      <Text variant="overline" color="accent">
        {heading}
      </Text>
      <Text variant="heading">{cue}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg, borderLeftWidth: 4 },
});
