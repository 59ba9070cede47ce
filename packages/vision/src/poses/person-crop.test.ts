import { describe, expect, it } from 'vitest';
import { createStandingPose } from '../test/poses';
import { createSquareCrop, createTrimmedCrop, isWellFramed } from './person-crop';

const STANDING_POSE = createStandingPose();
const LYING_POSE = STANDING_POSE.map((keypoint) => ({ ...keypoint, x: keypoint.y, y: keypoint.x }));

describe('createSquareCrop', () => {
  it('rotates an inverted body', () => {
    expect(createSquareCrop([createStandingPose({ length: -200 })]).axisSigns).toEqual({ x: -1, y: -1 });
  });

  it('does not rotate a body whose knees are guesses', () => {
    expect(createSquareCrop([createStandingPose({ length: -200, confidence: 0.1 })]).axisSigns).toEqual({
      x: 1,
      y: 1,
    });
  });

  it('does not rotate a lying body', () => {
    expect(createSquareCrop([LYING_POSE]).axisSigns).toEqual({ x: 1, y: 1 });
  });
});

describe('createTrimmedCrop', () => {
  it.each([
    ['standing', STANDING_POSE, { inputWidth: 96, inputHeight: 256 }],
    ['lying', LYING_POSE, { inputWidth: 256, inputHeight: 96 }],
  ])('trims the empty sides of a %s body', (_, pose, expectedSize) => {
    expect(createTrimmedCrop([pose])).toMatchObject(expectedSize);
  });
});

describe('isWellFramed', () => {
  it.each([
    ['the pose that the crop was made for', STANDING_POSE, true],
    ['a pose that reaches the border', createStandingPose({ y: 275 }), false],
    ['a pose of half the size', createStandingPose({ length: 100 }), false],
  ])('judges %s', (_, pose, expected) => {
    expect(isWellFramed(pose, createTrimmedCrop([STANDING_POSE]))).toBe(expected);
  });
});
