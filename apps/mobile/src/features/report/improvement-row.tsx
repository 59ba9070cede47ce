import type { Report, ReportItem } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails, Row, SPACING, Text } from '../../ui';
import { EvidenceFrame } from './evidence-frame';
import { openRep } from './navigation';
import { findEvidenceCheck } from './reps';

export function ImprovementRow({ report, item }: { report: Report; item: ReportItem }): ReactElement {
  const { priority, category, title, detail, cue, checkId, repIndexes, evidence } = item;
  const hasRepCount = report.reps.length > 1 && repIndexes.length > 0;

  return (
    <Row
      testID="improvement"
      onPress={evidence ? () => openRep(report, evidence.repIndex, checkId) : undefined}
      accessibilityHint={evidence ? `Shows rep ${evidence.repIndex} at this moment` : undefined}
    >
      <View style={styles.finding}>
        <View style={styles.text}>
          <Text variant="overline" color="fadedInk">
            {joinDetails(category, hasRepCount && formatCount(repIndexes.length, 'rep'))}
          </Text>
          <Text variant="heading">
            {priority}. {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
          <Text variant="strong" color="accent">
            {cue}
          </Text>
        </View>
        {evidence && (
          <EvidenceFrame report={report} evidence={evidence} check={findEvidenceCheck(report.reps, item)} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
