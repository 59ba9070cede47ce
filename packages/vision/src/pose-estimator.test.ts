import { getAthleteVideo, getScriptTruth } from '@formcoach/athlete';
import { execa } from 'execa';
import { mean } from 'simple-statistics';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { getDistance } from './geometry';
import { convertToPixels, getBodyLength, getMidpoint } from './keypoints';
import { probeVideo } from './media';
import { createPath } from './media/test/test-videos';
import { createPoseEstimator } from './pose-estimator';

const SCRIPT = { exercise: 'overhead-press', reps: ['valid'], leadInSec: 0, repDurationSec: 3, frameRate: 2 };
const TIMES_MS = [0, 1000, 1500];

let estimator;
let video;
let person;

beforeAll(async () => {
  estimator = await createPoseEstimator({ threadCount: 2 });
  video = await probeVideo(await getAthleteVideo(SCRIPT));
  [person] = await estimator.findPeople(video);
});
afterAll(() => estimator.close());

async function filterVideo(filters) {
  const outputPath = createPath();
  await execa`ffmpeg -nostdin -i ${video.path} -vf ${filters} -preset ultrafast ${outputPath}`;
  return probeVideo(outputPath);
}

/** Returns the mean joint error in body lengths. `transformPoint` does to the truth what `filters` do to the video. */
async function measureJointError(filters, transformPoint) {
  const filteredVideo = await filterVideo(filters);
  const [athlete] = await estimator.findPeople(filteredVideo);
  const poses = await estimator.estimatePoses(filteredVideo, athlete, TIMES_MS);
  const errors = poses.flatMap(({ timeMs, keypoints }) => {
    const truth = getScriptTruth(SCRIPT).poseTrack.frames.find((frame) => frame.timeMs === timeMs);
    const expected = convertToPixels(truth.keypoints.map(transformPoint), filteredVideo);
    const actual = convertToPixels(keypoints, filteredVideo);
    return ['Shoulder', 'Hip', 'Knee', 'Ankle'].map(
      (joint) =>
        getDistance(getMidpoint(actual, joint), getMidpoint(expected, joint)) / getBodyLength(expected),
    );
  });
  return mean(errors);
}

describe('the pose estimator', () => {
  it('finds nobody in an empty video', async () => {
    expect(await estimator.findPeople(await filterVideo('drawbox=color=gray:thickness=fill'))).toEqual([]);
  });

  it('locates a small person in a wide frame', async () => {
    const error = await measureJointError('scale=90:160,pad=1280:720:900:400:gray', ({ x, y }) => ({
      x: (900 + 90 * x) / 1280,
      y: (400 + 160 * y) / 720,
    }));
    expect(error).toBeLessThan(0.05);
  });

  it('locates an inverted person', async () => {
    expect(await measureJointError('hflip,vflip', ({ x, y }) => ({ x: 1 - x, y: 1 - y }))).toBeLessThan(0.05);
  });

  it('reports zero confidence long after the person has left', async () => {
    const paddedVideo = await filterVideo('tpad=stop_duration=4');
    const [{ keypoints }] = await estimator.estimatePoses(paddedVideo, person, [6000]);
    expect(keypoints.map(({ confidence }) => confidence)).toEqual(Array(17).fill(0));
  });

  it('gives a pose that does not depend on the other requested times', async () => {
    const [, expectedPose] = await estimator.estimatePoses(video, person, TIMES_MS);
    expect(await estimator.estimatePoses(video, person, [TIMES_MS[1]])).toEqual([expectedPose]);
  });

  it('gives identical poses on one thread and on two', async () => {
    const singleThreadEstimator = await createPoseEstimator({ threadCount: 1 });
    onTestFinished(() => singleThreadEstimator.close());
    const [samePerson] = await singleThreadEstimator.findPeople(video);

    const poses = await singleThreadEstimator.estimatePoses(video, samePerson, TIMES_MS);

    expect(poses).toEqual(await estimator.estimatePoses(video, person, TIMES_MS));
  });

  it('rejects with the reason of an abort during a pass', async () => {
    const controller = new AbortController();
    const onProgress = () => controller.abort(new Error('lease lost'));
    await expect(estimator.findPeople(video, { signal: controller.signal, onProgress })).rejects.toThrow(
      'lease lost',
    );
  });
});
