import type { Exercise } from '@formcoach/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Notice, Row, SectionHeading, SPACING, Text } from '../../ui';
import { CAMERA_VIEW_TEXT } from './camera-view-text';

const NO_STANDARD_TEXT = 'There is no standard to miss: every full rep is valid.';

function DetailsSection({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} style={styles.heading} />
      {lines.map((line) => (
        <Row key={line} style={styles.line}>
          <Text>{line}</Text>
        </Row>
      ))}
    </View>
  );
}

interface ExerciseDetailsDialogProps {
  exercise: Exercise;
  /** Adds a Choose button. */
  onSelect?: () => void;
  onDismiss: () => void;
}

export function ExerciseDetailsDialog({
  exercise,
  onSelect,
  onDismiss,
}: ExerciseDetailsDialogProps): ReactElement {
  const { name, aliases, bestView, checkedStandards, checkedFaults, testedOnRealFootage } = exercise;
  const actions = (
    <>
      <Button variant="neutral" label="Close" onPress={onDismiss} />
      {onSelect && <Button variant="text" label="Choose" onPress={onSelect} />}
    </>
  );
  return (
    <Dialog visible title={name} actions={actions} onDismiss={onDismiss}>
      {aliases.length > 0 && <Text variant="secondary">Also called {aliases.join(', ')}</Text>}
      {!testedOnRealFootage && (
        <Notice message="This movement has not been tested on real footage yet. Check its calls against your video." />
      )}
      <DetailsSection title="Best view" lines={[CAMERA_VIEW_TEXT[bestView].instruction]} />
      <DetailsSection
        title="A valid rep"
        lines={checkedStandards.length > 0 ? checkedStandards : [NO_STANDARD_TEXT]}
      />
      <DetailsSection title="Also checked for the score" lines={checkedFaults} />
      {testedOnRealFootage && (
        <Text variant="secondary">This movement has been tested on real gym footage.</Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
  line: { minHeight: 0, paddingVertical: SPACING.sm },
});
