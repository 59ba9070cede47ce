/** Options of one pass over a video. */
export interface PassOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

/** Returns the options for a step that covers the progress of `options` from `start` to `end`. */
export function getStepOptions({ signal, onProgress }: PassOptions, start: number, end: number): PassOptions {
  return { signal, onProgress: (fraction) => onProgress?.(Math.min(end, start + (end - start) * fraction)) };
}
