import { buildPoseFrame } from '../../../test/support/report-builders';
import { getBones } from './bones';
import { interpolatePoint } from './interpolate-point';
import { buildJointTracks } from './joint-tracks';

function buildTracks(...frames) {
  return buildJointTracks({ aspectRatio: 1, durationMs: 1000, frames }, { startMs: 0, endMs: 1000 });
}

function buildSamples(yByTimeMs: Record<number, number>) {
  return Object.entries(yByTimeMs).map(([ms, y]) => ({ ms: Number(ms), x: 0, y }));
}

describe('interpolatePoint', () => {
  test('keeps a constant speed across irregular samples', () => {
    expect(interpolatePoint(buildSamples({ 0: 0, 30: 3, 200: 20, 260: 26 }), 80).y).toBeCloseTo(8);
  });

  test('never overshoots the sample at a turning point', () => {
    const samples = buildSamples({ 0: 0, 30: 9, 200: 10, 230: 0 });
    const positions = Array.from({ length: 231 }, (_, timeMs) => interpolatePoint(samples, timeMs).y);
    expect(Math.max(...positions)).toBe(10);
  });

  test.each([
    ['in a long gap', 1500],
    ['before the first sample', 500],
    ['after the last sample', 2500],
  ])('returns null %s', (_position, timeMs) => {
    expect(interpolatePoint(buildSamples({ 1000: 0, 2000: 1 }), timeMs)).toBeNull();
  });
});

describe('buildJointTracks', () => {
  test('reverts a left-right swap', () => {
    const { leftKnee } = buildTracks(
      buildPoseFrame(0, { leftKnee: { x: 0.4 }, rightKnee: { x: 0.6 } }),
      buildPoseFrame(100, { leftKnee: { x: 0.61 }, rightKnee: { x: 0.41 } }),
    );
    expect(leftKnee.map(({ x }) => x)).toEqual([0.4, 0.41]);
  });

  test.each([
    ['drops a joint that jumps away for one sample', [0.2, 0.7, 0.22], [0.2, 0.22]],
    ['keeps a joint that moves fast in one direction', [0.2, 0.5, 0.8], [0.2, 0.5, 0.8]],
  ])('%s', (_behavior, heights, expectedHeights) => {
    const { nose } = buildTracks(...heights.map((y, index) => buildPoseFrame(index * 100, { nose: { y } })));
    expect(nose.map(({ y }) => y)).toEqual(expectedHeights);
  });
});

test('getBones omits a bone with a low-confidence end', () => {
  const tracks = buildTracks(
    buildPoseFrame(0, { leftHip: { y: 0.5 }, leftKnee: { y: 0.7 }, leftAnkle: { y: 0.9, confidence: 0.1 } }),
  );
  expect(getBones(tracks, 0)).toMatchObject([[{ y: 0.7 }, { y: 0.5 }]]);
});
