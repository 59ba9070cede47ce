import type { PoseTrack, TimedPoint } from '@formcoach/contract';
import type { VideoInfo } from '../media';
import { measureCameraMotion, removeCameraSway } from './camera-motion';
import { listPlateShapes } from './detect-plates';
import { findPlatePath } from './find-plate-path';
import type { TimedPosition } from './lifter';
import { decodeRepClips, type TimeInterval } from './rep-clips';
import type { PlateShape } from './rim';
import { findWristPath } from './wrist-path';

/** A search over all shapes is the costly step, and on an empty bar it never succeeds. */
const MAX_FULL_SEARCH_COUNT = 3;
const COORDINATE_DECIMAL_COUNT = 4;

/**
 * Returns the bar's position, sorted by time, in those `intervals` (one per rep) in which it can be
 * trusted. The position is the plate's center or, if no interval shows a plate, the wrists.
 */
export async function trackPlate(
  video: VideoInfo,
  track: PoseTrack,
  intervals: TimeInterval[],
  { signal }: { signal?: AbortSignal } = {},
): Promise<TimedPoint[]> {
  const platePoints: TimedPoint[] = [];
  const wristPoints: TimedPoint[] = [];
  let knownShape: PlateShape | undefined;
  let fullSearchCount = 0;

  for await (const clip of decodeRepClips(video, track, intervals, signal)) {
    const cameraShifts = measureCameraMotion(clip);
    if (!cameraShifts) continue;
    const appendPath = (points: TimedPoint[], positions: TimedPosition[]): void => {
      for (const { timeMs, x, y } of removeCameraSway(positions, cameraShifts)) {
        // Adjacent intervals share their boundary frames.
        if (timeMs <= (points.at(-1)?.ms ?? -1)) continue;
        points.push({
          ms: timeMs,
          x: roundCoordinate(x / clip.widthPx),
          y: roundCoordinate(y / clip.heightPx),
        });
      }
    };

    let platePath = knownShape && findPlatePath(clip, [knownShape]);
    if (!platePath && fullSearchCount < MAX_FULL_SEARCH_COUNT) {
      fullSearchCount += 1;
      platePath = findPlatePath(clip, listPlateShapes(clip.trunkLengthPx));
    }
    if (platePath) {
      knownShape = platePath.shape;
      appendPath(platePoints, platePath.positions);
    } else {
      appendPath(wristPoints, findWristPath(clip));
    }
  }
  return platePoints.length > 0 ? platePoints : wristPoints;
}

function roundCoordinate(value: number): number {
  return Number(value.toFixed(COORDINATE_DECIMAL_COUNT));
}
