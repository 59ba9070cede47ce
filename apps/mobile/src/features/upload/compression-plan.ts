import type { Exercise } from '@formcoach/contract';

export const TARGET_SHORT_SIDE_PX = 720;
export const TARGET_BITS_PER_SECOND = 3_000_000;
/** Above this, a file is worth compressing even if its size in pixels is already right. */
const MAX_BITS_PER_SECOND = 4 * TARGET_BITS_PER_SECOND;
/** Variable-rate recordings average slightly above their nominal rate. */
const FRAME_RATE_TOLERANCE_FACTOR = 1.1;
const DURATION_TOLERANCE_SEC = 0.5;

export interface VideoMetadata {
  widthPx: number;
  heightPx: number;
  durationSec: number;
  sizeBytes: number;
  /** Undefined where the platform does not report it. */
  frameRate?: number;
}

export interface CompressionPlan {
  widthPx: number;
  heightPx: number;
  /** Undefined keeps the source's frame rate. */
  frameRate?: number;
}

export interface CompressionRequest {
  sourceFileName: string;
  targetFileName: string;
  maxFrameRate: number;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** The turnover of an Olympic lift lasts only a few frames at 30 fps. */
export function getMaxFrameRate({ movementPattern }: Exercise): number {
  return movementPattern === 'olympic' ? 60 : 30;
}

/** H.264 with 4:2:0 chroma needs even dimensions. */
function roundToEven(value: number): number {
  return Math.floor(Math.round(value) / 2) * 2;
}

/** Returns null if the video can be uploaded as it is. Never upscales. */
export function planCompression(video: VideoMetadata, maxFrameRate: number): CompressionPlan | null {
  const scale = Math.min(1, TARGET_SHORT_SIDE_PX / Math.min(video.widthPx, video.heightPx));
  const isFrameRateTooHigh = (video.frameRate ?? 0) > maxFrameRate * FRAME_RATE_TOLERANCE_FACTOR;
  // Dropping frames is worth an encoding pass only if the file gets smaller.
  const maxBitsPerSecond = isFrameRateTooHigh ? TARGET_BITS_PER_SECOND : MAX_BITS_PER_SECOND;
  if (scale === 1 && (video.sizeBytes * 8) / video.durationSec <= maxBitsPerSecond) return null;
  return {
    widthPx: roundToEven(video.widthPx * scale),
    heightPx: roundToEven(video.heightPx * scale),
    frameRate: isFrameRateTooHigh ? maxFrameRate : undefined,
  };
}

/** Hardware encoders can report success for an empty or truncated file. */
export function isUsableCopy(copy: VideoMetadata, original: VideoMetadata): boolean {
  return copy.widthPx > 0 && Math.abs(copy.durationSec - original.durationSec) <= DURATION_TOLERANCE_SEC;
}
