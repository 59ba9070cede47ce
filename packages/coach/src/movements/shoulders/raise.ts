import {
  AROUND_TURN,
  AT_TURN,
  BODY_IN_PLACE,
  FEET_STILL,
  FROM_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  UPRIGHT,
  WHOLE_REP,
  createBentArmsFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createHandsLeadFault,
  createMetric,
  createRangeToStandard,
  createTrunkSwingFault,
  createUnevenWideArmsFault,
  getCheck,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { TRUNK_TILT, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { BENT_OVER_ROW } from '../pull/bent-over-row';

function createArmHeightStandard(limitDeg: number, cue: string): Standard {
  return {
    id: 'armHeightRequired',
    label: 'Arm height',
    requirement: 'Elbows raised close to shoulder height',
    category: 'range',
    severity: 5,
    criteria: [
      requireAtLeast(limitDeg, createMetric('max', UPPER_ARM_ELEVATION, AROUND_TURN), { tolerance: 10 }),
    ],
    missed: {
      title: 'Raise to shoulder height',
      finding: 'stopped with your arms about {margin} too low',
      cue,
    },
    met: {
      title: 'Full height',
      finding: 'raised your arms about {measured} from hanging',
      cue: 'Keep lifting to that same height.',
    },
  };
}

const LATERAL_HEIGHT = createArmHeightStandard(
  68,
  'Reach out wide until your elbows are level with your shoulders.',
);
const REAR_HEIGHT = createArmHeightStandard(
  58,
  'Sweep your arms out until your elbows are level with your back.',
);
const FAST_LOWERING = createFastLoweringFault(
  FROM_TURN,
  'Lower your arms slowly instead of letting them fall.',
);
const UNEVEN_ARMS = createUnevenWideArmsFault('Raise both arms to the same height.');

export const LATERAL_RAISE = defineMovement({
  pattern: 'other',
  isStationary: true,
  bestView: 'front',
  canBeUnilateral: true,
  signal: [
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 85 },
    { measure: WRIST_OVER_SHOULDER, start: -92, target: -8 },
  ],
  posture: [UPRIGHT],
  // Touching the face raises the wrist but not the elbow.
  requirements: [
    { metric: createMetric('spread', UPPER_ARM_ELEVATION, WHOLE_REP), min: 20 },
    ...BODY_IN_PLACE,
  ],
  partialRequirements: FEET_STILL,
  unreturnedCycle: 'rep_if_similar',
  range: createRangeToStandard(LATERAL_HEIGHT, 0),
  phases: createConcentricFirstPhases('raise', 'lowering'),
  standards: [LATERAL_HEIGHT],
  faults: [
    createTrunkSwingFault(15, 'Hold your trunk still; go lighter if you have to rock.'),
    {
      id: 'armsTooHigh',
      label: 'Top position',
      category: 'range',
      severity: 1,
      criteria: [
        requireAtMost(118, createMetric('max', UPPER_ARM_ELEVATION, AROUND_TURN), {
          tolerance: 8,
          views: FRONT_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Stop at shoulder height',
        finding: 'swung your arms up about {measured} from hanging',
        cue: 'Stop when your arms are level, and hold for a beat.',
      },
      met: { finding: 'stopped near shoulder height' },
    },
    UNEVEN_ARMS,
    FAST_LOWERING,
  ],
});

export const FRONT_RAISE = defineMovement({
  ...LATERAL_RAISE,
  bestView: 'side',
  standards: [replaceCue(LATERAL_HEIGHT, 'Lift until your arms are level with the floor.')],
  faults: [
    createTrunkSwingFault(15, 'Keep your ribs down and don’t rock back to start the lift.'),
    createBentArmsFault(125, AT_TURN, 'Keep a slight, fixed bend and reach far in front.'),
    FAST_LOWERING,
  ],
});

export const REAR_DELT_FLY = defineMovement({
  ...LATERAL_RAISE,
  pattern: 'pull',
  bestView: 'oblique',
  signal: [
    { measure: UPPER_ARM_ELEVATION, start: 12, target: 78 },
    { measure: WRIST_OVER_SHOULDER, start: -95, target: -25 },
  ],
  posture: [{ measure: TRUNK_TILT, min: 18, max: 125 }],
  range: createRangeToStandard(REAR_HEIGHT, 0),
  standards: [REAR_HEIGHT],
  faults: [
    createTrunkSwingFault(20, 'Hold your back angle and move only your arms.'),
    getCheck(BENT_OVER_ROW.faults, 'tooUpright'),
    UNEVEN_ARMS,
    FAST_LOWERING,
  ],
});

export const UPRIGHT_ROW = defineMovement({
  ...LATERAL_RAISE,
  pattern: 'pull',
  bestView: 'oblique',
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -95, target: -25 },
    { measure: UPPER_ARM_ELEVATION, start: 15, target: 88 },
  ],
  phases: createConcentricFirstPhases('pull', 'lowering'),
  standards: [replaceCue(LATERAL_HEIGHT, 'Pull until your elbows are level with your shoulders.')],
  faults: [
    createHandsLeadFault('Pull your elbows up and out, and let your hands follow.'),
    createTrunkSwingFault(15, 'Stand tall and keep your hips out of it.'),
    createFastLoweringFault(FROM_TURN, 'Lower the weight slowly, close to your body.'),
  ],
});
