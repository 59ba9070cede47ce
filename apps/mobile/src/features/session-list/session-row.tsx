import {
  formatLoad,
  type ReportSummary,
  type Session,
  type SessionStatus,
  type Units,
} from '@formcoach/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExerciseName } from '../../data';
import { Icon, joinDetails, Row, ScoreNumeral, SPACING, Text, VerdictBadge, type IconName } from '../../ui';
import { formatSeconds } from '../overlay/format-measurement';
import { openSession } from './open-session';

interface StatusStyle {
  label: string;
  icon: IconName;
  isFailure?: boolean;
}

const STYLES_BY_STATUS: Record<Exclude<SessionStatus, 'done'>, StatusStyle> = {
  pending_upload: { label: 'Waiting to upload', icon: 'cloud-clock-outline' },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline' },
  queued: { label: 'Queued', icon: 'timer-sand' },
  analyzing: { label: 'Analyzing', icon: 'line-scan' },
  failed: { label: 'Analysis failed', icon: 'alert-circle-outline', isFailure: true },
};

const STYLES_BY_ERROR_CODE = new Map<string | null, StatusStyle>([
  ['draft', { label: 'Recorded, not analyzed', icon: 'content-save-outline' }],
  ['quota_exhausted', { label: 'Waiting for a free analysis', icon: 'lock-clock' }],
  ['upload_rejected', { label: 'Can’t be sent', icon: 'alert-circle-outline', isFailure: true }],
]);

function VerdictCounts({ summary }: { summary: ReportSummary }): ReactElement {
  const { validCount, noRepCount, attemptCount } = summary;
  return (
    <View style={styles.counts}>
      {validCount > 0 && <VerdictBadge verdict="valid" count={validCount} />}
      {noRepCount > 0 && <VerdictBadge verdict="no_rep" count={noRepCount} />}
      {attemptCount > 0 && <VerdictBadge verdict="attempt" count={attemptCount} />}
    </View>
  );
}

interface SessionRowProps {
  session: Session;
  units: Units;
  formatRecordedAt: (recordedAt: string) => string;
}

export const SessionRow = memo(function SessionRow({ session, units, formatRecordedAt }: SessionRowProps) {
  const { status, summary, loadKg } = session;
  const rowProps = {
    title: useExerciseName(session.exerciseId),
    subtitle: joinDetails(
      formatRecordedAt(session.recordedAt),
      loadKg !== null && formatLoad(loadKg, units),
      summary?.holdSec ? `${formatSeconds(summary.holdSec)} held` : null,
      session.athleteLabel,
    ),
    onPress: () => openSession(session.id),
    testID: 'session-row',
  };

  if (status === 'done') {
    return (
      <Row {...rowProps} trailing={summary && <ScoreNumeral score={summary.avgScore} />}>
        {summary && <VerdictCounts summary={summary} />}
      </Row>
    );
  }

  const { label, icon, isFailure } = STYLES_BY_ERROR_CODE.get(session.errorCode) ?? STYLES_BY_STATUS[status];
  const color = isFailure ? 'noRep' : 'accent';
  return (
    <Row {...rowProps} trailing={<Icon name={icon} color={color} />}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      {isFailure && session.errorMessage ? (
        <Text variant="secondary" numberOfLines={2}>
          {session.errorMessage}
        </Text>
      ) : null}
    </Row>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
