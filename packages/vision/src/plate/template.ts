import { interpolateValue, type Point } from '@formcoach/contract';
import type { VideoFrame } from '../frames/decode-frames';
import { isInFrame } from './pixel-search';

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
  /** The difference per channel that is tolerated where the template has no contrast. */
  noiseLevel: number;
}

function readSample({ pixels, widthPx }: VideoFrame, center: Point, dx: number, dy: number): TemplateSample {
  const offset = ((center.y + dy) * widthPx + center.x + dx) * 3;
  return { dx, dy, red: pixels[offset]!, green: pixels[offset + 1]!, blue: pixels[offset + 2]! };
}

function createTemplate(samples: TemplateSample[], noiseLevel: number): Template {
  let variance = 0;
  for (const channel of ['red', 'green', 'blue'] as const) {
    const mean = samples.reduce((sum, sample) => sum + sample[channel], 0) / samples.length;
    variance += samples.reduce((sum, sample) => sum + (sample[channel] - mean) ** 2, 0) / samples.length;
  }
  return { samples, variance, noiseLevel };
}

export function sampleTemplate(
  frame: VideoFrame,
  center: Point,
  offsets: Point[],
  noiseLevel: number,
): Template {
  const visibleOffsets = offsets.filter(({ x, y }) => isInFrame(frame, center.x + x, center.y + y));
  return createTemplate(
    visibleOffsets.map(({ x, y }) => readSample(frame, center, x, y)),
    noiseLevel,
  );
}

/** Moves `template` by `fraction` towards the colors around `center`. */
export function updateTemplate(
  template: Template,
  frame: VideoFrame,
  center: Point,
  fraction: number,
): Template {
  const blendChannel = (previous: number, current: number): number =>
    Math.round(interpolateValue(previous, current, fraction));
  return createTemplate(
    template.samples.map((sample) => {
      if (!isInFrame(frame, center.x + sample.dx, center.y + sample.dy)) return sample;
      const { dx, dy, red, green, blue } = readSample(frame, center, sample.dx, sample.dy);
      return {
        dx,
        dy,
        red: blendChannel(sample.red, red),
        green: blendChannel(sample.green, green),
        blue: blendChannel(sample.blue, blue),
      };
    }),
    template.noiseLevel,
  );
}

/** Scores the match around the pixel (x, y): 1 if identical, about 1/3 for unrelated texture of equal contrast. */
export function scoreTemplate(
  frame: VideoFrame,
  { samples, variance, noiseLevel }: Template,
  x: number,
  y: number,
): number {
  const { pixels, widthPx } = frame;
  let squaredError = 0;
  let visibleCount = 0;
  for (const { dx, dy, red, green, blue } of samples) {
    if (!isInFrame(frame, x + dx, y + dy)) continue;
    const offset = ((y + dy) * widthPx + x + dx) * 3;
    const redError = pixels[offset]! - red;
    const greenError = pixels[offset + 1]! - green;
    const blueError = pixels[offset + 2]! - blue;
    squaredError += redError * redError + greenError * greenError + blueError * blueError;
    visibleCount += 1;
  }
  return visibleCount === 0 ? 0 : 1 / (1 + squaredError / visibleCount / (variance + 3 * noiseLevel ** 2));
}
