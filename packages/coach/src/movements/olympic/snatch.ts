import {
  AROUND_TURN,
  FRONT_OR_OBLIQUE_VIEW,
  createLoadForwardFault,
  createMetric,
  createOverheadLockoutStandard,
  createStandUpStandard,
  requireAtLeast,
} from '../../checks';
import { ELBOW_ANGLE, UPPER_ARM_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Check } from '../../movement';
import {
  CATCH_DEPTH,
  FLOOR_LIFT_PHASES,
  HANG_LIFT_PHASES,
  HIPS_RISE_IN_FIRST_PULL,
  MUSCLE_LIFT_POSITIONS,
  NO_REBEND,
  PULL_POSITIONS,
  SECOND_PULL_FAULTS,
  STANDS_UP,
  STARTS_BELOW_KNEE,
  STARTS_WITH_HIP_DRIVE,
  createCatchPositions,
  omitCatchPhases,
} from './lift-parts';

const LOCKOUT = createOverheadLockoutStandard(AROUND_TURN, 'Punch up into the weight as your feet land.');
const FINISH = createStandUpStandard(['turn', 'inbound']);

const RECEIVING_FAULTS: Check[] = [
  {
    id: 'softCatch',
    label: 'Locked catch',
    category: 'control',
    severity: 3,
    criteria: [
      requireAtLeast(145, createMetric('median', ELBOW_ANGLE, ['turn', 'stand']), {
        tolerance: 10,
        views: FRONT_OR_OBLIQUE_VIEW,
      }),
    ],
    missed: {
      title: 'Catch on locked arms',
      finding: 'received the weight with your elbows at about {measured}',
      cue: 'Turn over faster and punch up before the weight lands on you.',
    },
    met: {
      title: 'Solid catch',
      finding: 'received the weight on locked arms',
      cue: 'Keep punching up into the catch.',
    },
  },
  createLoadForwardFault(['turn', 'stand']),
];

export const SNATCH = defineMovement({
  pattern: 'olympic',
  bestView: 'oblique',
  sampleRateHz: 10,
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: -85, target: 40 },
    { measure: UPPER_ARM_ELEVATION, start: 25, target: 110 },
  ],
  maxProgress: 1,
  resetFraction: 0.35,
  maxRestMs: 2500,
  positions: [...PULL_POSITIONS, ...createCatchPositions('departure')],
  requirements: [
    STARTS_BELOW_KNEE,
    { metric: createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), min: -10 },
  ],
  completion: [STANDS_UP],
  unreturnedCycle: 'rep',
  range: { metric: createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), start: -20, target: 55 },
  phases: FLOOR_LIFT_PHASES,
  standards: [LOCKOUT, FINISH, CATCH_DEPTH],
  faults: [HIPS_RISE_IN_FIRST_PULL, ...SECOND_PULL_FAULTS, ...RECEIVING_FAULTS],
});

export const HANG_SNATCH = defineMovement({
  ...SNATCH,
  testedOnRealFootage: false,
  requirements: [
    STARTS_WITH_HIP_DRIVE,
    { metric: createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), min: -10 },
  ],
  maxRestMs: 1200,
  phases: HANG_LIFT_PHASES,
  faults: [...SECOND_PULL_FAULTS, ...RECEIVING_FAULTS],
});

export const MUSCLE_SNATCH = defineMovement({
  ...SNATCH,
  positions: MUSCLE_LIFT_POSITIONS,
  phases: omitCatchPhases(FLOOR_LIFT_PHASES),
  standards: [LOCKOUT, NO_REBEND],
  // The finish is a press.
  faults: SNATCH.faults.filter(({ id }) => id !== 'softCatch'),
});
