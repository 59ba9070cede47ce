import type { Point } from '@formcoach/contract';
import type { VideoFrame } from '../frames/decode-frames';
import { clamp, interpolate } from '../math';

/** Squared RGB difference that compression noise alone causes. */
const NOISE_ENERGY = 3 * 8 ** 2;

interface TemplateSample {
  dx: number;
  dy: number;
  red: number;
  green: number;
  blue: number;
}

/** The colors at fixed pixel offsets from a center. */
export interface Template {
  samples: TemplateSample[];
  /** Summed over R, G and B. */
  variance: number;
}

function getByteOffset({ widthPx, heightPx }: VideoFrame, x: number, y: number): number {
  return (clamp(y, 0, heightPx - 1) * widthPx + clamp(x, 0, widthPx - 1)) * 3;
}

function createTemplate(samples: TemplateSample[]): Template {
  let variance = 0;
  for (const channel of ['red', 'green', 'blue'] as const) {
    const mean = samples.reduce((sum, sample) => sum + sample[channel], 0) / samples.length;
    variance += samples.reduce((sum, sample) => sum + (sample[channel] - mean) ** 2, 0) / samples.length;
  }
  return { samples, variance };
}

export function sampleTemplate(frame: VideoFrame, center: Point, offsets: Point[]): Template {
  const { pixels } = frame;
  return createTemplate(
    offsets.map(({ x: dx, y: dy }) => {
      const offset = getByteOffset(frame, center.x + dx, center.y + dy);
      return {
        dx,
        dy,
        red: pixels[offset] ?? 0,
        green: pixels[offset + 1] ?? 0,
        blue: pixels[offset + 2] ?? 0,
      };
    }),
  );
}

/** Moves `template` by `fraction` towards the colors around `center`. */
export function updateTemplate(
  template: Template,
  frame: VideoFrame,
  center: Point,
  fraction: number,
): Template {
  const { pixels } = frame;
  return createTemplate(
    template.samples.map(({ dx, dy, red, green, blue }) => {
      const offset = getByteOffset(frame, center.x + dx, center.y + dy);
      return {
        dx,
        dy,
        red: interpolate(red, pixels[offset] ?? 0, fraction),
        green: interpolate(green, pixels[offset + 1] ?? 0, fraction),
        blue: interpolate(blue, pixels[offset + 2] ?? 0, fraction),
      };
    }),
  );
}

/** Scores the match around the pixel (x, y): 1 if identical, about 1/3 for unrelated texture of equal contrast. */
export function scoreTemplate(
  frame: VideoFrame,
  { samples, variance }: Template,
  x: number,
  y: number,
): number {
  const { pixels } = frame;
  let squaredError = 0;
  for (const { dx, dy, red, green, blue } of samples) {
    const offset = getByteOffset(frame, x + dx, y + dy);
    const redError = (pixels[offset] ?? 0) - red;
    const greenError = (pixels[offset + 1] ?? 0) - green;
    const blueError = (pixels[offset + 2] ?? 0) - blue;
    squaredError += redError * redError + greenError * greenError + blueError * blueError;
  }
  return 1 / (1 + squaredError / samples.length / (variance + NOISE_ENERGY));
}
