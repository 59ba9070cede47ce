import type { Report, Session } from '@formcoach/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useReport, useSession, useSessions } from '../../data';
import {
  DARK_PALETTE,
  DarkThemeProvider,
  EmptyState,
  goBack,
  IconButton,
  PAGE_MARGIN,
  ResourceStatus,
  SegmentedControl,
  SPACING,
} from '../../ui';
import { SIDE_PANEL_WIDTH, useIsLandscape } from '../playback/landscape-layout';
import { ComparePlayer } from './compare-player';
import { findBestRep, findEarlierSessions, findWorstRep } from './comparison';
import { EarlierSetPicker } from './earlier-set-picker';

const MODE_OPTIONS = [
  { value: 'same_set', label: 'Best and worst' },
  { value: 'earlier_set', label: 'Earlier set' },
] as const;
type Mode = (typeof MODE_OPTIONS)[number]['value'];

interface CompareScreenProps {
  sessionId: string;
  /** Defaults to the latest. */
  version: number | undefined;
}

interface CurrentSetProps {
  session: Session;
  report: Report;
}

export function CompareScreen({ sessionId, version }: CompareScreenProps): ReactElement {
  const session = useSession(sessionId).data;
  const report = useReport(sessionId, version);
  const isLandscape = useIsLandscape();
  const [selectedMode, setSelectedMode] = useState<Mode>();
  const mode = selectedMode ?? (report.data && !findWorstRep(report.data) ? 'earlier_set' : 'same_set');
  const Comparison = mode === 'same_set' ? SameSetComparison : EarlierSetComparison;

  return (
    <DarkThemeProvider>
      <SafeAreaView style={styles.screen}>
        <View style={styles.fill}>
          <View style={[styles.header, isLandscape && styles.sidePanelHeader]}>
            <IconButton icon="close" label="Close" onPress={goBack} />
            <SegmentedControl
              label="Compare"
              options={MODE_OPTIONS}
              value={mode}
              onChange={setSelectedMode}
              style={styles.fill}
            />
          </View>
          {session && report.data ? (
            <Comparison session={session} report={report.data} />
          ) : (
            <ResourceStatus subject="report" resources={[report]} />
          )}
        </View>
      </SafeAreaView>
    </DarkThemeProvider>
  );
}

function SameSetComparison({ session, report }: CurrentSetProps): ReactElement {
  return (
    <ComparePlayer
      first={{ session, report, defaultRep: findBestRep(report), defaultLabel: 'Best' }}
      second={{ session, report, defaultRep: findWorstRep(report), defaultLabel: 'Worst' }}
    />
  );
}

function EarlierSetComparison({ session, report }: CurrentSetProps): ReactElement {
  const sessions = useSessions();
  const earlierSessions = useMemo(() => findEarlierSessions(sessions, session), [sessions, session]);
  const [selectedId, setSelectedId] = useState(session.previousSessionId);
  const earlierSession = earlierSessions.find(({ id }) => id === selectedId) ?? earlierSessions[0];

  if (!earlierSession) {
    return (
      <EmptyState
        icon="history"
        title="No earlier set"
        message="This is the first set of this exercise. Film the next one, and compare them from its report."
      />
    );
  }
  return (
    <TwoSetPlayer
      key={earlierSession.id}
      session={session}
      report={report}
      earlierSession={earlierSession}
      setPicker={
        <EarlierSetPicker sessions={earlierSessions} selected={earlierSession} onSelect={setSelectedId} />
      }
    />
  );
}

function TwoSetPlayer({
  session,
  report,
  earlierSession,
  setPicker,
}: CurrentSetProps & { earlierSession: Session; setPicker: ReactElement }): ReactElement {
  const earlierReport = useReport(earlierSession.id);
  if (!earlierReport.data) {
    return (
      <>
        <ResourceStatus subject="earlier set" resources={[earlierReport]} />
        {setPicker}
      </>
    );
  }
  return (
    <ComparePlayer
      first={{ session, report, defaultRep: findBestRep(report), setLabel: 'This set' }}
      second={{
        session: earlierSession,
        report: earlierReport.data,
        defaultRep: findBestRep(earlierReport.data),
        setLabel: 'Earlier',
      }}
      setPicker={setPicker}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_PALETTE.paper },
  fill: { flex: 1 },
  header: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, paddingRight: PAGE_MARGIN },
  sidePanelHeader: { position: 'absolute', right: 0, zIndex: 1, width: SIDE_PANEL_WIDTH },
});
