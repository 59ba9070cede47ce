import {
  AROUND_TURN,
  BODY_IN_PLACE,
  FROM_TURN,
  HIPS_IN_PLACE,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createBentLegsFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createHipTravelFault,
  createMetric,
  createRangeToStandard,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  HIP_ANGLE,
  HIP_LEVEL,
  KNEE_OVER_HIP,
  KNEE_TO_SHOULDER_DISTANCE,
  THIGH_ELEVATION,
  TRUNK_TILT,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const LYING_HEIGHT: Standard = {
  id: 'legHeightRequired',
  label: 'Leg height',
  requirement: 'Legs raised close to a right angle with the trunk',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(122, createMetric('min', HIP_ANGLE, AROUND_TURN), {
      tolerance: 10,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
    requireAtLeast(48, createMetric('spread', THIGH_ELEVATION, WHOLE_REP), { tolerance: 12 }),
  ],
  missed: {
    title: 'Raise your legs higher',
    finding: 'stopped about {margin} too low',
    cue: 'Lift until your legs make an L with your body.',
  },
  met: {
    title: 'Full height',
    finding: 'brought your legs all the way up',
    cue: 'Keep lifting to that same height.',
  },
};

export const LYING_LEG_RAISE = defineMovement({
  pattern: 'other',
  canBeUnilateral: true,
  signal: [{ measure: THIGH_ELEVATION, start: 0, target: 75, baselineRadiusMs: 4000 }],
  // Lying down and getting up move the thighs too, but with the trunk.
  requirements: [{ metric: createMetric('spread', TRUNK_TILT, WHOLE_REP), max: 50 }, HIPS_IN_PLACE],
  // The signal is relative, so walking must be excluded by the thigh's own height.
  partialRequirements: [{ metric: createMetric('max', THIGH_ELEVATION, AROUND_TURN), min: 95 }],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(LYING_HEIGHT, 190),
  phases: createConcentricFirstPhases('raise', 'lowering'),
  standards: [LYING_HEIGHT],
  faults: [
    createBentLegsFault(AROUND_TURN, 'Tighten your quads and lift with straight legs.'),
    createFastLoweringFault(FROM_TURN, 'Lower your legs slowly, with your abs tight.'),
  ],
});

const HANGING_HEIGHT: Standard = {
  ...replaceCue(LYING_HEIGHT, 'Curl your pelvis up and lift your knees higher.'),
  requirement: 'Thighs raised to level, or higher where the variation asks for it',
  criteria: [requireAtLeast(78, createMetric('max', THIGH_ELEVATION, AROUND_TURN), { tolerance: 10 })],
};

export const HANGING_LEG_RAISE = defineMovement({
  ...LYING_LEG_RAISE,
  signal: [
    { measure: THIGH_ELEVATION, start: 12, target: 90 },
    { measure: KNEE_OVER_HIP, start: -75, target: 0 },
  ],
  // Crouching to jump to the bar tilts the thighs too, but lowers the hips.
  requirements: [{ metric: createMetric('change', HIP_LEVEL, TO_TURN), min: -18 }],
  partialRequirements: BODY_IN_PLACE,
  range: createRangeToStandard(HANGING_HEIGHT, 0),
  standards: [HANGING_HEIGHT],
  faults: [
    createHipTravelFault(70, 'Stop the swing', 'Come to a still hang before each rep.'),
    ...LYING_LEG_RAISE.faults,
  ],
});

const KNEES_IN: Standard = {
  id: 'kneesToChestRequired',
  label: 'Tuck',
  requirement: 'Knees drawn in towards the chest',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(82, createMetric('min', HIP_ANGLE, AROUND_TURN), {
      tolerance: 10,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Bring your knees closer',
    finding: 'stopped about {margin} short of a full tuck',
    cue: 'Breathe out and curl your knees all the way to your chest.',
  },
  met: {
    title: 'Full tuck',
    finding: 'drew your knees in to your chest',
    cue: 'Keep curling all the way in.',
  },
};

/** Reverse crunches and seated knee tucks. */
export const KNEE_TUCK = defineMovement({
  pattern: 'other',
  signal: [
    { measure: HIP_ANGLE, start: 125, target: 60 },
    { measure: KNEE_TO_SHOULDER_DISTANCE, start: 155, target: 92 },
  ],
  posture: [{ measure: THIGH_ELEVATION, min: 55 }],
  range: createRangeToStandard(KNEES_IN, 145),
  phases: createConcentricFirstPhases('tuck', 'return'),
  standards: [KNEES_IN],
  faults: [createFastReturnFault('Send your legs away slowly instead of swinging them.')],
});
