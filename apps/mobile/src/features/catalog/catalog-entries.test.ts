import { findExercise } from '@formcoach/catalog';
import { AIR_SQUAT, buildSession } from '../../../test/support/builders';
import { getBrowseEntries, getRecentExercises, MAIN_EXERCISE_IDS } from './catalog-entries';

const DEADLIFT = { ...AIR_SQUAT, id: 'deadlift', category: 'strength' };
const EXERCISES = [AIR_SQUAT, DEADLIFT];

function summarizeEntries(entries) {
  return entries.map((entry) => entry.title ?? entry.item.id).join(' ');
}

test('recent exercises are distinct, newest first, and in the catalog', () => {
  const sessions = ['deadlift', 'removed', 'air-squat', 'deadlift'].map((exerciseId) =>
    buildSession({ exerciseId }),
  );
  expect(getRecentExercises(EXERCISES, sessions)).toEqual([DEADLIFT, AIR_SQUAT]);
});

test('recent exercises precede the other main ones and the categories', () => {
  const entries = getBrowseEntries(EXERCISES, [AIR_SQUAT], null);
  expect(summarizeEntries(entries)).toBe(
    'Recent air-squat Essentials deadlift Strength deadlift Functional air-squat',
  );
});

test('a category filters every section', () => {
  const entries = getBrowseEntries(EXERCISES, [AIR_SQUAT], 'strength');
  expect(summarizeEntries(entries)).toBe('Essentials deadlift Strength deadlift');
});

test('every main exercise is in the catalog', () => {
  expect(MAIN_EXERCISE_IDS.map((id) => findExercise(id)?.id)).toEqual(MAIN_EXERCISE_IDS);
});
