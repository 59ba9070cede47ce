import type { Point } from '@formcoach/contract';
import { interpolate } from '../math';
import type { InputImage } from '../model/inference-pool';
import type { VideoFrame } from './decode-frames';

const CHANNEL_COUNT = 3;
const BLACK = -1;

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
  const { inputWidth: width, inputHeight: height } = crop;
  const planeLength = width * height;
  const rowLength = widthPx * CHANNEL_COUNT;
  const data = new Float32Array(planeLength * CHANNEL_COUNT).fill(BLACK);
  // Pixel centers lie at half-integer coordinates.
  const origin = mapInputToFrame(crop, { x: 0.5, y: 0.5 });
  const [startX, stepX] = [origin.x - 0.5, crop.scale * crop.axisSigns.x];
  const [startY, stepY] = [origin.y - 0.5, crop.scale * crop.axisSigns.y];

  for (let row = 0; row < height; row++) {
    const y = startY + row * stepY;
    if (y < 0 || y >= heightPx - 1) continue;
    const top = Math.trunc(y);
    for (let column = 0; column < width; column++) {
      const x = startX + column * stepX;
      if (x < 0 || x >= widthPx - 1) continue;
      const left = Math.trunc(x);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const topIndex = top * rowLength + left * CHANNEL_COUNT + channel;
        const bottomIndex = topIndex + rowLength;
        const topValue = interpolate(pixels[topIndex]!, pixels[topIndex + CHANNEL_COUNT]!, x - left);
        const bottomValue = interpolate(pixels[bottomIndex]!, pixels[bottomIndex + CHANNEL_COUNT]!, x - left);
        const value = interpolate(topValue, bottomValue, y - top);
        data[channel * planeLength + row * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { width, height, data };
}
