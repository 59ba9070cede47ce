import type { Exercise } from '@formcoach/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../ui';
import { ExercisePicker } from './exercise-picker';

function openCapture(exercise: Exercise): void {
  Keyboard.dismiss();
  router.navigate(`/capture/${exercise.id}`);
}

export function CatalogScreen(): ReactElement {
  return (
    <Screen title="Choose an exercise" layout="fixed">
      <ExercisePicker onSelect={openCapture} />
    </Screen>
  );
}
