import * as builders from '../checks/builders';

import * as measures from '../measures';
import type { Movement } from '../movement';

export const OVERHEAD_PRESS: Movement = {
  pattern: 'press',
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: true,
  signal: { measure: measures.WRIST_OVER_SHOULDER, start: 10, target: 98 },
  posture: [{ measure: measures.WRIST_OVER_SHOULDER, min: -30 }],
  requirements: [],
  finishesAt: 'turn',
  range: {
    metric: builders.createMetric('max', measures.ELBOW_ANGLE, builders.AROUND_TURN),
    start: 40,
    target: 155,
  },
  phases: builders.createConcentricFirstPhases('lift', 'lowering'),
  standards: [
    {
      id: 'lockoutRequired',
      label: 'Lockout',
      requirement: 'Arms locked overhead',
      category: 'range',
      severity: 5,
      criteria: [
        builders.requireAtLeast(
          155,
          builders.createMetric('max', measures.ELBOW_ANGLE, builders.AROUND_TURN),
          { tolerance: 8 },
        ),
      ],
      missed: {
        title: 'Lockout',
        finding: 'stopped about {margin} short',
        cue: 'Press until your elbows lock.',
      },
    },
  ],
  faults: [],
};
