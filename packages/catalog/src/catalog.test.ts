import { MOVEMENTS, resolveMovement } from '@formcoach/coach';
import { exerciseCategorySchema, exerciseSchema } from '@formcoach/contract';
import { describe, expect, it } from 'vitest';
import { EXERCISES, findExercise } from '.';
import releasedIds from './released-ids.json';
import { createExerciseSearch } from './search';
import { getNameKey } from './search-normalization';

const getChecks = ({ standards, faults }) => [...standards, ...faults];
const getEnabledCheckIds = (name) => getChecks(resolveMovement(findExercise(name))).map(({ id }) => id);
const findDuplicates = (values) =>
  values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]);

const settings = EXERCISES.flatMap(({ name, movement, standards }) =>
  Object.entries(standards).map(([key, value]) => ({
    name,
    key,
    value,
    defaultLimit: getChecks(MOVEMENTS[movement]).find(({ id }) => id === key)?.criteria[0].limit,
  })),
);

describe('EXERCISES', () => {
  it('holds more than 500 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThan(500);
  });

  it('matches the contract', () => {
    expect(exerciseSchema.array().parse(EXERCISES)).toEqual(EXERCISES);
  });

  it.each(exerciseCategorySchema.options)('has at least 30 exercises in %s', (category) => {
    expect(EXERCISES.filter((exercise) => exercise.category === category).length).toBeGreaterThanOrEqual(30);
  });

  it('uses every movement', () => {
    expect(new Set(EXERCISES.map(({ movement }) => movement))).toEqual(new Set(Object.keys(MOVEMENTS)));
  });

  it('has unique ids', () => {
    expect(findDuplicates(EXERCISES.map(({ id }) => id))).toEqual([]);
  });

  it('has a unique key for every name and alias', () => {
    expect(
      findDuplicates(EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases].map(getNameKey))),
    ).toEqual([]);
  });

  it('keeps every released id, because sessions store them', () => {
    const ids = new Set(EXERCISES.map(({ id }) => id));
    expect(releasedIds.filter((id) => !ids.has(id))).toEqual([]);
  });

  it('has every id listed in released-ids.json', () => {
    expect(EXERCISES.map(({ id }) => id).filter((id) => !releasedIds.includes(id))).toEqual([]);
  });

  it('adjusts only checks that the movement has', () => {
    expect(
      settings.filter(({ key, defaultLimit }) => defaultLimit === undefined && key !== 'unilateral'),
    ).toEqual([]);
  });

  it('gives an adjusted limit the sign of its default', () => {
    expect(
      settings.filter(({ value, defaultLimit }) => typeof value === 'number' && value * defaultLimit < 0),
    ).toEqual([]);
  });

  it('leaves every exercise something to check', () => {
    expect(
      EXERCISES.filter(
        ({ checkedStandards, checkedFaults }) => checkedStandards.length + checkedFaults.length === 0,
      ),
    ).toEqual([]);
  });
});

describe('variants', () => {
  it.each([
    ['Squat clean', 'minDepthHipBelowKnee'],
    ['Squat snatch', 'minDepthHipBelowKnee'],
    ['Strict press', 'noLegDriveRequired'],
    ['Strict pull-up', 'noKipRequired'],
    ['Chest-to-bar pull-up', 'chestToBarRequired'],
    ['Front squat', 'elbowsDrop'],
    ['Overhead squat', 'loadForward'],
    ['Paused bench press', 'pauseRequired'],
  ])('%s is checked for %s', (name, checkId) => {
    expect(getEnabledCheckIds(name)).toContain(checkId);
  });

  it.each([
    ['Clean', 'minDepthHipBelowKnee'],
    ['Power clean', 'minDepthHipBelowKnee'],
    ['Snatch', 'minDepthHipBelowKnee'],
    ['Box squat', 'minDepthHipBelowKnee'],
    ['Half squat', 'minDepthHipBelowKnee'],
    ['Low-bar back squat', 'chestDrops'],
    ['Pull-up', 'noKipRequired'],
    ['Pull-up', 'bodySwings'],
    ['Chin-up', 'kneesKick'],
    ['Dumbbell shoulder press', 'noLegDriveRequired'],
    ['Knee push-up', 'kneesDown'],
    ['Floor press', 'fullDepthRequired'],
    ['Board press', 'fullDepthRequired'],
    ['Pin press', 'fullDepthRequired'],
    ['Seated dumbbell press', 'noLegDriveRequired'],
    ['Push press', 'noLegDriveRequired'],
    ['Trap bar deadlift', 'barDrifts'],
  ])('%s is not checked for %s', (name, checkId) => {
    expect(getEnabledCheckIds(name)).not.toContain(checkId);
  });

  it.each(['Kipping pull-up', 'Butterfly pull-up', 'Chest-to-bar pull-up'])(
    '%s may swing, kick and drop',
    (name) => {
      const strictStyleIds = ['noKipRequired', 'bodySwings', 'kneesKick', 'fastLowering'];
      expect(getEnabledCheckIds(name).filter((id) => strictStyleIds.includes(id))).toEqual([]);
    },
  );

  it('never tells an explosive exercise to slow down', () => {
    const explosiveNames = EXERCISES.filter(
      ({ name, movementPattern }) =>
        movementPattern === 'olympic' ||
        /jump|kipping|butterfly|speed|plyo|swing|slam|thruster|push press/i.test(name),
    ).map(({ name }) => name);
    expect(explosiveNames.filter((name) => getEnabledCheckIds(name).includes('fastLowering'))).toEqual([]);
  });

  it('treats a barbell as two-handed unless the exercise is unilateral', () => {
    expect(resolveMovement(findExercise('Barbell row')).canBeUnilateral).toBe(false);
    expect(resolveMovement(findExercise('Meadows row')).canBeUnilateral).toBe(true);
  });
});

describe('search on the catalog', () => {
  const search = createExerciseSearch(EXERCISES);

  it.each([
    ['squat', 'Back squat'],
    ['press', 'Overhead press'],
    ['bench', 'Bench press'],
    ['row', 'Barbell row'],
    ['rowing', 'Rowing machine'],
    ['curl', 'Biceps curl'],
    ['lunges', 'Forward lunge'],
    ['swing', 'Kettlebell swing'],
    ['jerk', 'Split jerk'],
    ['clean', 'Clean'],
    ['pullups', 'Pull-up'],
    ['RDL', 'Romanian deadlift'],
    ['OHS', 'Overhead squat'],
    ['C2B', 'Chest-to-bar pull-up'],
    ['dedlift', 'Deadlift'],
    ['dead', 'Deadlift'],
    ['raise lateral', 'Lateral raise'],
    ['one arm db row', 'Dumbbell row'],
  ])('puts the plain lift first for "%s"', (query, expected) => {
    expect(search(query)[0].name).toBe(expected);
  });
});
