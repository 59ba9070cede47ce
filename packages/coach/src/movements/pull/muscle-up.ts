import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  FRONT_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  TO_TURN,
  WAY_BACK,
  createArmLockoutStandard,
  createMetric,
  createStraightArmsStandard,
  getCheck,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  ELBOW_HEIGHT_DIFFERENCE,
  SHOULDER_LEVEL,
  TRUNK_LEAN,
  WRIST_OVER_HIP,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Window } from '../../movement';
import { PULL_UP } from './pull-up';

const SUPPORT_HEIGHT = createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN);
const TRANSITION: Window = ['outbound', 'dip'];

export const MUSCLE_UP = defineMovement({
  pattern: 'pull',
  bestView: 'oblique',
  sampleRateHz: 10,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 92, target: -92 },
    { measure: WRIST_OVER_HIP, start: 195, target: -5 },
  ],
  resetFraction: 0.5,
  positions: [
    {
      position: 'dip',
      metric: createMetric('min', WRIST_OVER_SHOULDER, ['outbound', 'turn']),
      pick: 'first',
      match: { max: -40 },
    },
  ],
  // Lowering the arms after a dismount moves the wrists in the same way, but lifts nothing.
  requirements: [{ metric: createMetric('change', SHOULDER_LEVEL, TO_TURN), min: 50 }],
  completion: [{ metric: SUPPORT_HEIGHT, max: -35 }],
  unreturnedCycle: 'rep',
  range: { metric: SUPPORT_HEIGHT, start: 100, target: -85 },
  phases: [
    { name: 'pull', window: ['start', 'outbound'], action: 'concentric' },
    { name: 'transition', window: TRANSITION, action: 'concentric' },
    { name: 'press', window: ['dip', 'arrival'], action: 'concentric' },
    { name: 'support', window: AT_TURN, action: 'isometric' },
    { name: 'lowering', window: WAY_BACK, action: 'eccentric' },
  ],
  standards: [
    createArmLockoutStandard(AT_TURN, 'Press to straight arms before you come down.'),
    createStraightArmsStandard(BEFORE_REP, 'Return to a full hang before you pull again.'),
    getCheck(PULL_UP.standards, 'noKipRequired'),
  ],
  faults: [
    {
      id: 'oneArmFirst',
      label: 'Even turnover',
      category: 'control',
      severity: 3,
      criteria: [
        requireAtMost(32, createMetric('max', ELBOW_HEIGHT_DIFFERENCE, ['outbound', 'arrival']), {
          tolerance: 10,
          views: FRONT_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Turn both arms over together',
        finding: 'had one elbow higher by {measured} of your torso’s length',
        cue: 'Pull higher, then snap both elbows over at once.',
      },
      met: {
        title: 'Even turnover',
        finding: 'turned both elbows over together',
        cue: 'Keep that even turnover.',
      },
    },
    {
      id: 'slowTurnover',
      label: 'Turnover speed',
      category: 'tempo',
      severity: 2,
      criteria: [requireAtMost(0.8, createMetric('change', ELAPSED_TIME, TRANSITION), { tolerance: 0.2 })],
      missed: {
        title: 'Turn over faster',
        finding: 'spent about {measured} in the transition',
        cue: 'Throw your head and chest through, like a fast sit-up.',
      },
      met: {
        title: 'Fast turnover',
        finding: 'got over your hands in about {measured}',
        cue: 'Keep sitting up fast.',
      },
    },
    {
      id: 'lowHips',
      label: 'Hip drive',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(-22, createMetric('min', TRUNK_LEAN, ['start', 'dip']), {
          tolerance: 8,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Get your hips higher',
        finding: 'pulled with your trunk about {margin} too upright',
        cue: 'Lean back and drive your hips up to your hands before you pull.',
      },
      met: { finding: 'leaned back and brought your hips up' },
    },
  ],
});
