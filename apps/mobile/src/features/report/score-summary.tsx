import { formatLoad, type Report, type Session } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data';
import { formatDateTime, joinDetails, ScoreNumeral, SPACING, Text, VerdictBadge } from '../../ui';
import { formatSeconds } from '../overlay/format-measurement';

export function ScoreSummary({ session, report }: { session: Session; report: Report }): ReactElement {
  const { units } = useAccount().user;
  return (
    <>
      <Text variant="secondary">
        {joinDetails(
          formatDateTime(session.recordedAt),
          session.loadKg !== null && formatLoad(session.loadKg, units),
          session.athleteLabel,
          session.analysisVersion > 1 && `Version ${report.version}`,
        )}
      </Text>
      <View style={styles.summary}>
        <View accessible>
          <ScoreNumeral score={report.avgScore} size="hero" testID="average-score" />
          <Text variant="overline" color="fadedInk" style={styles.scoreLabel}>
            Average score
          </Text>
        </View>
        <View style={styles.counts}>
          {report.holdSec !== null && <Text variant="heading">{formatSeconds(report.holdSec)} held</Text>}
          {report.cadencePerMin !== null && (
            <Text variant="heading">{Math.round(report.cadencePerMin)} per min</Text>
          )}
          <VerdictBadge verdict="valid" count={report.validCount} size="large" />
          <VerdictBadge verdict="no_rep" count={report.noRepCount} size="large" />
          <VerdictBadge verdict="attempt" count={report.attemptCount} size="large" />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  scoreLabel: { marginTop: -SPACING.sm },
  counts: { gap: SPACING.xs },
});
