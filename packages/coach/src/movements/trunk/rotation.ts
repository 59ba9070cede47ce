import {
  AROUND_TURN,
  BODY_IN_PLACE,
  FEET_PLANTED,
  FEET_STILL,
  FRONT_VIEW,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  UPRIGHT,
  WHOLE_REP,
  createChestDropFault,
  createConcentricFirstPhases,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createFastReturnFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ANKLE_OVER_HIP,
  APPARENT_TRUNK_TILT,
  HANDS_TO_KNEES_DISTANCE,
  THIGH_ELEVATION,
  TRUNK_TILT,
  WRIST_OVER_HIP,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

/** Each turn to one side is a rep. */
export const RUSSIAN_TWIST = defineMovement({
  pattern: 'other',
  bestView: 'front',
  sampleRateHz: 10,
  signal: [
    { measure: HANDS_TO_KNEES_DISTANCE, start: 25, target: 65 },
    { measure: WRIST_OVER_HIP, start: 60, target: 25 },
  ],
  maxRestMs: 400,
  posture: [
    { measure: THIGH_ELEVATION, min: 65 },
    { measure: TRUNK_TILT, max: 75 },
  ],
  range: { metric: createMetric('max', HANDS_TO_KNEES_DISTANCE, AROUND_TURN), start: -30, target: 45 },
  phases: createConcentricFirstPhases('twist', 'return'),
  standards: [
    {
      id: 'leanBackRequired',
      label: 'Trunk angle',
      requirement: 'Trunk leaning back throughout; each side counts as one rep',
      category: 'posture',
      severity: 4,
      criteria: [
        requireAtLeast(15, createMetric('max', APPARENT_TRUNK_TILT, WHOLE_REP), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Lean back',
        finding: 'sat only {measured} from upright',
        cue: 'Lean back until your abs switch on, and stay there.',
      },
      met: {
        title: 'Good trunk angle',
        finding: 'leaned back about {measured}',
        cue: 'Keep your chest lifted as you turn.',
      },
    },
  ],
  faults: [
    {
      id: 'legsSwing',
      label: 'Quiet legs',
      category: 'control',
      severity: 2,
      criteria: [requireAtMost(30, createMetric('spread', ANKLE_OVER_HIP, WHOLE_REP), { tolerance: 10 })],
      missed: {
        title: 'Keep your legs quiet',
        finding: 'moved your feet up and down by {measured} of your torso’s length',
        cue: 'Hold your legs still and turn from your ribs.',
      },
      met: {
        title: 'Quiet legs',
        finding: 'kept your feet at one height',
        cue: 'Keep turning from your ribs.',
      },
    },
  ],
});

const HAND_TRAVEL: Standard = {
  id: 'fullArcRequired',
  label: 'Arc',
  requirement: 'Hands travel between hip height and shoulder height',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(70, createMetric('spread', WRIST_OVER_HIP, WHOLE_REP), { tolerance: 12 })],
  missed: {
    title: 'Use the whole arc',
    finding: 'moved your hands up and down by only {measured} of your torso’s length',
    cue: 'Sweep all the way between one shoulder and the opposite hip.',
  },
  met: { title: 'Full arc', finding: 'swept through the whole arc', cue: 'Keep turning with your hands.' },
};

/** Diagonal chops and lifts. The rotation is not measured. */
export const WOODCHOP = defineMovement({
  pattern: 'other',
  isStationary: true,
  bestView: 'front',
  sampleRateHz: 7.5,
  signal: [{ measure: WRIST_OVER_HIP, start: 130, target: 15 }],
  unreturnedCycle: 'rep_if_similar',
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(HAND_TRAVEL, -20),
  phases: createConcentricFirstPhases('chop', 'return'),
  standards: [HAND_TRAVEL],
  faults: [
    createChestDropFault(50, WHOLE_REP, 'Turn through your hips and ribs instead of folding over.'),
    createFastReturnFault('Take the same arc back, slowly.'),
  ],
});

const BEND: Standard = {
  id: 'fullBendRequired',
  label: 'Bend',
  requirement: 'Trunk bent clearly to the side',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtLeast(16, createMetric('max', APPARENT_TRUNK_TILT, AROUND_TURN), {
      tolerance: 4,
      views: FRONT_VIEW,
    }),
  ],
  missed: {
    title: 'Bend further',
    finding: 'bent only about {measured}',
    cue: 'Slide your hand down towards your knee.',
  },
  met: {
    title: 'Full bend',
    finding: 'bent about {measured} to the side',
    cue: 'Keep using that whole range.',
  },
};

export const SIDE_BEND = defineMovement({
  pattern: 'other',
  isStationary: true,
  bestView: 'front',
  signal: [{ measure: APPARENT_TRUNK_TILT, start: 1, target: 20 }],
  posture: [UPRIGHT],
  requirements: FEET_PLANTED,
  range: createRangeToStandard(BEND, -10),
  phases: createEccentricFirstPhases('bend', 'return'),
  standards: [BEND],
  faults: [createFastLoweringFault(TO_TURN, 'Ease down into the stretch.')],
});
