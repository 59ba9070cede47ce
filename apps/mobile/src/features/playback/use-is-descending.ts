import type { PoseTrack, Rep } from '@formcoach/contract';
import { useMemo } from 'react';
import { interpolatePoint } from '../overlay/interpolate-point';
import { buildJointTracks } from '../overlay/joint-tracks';

/** True if whatever travels farthest, the bar or a joint, is lower at the turning point than at the start. */
export function useIsDescending(
  poseTrack: PoseTrack | undefined,
  { startMs, turnMs, barPath }: Rep,
): boolean {
  return useMemo(() => {
    if (!poseTrack) return false;
    const jointTracks = buildJointTracks(poseTrack, { startMs, endMs: turnMs });
    const drops = [barPath ?? [], ...Object.values(jointTracks)].map((samples) => {
      const start = interpolatePoint(samples, startMs);
      const turn = interpolatePoint(samples, turnMs);
      return start && turn ? turn.y - start.y : 0;
    });
    return Math.max(...drops) > -Math.min(...drops);
  }, [poseTrack, startMs, turnMs, barPath]);
}
