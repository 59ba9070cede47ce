import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WAY_BACK,
  createLeanBackFault,
  createLoadForwardFault,
  createMetric,
  createOverheadLockoutStandard,
  createRangeToStandard,
  createStandUpStandard,
  getCheck,
  requireAtLeast,
} from '../../checks';
import {
  HIP_OVER_FLOOR,
  SHOULDER_OVER_FLOOR,
  TRUNK_TILT,
  WRIST_OVER_ANKLE,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard, type Window, type SignalTerm } from '../../movement';
import { BURPEE } from './burpee';

const HANDS_RISING: SignalTerm = { measure: WRIST_OVER_ANKLE, start: 30, target: 330 };

const REACH: Standard = {
  id: 'overheadRequired',
  label: 'Height',
  requirement: 'Ball lifted above the head',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(50, createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 12 })],
  missed: {
    title: 'Reach overhead',
    finding: 'stopped about {margin} of an arm’s length too low',
    cue: 'Stretch tall with the ball above your head before you slam.',
  },
  met: { title: 'Full reach', finding: 'took the ball overhead', cue: 'Keep reaching tall.' },
};

export const BALL_SLAM = defineMovement({
  pattern: 'other',
  sampleRateHz: 10,
  signal: [HANDS_RISING, { measure: WRIST_OVER_SHOULDER, start: -90, target: 80 }],
  resetFraction: 0.5,
  // Standing up with the ball at the waist is not a rep.
  requirements: [{ metric: REACH.criteria[0].metric, min: -25 }],
  range: createRangeToStandard(REACH, -100),
  phases: [
    { name: 'lift', window: TO_TURN, action: 'concentric' },
    { name: 'slam', window: FROM_TURN, action: 'concentric' },
  ],
  standards: [REACH],
  faults: [
    {
      id: 'armsOnly',
      label: 'Whole-body drive',
      category: 'control',
      severity: 3,
      criteria: [
        requireAtLeast(35, createMetric('max', TRUNK_TILT, FROM_TURN), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Use your whole body',
        finding: 'hinged only about {measured}',
        cue: 'Crunch down and send your hips back as your arms come through.',
      },
      met: {
        title: 'Whole-body drive',
        finding: 'followed through with your trunk',
        cue: 'Keep driving with your abs.',
      },
    },
    createLeanBackFault(20, AROUND_TURN, 'Reach up, not back, and keep your ribs down.'),
  ],
});

const ON_THE_FLOOR: Window = ['bottom', 'bottom'];
const CHEST_TO_FLOOR = getCheck(BURPEE.standards, 'chestToFloorRequired');
const LOAD_HEIGHT = createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN);

export const DEVIL_PRESS = defineMovement({
  pattern: 'other',
  sampleRateHz: 7.5,
  signal: [HANDS_RISING],
  resetFraction: 0.4,
  maxRestMs: 4000,
  positions: [
    {
      position: 'bottom',
      metric: createMetric('min', SHOULDER_OVER_FLOOR, BEFORE_REP),
      pick: 'last',
      match: 2,
    },
    {
      position: 'start',
      metric: createMetric('max', HIP_OVER_FLOOR, ['restStart', 'bottom']),
      pick: 'last',
      match: 15,
    },
    {
      position: 'stand',
      metric: createMetric('max', HIP_OVER_FLOOR, ['bottom', 'outbound']),
      pick: 'first',
      match: { min: 95 },
    },
  ],
  requirements: [{ metric: LOAD_HEIGHT, min: -25 }],
  unreturnedCycle: 'rep',
  range: { metric: LOAD_HEIGHT, start: -100, target: 80 },
  phases: [
    { name: 'drop', window: ['start', 'bottom'], action: 'eccentric' },
    { name: 'rise', window: ['bottom', 'stand'], action: 'concentric' },
    { name: 'swing', window: ['stand', 'arrival'], action: 'concentric' },
    { name: 'hold', window: AT_TURN, action: 'isometric' },
    { name: 'lowering', window: WAY_BACK, action: 'eccentric' },
  ],
  standards: [
    {
      ...CHEST_TO_FLOOR,
      criteria: [
        requireAtLeast(-55, createMetric('max', WRIST_OVER_SHOULDER, ON_THE_FLOOR), { tolerance: 15 }),
      ],
    },
    createOverheadLockoutStandard(AT_TURN, 'Punch the dumbbells up to locked elbows.'),
    createStandUpStandard(AT_TURN),
  ],
  faults: [
    createLoadForwardFault(AT_TURN),
    createLeanBackFault(18, AROUND_TURN, 'Finish with your ribs down and your glutes tight.'),
  ],
});
