import { verdictSchema, type Rep, type RepEdit, type Session } from '@formcoach/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, useSessionActions } from '../../data';
import { Button, SectionHeading, SegmentedControl, SPACING, useSnackbar, VERDICT_STYLES } from '../../ui';
import { getEffectiveVerdict, getMachineVerdict, replaceRepEdit } from './rep-edits';

const VERDICT_OPTIONS = verdictSchema.options.map((value) => ({ value, label: VERDICT_STYLES[value].label }));

/** Overrules a rep's verdict, strikes the rep, or undoes either. */
export function RepEditor({ session, rep }: { session: Session; rep: Rep }): ReactElement {
  const { saveRepEdits } = useSessionActions();
  const showSnackbar = useSnackbar();
  const mutationKey = ['rep-edits', session.id];
  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn: (verdict: RepEdit['verdict']) =>
      saveRepEdits(session.id, replaceRepEdit(session.repEdits, rep, verdict)),
    // A snackbar is still seen if the user has moved on to another rep.
    onError: (error) => showSnackbar(`Rep ${rep.index} wasn’t changed. ${getErrorMessage(error)}`),
  });
  // Each save replaces the whole list, so an overlapping one would drop the earlier edit.
  const isAnyEditSaving = useIsMutating({ mutationKey }) > 0;
  const machineVerdict = getMachineVerdict(rep);
  const verdict = isPending ? variables : getEffectiveVerdict(session.repEdits, rep);

  function saveVerdict(nextVerdict: RepEdit['verdict']): void {
    if (!isAnyEditSaving) mutate(nextVerdict);
  }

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
        onChange={saveVerdict}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="format-strikethrough-variant"
          label="Strike rep"
          disabled={verdict === 'struck' || isAnyEditSaving}
          onPress={() => saveVerdict('struck')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="undo"
          label="Undo"
          disabled={verdict === machineVerdict || isAnyEditSaving}
          onPress={() => saveVerdict(machineVerdict)}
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
