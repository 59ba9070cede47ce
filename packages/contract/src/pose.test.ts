import { expect, test } from 'vitest';
import { decodePoseTrack, encodePoseTrack } from './pose';

const keypoints = Array(17).fill({ x: 0.25, y: -0.0125, confidence: 0.8 });
const track = { aspectRatio: 0.5625, durationMs: 3000, frames: [{ timeMs: 33, keypoints }] };
const encodedVersion1 = {
  formatVersion: 1,
  aspectRatio: 0.5625,
  durationMs: 3000,
  rows: [[33, ...Array(17).fill([2500, -125, 80]).flat()]],
};

test('encodes a track as fixed-point rows', () => {
  expect(encodePoseTrack(track)).toEqual(encodedVersion1);
});

test('decodes format version 1', () => {
  expect(decodePoseTrack(encodedVersion1)).toEqual(track);
});
