import { describe, expect, it } from 'vitest';
import { createStandingPose } from '../test/poses';
import { markOcclusions } from './mark-occlusions';

function createDetection(timeMs, x) {
  return { timeMs, score: 0.9, appearance: [], keypoints: createStandingPose({ x }) };
}

const ATHLETE = [createDetection(0, 300), createDetection(1000, 300)];

describe('markOcclusions', () => {
  it('marks a missed frame in which another person covers the athlete', () => {
    const [, frame] = markOcclusions(ATHLETE, [ATHLETE, [createDetection(500, 320)]]);
    expect(frame).toEqual({ timeMs: 500, keypoints: createStandingPose({ x: 300, confidence: 0 }) });
  });

  it('does not mark a missed frame in which the other person is elsewhere', () => {
    expect(markOcclusions(ATHLETE, [ATHLETE, [createDetection(500, 500)]])).toEqual(ATHLETE);
  });
});
