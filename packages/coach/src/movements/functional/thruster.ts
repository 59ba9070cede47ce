import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  WAY_BACK,
  createChestDropFault,
  createKneeCaveFault,
  createLoadForwardFault,
  createLowElbowsFault,
  createMetric,
  createOverheadLockoutStandard,
  createRangeToStandard,
  createSquatDepthStandard,
  createStandUpStandard,
  requireAtMost,
} from '../../checks';
import { SQUAT_DEPTH, THIGH_ELEVATION, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Check, type Window } from '../../movement';
import { OVERHEAD_PRESS } from '../press/overhead-press';

const SQUAT_WINDOW: Window = ['start', 'outbound'];
const DEPTH = createSquatDepthStandard(SQUAT_WINDOW);
const AT_BOTTOM: Window = ['bottom', 'bottom'];

function createEarlyPressFault(cue: string): Check {
  return {
    id: 'earlyPress',
    label: 'Legs before arms',
    category: 'control',
    severity: 3,
    criteria: [
      requireAtMost(50, createMetric('median', THIGH_ELEVATION, ['outbound', 'outbound']), { tolerance: 8 }),
    ],
    missed: {
      title: 'Finish with your legs first',
      finding: 'had your arms halfway up with your thighs still {measured} from vertical',
      cue,
    },
    met: {
      title: 'Legs, then arms',
      finding: 'drove with your legs before your arms took over',
      cue: 'Keep that timing.',
    },
  };
}

export const THRUSTER = defineMovement({
  ...OVERHEAD_PRESS,
  pattern: 'other',
  sampleRateHz: 7.5,
  maxRestMs: 3000,
  posture: [{ measure: WRIST_OVER_SHOULDER, min: -65 }],
  positions: [
    { position: 'bottom', metric: createMetric('max', SQUAT_DEPTH, BEFORE_REP), pick: 'last', match: 0 },
    {
      position: 'start',
      metric: createMetric('min', SQUAT_DEPTH, ['restStart', 'bottom']),
      pick: 'last',
      match: 10,
    },
  ],
  range: createRangeToStandard(DEPTH, -25),
  phases: [
    { name: 'descent', window: ['start', 'bottom'], action: 'eccentric' },
    { name: 'drive', window: ['bottom', 'arrival'], action: 'concentric' },
    { name: 'hold', window: AT_TURN, action: 'isometric' },
    { name: 'lowering', window: WAY_BACK, action: 'eccentric' },
  ],
  standards: [
    DEPTH,
    createOverheadLockoutStandard(AROUND_TURN, 'Punch through to locked elbows at the top.'),
    createStandUpStandard(AROUND_TURN),
  ],
  faults: [
    createEarlyPressFault('Stand up hard, and press only when your hips are open.'),
    createChestDropFault(45, SQUAT_WINDOW, 'Keep your chest tall under the weight.'),
    createLowElbowsFault(AT_BOTTOM, 'Lead out of the squat with your elbows.'),
    createLoadForwardFault(AT_TURN),
    createKneeCaveFault(AT_BOTTOM),
  ],
});

export const WALL_BALL = defineMovement({
  ...THRUSTER,
  bestView: 'side',
  testedOnRealFootage: false,
  canBeUnilateral: false,
  // Reaching up for the catch raises the arms again, with no squat before it.
  requirements: [
    ...THRUSTER.requirements,
    { metric: createMetric('max', SQUAT_DEPTH, SQUAT_WINDOW), min: 32 },
  ],
  standards: [
    DEPTH,
    {
      ...createStandUpStandard(AROUND_TURN),
      requirement: 'Standing tall for the throw; the ball’s height is not checked',
    },
  ],
  faults: [
    createEarlyPressFault('Stand up hard, and throw only when your hips are open.'),
    createChestDropFault(48, SQUAT_WINDOW, 'Hold the ball high and keep your eyes on the target.'),
    createKneeCaveFault(AT_BOTTOM),
  ],
});
