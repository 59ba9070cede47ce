import {
  AROUND_TURN,
  AT_TURN,
  FROM_TURN,
  HORIZONTAL,
  SIDE_VIEW,
  WHOLE_REP,
  createBentLegsFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  requireAtLeast,
} from '../../checks';
import { ANKLE_OVER_HIP, EAR_OVER_HIP, THIGH_ELEVATION } from '../../measures';
import { defineMovement, type Standard, type Statistic } from '../../movement';

export function createChestLiftStandard(statistic: Statistic, cue: string): Standard {
  return {
    id: 'shouldersUpRequired',
    label: 'Chest height',
    requirement: 'Head and shoulders lifted off the floor',
    category: 'range',
    severity: 5,
    criteria: [
      requireAtLeast(15, createMetric(statistic, EAR_OVER_HIP, AROUND_TURN), {
        tolerance: 8,
        views: SIDE_VIEW,
      }),
    ],
    missed: {
      title: 'Lift your shoulders',
      finding: 'kept your head low by about {margin} of your torso’s length',
      cue,
    },
    met: {
      title: 'Shoulders up',
      finding: 'had your shoulders clear of the floor',
      cue: 'Keep reaching long.',
    },
  };
}

export const SUPERMAN = defineMovement({
  pattern: 'hinge',
  signal: [
    { measure: EAR_OVER_HIP, start: 0, target: 28, baselineRadiusMs: 4000 },
    { measure: ANKLE_OVER_HIP, start: 0, target: 32, baselineRadiusMs: 4000 },
  ],
  posture: [HORIZONTAL, { measure: THIGH_ELEVATION, min: 60 }],
  range: { metric: createMetric('spread', ANKLE_OVER_HIP, WHOLE_REP), start: -15, target: 15 },
  phases: createConcentricFirstPhases('lift', 'lowering'),
  standards: [createChestLiftStandard('max', 'Lift your chest and your legs together.')],
  faults: [
    createBentLegsFault(AT_TURN, 'Lift from your glutes, with straight knees.'),
    createFastLoweringFault(FROM_TURN, 'Pause at the top, then lower softly.'),
  ],
});
