import {
  AROUND_TURN,
  AT_TURN,
  BEFORE_REP,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  UPRIGHT,
  WAY_OUT,
  createBarDriftFault,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createLeanBackFault,
  createLoadForwardFault,
  createMetric,
  createOverheadLockoutStandard,
  createRangeToStandard,
  createUnevenArmsFault,
  requireAtMost,
} from '../../checks';
import {
  KNEE_ANGLE,
  KNEE_BEND,
  THIGH_ELEVATION,
  UPPER_ARM_ELEVATION,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type MetricRule } from '../../movement';

const LOCKOUT = createOverheadLockoutStandard(
  AT_TURN,
  'Press until your elbows lock and your arms are by your ears.',
);

const STANDING: MetricRule = { metric: createMetric('median', THIGH_ELEVATION, AT_TURN), max: 50 };

export const OVERHEAD_PRESS = defineMovement({
  pattern: 'press',
  bestView: 'oblique',
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 15, target: 95 },
    { measure: UPPER_ARM_ELEVATION, start: 45, target: 160 },
  ],
  posture: [UPRIGHT, { measure: WRIST_OVER_SHOULDER, min: -45 }],
  requirements: [{ metric: createMetric('max', WRIST_OVER_SHOULDER, AROUND_TURN), min: 30 }],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(LOCKOUT, 35),
  phases: createConcentricFirstPhases('press', 'lowering'),
  standards: [
    LOCKOUT,
    {
      id: 'noLegDriveRequired',
      label: 'No leg drive',
      requirement: 'No knee dip to start the press',
      category: 'control',
      severity: 4,
      precondition: STANDING,
      criteria: [
        requireAtMost(20, createMetric('rise', KNEE_ANGLE, ['dip', 'arrival']), {
          tolerance: 8,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs out of it',
        finding: 'drove with your legs, about {margin} past the limit',
        cue: 'Lock your knees and squeeze your glutes before you press.',
      },
      met: {
        title: 'No leg drive',
        finding: 'went up with no help from your legs',
        cue: 'Keep your knees locked.',
      },
    },
  ],
  maxRestMs: 400,
  positions: [
    { position: 'dip', metric: createMetric('max', KNEE_BEND, BEFORE_REP), pick: 'last', match: 0 },
  ],
  faults: [
    createLeanBackFault(
      12,
      ['start', 'departure'],
      'Squeeze your glutes and keep your ribs down as you press.',
    ),
    createLoadForwardFault(AT_TURN),
    createUnevenArmsFault(AROUND_TURN, 'Press both hands up at the same speed.'),
    {
      id: 'shortLowering',
      label: 'Start position',
      category: 'range',
      severity: 2,
      criteria: [requireAtMost(100, createMetric('min', UPPER_ARM_ELEVATION, BEFORE_REP), { tolerance: 8 })],
      missed: {
        title: 'Lower further',
        finding: 'started with your elbows about {margin} too high',
        cue: 'Bring the weight down to your shoulders before each press.',
      },
      met: { finding: 'started with your elbows down by your shoulders' },
    },
    createFastLoweringFault(FROM_TURN, 'Bring the weight back to your shoulders under control.'),
    createBarDriftFault(35, WAY_OUT, 'Move your head back and press the bar in a straight line.'),
  ],
});
