import { getAthleteVideo, getScriptTruth } from '@formcoach/athlete';
import { findExercise } from '@formcoach/catalog';
import { createPoseEstimator } from '@formcoach/vision';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { analyzeVideo } from './analyze-video';

/** A low frame rate keeps rendering quick. */
const FRAME_RATE = 10;

let estimator;

beforeAll(async () => {
  estimator = await createPoseEstimator();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => estimator.close());

async function analyzeScript(script, request = {}) {
  const videoPath = await getAthleteVideo({ frameRate: FRAME_RATE, ...script });
  return analyzeVideo({ videoPath, exercise: findExercise(script.exercise), ...request }, estimator);
}

function getVerdicts({ analysis }) {
  return analysis.reps.map(({ verdict }) => verdict);
}

describe('analyzeVideo', () => {
  it.each(['back-squat', 'deadlift', 'push-up', 'pull-up', 'overhead-press'])(
    'judges the reps of a drawn %s',
    async (exercise) => {
      const reps = ['valid', 'no_rep'];
      expect(getVerdicts(await analyzeScript({ exercise, reps }))).toEqual(reps);
    },
  );

  it('refuses a video of an idle person', async () => {
    await expect(analyzeScript({ exercise: 'air-squat', reps: [], frameRate: 2 })).rejects.toMatchObject({
      code: 'no_reps',
    });
  });
});

describe('analyzeVideo with a larger, idle bystander', () => {
  const script = {
    exercise: 'air-squat',
    reps: ['valid'],
    bystander: { repCount: 0 },
    widthPx: 960,
    heightPx: 540,
  };
  const progressFractions = [];
  let firstResult;
  let storedTracks;

  beforeAll(async () => {
    firstResult = await analyzeScript(script, { onProgress: (fraction) => progressFractions.push(fraction) });
    storedTracks = JSON.parse(JSON.stringify(firstResult.tracks));
  });

  it('follows the person who does the exercise', () => {
    expect(getVerdicts(firstResult)).toEqual(['valid']);
  });

  it('reports progress that rises to 1', () => {
    expect(progressFractions).toEqual(progressFractions.toSorted((a, b) => a - b));
    expect(progressFractions.at(-1)).toBe(1);
  });

  it('follows the person at athletePoint instead of the stored one', async () => {
    const athletePoint = getScriptTruth(script).bystanderPoint;
    await expect(analyzeScript(script, { storedTracks, athletePoint })).rejects.toMatchObject({
      code: 'no_reps',
    });
  });

  it('reproduces the result from stored tracks without estimating poses', async () => {
    const estimatePoses = vi.spyOn(estimator, 'estimatePoses');
    expect(await analyzeScript(script, { storedTracks })).toEqual(firstResult);
    expect(estimatePoses).not.toHaveBeenCalled();
  });

  it('estimates only the poses that the tracks of an older analyzer lack', async () => {
    const [[firstTimeMs], ...laterRows] = storedTracks.poseTrack.rows;
    const olderTracks = {
      ...storedTracks,
      analyzerVersion: 0,
      poseTrack: { ...storedTracks.poseTrack, rows: laterRows },
    };
    const estimatePoses = vi.spyOn(estimator, 'estimatePoses');

    expect(await analyzeScript(script, { storedTracks: olderTracks })).toEqual(firstResult);
    expect(estimatePoses.mock.calls.flatMap(([, , timesMs]) => timesMs)).toEqual([firstTimeMs]);
  });

  it('ignores the tracks of an older tracker', async () => {
    const olderTracks = { ...storedTracks, trackerVersion: 0, people: [] };
    expect(await analyzeScript(script, { storedTracks: olderTracks })).toEqual(firstResult);
  });
});
