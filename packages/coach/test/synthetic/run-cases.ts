import { findExercise } from '@formcoach/catalog';
import { cameraViewSchema, type Rep } from '@formcoach/contract';
import { describe, expect, it } from 'vitest';
import { MOVEMENTS, analyzeTrack, getSampleRateHz } from '../../src';
import { recordTracks, type Facing } from './camera';
import { createAnimation, mergeSettings, type MovementCases, type RepScript } from './script';

const SEEDS: Record<Facing, number> = { left: 123_456_789, right: 987_654_321 };

function getMissedIds({ checks, faultChecks }: Rep): string[] {
  return [
    ...checks.filter(({ result }) => result === 'missed').map(({ standard }) => standard),
    ...faultChecks.filter(({ result }) => result === 'missed').map(({ fault }) => fault),
  ];
}

/** Each rep is a list of script layers. */
export function analyzeScripts(reps: RepScript[][], facing: Facing = 'right') {
  const { exercise: exerciseName, view = 'side' } = mergeSettings(reps[0]);
  const exercise = findExercise(exerciseName);
  const settings = { view, facing, sampleRateHz: getSampleRateHz(exercise), seed: SEEDS[facing] };
  const { poseTrack, plateTrack } = recordTracks(createAnimation(reps), settings);
  return analyzeTrack(poseTrack, exercise, { plateTrack });
}

function analyzeSet(reps: RepScript[][], facing: Facing) {
  return analyzeScripts(reps, facing).reps.map((rep) => ({
    verdict: rep.verdict,
    missedIds: getMissedIds(rep),
  }));
}

/** Registers the tests of one movement, facing both ways. */
export function describeMovement({
  good,
  unsupportedViews = [],
  misses,
  attempt,
  variants = {},
}: MovementCases) {
  const movementId = findExercise(good.exercise).movement;
  const { kind, standards } = MOVEMENTS[movementId];
  const repCount = { hold: 1, repetition: 2, cyclic: 4 }[kind];
  const views = cameraViewSchema.options.filter((view) => !unsupportedViews.includes(view));

  describe.each(['left', 'right'] as const)(`${movementId}, facing %s`, (facing) => {
    function expectGoodSet(script: RepScript) {
      expect(analyzeSet(Array(repCount).fill([good, script]), facing)).toEqual(
        Array(repCount).fill({ verdict: 'valid', missedIds: [] }),
      );
    }

    it.each(views)('accepts good reps from the %s view', (view) => expectGoodSet({ view }));

    it.each(Object.entries(variants))('accepts good reps of %s', (exercise, script) =>
      expectGoodSet({ ...script, exercise }),
    );

    it.each(Object.entries(misses))('reports %s', (checkId, script) => {
      const verdict = standards.some(({ id }) => id === checkId) ? 'no_rep' : 'valid';
      expect(analyzeSet([[good, script]], facing)).toEqual([
        { verdict, missedIds: expect.arrayContaining([checkId]) },
      ]);
    });

    if (attempt) {
      it('calls an unfinished rep an attempt', () => {
        const reps = analyzeSet([[good], [good, attempt]], facing);
        expect(reps.map(({ verdict }) => verdict)).toEqual(['valid', 'attempt']);
      });
    }
  });
}
