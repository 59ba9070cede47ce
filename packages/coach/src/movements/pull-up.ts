import * as builders from '../checks/builders';

import * as measures from '../measures';
import type { Movement } from '../movement';

export const PULL_UP: Movement = {
  pattern: 'pull',
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: true,
  signal: { measure: measures.WRIST_OVER_SHOULDER, start: 98, target: 15 },
  posture: [{ measure: measures.WRIST_OVER_ELBOW, min: 0 }],
  requirements: [],
  finishesAt: 'turn',
  range: {
    metric: builders.createMetric('min', measures.WRIST_OVER_SHOULDER, builders.AROUND_TURN),
    start: 100,
    target: 25,
  },
  phases: builders.createConcentricFirstPhases('lift', 'lowering'),
  standards: [
    {
      id: 'chinOverBarRequired',
      label: 'Height',
      requirement: 'Chin above the bar',
      category: 'range',
      severity: 5,
      criteria: [
        builders.requireAtMost(
          25,
          builders.createMetric('min', measures.WRIST_OVER_SHOULDER, builders.AROUND_TURN),
          { tolerance: 8 },
        ),
      ],
      missed: {
        title: 'Height',
        finding: 'stopped about {margin} short',
        cue: 'Pull until your chin clears the bar.',
      },
    },
  ],
  faults: [],
};
