import { describe, expect, it } from 'vitest';
import { createStandingPose } from '../test/poses';
import { createAdaptiveDetector } from './adaptive-detector';

const LARGE_PERSON = { keypoints: createStandingPose({ length: 400 }) };
const SMALL_PERSON = { keypoints: createStandingPose({ length: 100 }) };
const FRAMES = Array.from({ length: 8 }, (_, index) => ({ index, widthPx: 360, heightPx: 640 }));

/** Returns the indexes of the frames whose input is smaller than the first frame's. */
async function listReducedFrameIndexes(detections) {
  const inputPixelCounts = [];
  const detectPeople = createAdaptiveDetector(async ({ index }, inputPixelCount) => {
    inputPixelCounts[index] = inputPixelCount;
    return detections;
  });
  await Promise.all(FRAMES.map(detectPeople));
  return [...FRAMES.keys()].filter((index) => inputPixelCounts[index] < inputPixelCounts[0]);
}

describe('createAdaptiveDetector', () => {
  it('reduces the input between keyframes if every person is large', async () => {
    expect(await listReducedFrameIndexes([LARGE_PERSON])).toEqual([1, 2, 3, 4, 5, 7]);
  });

  it.each([
    ['a small person', [LARGE_PERSON, SMALL_PERSON]],
    ['nobody', []],
  ])('keeps the standard input if the keyframe shows %s', async (_, detections) => {
    expect(await listReducedFrameIndexes(detections)).toEqual([]);
  });
});
