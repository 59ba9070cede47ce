import type { VideoStream } from './read-video-stream';
import type { Timeline } from './timeline';
import type { HdrTransfer } from './video-info';

export const MAX_PLAYBACK_SHORT_SIDE_PX = 720;
/** 60 fps, with tolerance for timestamp jitter. */
export const MAX_PLAYBACK_FRAME_RATE = 70;
/** A seek decodes from the preceding keyframe, so a longer interval stalls rep loops and frame stepping. */
const MAX_KEYFRAME_INTERVAL_MS = 3100;
/** The 8-bit 4:2:0 profiles, which every phone decodes in hardware. */
const PLAYABLE_H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const HDR_TRANSFERS: Record<string, HdrTransfer> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };

export function getHdrTransfer(stream: VideoStream): HdrTransfer | null {
  return HDR_TRANSFERS[stream.color_transfer ?? ''] ?? null;
}

/** Whether the stream can be copied into the playback file without re-encoding. */
export function canRemuxStream(stream: VideoStream, timeline: Timeline): boolean {
  const hasDisplayMatrix = stream.side_data_list.some(({ rotation }) => rotation !== undefined);
  return (
    stream.codec_name === 'h264' &&
    PLAYABLE_H264_PROFILES.includes(stream.profile ?? '') &&
    stream.pix_fmt === 'yuv420p' &&
    stream.field_order === 'progressive' &&
    stream.sample_aspect_ratio === '1:1' &&
    getHdrTransfer(stream) === null &&
    !hasDisplayMatrix &&
    Math.min(stream.width, stream.height) <= MAX_PLAYBACK_SHORT_SIDE_PX &&
    timeline.frameRate <= MAX_PLAYBACK_FRAME_RATE &&
    timeline.maxKeyframeIntervalMs <= MAX_KEYFRAME_INTERVAL_MS &&
    timeline.hasPresentationTimes &&
    // Players disagree on edit lists, and the user has trimmed these frames away.
    timeline.hiddenFrameCount === 0
  );
}
