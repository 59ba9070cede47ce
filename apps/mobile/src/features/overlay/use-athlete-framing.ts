import type { Point, PoseTrack } from '@formcoach/contract';
import { useMemo } from 'react';
import { getFraming, type Framing } from './framing';
import { buildJointTracks, type JointTracks, type TimeRange } from './joint-tracks';

/** Returns the athlete's joints during `range`, and the framing that keeps them and `extraPoints` in view. */
export function useAthleteFraming(
  poseTrack: PoseTrack,
  { startMs, endMs }: TimeRange,
  extraPoints: Point[] | null,
): { jointTracks: JointTracks; framing: Framing } {
  return useMemo(() => {
    const jointTracks = buildJointTracks(poseTrack, { startMs, endMs });
    const points = [...Object.values(jointTracks).flat(), ...(extraPoints ?? [])];
    return { jointTracks, framing: getFraming(points, poseTrack.aspectRatio) };
  }, [poseTrack, startMs, endMs, extraPoints]);
}
