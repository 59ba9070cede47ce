import { AIR_SQUAT, buildSession } from '../../../test/support/builders';
import { getBrowseEntries, getRecentExercises, getSearchEntries } from './catalog-entries';

const DEADLIFT = { ...AIR_SQUAT, id: 'deadlift', category: 'strength' };
const EXERCISES = [AIR_SQUAT, DEADLIFT];

function summarizeEntries(entries) {
  return entries.map((entry) => entry.title ?? entry.item.id);
}

test('recent exercises are distinct, newest first, and in the catalog', () => {
  const sessions = ['deadlift', 'removed', 'air-squat', 'deadlift'].map((exerciseId) =>
    buildSession({ exerciseId }),
  );
  expect(getRecentExercises(EXERCISES, sessions)).toEqual([DEADLIFT, AIR_SQUAT]);
});

test('recent exercises precede the categories', () => {
  const entries = getBrowseEntries(EXERCISES, [AIR_SQUAT], null);
  expect(summarizeEntries(entries)).toEqual([
    'Recent',
    'air-squat',
    'Strength',
    'deadlift',
    'Functional',
    'air-squat',
  ]);
});

test('a category also filters the recent exercises', () => {
  expect(summarizeEntries(getBrowseEntries(EXERCISES, [AIR_SQUAT], 'strength'))).toEqual([
    'Strength',
    'deadlift',
  ]);
});

test('search matches outside the selected category follow those inside it', () => {
  const entries = getSearchEntries(EXERCISES, 'strength');
  expect(summarizeEntries(entries)).toEqual(['Strength', 'deadlift', 'Other categories', 'air-squat']);
});
