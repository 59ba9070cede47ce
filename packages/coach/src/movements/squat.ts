import * as builders from '../checks/builders';
import * as legStandards from '../checks/leg-standards';
import * as measures from '../measures';
import type { Movement } from '../movement';

export const SQUAT: Movement = {
  pattern: 'squat',
  kind: 'repetition',
  bestView: 'side',
  sampleRateHz: 6,
  testedOnRealFootage: true,
  signal: { measure: measures.HIP_HEIGHT, start: 100, target: 45 },
  posture: [{ measure: measures.TRUNK_TILT, max: 110 }],
  requirements: [],
  finishesAt: 'end',
  range: {
    metric: builders.createMetric('max', measures.SQUAT_DEPTH, builders.AROUND_TURN),
    start: -25,
    target: 90,
  },
  phases: builders.createEccentricFirstPhases('descent', 'ascent'),
  standards: [
    legStandards.createSquatDepthStandard(builders.AROUND_TURN),
    legStandards.createStandTallStandard(builders.AFTER_REP),
  ],
  faults: [],
};
