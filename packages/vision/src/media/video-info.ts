export interface FrameSize {
  widthPx: number;
  heightPx: number;
}

export type HdrTransfer = 'hlg' | 'pq';

/** An accepted video. `widthPx` and `heightPx` are its display size: upright, with square pixels. */
export interface VideoInfo extends FrameSize {
  path: string;
  durationMs: number;
  /** Mean frames per second. */
  frameRate: number;
  /** Presentation time of every frame, relative to the first: ascending and not rounded. */
  frameTimesMs: number[];
  /** Time of the first frame relative to the container's start, which is the origin of FFmpeg's `-ss`. */
  startOffsetMs: number;
  /** Null for SDR video. */
  hdrTransfer: HdrTransfer | null;
  /** Whether the video stream already meets the requirements of the playback copy. */
  canRemux: boolean;
}
