import type { Session } from '@formcoach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useIsOnline, useSessions } from '../../data';
import {
  Button,
  EmptyState,
  formatDateTime,
  formatScore,
  Illustration,
  Notice,
  Screen,
  SectionHeading,
  SPACING,
  StatRow,
} from '../../ui';
import { NoSessionsState } from '../session-list/no-sessions-state';
import { SessionRow } from '../session-list/session-row';
import { useRefreshControl } from '../session-list/use-refresh-control';
import {
  getLatestFinishedSessions,
  getRecentTotals,
  getUnfinishedSessions,
  RECENT_DAY_COUNT,
} from './home-sections';
import { QuotaSummary } from './quota-summary';

interface SessionSectionProps {
  title: string;
  detail?: string;
  sessions: Session[];
}

function SessionSection({ title, detail, sessions }: SessionSectionProps): ReactElement | null {
  const { units } = useAccount().user;
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} detail={detail} />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} units={units} formatRecordedAt={formatDateTime} />
      ))}
    </>
  );
}

function RecentTotalsSection({ sessions }: { sessions: Session[] }): ReactElement | null {
  const totals = getRecentTotals(sessions);
  if (!totals) return null;
  return (
    <>
      <SectionHeading title={`Last ${RECENT_DAY_COUNT} days`} />
      <StatRow
        stats={[
          { label: 'Sets', value: String(totals.setCount) },
          { label: 'Valid reps', value: String(totals.validRepCount) },
          { label: 'Average score', value: formatScore(totals.meanScore) },
        ]}
      />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const sessions = useSessions();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl();
  const footer = (
    <>
      <QuotaSummary />
      <Button label="New analysis" icon="video-outline" onPress={() => router.navigate('/catalog')} />
    </>
  );

  return (
    <Screen kind="tab" title="Form Coach" footer={footer} refreshControl={refreshControl}>
      {sessions.length === 0 ? (
        <NoSessionsState>
          <EmptyState
            illustration={<Illustration name="filming" />}
            title={'No sessions yet.\nRecord your first set.'}
            message="Every rep gets a call and a score, and you get one cue for the next set."
          />
        </NoSessionsState>
      ) : (
        <>
          {!isOnline && (
            <Notice
              tone="offline"
              message="You’re offline. New sets are saved, and sent when you reconnect."
              style={styles.notice}
            />
          )}
          <SessionSection title="Under way" sessions={getUnfinishedSessions(sessions)} />
          <SessionSection title="Latest sets" detail="Score" sessions={getLatestFinishedSessions(sessions)} />
          <RecentTotalsSection sessions={sessions} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
