import * as builders from '../checks/builders';

import * as measures from '../measures';
import type { Movement } from '../movement';

export const PUSH_UP: Movement = {
  pattern: 'press',
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: true,
  signal: { measure: measures.WRIST_OVER_SHOULDER, start: -98, target: -40 },
  posture: [{ measure: measures.TRUNK_TILT, min: 45 }],
  requirements: [],
  finishesAt: 'end',
  range: {
    metric: builders.createMetric('min', measures.ELBOW_ANGLE, builders.AROUND_TURN),
    start: 170,
    target: 90,
  },
  phases: builders.createEccentricFirstPhases('descent', 'ascent'),
  standards: [
    {
      id: 'fullDepthRequired',
      label: 'Depth',
      requirement: 'Chest to the floor',
      category: 'range',
      severity: 5,
      criteria: [
        builders.requireAtMost(90, builders.createMetric('min', measures.ELBOW_ANGLE, builders.AROUND_TURN), {
          tolerance: 8,
        }),
      ],
      missed: {
        title: 'Depth',
        finding: 'stopped about {margin} short',
        cue: 'Lower your chest to the floor.',
      },
    },
  ],
  faults: [],
};
