import { describe, expect, it } from 'vitest';
import { getSampleTimes, snapToFrameTimes } from './frame-times';

const VARIABLE_RATE_VIDEO = { durationMs: 1000, frameTimesMs: [0, 33.3, 66.7, 480, 900] };

describe('snapToFrameTimes', () => {
  it('returns the nearest frames in order, each once', () => {
    expect(snapToFrameTimes(VARIABLE_RATE_VIDEO, [5000, 70, 60, -10])).toEqual([0, 67, 900]);
  });
});

describe('getSampleTimes', () => {
  it('samples by time, from the first frame to the last', () => {
    expect(getSampleTimes(VARIABLE_RATE_VIDEO, 2)).toEqual([0, 480, 900]);
  });
});
