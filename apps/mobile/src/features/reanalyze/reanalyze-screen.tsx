import type { Exercise, Session, TimedPoint } from '@formcoach/contract';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useExerciseName, useSession } from '../../data';
import { Button, goBack, Notice, ResourceStatus, Row, Screen, SectionHeading, Text } from '../../ui';
import { ExercisePicker } from '../catalog/exercise-picker';
import { AthletePicker } from './athlete-picker';
import { useReanalysis } from './use-reanalysis';

const TITLE = 'Analyze again';

/** Analyzes a set's video as another exercise, for another person, or both. */
export function ReanalyzeScreen({ sessionId }: { sessionId: string }): ReactElement {
  const session = useSession(sessionId);
  if (session.status === 'ready') return <ReanalyzeForm session={session.data} />;
  return (
    <Screen title={TITLE}>
      <ResourceStatus subject="set" resources={[session]} />
    </Screen>
  );
}

function ReanalyzeForm({ session }: { session: Session }): ReactElement {
  const [exerciseId, setExerciseId] = useState(session.exerciseId);
  const [athletePoint, setAthletePoint] = useState<TimedPoint>();
  const [isPickingExercise, setIsPickingExercise] = useState(false);
  const exerciseName = useExerciseName(exerciseId);
  const reanalysis = useReanalysis(session, goBack);

  // The picker is not a route, so the system's back action would otherwise discard the whole form.
  usePreventRemove(isPickingExercise, () => setIsPickingExercise(false));

  function selectExercise(exercise: Exercise): void {
    setExerciseId(exercise.id);
    setIsPickingExercise(false);
  }

  if (isPickingExercise) {
    return (
      <Screen
        title="Which exercise was it?"
        kind="modal"
        layout="fixed"
        onBack={() => setIsPickingExercise(false)}
      >
        <ExercisePicker onSelect={selectExercise} />
      </Screen>
    );
  }

  const footer = (
    <>
      {reanalysis.errorMessage !== null && <Notice tone="error" message={reanalysis.errorMessage} />}
      <Text variant="secondary" style={styles.cost}>
        {reanalysis.costText}
      </Text>
      <Button
        label="Analyze"
        disabled={exerciseId === session.exerciseId && !athletePoint}
        loading={reanalysis.isPending}
        onPress={() => reanalysis.start({ exerciseId, athletePoint })}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <SectionHeading title="Exercise" style={styles.firstHeading} />
      <Row
        title={exerciseName}
        trailing={
          <Text variant="strong" color="accent">
            Change
          </Text>
        }
        onPress={() => setIsPickingExercise(true)}
      />
      <SectionHeading title="Person" />
      <AthletePicker session={session} athletePoint={athletePoint} onChange={setAthletePoint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cost: { textAlign: 'center' },
  firstHeading: { paddingTop: 0 },
});
