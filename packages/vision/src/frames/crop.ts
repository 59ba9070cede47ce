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
  /** Clockwise angle from the frame's up direction to the input image's. */
  rotationRad: number;
  inputWidth: number;
  inputHeight: number;
}

export function mapInputToFrame<Located extends Point>(crop: Crop, point: Located): Located {
  const x = (point.x - crop.inputWidth / 2) * crop.scale;
  const y = (point.y - crop.inputHeight / 2) * crop.scale;
  const offset = rotatePoint({ x, y }, crop.rotationRad);
  return { ...point, x: crop.center.x + offset.x, y: crop.center.y + offset.y };
}

export function mapFrameToInput(crop: Crop, point: Point): Point {
  const { x, y } = rotatePoint({ x: point.x - crop.center.x, y: point.y - crop.center.y }, -crop.rotationRad);
  return { x: x / crop.scale + crop.inputWidth / 2, y: y / crop.scale + crop.inputHeight / 2 };
}

export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Resamples the crop bilinearly. Whatever lies outside the frame is black. */
export function extractCrop({ widthPx, heightPx, pixels }: VideoFrame, crop: Crop): InputImage {
  const { inputWidth: width, inputHeight: height } = crop;
  const planeLength = width * height;
  const rowLength = widthPx * CHANNEL_COUNT;
  const data = new Float32Array(planeLength * CHANNEL_COUNT).fill(BLACK);
  // Pixel centers lie at half-integer coordinates.
  const origin = mapInputToFrame(crop, { x: 0.5, y: 0.5 });
  const { x: stepX, y: stepY } = rotatePoint({ x: crop.scale, y: 0 }, crop.rotationRad);

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = origin.x - 0.5 + column * stepX - row * stepY;
      const y = origin.y - 0.5 + column * stepY + row * stepX;
      if (x < 0 || y < 0 || x >= widthPx - 1 || y >= heightPx - 1) continue;
      const left = Math.trunc(x);
      const top = Math.trunc(y);
      const rightWeight = x - left;
      const bottomWeight = y - top;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const topIndex = top * rowLength + left * CHANNEL_COUNT + channel;
        const bottomIndex = topIndex + rowLength;
        const topValue = interpolate(pixels[topIndex]!, pixels[topIndex + CHANNEL_COUNT]!, rightWeight);
        const bottomValue = interpolate(
          pixels[bottomIndex]!,
          pixels[bottomIndex + CHANNEL_COUNT]!,
          rightWeight,
        );
        const value = interpolate(topValue, bottomValue, bottomWeight);
        data[channel * planeLength + row * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { width, height, data };
}
