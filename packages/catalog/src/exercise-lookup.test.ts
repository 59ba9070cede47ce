import { describe, expect, it } from 'vitest';
import { EXERCISES, findExercise } from '.';

describe('findExercise', () => {
  it('resolves every id, name and alias to its own exercise', () => {
    const unresolvedNames = EXERCISES.flatMap((exercise) =>
      [exercise.id, exercise.name, ...exercise.aliases].filter((name) => findExercise(name) !== exercise),
    );
    expect(unresolvedNames).toEqual([]);
  });

  it.each([
    ['case and punctuation', 'PULL_UPS', 'Pull-up'],
    ['the equipment as a prefix', 'barbell hip thrust', 'Hip thrust'],
    ['the equipment as a suffix', 'leg press machine', 'Leg press'],
    ['an abbreviation', 'DB lateral raises', 'Lateral raise'],
    ['a synonym', 'one-arm dumbbell row', 'Dumbbell row'],
    ['word order', 'dumbbell incline press', 'Incline dumbbell press'],
    ['filler words', 'standing curl with a barbell', 'Barbell curl'],
    ['spacing', 'cable lat pull down', 'Lat pulldown'],
  ])('tolerates %s: "%s"', (_, name, expected) => {
    expect(findExercise(name)?.name).toBe(expected);
  });

  it.each(['', 'standing', 'barbell', 'sqaut', 'cable back squat', 'constructor'])(
    'finds nothing for "%s"',
    (name) => {
      expect(findExercise(name)).toBeUndefined();
    },
  );
});
