import { describe, expect, it } from 'vitest';
import { getKeypoint } from '../keypoints';
import { createStandingPose } from '../test/poses';
import { averagePoses } from './average-poses';

describe('averagePoses', () => {
  it('weights each keypoint by its squared confidence', () => {
    const average = averagePoses(
      createStandingPose({ x: 100, confidence: 0.2 }),
      createStandingPose({ x: 110, confidence: 0.6 }),
    );
    expect(getKeypoint(average, 'nose').x).toBeCloseTo(109);
  });

  it('keeps the limbs apart when the second pose swaps left and right', () => {
    const pose = createStandingPose({ x: 100 });
    const swappedPose = pose.map((keypoint) => ({ ...keypoint, x: 200 - keypoint.x }));
    expect(averagePoses(pose, swappedPose)).toEqual(pose);
  });
});
