export const MIN_VIDEO_DURATION_SEC = 3;
export const MAX_VIDEO_DURATION_SEC = 120;
export const MAX_VIDEO_SIZE_BYTES = 300 * 1024 * 1024;

/** A recorder's automatic stop at the maximum duration fires slightly late. */
const AUTO_STOP_TOLERANCE_SEC = 2;
/** Some containers omit the last frame's duration. */
const LAST_FRAME_TOLERANCE_SEC = 0.05;

export const MAX_ACCEPTED_VIDEO_DURATION_SEC = MAX_VIDEO_DURATION_SEC + AUTO_STOP_TOLERANCE_SEC;

export function isVideoDurationAllowed(durationSec: number): boolean {
  return (
    durationSec >= MIN_VIDEO_DURATION_SEC - LAST_FRAME_TOLERANCE_SEC &&
    durationSec <= MAX_ACCEPTED_VIDEO_DURATION_SEC
  );
}
