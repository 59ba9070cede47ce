import type { Point } from '@formcoach/contract';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Locator } from '@playwright/test';

/** Covers the model's error on the drawn athlete, as a fraction of the frame's height. */
const SEARCH_RADIUS = 0.03;
/** The overlay's canvas is Display P3, so its colors shift slightly in an sRGB screenshot. */
const CHANNEL_TOLERANCE = 20;

export function getPlaybackState(video: Locator) {
  return video.evaluate(({ currentTime, paused, playbackRate }: HTMLVideoElement) => ({
    timeSec: currentTime,
    paused,
    playbackRate,
  }));
}

/** Waits for one pass between two seeks, and returns the first and last positions seen in it. */
export function recordLoopPass(video: Locator): Promise<{ startSec: number; endSec: number }> {
  return video.evaluate(async (element: HTMLVideoElement) => {
    const waitForSeek = () =>
      new Promise((resolve) => element.addEventListener('seeking', resolve, { once: true }));
    await waitForSeek();
    const positionsSec = [element.currentTime];
    const timer = setInterval(() => positionsSec.push(element.currentTime));
    await waitForSeek();
    clearInterval(timer);
    return { startSec: positionsSec[0], endSec: Math.max(...positionsSec) };
  });
}

/** True if the screen shows `hexColor` near `point`, which is in the video's normalized coordinates. */
export async function isColorDrawnNear(video: Locator, point: Point, hexColor: string): Promise<boolean> {
  const frame = await video.boundingBox();
  const radius = SEARCH_RADIUS * frame.height;
  const clip = {
    x: frame.x + point.x * frame.width - radius,
    y: frame.y + point.y * frame.height - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  const image = await loadImage(await video.page().screenshot({ clip }));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);

  const expectedRgb = Buffer.from(hexColor.slice(1), 'hex');
  const isMatchAt = (offset: number) =>
    expectedRgb.every((value, channel) => Math.abs(data[offset + channel] - value) <= CHANNEL_TOLERANCE);
  return data.some((_, offset) => offset % 4 === 0 && isMatchAt(offset));
}
