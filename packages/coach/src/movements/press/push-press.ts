import {
  AROUND_TURN,
  AT_TURN,
  WAY_BACK,
  WAY_OUT,
  createBarDriftFault,
  createChestDropFault,
  createLeanBackFault,
  createLoadForwardFault,
  createMetric,
  createOverheadLockoutStandard,
  createStandUpStandard,
  createUnevenArmsFault,
  requireAtMost,
} from '../../checks';
import { DEEPER_THIGH_DEPTH, KNEE_BEND, THIGH_ELEVATION } from '../../measures';
import { defineMovement, type Check, type PositionRule } from '../../movement';
import { OVERHEAD_PRESS } from './overhead-press';

const DIP_POSITIONS: PositionRule[] = [
  { position: 'dip', metric: createMetric('max', KNEE_BEND, ['restStart', 'start']), pick: 'last', match: 2 },
  { position: 'start', metric: createMetric('min', KNEE_BEND, ['restStart', 'dip']), pick: 'last', match: 8 },
];

const DIP_FAULTS: Check[] = [
  {
    ...createChestDropFault(18, ['start', 'dip'], 'Dip straight down, as if your back were against a wall.'),
    label: 'Vertical dip',
    met: {
      title: 'Vertical dip',
      finding: 'dipped straight down with your chest tall',
      cue: 'Keep dipping straight down.',
    },
  },
  {
    id: 'deepDip',
    label: 'Dip depth',
    category: 'range',
    severity: 1,
    criteria: [requireAtMost(55, createMetric('max', THIGH_ELEVATION, ['start', 'dip']), { tolerance: 8 })],
    missed: {
      title: 'Shorten your dip',
      finding: 'dipped until your thighs were {measured} from vertical',
      cue: 'Dip short and turn around fast.',
    },
    met: { finding: 'kept your dip short' },
  },
  createLoadForwardFault(AT_TURN),
  createUnevenArmsFault(AT_TURN, 'Punch both hands up together.'),
  createBarDriftFault(35, WAY_OUT, 'Drive the bar straight up, close to your face.'),
];

export const PUSH_PRESS = defineMovement({
  ...OVERHEAD_PRESS,
  sampleRateHz: 7.5,
  maxRestMs: 1200,
  positions: DIP_POSITIONS,
  phases: [
    { name: 'dip', window: ['start', 'dip'], action: 'eccentric' },
    { name: 'drive', window: ['dip', 'arrival'], action: 'concentric' },
    { name: 'hold', window: AT_TURN, action: 'isometric' },
    { name: 'lowering', window: WAY_BACK, action: 'eccentric' },
  ],
  standards: [
    createOverheadLockoutStandard(AROUND_TURN, 'Follow the leg drive with a press to locked elbows.'),
    createStandUpStandard(AROUND_TURN),
  ],
  faults: [
    ...DIP_FAULTS,
    createLeanBackFault(16, ['dip', 'departure'], 'Keep your ribs down as the weight passes your head.'),
  ],
});

export const JERK = defineMovement({
  ...PUSH_PRESS,
  pattern: 'olympic',
  sampleRateHz: 10,
  maxProgress: 0.8,
  positions: [
    ...DIP_POSITIONS,
    { position: 'turn', metric: createMetric('max', DEEPER_THIGH_DEPTH, AT_TURN), pick: 'first', match: 4 },
    {
      position: 'stand',
      metric: createMetric('min', DEEPER_THIGH_DEPTH, ['turn', 'departure']),
      pick: 'first',
      match: 6,
    },
  ],
  phases: [
    { name: 'dip', window: ['start', 'dip'], action: 'eccentric' },
    { name: 'drive', window: ['dip', 'outbound'], action: 'concentric' },
    { name: 'catch', window: ['outbound', 'turn'], action: 'eccentric' },
    { name: 'recovery', window: ['turn', 'stand'], action: 'concentric' },
  ],
  standards: [
    createOverheadLockoutStandard(AROUND_TURN, 'Punch yourself under the weight to locked elbows.'),
    createStandUpStandard(['turn', 'inbound']),
  ],
  faults: DIP_FAULTS,
});
