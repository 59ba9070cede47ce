import {
  AROUND_TURN,
  BODY_IN_PLACE,
  FEET_STILL,
  HIPS_IN_PLACE,
  TO_TURN,
  UPRIGHT,
  WAY_OUT,
  createBentArmsFault,
  createConcentricFirstPhases,
  createFastReturnFault,
  createLeanBackFault,
  createLongArmsStandard,
  createMetric,
  createRangeToStandard,
  createTrunkSwingFault,
  createUnevenArmsFault,
  requireAtMost,
} from '../../checks';
import { ARM_ELEVATION, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullPullRequired',
  label: 'Pull depth',
  requirement: 'Hands pulled down to chin level or lower',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(26, createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 12 })],
  missed: {
    title: 'Pull all the way down',
    finding: 'stopped about {margin} of an arm’s length too high',
    cue: 'Drive your elbows down until your hands pass your chin.',
  },
  met: {
    title: 'Full pull',
    finding: 'brought your hands down to your shoulders',
    cue: 'Keep driving your elbows down.',
  },
};

export const LAT_PULLDOWN = defineMovement({
  pattern: 'pull',
  bestView: 'oblique',
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 90, target: 10 },
    { measure: UPPER_ARM_ELEVATION, start: 150, target: 45 },
  ],
  posture: [UPRIGHT, { measure: WRIST_OVER_SHOULDER, min: -55 }],
  requirements: [HIPS_IN_PLACE],

  unreturnedCycle: 'rep_if_similar',
  range: createRangeToStandard(DEPTH, 110),
  phases: createConcentricFirstPhases('pull', 'return'),
  standards: [DEPTH, createLongArmsStandard('Let your arms reach all the way up before you pull again.')],
  faults: [
    createTrunkSwingFault(22, 'Set a slight lean and hold it; don’t heave with your body.'),
    createLeanBackFault(38, TO_TURN, 'Sit tall, lift your chest and pull straight down.'),
    createUnevenArmsFault(AROUND_TURN, 'Pull both elbows down together.'),
    createFastReturnFault('Let your arms rise slowly instead of being pulled up.'),
  ],
});

const HANDS_TO_THIGHS: Standard = {
  ...DEPTH,
  requirement: 'Hands swept down to the thighs',
  criteria: [requireAtMost(35, createMetric('min', ARM_ELEVATION, AROUND_TURN), { tolerance: 12 })],
  missed: {
    ...DEPTH.missed,
    finding: 'stopped with your arms about {margin} too high',
    cue: 'Sweep your hands all the way to your thighs.',
  },
  met: {
    title: 'Full pull',
    finding: 'swept your hands down to your thighs',
    cue: 'Keep squeezing your lats at the bottom.',
  },
};

export const STRAIGHT_ARM_PULLDOWN = defineMovement({
  pattern: 'pull',
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 30, target: -90 },
    { measure: UPPER_ARM_ELEVATION, start: 105, target: 15 },
  ],
  requirements: BODY_IN_PLACE,
  partialRequirements: FEET_STILL,
  range: createRangeToStandard(HANDS_TO_THIGHS, 130),
  phases: LAT_PULLDOWN.phases,
  standards: [HANDS_TO_THIGHS],
  faults: [
    createBentArmsFault(130, WAY_OUT, 'Fix your elbows, so that it doesn’t become a pushdown.'),
    createTrunkSwingFault(25, 'Hold your hinge and move only at the shoulders.'),
    createFastReturnFault('Let your arms rise slowly into the stretch.'),
  ],
});
