import { describe, expect, it } from 'vitest';
import { createStandingPose } from '../test/poses';
import { identifyPeople } from './identify-people';

const FRAME_COUNT = 20;
const DARK = Array(6).fill(0.1);
const LIGHT = Array(6).fill(0.8);

/** Detects a person in each frame for which `getState` returns their position and look. */
function createDetections(getState) {
  return Array.from({ length: FRAME_COUNT }, (_, frameIndex) => frameIndex).flatMap((frameIndex) => {
    const state = getState(frameIndex);
    if (!state) return [];
    const { score = 0.9, appearance = DARK } = state;
    return { timeMs: frameIndex * 500, score, appearance, keypoints: createStandingPose(state) };
  });
}

function groupByFrame(...people) {
  return Array.from({ length: FRAME_COUNT }, (_, frameIndex) =>
    people.flat().filter(({ timeMs }) => timeMs === frameIndex * 500),
  );
}

describe('identifyPeople', () => {
  it('finds nobody without detections', () => {
    expect(identifyPeople(groupByFrame())).toEqual([]);
  });

  it('lists the larger person first', () => {
    const small = createDetections(() => ({ x: 100, length: 100 }));
    const large = createDetections(() => ({ x: 400 }));
    expect(identifyPeople(groupByFrame(small, large))).toEqual([large, small]);
  });

  it('drops a detection that never scores well', () => {
    const equipment = createDetections(() => ({ score: 0.3 }));
    expect(identifyPeople(groupByFrame(equipment))).toEqual([]);
  });

  it('keeps both identities when an identically dressed passer-by hides the athlete', () => {
    const athlete = createDetections((frameIndex) => frameIndex !== 10 && { x: 1000 });
    const passerBy = createDetections((frameIndex) => ({ x: 100 * frameIndex, length: 220 }));
    expect(identifyPeople(groupByFrame(athlete, passerBy))).toEqual([passerBy, athlete]);
  });

  it('keeps a crouching athlete whom one bad detection of a bystander resembles', () => {
    const athlete = createDetections((frameIndex) => ({ length: frameIndex < 10 ? 300 : 180 }));
    const bystander = createDetections((frameIndex) =>
      frameIndex === 9
        ? { x: 260, length: 180, score: 0.3 }
        : frameIndex < 9 && { x: 230, y: 200, length: 90, score: 0.6 },
    );
    expect(identifyPeople(groupByFrame(athlete, bystander))[0]).toEqual(athlete);
  });

  it('re-identifies a person at the same position after a long occlusion', () => {
    const athlete = createDetections((frameIndex) =>
      frameIndex < 5 ? {} : frameIndex > 14 && { appearance: LIGHT },
    );
    expect(identifyPeople(groupByFrame(athlete))).toEqual([athlete]);
  });

  it('re-identifies a person who returns elsewhere in the same clothes', () => {
    const athlete = createDetections((frameIndex) =>
      frameIndex < 5 ? { x: 100 } : frameIndex > 14 && { x: 600 },
    );
    expect(identifyPeople(groupByFrame(athlete))).toEqual([athlete]);
  });

  it('separates a person who arrives later, elsewhere and in other clothes', () => {
    const first = createDetections((frameIndex) => frameIndex < 8 && { x: 100 });
    const second = createDetections((frameIndex) => frameIndex > 14 && { x: 600, appearance: LIGHT });
    expect(identifyPeople(groupByFrame(first, second))).toEqual([first, second]);
  });

  it('follows the subject across a cut to a close-up', () => {
    const closeUp = { x: 500, y: 1200, length: 900, appearance: LIGHT };
    const athlete = createDetections((frameIndex) => (frameIndex < 10 ? { x: 100 } : closeUp));
    expect(identifyPeople(groupByFrame(athlete))).toEqual([athlete]);
  });
});
