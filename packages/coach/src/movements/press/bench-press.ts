import {
  AFTER_REP,
  AROUND_TURN,
  AT_TURN,
  PAUSE_STANDARD,
  SIDE_VIEW,
  TO_TURN,
  WAY_BACK,
  createArmLockoutStandard,
  createEccentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createUnevenArmsFault,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  FOREARM_ELEVATION,
  TRUNK_TILT,
  UPPER_ARM_ELEVATION,
  WRIST_OVER_ELBOW,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const DEPTH: Standard = {
  id: 'fullDepthRequired',
  label: 'Depth',
  requirement: 'Weight lowered to the chest',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtMost(50, createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN), {
      tolerance: 10,
      allowanceFromBest: 18,
    }),
  ],
  missed: {
    title: 'Reach full depth',
    finding: 'turned around about {margin} of an arm’s length too high',
    cue: 'Bring the weight all the way down to your chest.',
  },
  met: { title: 'Full depth', finding: 'came down to chest level', cue: 'Keep lowering to the same spot.' },
};

export const BENCH_PRESS = defineMovement({
  pattern: 'press',
  bestView: 'oblique',
  testedOnRealFootage: true,
  canBeUnilateral: true,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 95, target: 35 },
    { measure: UPPER_ARM_ELEVATION, start: 155, target: 75 },
  ],
  posture: [
    { measure: TRUNK_TILT, min: 25 },
    { measure: WRIST_OVER_ELBOW, min: 0 },
  ],
  // Unracking and re-gripping move the elbows while the weight stays level.
  partialRequirements: [{ metric: createMetric('fall', WRIST_OVER_SHOULDER, TO_TURN), min: 14 }],
  // A bar that sinks at the sticking point has not started another rep.
  resetFraction: 0.5,
  unreturnedCycle: 'attempt',
  range: createRangeToStandard(DEPTH, 110),
  phases: createEccentricFirstPhases('lowering', 'press'),
  standards: [
    DEPTH,
    createArmLockoutStandard(AFTER_REP, 'Press until your elbows are straight before the next rep.'),
    PAUSE_STANDARD,
  ],
  faults: [
    createFastLoweringFault(TO_TURN, 'Pull the weight down to your chest; don’t let it drop or bounce.'),
    {
      id: 'forearmsTilt',
      label: 'Vertical forearms',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(150, createMetric('median', FOREARM_ELEVATION, AT_TURN), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Stack your wrists over your elbows',
        finding: 'had your forearms tilted about {margin} too far at the bottom',
        cue: 'Keep your elbows directly under the weight.',
      },
      met: {
        title: 'Vertical forearms',
        finding: 'kept your wrists over your elbows at the bottom',
        cue: 'Keep your elbows under the weight.',
      },
    },
    createUnevenArmsFault(WAY_BACK, 'Press both hands up at the same speed.'),
    {
      id: 'weightSinks',
      label: 'One smooth press',
      category: 'control',
      severity: 2,
      criteria: [requireAtMost(10, createMetric('fall', WRIST_OVER_SHOULDER, WAY_BACK), { tolerance: 4 })],
      missed: {
        title: 'Press in one motion',
        finding: 'let the weight sink by {measured} of an arm’s length on the way up',
        cue: 'Drive your feet into the floor and keep pushing through the sticking point.',
      },
      met: { finding: 'pressed up in one motion' },
    },
  ],
});
