import { describe, expect, it } from 'vitest';
import { createExerciseSearch } from './search';

// Variants precede their plain lifts, so that catalog order alone cannot pass a ranking test.
const exercises = [
  ['Paused Back Squat'],
  ['Hack Squat'],
  ['Overhead Squat', 'OHS'],
  ['Back Squat', 'squat'],
  ['Dumbbell Romanian Deadlift', 'DB RDL'],
  ['Single-Leg Romanian Deadlift', 'SL RDL'],
  ['Romanian Deadlift', 'RDL'],
  ['Dead Bug'],
  ['Deadlift'],
  ['Chest-to-Bar Pull-Up', 'C2B'],
  ['Pull-Up'],
  ['Toes-to-Bar', 'T2B'],
  ['Hang Power Clean'],
  ['Clean and Jerk', 'C&J'],
  ['Power Clean'],
  ['Hang Clean'],
  ['Clean'],
  ['Incline Bench Press'],
  ['Bench Press'],
  ['Farmer’s Carry'],
  ['Plié Squat'],
  ['Kettlebell Swing'],
].map(([name, ...aliases]) => ({ name, aliases }));

const search = createExerciseSearch(exercises);
const searchNames = (query) => search(query).map(({ name }) => name);

describe('createExerciseSearch', () => {
  it.each([
    ['case', 'BACK SQUAT', 'Back Squat'],
    ['an omitted accent', 'plie', 'Plié Squat'],
    ['an added accent', 'cléan', 'Clean'],
    ['an omitted hyphen', 'pullup', 'Pull-Up'],
    ['omitted spaces', 'toestobar', 'Toes-to-Bar'],
    ['an added space', 'dead lift', 'Deadlift'],
    ['an added space among other words', 'romanian dead lifts', 'Romanian Deadlift'],
    ['an ampersand', 'clean & jerk', 'Clean and Jerk'],
    ['a plural in -s', 'pull ups', 'Pull-Up'],
    ['a plural in -es', 'bench presses', 'Bench Press'],
    ['a plural in -ies', 'farmers carries', 'Farmer’s Carry'],
    ['word order', 'press bench', 'Bench Press'],
    ['a missing letter', 'dedlift', 'Deadlift'],
    ['a wrong letter', 'bemch press', 'Bench Press'],
    ['a typo that is another word', 'hang clear', 'Hang Clean'],
    ['a transposition', 'sqaut', 'Back Squat'],
    ['a transposition beside a word one edit from another', 'hack sqaut', 'Hack Squat'],
    ['an unfinished word', 'deadl', 'Deadlift'],
    ['several unfinished words', 'rom dead', 'Romanian Deadlift'],
    ['an equipment abbreviation', 'kb swing', 'Kettlebell Swing'],
    ['words from both name and alias', 'single leg rdl', 'Single-Leg Romanian Deadlift'],
  ])('tolerates %s: "%s"', (_, query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it.each([
    ['RDL', 'Romanian Deadlift'],
    ['RDLs', 'Romanian Deadlift'],
    ['ohs', 'Overhead Squat'],
    ['C2B', 'Chest-to-Bar Pull-Up'],
    ['t2b', 'Toes-to-Bar'],
    ['c&j', 'Clean and Jerk'],
  ])('resolves the alias %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it('ranks by extra word count, then by catalog order', () => {
    expect(searchNames('clean')).toEqual([
      'Clean',
      'Power Clean',
      'Hang Clean',
      'Hang Power Clean',
      'Clean and Jerk',
    ]);
  });

  it('omits typo matches when the query matches as typed', () => {
    expect(searchNames('back squat')).toEqual(['Back Squat', 'Paused Back Squat']);
  });

  it.each(['', '  '])('returns the whole catalog for the blank query "%s"', (query) => {
    expect(search(query)).toEqual(exercises);
  });

  it.each(['xylophone', 'squat xylophone', '???', '深蹲', 'constructor'])(
    'returns nothing for "%s"',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );
});
