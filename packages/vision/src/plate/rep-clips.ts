import type { PoseFrame, PoseTrack } from '@formcoach/contract';
import { decodeFrames, type VideoFrame } from '../frames/decode-frames';
import { findFrameIndexes, getSampleTimes } from '../frames/frame-times';
import { convertToPixels, isConfident } from '../keypoints';
import { fitFrameSize, type FrameSize, type VideoInfo } from '../media';
import { estimateTrunkLength, getLifterPoses, type LifterPose } from './lifter';

/** Frames are scaled to this trunk length, at which a full-size plate is about 35 px wide. */
const TRUNK_LENGTH_PX = 34;
/** A more distant lifter's plate is too small to recognize. */
const MIN_TRUNK_LENGTH_PX = 15;
const MAX_LONG_SIDE_PX = 420;
const SAMPLE_RATE_HZ = 15;
/** Adds a frame at each end, so that the path covers the whole interval. */
const INTERVAL_MARGIN_MS = 70;
/** Bounds memory: a longer interval is processed in parts. */
const MAX_CLIP_DURATION_MS = 15_000;
const MIN_POSE_COUNT = 4;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** The frames of one interval, with the lifter's poses in their pixel coordinates. */
export interface RepClip extends FrameSize {
  frames: VideoFrame[];
  poses: LifterPose[];
  trunkLengthPx: number;
}

function isInInterval(timeMs: number, { startMs, endMs }: TimeInterval): boolean {
  return timeMs >= startMs - INTERVAL_MARGIN_MS && timeMs <= endMs + INTERVAL_MARGIN_MS;
}

function splitInterval({ startMs, endMs }: TimeInterval): TimeInterval[] {
  const partCount = Math.ceil((endMs - startMs) / MAX_CLIP_DURATION_MS);
  const partDurationMs = (endMs - startMs) / partCount;
  return Array.from({ length: partCount }, (_, index) => ({
    startMs: startMs + index * partDurationMs,
    endMs: startMs + (index + 1) * partDurationMs,
  }));
}

function selectPoses(track: PoseTrack, intervals: TimeInterval[], size: FrameSize): PoseFrame[] {
  return track.frames
    .filter(({ timeMs }) => intervals.some((interval) => isInInterval(timeMs, interval)))
    .filter(({ keypoints }) => keypoints.some(isConfident))
    .map(({ timeMs, keypoints }) => ({ timeMs, keypoints: convertToPixels(keypoints, size) }));
}

/** Decodes the video once and yields a clip per interval, in order. Only one clip's frames are kept. */
export async function* decodeRepClips(
  video: VideoInfo,
  track: PoseTrack,
  repIntervals: TimeInterval[],
  signal?: AbortSignal,
): AsyncGenerator<RepClip> {
  const intervals = repIntervals
    .toSorted((a, b) => a.startMs - b.startMs)
    .flatMap(splitInterval)
    .filter((interval) => selectPoses(track, [interval], video).length >= MIN_POSE_COUNT);
  if (intervals.length === 0) return;

  const scale = TRUNK_LENGTH_PX / estimateTrunkLength(selectPoses(track, intervals, video));
  const longSidePx = scale * Math.max(video.widthPx, video.heightPx);
  const size = fitFrameSize(video, { maxLongSidePx: Math.min(longSidePx, MAX_LONG_SIDE_PX) });
  const trunkLengthPx = estimateTrunkLength(selectPoses(track, intervals, size));
  if (trunkLengthPx < MIN_TRUNK_LENGTH_PX) return;
  const timesMs = getSampleTimes(video, SAMPLE_RATE_HZ).filter((timeMs) =>
    intervals.some((interval) => isInInterval(timeMs, interval)),
  );

  let bufferedFrames: VideoFrame[] = [];
  for await (const frame of decodeFrames(video, findFrameIndexes(video, timesMs), size, signal)) {
    bufferedFrames.push(frame);
    const nextTimeMs = timesMs.find((timeMs) => timeMs > frame.timeMs) ?? Infinity;
    const [interval, nextInterval] = intervals;
    if (!interval || nextTimeMs <= interval.endMs + INTERVAL_MARGIN_MS) continue;

    const poses = getLifterPoses(selectPoses(track, [interval], size));
    yield { ...size, frames: bufferedFrames, poses, trunkLengthPx };
    intervals.shift();
    bufferedFrames = bufferedFrames.filter(
      ({ timeMs }) => nextInterval && isInInterval(timeMs, nextInterval),
    );
  }
}
