import type { Point } from '@formcoach/contract';
import type { InputImage } from '../model/inference-pool';
import type { VideoFrame } from './decode-frames';

const CHANNEL_COUNT = 3;
/** Interpolation weights are integers in [0, WEIGHT_SCALE], so that the inner loop needs no floating point. */
const WEIGHT_BITS = 8;
const WEIGHT_SCALE = 1 << WEIGHT_BITS;

/** The region of a frame that becomes a model's input image. */
export interface Crop {
  /** In frame pixels. */
  center: Point;
  /** Frame pixels per input pixel. */
  scale: number;
  /** -1 flips the axis. Flipping both is a rotation by 180 degrees. */
  axisSigns: Point;
  inputWidth: number;
  inputHeight: number;
}

export function mapInputToFrame<Located extends Point>(crop: Crop, point: Located): Located {
  return {
    ...point,
    x: crop.center.x + (point.x - crop.inputWidth / 2) * crop.scale * crop.axisSigns.x,
    y: crop.center.y + (point.y - crop.inputHeight / 2) * crop.scale * crop.axisSigns.y,
  };
}

export function mapFrameToInput(crop: Crop, point: Point): Point {
  return {
    x: crop.inputWidth / 2 + ((point.x - crop.center.x) / crop.scale) * crop.axisSigns.x,
    y: crop.inputHeight / 2 + ((point.y - crop.center.y) / crop.scale) * crop.axisSigns.y,
  };
}

/** Resamples the crop bilinearly. Whatever lies outside the frame is black. */
export function extractCrop({ widthPx, heightPx, pixels }: VideoFrame, crop: Crop): InputImage {
  const { inputWidth: width, inputHeight: height, scale, axisSigns } = crop;
  const rowLength = widthPx * CHANNEL_COUNT;
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  const origin = mapInputToFrame(crop, { x: 0, y: 0 });
  const columns = listAxisSamples(origin.x, scale * axisSigns.x, width, widthPx);
  const rows = listAxisSamples(origin.y, scale * axisSigns.y, height, heightPx);

  for (const row of rows) {
    for (const column of columns) {
      const inputOffset = (row.inputIndex * width + column.inputIndex) * CHANNEL_COUNT;
      const frameOffset = row.frameIndex * rowLength + column.frameIndex * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const top = frameOffset + channel;
        const bottom = top + rowLength;
        data[inputOffset + channel] = blendBytes(
          blendBytes(pixels[top]!, pixels[top + CHANNEL_COUNT]!, column.weight),
          blendBytes(pixels[bottom]!, pixels[bottom + CHANNEL_COUNT]!, column.weight),
          row.weight,
        );
      }
    }
  }
  return { width, height, data };
}

/** An input row or column that lies between the frame's rows or columns `frameIndex` and `frameIndex + 1`. */
interface AxisSample {
  inputIndex: number;
  frameIndex: number;
  /** The weight of `frameIndex + 1`. */
  weight: number;
}

/** Omits the samples outside the frame. */
function listAxisSamples(
  originPx: number,
  stepPx: number,
  inputLength: number,
  frameLength: number,
): AxisSample[] {
  const samples: AxisSample[] = [];
  for (let inputIndex = 0; inputIndex < inputLength; inputIndex++) {
    // Pixel centers lie at half-integer coordinates.
    const position = originPx + (inputIndex + 0.5) * stepPx - 0.5;
    if (position < 0 || position >= frameLength - 1) continue;
    const frameIndex = Math.floor(position);
    samples.push({ inputIndex, frameIndex, weight: Math.round((position - frameIndex) * WEIGHT_SCALE) });
  }
  return samples;
}

function blendBytes(start: number, end: number, endWeight: number): number {
  return start + (((end - start) * endWeight + (WEIGHT_SCALE >> 1)) >> WEIGHT_BITS);
}
