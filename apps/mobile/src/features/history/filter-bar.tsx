import type { Session } from '@formcoach/contract';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAthleteLabels, useCatalog } from '../../data';
import { PAGE_MARGIN, SPACING } from '../../ui';
import { FilterPicker } from './filter-picker';
import type { HistoryFilters } from './history-filters';

interface FilterBarProps {
  /** All sessions, newest first, so that recent exercises lead the options. */
  sessions: Session[];
  filters: HistoryFilters;
  hasAthleteFilter: boolean;
  onChange: (filters: HistoryFilters) => void;
}

export function FilterBar({ sessions, filters, hasAthleteFilter, onChange }: FilterBarProps): ReactElement {
  const exercises = useCatalog().data;
  const athleteLabels = useAthleteLabels();
  const exerciseOptions = useMemo(() => {
    const namesById = new Map(exercises?.map(({ id, name }) => [id, name]));
    const exerciseIds = [...new Set(sessions.map((session) => session.exerciseId))];
    return exerciseIds.map((id) => ({ value: id, label: namesById.get(id) ?? id }));
  }, [exercises, sessions]);

  return (
    <View style={styles.bar}>
      <FilterPicker
        title="Exercise"
        options={[{ value: null, label: 'All exercises' }, ...exerciseOptions]}
        value={filters.exerciseId}
        onChange={(exerciseId) => onChange({ ...filters, exerciseId })}
      />
      {hasAthleteFilter && (
        <FilterPicker
          title="Athlete"
          options={[
            { value: null, label: 'All athletes' },
            ...athleteLabels.map((label) => ({ value: label, label })),
            { value: '', label: 'No label' },
          ]}
          value={filters.athleteLabel}
          onChange={(athleteLabel) => onChange({ ...filters, athleteLabel })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
});
