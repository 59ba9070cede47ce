import { describe, expect, it } from 'vitest';
import { createStandingPose } from '../test/poses';
import { locatePerson } from './locate-person';

function createDetections(...states) {
  return states.map((state, index) => ({ timeMs: index * 500, keypoints: createStandingPose(state) }));
}

describe('locatePerson', () => {
  it('interpolates the center between two detections', () => {
    const location = locatePerson(createDetections({ x: 100 }, { x: 200 }), 100);
    expect(location.expectedCenter.x).toBeCloseTo(120);
  });

  it('covers a jump that was detected a second later', () => {
    const detections = createDetections({ y: 300 }, { y: 300 }, { y: 220 });
    expect(locatePerson(detections, 0).referencePoses).toContain(detections[2].keypoints);
  });

  it('does not cover a position that the person walks to a second later', () => {
    const detections = createDetections({ x: 100 }, { x: 200 }, { x: 300 });
    expect(locatePerson(detections, 0).referencePoses).not.toContain(detections[2].keypoints);
  });

  it('returns undefined next to an occluded frame', () => {
    expect(locatePerson(createDetections({}, { confidence: 0 }, {}), 200)).toBeUndefined();
  });

  it('reports a gap where a detection is missing', () => {
    const [first, , third] = createDetections({}, {}, {});
    expect(locatePerson([first, third], 200).isInDetectionGap).toBe(true);
  });

  it('returns undefined long after the last detection', () => {
    expect(locatePerson(createDetections({}), 3000)).toBeUndefined();
  });
});
