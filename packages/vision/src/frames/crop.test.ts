import { describe, expect, it } from 'vitest';
import { extractCrop, mapFrameToInput, mapInputToFrame } from './crop';

/** 6x2 pixels, in which column n has the red value 10n. */
const ROW = [0, 10, 20, 30, 40, 50].flatMap((red) => [red, 0, 0]);
const FRAME = { timeMs: 0, widthPx: 6, heightPx: 2, pixels: Uint8Array.from([...ROW, ...ROW]) };
const CROP = { center: { x: 3, y: 1 }, scale: 1, axisSigns: { x: 1, y: 1 }, inputWidth: 2, inputHeight: 1 };

function extractRedValues(overrides) {
  const { data } = extractCrop(FRAME, { ...CROP, ...overrides });
  return [data[0], data[3]];
}

describe('extractCrop', () => {
  it.each([
    ['copies aligned pixels', {}, [20, 30]],
    ['interpolates between pixels', { scale: 2 }, [15, 35]],
    ['mirrors', { axisSigns: { x: -1, y: 1 } }, [30, 20]],
    ['is black outside the frame', { center: { x: 6, y: 1 }, scale: 3 }, [40, 0]],
  ])('%s', (_, overrides, expectedRedValues) => {
    expect(extractRedValues(overrides)).toEqual(expectedRedValues);
  });
});

describe('mapFrameToInput', () => {
  it('inverts mapInputToFrame', () => {
    const crop = { ...CROP, scale: 2, axisSigns: { x: -1, y: -1 } };
    expect(mapFrameToInput(crop, mapInputToFrame(crop, { x: 7, y: 5 }))).toEqual({ x: 7, y: 5 });
  });
});
