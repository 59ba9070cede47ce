import { exerciseCategorySchema, type ExerciseCategory } from '@formcoach/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitalizeText, Chip, SPACING } from '../../ui';

const MIN_CHIP_WIDTH = 100;
const OPTIONS = [null, ...exerciseCategorySchema.options];

interface CategoryFilterProps {
  /** Null selects every category. */
  value: ExerciseCategory | null;
  onChange: (category: ExerciseCategory | null) => void;
}

export const CategoryFilter = memo(function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {OPTIONS.map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? capitalizeText(category) : 'All'}
          role="radio"
          aria-checked={category === value}
          selected={category === value}
          onPress={() => onChange(category)}
          style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * fontScale }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: SPACING.sm },
  chip: { flexGrow: 1, minWidth: '30%', justifyContent: 'center', paddingHorizontal: 0 },
});
