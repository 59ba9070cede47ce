import type { Packet } from './read-video-stream';

export interface Timeline {
  /** Container timestamp of the first displayed frame. */
  firstFrameSec: number;
  frameTimesMs: number[];
  durationMs: number;
  frameRate: number;
  maxKeyframeIntervalMs: number;
  /** Packets that are stored but never displayed, as trimming without re-encoding leaves them. */
  hiddenFrameCount: number;
  hasPresentationTimes: boolean;
}

/**
 * Derives timing from the packets, because a header's duration can be absent (browser recordings) or can
 * describe the audio. `reorderFrameCount` is the decoder's B-frame delay. Returns undefined if no frame is displayed.
 */
export function buildTimeline(packets: Packet[], reorderFrameCount: number): Timeline | undefined {
  const frames = packets.map(({ pts_time, dts_time = 0, duration_time = 0, flags }) => ({
    // AVI stores no presentation times; FFmpeg derives them from the decoding times in the same way.
    timeSec: pts_time ?? dts_time + reorderFrameCount * duration_time,
    durationSec: duration_time,
    isKeyframe: flags.includes('K'),
    isDiscarded: flags.includes('D'),
  }));
  // Frames that precede the first keyframe cannot be decoded.
  const firstKeyframeSec = frames.find((frame) => frame.isKeyframe)?.timeSec ?? Infinity;
  const displayedFrames = frames
    .filter((frame) => !frame.isDiscarded && frame.timeSec >= firstKeyframeSec)
    .sort((a, b) => a.timeSec - b.timeSec);
  const firstFrame = displayedFrames[0];
  const lastFrame = displayedFrames.at(-1);
  if (!firstFrame || !lastFrame) return undefined;

  const toRelativeMs = (timeSec: number): number => Math.round((timeSec - firstFrame.timeSec) * 1e6) / 1e3;
  const lastFrameMs = toRelativeMs(lastFrame.timeSec);
  const meanIntervalMs = lastFrameMs / Math.max(1, displayedFrames.length - 1);
  const durationMs = lastFrameMs + (lastFrame.durationSec * 1000 || meanIntervalMs);
  const keyframeTimesMs = displayedFrames
    .filter((frame) => frame.isKeyframe)
    .map((frame) => toRelativeMs(frame.timeSec));

  return {
    firstFrameSec: firstFrame.timeSec,
    frameTimesMs: displayedFrames.map((frame) => toRelativeMs(frame.timeSec)),
    durationMs: Math.round(durationMs),
    frameRate: Math.round(1e5 / meanIntervalMs) / 100,
    maxKeyframeIntervalMs: findMaxInterval([0, ...keyframeTimesMs, durationMs]),
    hiddenFrameCount: frames.length - displayedFrames.length,
    hasPresentationTimes: packets.every((packet) => packet.pts_time !== undefined),
  };
}

function findMaxInterval(times: number[]): number {
  return times.reduce((max, time, index) => Math.max(max, time - (times[index - 1] ?? time)), 0);
}
