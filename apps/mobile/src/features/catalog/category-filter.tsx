import { exerciseCategorySchema, type ExerciseCategory } from '@formcoach/contract';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { capitalize, Chip, PAGE_MARGIN, SPACING } from '../../ui';

const OPTIONS = [null, ...exerciseCategorySchema.options];

interface CategoryFilterProps {
  /** Null selects every category. */
  value: ExerciseCategory | null;
  onChange: (category: ExerciseCategory | null) => void;
}

export const CategoryFilter = memo(function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {OPTIONS.map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? capitalize(category) : 'All'}
          role="radio"
          aria-checked={category === value}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
});
