import { verdictSchema, type Rep, type RepEdit } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SectionHeading, SegmentedControl, SPACING, VERDICT_STYLES } from '../../ui';
import { getMachineVerdict } from './rep-edits';

const VERDICT_OPTIONS = verdictSchema.options.map((value) => ({ value, label: VERDICT_STYLES[value].label }));

interface RepEditorProps {
  rep: Rep;
  verdict: RepEdit['verdict'];
  onChange: (verdict: RepEdit['verdict']) => void;
}

/** Overrules a rep's verdict, strikes the rep, or undoes either. */
export function RepEditor({ rep, verdict, onChange }: RepEditorProps): ReactElement {
  const machineVerdict = getMachineVerdict(rep);
  return (
    <View style={styles.editor}>
      <SectionHeading
        title="Your call"
        detail={`Form Coach called it: ${VERDICT_STYLES[machineVerdict].label}`}
      />
      <SegmentedControl<RepEdit['verdict']>
        label="Verdict"
        options={VERDICT_OPTIONS}
        value={verdict}
        onChange={onChange}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="format-strikethrough-variant"
          label="Strike rep"
          disabled={verdict === 'struck'}
          onPress={() => onChange('struck')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="undo"
          label="Undo"
          disabled={verdict === machineVerdict}
          onPress={() => onChange(machineVerdict)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flexGrow: 1 },
});
