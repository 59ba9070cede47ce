import * as builders from '../checks/builders';

import * as measures from '../measures';
import type { Movement } from '../movement';

export const DEADLIFT: Movement = {
  pattern: 'hinge',
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: true,
  signal: { measure: measures.SHOULDER_OVER_KNEE, start: 80, target: 175 },
  posture: [{ measure: measures.WRIST_OVER_SHOULDER, max: -50 }],
  requirements: [],
  finishesAt: 'turn',
  range: {
    metric: builders.createMetric('max', measures.HIP_ANGLE, builders.AROUND_TURN),
    start: 60,
    target: 160,
  },
  phases: builders.createConcentricFirstPhases('lift', 'lowering'),
  standards: [
    {
      id: 'lockoutRequired',
      label: 'Lockout',
      requirement: 'Hips and knees straight',
      category: 'range',
      severity: 5,
      criteria: [
        builders.requireAtLeast(160, builders.createMetric('max', measures.HIP_ANGLE, builders.AROUND_TURN), {
          tolerance: 8,
        }),
      ],
      missed: {
        title: 'Lockout',
        finding: 'stopped about {margin} short',
        cue: 'Drive your hips through and stand tall.',
      },
    },
  ],
  faults: [],
};
