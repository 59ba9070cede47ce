import type { Point } from '@formcoach/contract';
import { mean } from 'simple-statistics';
import { findMaximum } from '../math';
import type { EdgeFrame } from './edge-map';
import { createRim, type PlateDetection, type PlateShape, scoreRim } from './rim';

const ITERATION_COUNT = 3;
const RADIUS_STEP_PX = 0.7;
const STEPS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

/** A plate's approximate center, as a pixel index. */
export interface Observation {
  frame: EdgeFrame;
  center: Point;
}

/**
 * Hill-climbs on both radii, and on one center offset shared by all `observations`. Returns the detection in
 * the first observation's frame, with the mean score of all.
 */
export function fitEllipse(
  observations: [Observation, ...Observation[]],
  initialShape: PlateShape,
): PlateDetection {
  let best = { offset: { x: 0, y: 0 }, shape: initialShape, score: 0 };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const neighbors = STEPS.flatMap((radiusStep) => {
      const shape = {
        radiusXPx: best.shape.radiusXPx + radiusStep.x * RADIUS_STEP_PX,
        radiusYPx: best.shape.radiusYPx + radiusStep.y * RADIUS_STEP_PX,
      };
      const rim = createRim(shape);
      return STEPS.map((centerStep) => {
        const offset = { x: best.offset.x + centerStep.x, y: best.offset.y + centerStep.y };
        const scores = observations.map(({ frame, center }) =>
          scoreRim(frame, rim, center.x + offset.x, center.y + offset.y),
        );
        return { offset, shape, score: mean(scores) };
      });
    });
    const bestNeighbor = findMaximum(neighbors, ({ score }) => score);
    if (bestNeighbor.score <= best.score) break;
    best = bestNeighbor;
  }
  const { x, y } = observations[0].center;
  return { center: { x: x + best.offset.x, y: y + best.offset.y }, shape: best.shape, score: best.score };
}
