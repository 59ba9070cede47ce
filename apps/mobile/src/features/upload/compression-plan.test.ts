import { planCompression } from './compression-plan';

const VIDEO = { widthPx: 720, heightPx: 1280, durationSec: 10, sizeBytes: 4_000_000, frameRate: 30 };

test.each([
  ['720p at 30 fps', {}],
  ['a video smaller than 720p', { widthPx: 640, heightPx: 360 }],
  ['a variable frame rate just above 30 fps', { frameRate: 30.4 }],
  ['a small file at 60 fps', { frameRate: 60, sizeBytes: 2_000_000 }],
])('%s needs no compression', (_description, overrides) => {
  expect(planCompression({ ...VIDEO, ...overrides }, 30)).toBeNull();
});

test.each([
  [1080, 1920, 720, 1280],
  [3840, 2160, 1280, 720],
  [1080, 1080, 720, 720],
  [1179, 2556, 720, 1560],
])('%d x %d is scaled to %d x %d', (widthPx, heightPx, expectedWidthPx, expectedHeightPx) => {
  expect(planCompression({ ...VIDEO, widthPx, heightPx }, 30)).toEqual({
    widthPx: expectedWidthPx,
    heightPx: expectedHeightPx,
  });
});

test('a frame rate above the maximum is reduced without upscaling', () => {
  const video = { ...VIDEO, widthPx: 360, heightPx: 640, frameRate: 240 };
  expect(planCompression(video, 60)).toEqual({ widthPx: 360, heightPx: 640, frameRate: 60 });
});

test('a 720p video with a very high bit rate is compressed', () => {
  expect(planCompression({ ...VIDEO, sizeBytes: 400_000_000 }, 30)).toEqual({ widthPx: 720, heightPx: 1280 });
});
