import { encodePoseTrack } from '@formcoach/contract';
import { describe, expect, it } from 'vitest';
import { reuseStoredPlateTrack } from './stored-tracks';

/** Without poses, the real tracker finds no plate and reads no video. */
const POSE_TRACK = { aspectRatio: 1, durationMs: 3000, frames: [] };
const STORED_TRACKS = {
  poseTrack: encodePoseTrack(POSE_TRACK),
  plateIntervals: [{ startMs: 0, endMs: 2000 }],
  plateTrack: [{ ms: 0, x: 0.5, y: 0.5 }],
};

describe('reuseStoredPlateTrack', () => {
  const trackPlate = reuseStoredPlateTrack(STORED_TRACKS);

  it('returns the stored track for the stored poses and intervals', async () => {
    expect(await trackPlate({}, POSE_TRACK, STORED_TRACKS.plateIntervals)).toEqual(STORED_TRACKS.plateTrack);
  });

  it.each([
    ['intervals', POSE_TRACK, [{ startMs: 0, endMs: 2500 }]],
    ['poses', { ...POSE_TRACK, durationMs: 4000 }, STORED_TRACKS.plateIntervals],
  ])('tracks the plate again if the %s differ', async (_, poseTrack, intervals) => {
    expect(await trackPlate({}, poseTrack, intervals)).toEqual([]);
  });
});
