import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from './palette';
import { usePalette } from './theme';

interface TallyMarksProps {
  /** One mark for each value: filled if true, outlined if false. */
  values: boolean[];
  color?: ColorToken;
}

/** Decorative: adjacent text must state the count. */
export function TallyMarks({ values, color = 'ink' }: TallyMarksProps): ReactElement {
  const palette = usePalette();
  const filledStyle = { borderColor: palette[color], backgroundColor: palette[color] };
  const outlinedStyle = { borderColor: palette.fadedInk };
  return (
    <View style={styles.marks}>
      {values.map((isFilled, index) => (
        <View key={index} style={[styles.mark, isFilled ? filledStyle : outlinedStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 3 },
  mark: { width: 10, height: 10, borderWidth: 1, borderRadius: 5 },
});
