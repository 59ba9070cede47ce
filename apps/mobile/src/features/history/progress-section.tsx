import type { Session, Units } from '@formcoach/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatShortDate,
  joinDetails,
  Notice,
  Row,
  SectionHeading,
  SPACING,
  StatRow,
  TallyMarks,
} from '../../ui';
import { openSession } from '../session-list/open-session';
import { isScoredSession } from '../session-list/scored-session';
import { countAthletes } from './history-filters';
import { getPersonalBests } from './personal-bests';
import { ProgressChart } from './progress-chart';
import { getChartSeries } from './progress-series';
import { getRecurringFaults, type RecurringFault } from './recurring-faults';

function RecurringFaultRow({ fault }: { fault: RecurringFault }): ReactElement {
  return (
    <Row
      title={fault.title}
      subtitle={`In ${fault.occurrenceCount} of the last ${fault.occurrences.length} sets`}
      trailing={<TallyMarks values={fault.occurrences} color="noRep" />}
    />
  );
}

interface ProgressSectionProps {
  /** The sessions of one exercise, newest first. */
  sessions: Session[];
  units: Units;
}

export const ProgressSection = memo(function ProgressSection({ sessions, units }: ProgressSectionProps) {
  const scoredSessions = sessions.filter(isScoredSession);
  if (scoredSessions.length === 0) return null;

  const series = getChartSeries(scoredSessions, units);
  const hasSeveralAthletes = countAthletes(scoredSessions) > 1;
  const recurringFaults = getRecurringFaults(scoredSessions);
  const personalBests = getPersonalBests(scoredSessions, units).map(({ session, value, ...best }) => ({
    ...best,
    value: String(value),
    detail: joinDetails(hasSeveralAthletes && session.athleteLabel, formatShortDate(session.recordedAt)),
    onPress: () => openSession(session.id),
  }));

  return (
    <View>
      <SectionHeading title="Progress" detail={`By ${series.resolution}`} />
      <ProgressChart series={series} units={units} />
      {hasSeveralAthletes && <Notice message="These figures mix several athletes." style={styles.notice} />}
      {personalBests.length > 0 && (
        <>
          <SectionHeading title="Personal bests" />
          <StatRow stats={personalBests} />
        </>
      )}
      {recurringFaults.length > 0 && <SectionHeading title="Recurring faults" />}
      {recurringFaults.map((fault) => (
        <RecurringFaultRow key={fault.checkId} fault={fault} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
});
