import type { Session } from '@formcoach/contract';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useAccount, useExerciseName, useSessions } from '../../data';
import { EmptyState, formatTime, Icon, Illustration, List, Row, Screen } from '../../ui';
import { NoSessionsState } from '../session-list/no-sessions-state';
import { isScoredSession } from '../session-list/scored-session';
import { SessionRow } from '../session-list/session-row';
import { useRefreshControl } from '../session-list/use-refresh-control';
import { FilterBar } from './filter-bar';
import { getHistoryEntries } from './history-entries';
import { filterSessions, NO_FILTERS } from './history-filters';
import { ProgressSection } from './progress-section';

interface ProgressShortcutProps {
  exerciseId: string;
  onSelect: (exerciseId: string) => void;
}

function ProgressShortcut({ exerciseId, onSelect }: ProgressShortcutProps): ReactElement {
  return (
    <Row
      leading={<Icon name="chart-line" color="accent" />}
      title={`${useExerciseName(exerciseId)} progress`}
      titleColor="accent"
      subtitle="Score, load and personal bests"
      trailing={<Icon name="chevron-right" color="fadedInk" />}
      onPress={() => onSelect(exerciseId)}
    />
  );
}

function FilteredHistory({ sessions }: { sessions: Session[] }): ReactElement {
  const { coachMode, units } = useAccount().user;
  const refreshControl = useRefreshControl();
  const [filters, setFilters] = useState(NO_FILTERS);
  const filteredSessions = useMemo(() => filterSessions(sessions, filters), [sessions, filters]);
  const entries = useMemo(() => getHistoryEntries(filteredSessions), [filteredSessions]);
  const latestScoredSession = filteredSessions.find(isScoredSession);

  function renderHeader(): ReactElement | null {
    if (!latestScoredSession) return null;
    if (filters.exerciseId !== null) return <ProgressSection sessions={filteredSessions} units={units} />;
    return (
      <ProgressShortcut
        exerciseId={latestScoredSession.exerciseId}
        onSelect={(exerciseId) => setFilters({ ...filters, exerciseId })}
      />
    );
  }

  return (
    <>
      <FilterBar sessions={sessions} filters={filters} hasAthleteFilter={coachMode} onChange={setFilters} />
      <List
        scrollResetKey={filters}
        testID="history-list"
        entries={entries}
        renderItem={(session) => <SessionRow session={session} units={units} formatRecordedAt={formatTime} />}
        refreshControl={refreshControl}
        ListHeaderComponent={renderHeader()}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            title="No sets match these filters"
            action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
          />
        }
      />
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const sessions = useSessions();
  const { coachMode } = useAccount().user;

  if (sessions.length === 0) {
    return (
      <Screen kind="tab" title="History">
        <NoSessionsState>
          <EmptyState
            illustration={<Illustration name="logbook" />}
            title="No reports yet."
            message="Your sets, progress and personal bests will be kept here."
            action={{ label: 'Record a set', onPress: () => router.navigate('/catalog') }}
          />
        </NoSessionsState>
      </Screen>
    );
  }
  return (
    <Screen kind="tab" title="History" layout="fixed">
      {/* The key resets the filters, so that leaving coach mode leaves no hidden athlete filter. */}
      <FilteredHistory key={String(coachMode)} sessions={sessions} />
    </Screen>
  );
}
