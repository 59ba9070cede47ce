import { buildCheck } from '../../../test/support/report-builders';
import { formatMargin } from './format-measurement';
import { cropToSquare, fitFrame, getFraming, convertToViewportPoint } from './framing';
import { getLabelPosition } from './label-position';
import { getProofGeometry } from './proof-geometry';

const VIEWPORT = { width: 360, height: 600 };

describe('framing', () => {
  function fitStandingAthlete(x: number) {
    return fitFrame(
      getFraming(
        [
          { x, y: 0.2 },
          { x, y: 0.9 },
        ],
        2,
      ),
      VIEWPORT,
    );
  }

  test('letterboxes the whole frame if the athlete is unknown', () => {
    expect(fitFrame(getFraming([], 2), VIEWPORT)).toEqual({ x: 0, y: 210, width: 360, height: 180 });
  });

  test('centers an athlete in a landscape video', () => {
    expect(convertToViewportPoint({ x: 0.3, y: 0.5 }, fitStandingAthlete(0.3)).x).toBeCloseTo(180);
  });

  test('fills a square with the part of a portrait video that holds the proof', () => {
    const framing = cropToSquare(getFraming([], 0.5), [{ x: 0.5, y: 0.9 }]);
    expect(fitFrame(framing, { width: 100, height: 100 })).toEqual({
      x: 0,
      y: -100,
      width: 100,
      height: 200,
    });
  });

  test('opens no gap beside an athlete at the edge of the frame', () => {
    expect(fitStandingAthlete(0.02).x).toBe(0);
  });
});

test('an angle’s arc lies inside the angle, also across the 180° direction', () => {
  const angle = { kind: 'angle', from: { x: 0, y: 0.4 }, vertex: { x: 0.5, y: 0.5 }, to: { x: 0, y: 0.6 } };
  const [arc] = getProofGeometry([angle], { x: 0, y: 0, width: 100, height: 100 }).arcs;
  expect(Math.max(...arc.map(({ x }) => x))).toBeLessThan(50);
});

test('a label moves above a proof in the bottom corner, and stays in the viewport', () => {
  expect(getLabelPosition([{ x: 355, y: 590 }], { width: 100, height: 30 }, VIEWPORT)).toEqual({
    x: 246,
    y: 546,
  });
});

test.each([
  [{ result: 'met', measured: 100 }, '10° to spare'],
  [{ result: 'missed', measured: 75 }, 'Missed by 15°'],
  [{ result: 'missed', measured: 98, comparison: 'at_most', unit: 'percent' }, 'Missed by 8%'],
  [{ result: 'close', measured: 88 }, 'Close call'],
  [{ result: 'unseen', measured: null }, 'Not checked'],
])('formatMargin(%j) is "%s"', (check, expectedText) => {
  expect(formatMargin(buildCheck({ required: 90, ...check }))).toBe(expectedText);
});
