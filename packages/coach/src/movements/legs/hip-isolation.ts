import {
  AROUND_TURN,
  FROM_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  HIPS_IN_PLACE,
  NOT_INVERTED,
  TO_TURN,
  WHOLE_REP,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createMetric,
  createRangeToStandard,
  createTrunkSwingFault,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { APPARENT_TRUNK_TILT, HIGHER_THIGH_ELEVATION, KNEE_SEPARATION } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const LEG_HEIGHT: Standard = {
  id: 'legHeightRequired',
  label: 'Leg height',
  requirement: 'Thigh lifted to the height that the variation asks for',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(65, createMetric('max', HIGHER_THIGH_ELEVATION, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Lift higher',
    finding: 'stopped with your thigh about {margin} too low',
    cue: 'Squeeze your glute and finish the lift.',
  },
  met: {
    title: 'Full height',
    finding: 'lifted your thigh to about {measured}',
    cue: 'Keep squeezing at the top.',
  },
};

/** A thigh lifts from hanging while the trunk is supported: kickbacks, bird dogs, reverse hyperextensions. */
export const GLUTE_KICKBACK = defineMovement({
  pattern: 'hinge',
  signal: [{ measure: HIGHER_THIGH_ELEVATION, start: 12, target: 72 }],
  posture: [NOT_INVERTED],
  // The knee swings slightly forward between reps, which also tilts the thigh.
  requirements: [
    { metric: createMetric('max', HIGHER_THIGH_ELEVATION, AROUND_TURN), min: 30 },
    HIPS_IN_PLACE,
  ],
  range: createRangeToStandard(LEG_HEIGHT, -5),
  phases: createConcentricFirstPhases('lift', 'lowering'),
  standards: [LEG_HEIGHT],
  faults: [
    createTrunkSwingFault(16, 'Brace your abs and move only at the hip.'),
    createFastLoweringFault(FROM_TURN, 'Pause at the top, then lower without swinging.'),
  ],
});

const KNEE_TRAVEL: Standard = {
  id: 'kneeTravelRequired',
  label: 'Range',
  requirement: 'Knees move through a clear range',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtLeast(32, createMetric('spread', KNEE_SEPARATION, WHOLE_REP), {
      tolerance: 10,
      views: FRONT_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Use the whole range',
    finding: 'moved your knees by only {measured} of your torso’s length',
    cue: 'Open as wide as you can without twisting your hips.',
  },
  met: {
    title: 'Full range',
    finding: 'moved your knees by about {measured} of your torso’s length',
    cue: 'Keep using that whole range.',
  },
};

export const HIP_ABDUCTION = defineMovement({
  pattern: 'other',
  bestView: 'front',
  signal: [{ measure: KNEE_SEPARATION, start: 0, target: 35, baselineRadiusMs: 4000 }],
  requirements: [HIPS_IN_PLACE],
  range: createRangeToStandard(KNEE_TRAVEL, -35),
  phases: createConcentricFirstPhases('opening', 'return'),
  standards: [KNEE_TRAVEL],
  faults: [
    {
      ...createTrunkSwingFault(14, 'Keep your trunk still and move only at the hips.'),
      criteria: [requireAtMost(14, createMetric('spread', APPARENT_TRUNK_TILT, TO_TURN), { tolerance: 5 })],
    },
    createFastReturnFault('Resist all the way back instead of letting go.'),
  ],
});

export const HIP_ADDUCTION = defineMovement({
  ...HIP_ABDUCTION,
  signal: [{ measure: KNEE_SEPARATION, start: 90, target: 48 }],
  phases: createConcentricFirstPhases('squeeze', 'return'),
  standards: [replaceCue(KNEE_TRAVEL, 'Start wide, and squeeze until your legs meet.')],
});
