import type { CheckResult, Measurement, Rep, ScoreParts } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalizeText, CueNote, joinDetails, ProgressBar, SectionHeading, SPACING, Text } from '../../ui';
import { formatSeconds } from '../overlay/format-measurement';
import { CheckRow } from './check-row';

const FAULT_ORDER: CheckResult[] = ['missed', 'close', 'met', 'unseen'];
const SCORE_PARTS: { key: keyof ScoreParts; label: string }[] = [
  { key: 'range', label: 'Range' },
  { key: 'postureStability', label: 'Posture' },
  { key: 'tempoConsistency', label: 'Tempo' },
  { key: 'control', label: 'Control' },
];

interface RepDetailsProps {
  rep: Rep;
  selectedCheck: Measurement | undefined;
  onSelectCheck: (checkId: string, check: Measurement) => void;
}

export function RepDetails({ rep, selectedCheck, onSelectCheck }: RepDetailsProps): ReactElement {
  const [firstCue, ...otherCues] = rep.cues;
  const faultChecks = FAULT_ORDER.flatMap((result) =>
    rep.faultChecks.filter((check) => check.result === result),
  );
  const renderCheck = (checkId: string, check: Measurement, isCompact = false): ReactElement => (
    <CheckRow
      key={checkId}
      check={check}
      isSelected={check === selectedCheck}
      isCompact={isCompact}
      onPress={() => onSelectCheck(checkId, check)}
    />
  );

  return (
    <>
      {firstCue !== undefined && (
        <CueNote heading={otherCues.length > 0 ? 'Cues' : 'Cue'} cue={firstCue} style={styles.cue}>
          {otherCues.map((cue) => (
            <Text key={cue}>{cue}</Text>
          ))}
        </CueNote>
      )}

      {rep.checks.length > 0 && (
        <SectionHeading title="Standards" detail="Tap for proof" style={styles.heading} />
      )}
      {rep.checks.map((check) => renderCheck(check.standard, check))}

      {faultChecks.length > 0 && <SectionHeading title="Form" detail="Tap for proof" />}
      {faultChecks.map((check) => renderCheck(check.fault, check, check.result !== 'missed'))}

      <TempoSection rep={rep} />

      <SectionHeading title="Score parts" />
      {SCORE_PARTS.map(({ key, label }) => (
        <View key={key} style={styles.valueRow}>
          <Text style={styles.name}>{label}</Text>
          <ProgressBar label={label} fraction={rep.parts[key] / 100} color="ink" style={styles.bar} />
          <Text variant="strong" style={styles.value}>
            {rep.parts[key]}
          </Text>
        </View>
      ))}
      {rep.verdict !== 'valid' && (
        <Text variant="secondary" style={styles.note}>
          A no-rep or attempt scores 59 at most.
        </Text>
      )}
    </>
  );
}

function TempoSection({ rep }: { rep: Rep }): ReactElement {
  const muscleActions = joinDetails(
    rep.eccentricSec > 0 && `Eccentric ${formatSeconds(rep.eccentricSec)}`,
    rep.concentricSec > 0 && `Concentric ${formatSeconds(rep.concentricSec)}`,
  );
  return (
    <View testID="tempo">
      <SectionHeading title="Tempo" />
      {rep.phases.map(({ name, startMs, endMs }) => (
        <View key={`${name}-${startMs}`} accessible style={styles.valueRow}>
          <Text style={styles.name}>{capitalizeText(name)}</Text>
          <Text variant="strong">{formatSeconds((endMs - startMs) / 1000)}</Text>
        </View>
      ))}
      {muscleActions !== '' && (
        <Text variant="secondary" style={styles.note}>
          {muscleActions}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { marginTop: SPACING.md },
  heading: { paddingTop: SPACING.lg },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  name: { flex: 1 },
  bar: { flex: 2 },
  value: { minWidth: SPACING.xxl, textAlign: 'right' },
  note: { paddingTop: SPACING.sm },
});
