import { KEYPOINT_INDEX } from '@formcoach/contract';
import { createPoseEstimator, probeVideo } from '@formcoach/vision';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getAthleteVideo, getScriptTruth } from '.';
import { getDistance } from './geometry';
import { MOTIONS } from './motions';

function getJointPx({ keypoints }, joint, { widthPx, heightPx }) {
  const left = keypoints[KEYPOINT_INDEX[`left${joint}`]];
  const right = keypoints[KEYPOINT_INDEX[`right${joint}`]];
  return { x: ((left.x + right.x) / 2) * widthPx, y: ((left.y + right.y) / 2) * heightPx };
}

describe('getScriptTruth', () => {
  it('schedules the reps after the lead-in, with rests between them', () => {
    const script = {
      exercise: 'deadlift',
      reps: ['valid', 'attempt'],
      leadInSec: 1,
      repDurationSec: 3,
      restSec: 2,
    };
    expect(getScriptTruth(script).reps).toEqual([
      { verdict: 'valid', startMs: 1000, turnMs: 2500, endMs: 4000 },
      { verdict: 'attempt', startMs: 6000, turnMs: 7500, endMs: 9000 },
    ]);
  });

  it('shows the same idle person for any exercise without reps', () => {
    expect(getScriptTruth({ exercise: 'deadlift', reps: [] })).toEqual(
      getScriptTruth({ exercise: 'air-squat', reps: [] }),
    );
  });
});

describe('the pose model', () => {
  let estimator;
  beforeAll(async () => {
    estimator = await createPoseEstimator({ threadCount: 2 });
  });
  afterAll(() => estimator.close());

  it.concurrent.each(Object.keys(MOTIONS))(
    'locates the joints of %s within 0.12 trunk lengths on average',
    async (exercise) => {
      const script = { exercise, reps: ['valid'], leadInSec: 0, repDurationSec: 3, frameRate: 2 };
      const truth = getScriptTruth(script);
      const video = await probeVideo(await getAthleteVideo(script));
      const [person] = await estimator.findPeople(video);

      const poses = await estimator.estimatePoses(video, person, video.frameTimesMs);

      const errors = truth.poseTrack.frames.flatMap((expectedPose, index) => {
        const getExpected = (joint) => getJointPx(expectedPose, joint, truth);
        const trunkLengthPx = getDistance(getExpected('Hip'), getExpected('Shoulder'));
        return ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'].map(
          (joint) => getDistance(getJointPx(poses[index], joint, truth), getExpected(joint)) / trunkLengthPx,
        );
      });
      expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.12);
    },
  );
});
