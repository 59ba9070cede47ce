import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from './palette';
import { usePalette } from './theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** In [0, 1]. */
  fraction: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'accent', style }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.rule }, style]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: palette[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden' },
});
