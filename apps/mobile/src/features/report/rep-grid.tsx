import type { Rep } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, ScoreNumeral, SPACING, Text, usePalette, VERDICT_STYLES } from '../../ui';
import { describeRep, getRepStyle, isStruck } from './reps';

const MAX_COLUMN_COUNT = 5;

interface RepGridProps {
  reps: Rep[];
  selectedRepIndex?: number;
  onSelect: (rep: Rep) => void;
}

export function RepGrid({ reps, selectedRepIndex, onSelect }: RepGridProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.min(reps.length, MAX_COLUMN_COUNT, Math.ceil(MAX_COLUMN_COUNT / fontScale));

  return (
    <View style={styles.grid}>
      {reps.map((rep) => {
        const { label, icon, color } = getRepStyle(rep);
        return (
          <Pressable
            key={rep.index}
            role="button"
            aria-label={describeRep(rep)}
            onPress={() => onSelect(rep)}
            style={({ pressed }) => [
              styles.cell,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
              (pressed || rep.index === selectedRepIndex) && { backgroundColor: palette.tint },
            ]}
          >
            <Text variant="caption">{rep.index}</Text>
            <ScoreNumeral score={rep.score} color={color} style={isStruck(rep) && styles.struck} />
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={color} style={styles.verdict}>
              {label}
            </Text>
            {rep.edit && (
              <Text variant="caption" style={styles.struck}>
                {VERDICT_STYLES[rep.edit.machineVerdict].label}
              </Text>
            )}
            <View style={[styles.underline, { backgroundColor: palette[color] }]} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', paddingTop: SPACING.sm, paddingHorizontal: 2 },
  verdict: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
  underline: { alignSelf: 'stretch', height: 3, marginTop: SPACING.sm },
});
