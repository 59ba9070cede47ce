import { createExerciseSearch } from '@formcoach/catalog/search';
import type { Exercise, ExerciseCategory } from '@formcoach/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog, useSessions } from '../../data';
import { EmptyState, List, PAGE_MARGIN, ResourceStatus, SearchField, SPACING } from '../../ui';
import { createSection, getBrowseEntries, getRecentExercises, sortByName } from './catalog-entries';
import { CategoryFilter } from './category-filter';
import { ExerciseDetailsDialog } from './exercise-details-dialog';
import { ExerciseRow } from './exercise-row';

interface ExercisePickerProps {
  onSelect: (exercise: Exercise) => void;
}

function ExerciseBrowser({
  exercises,
  onSelect,
}: ExercisePickerProps & { exercises: Exercise[] }): ReactElement {
  const sessions = useSessions();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ExerciseCategory | null>(null);
  const [detailsExercise, setDetailsExercise] = useState<Exercise | null>(null);

  const searchExercises = useMemo(() => createExerciseSearch(exercises), [exercises]);
  const sortedExercises = useMemo(() => sortByName(exercises), [exercises]);
  const recentExercises = useMemo(() => getRecentExercises(exercises, sessions), [exercises, sessions]);
  const isBrowsing = query.trim() === '';
  const entries = useMemo(
    () =>
      isBrowsing
        ? getBrowseEntries(sortedExercises, recentExercises, category)
        : createSection('Results', searchExercises(query)),
    [isBrowsing, query, category, sortedExercises, recentExercises, searchExercises],
  );

  return (
    <>
      <SearchField
        label="Search exercises"
        placeholder={`Search ${exercises.length} exercises`}
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <List
        scrollResetKey={query}
        entries={entries}
        renderItem={(exercise) => (
          <ExerciseRow exercise={exercise} onSelect={onSelect} onShowDetails={setDetailsExercise} />
        )}
        ListHeaderComponent={isBrowsing ? <CategoryFilter value={category} onChange={setCategory} /> : null}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No exercise found" message="Try fewer words, or another name." />
        }
      />
      {detailsExercise && (
        <ExerciseDetailsDialog
          exercise={detailsExercise}
          onDismiss={() => setDetailsExercise(null)}
          onSelect={() => {
            setDetailsExercise(null);
            onSelect(detailsExercise);
          }}
        />
      )}
    </>
  );
}

/** Search field, categories and exercise list. It fills a `Screen` whose layout is `fixed`. */
export function ExercisePicker({ onSelect }: ExercisePickerProps): ReactElement {
  const catalog = useCatalog();
  if (catalog.data) return <ExerciseBrowser exercises={catalog.data} onSelect={onSelect} />;
  return (
    <ResourceStatus
      subject="exercises"
      resources={[catalog]}
      offlineMessage="Connect once to download the exercises. After that they work offline."
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.xs },
});
