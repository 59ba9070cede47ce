import type { PoseTrack, Rep } from '@formcoach/contract';
import { useMemo } from 'react';
import { interpolatePoint } from '../overlay/interpolate-point';
import { buildJointTracks } from '../overlay/joint-tracks';

/** True if the athlete's joints are, on balance, lower at the rep's turning point than at its start. */
export function useIsDescending(poseTrack: PoseTrack | undefined, { startMs, turnMs }: Rep): boolean {
  return useMemo(() => {
    if (!poseTrack) return false;
    let totalDrop = 0;
    for (const samples of Object.values(buildJointTracks(poseTrack, { startMs, endMs: turnMs }))) {
      const start = interpolatePoint(samples, startMs);
      const turn = interpolatePoint(samples, turnMs);
      if (start && turn) totalDrop += turn.y - start.y;
    }
    return totalDrop > 0;
  }, [poseTrack, startMs, turnMs]);
}
