import {
  AROUND_TURN,
  AT_START,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
  WAY_OUT,
  createBarDriftFault,
  createConcentricFirstPhases,
  createHipExtensionStandard,
  createHipsRiseFirstFault,
  createLeanBackFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  ELBOW_ANGLE,
  KNEE_ANGLE,
  LOWER_WRIST_OVER_SHOULDER,
  SHOULDER_OVER_KNEE,
  THIGH_ELEVATION,
  TRUNK_TILT,
  WRIST_OVER_ANKLE,
  WRIST_OVER_KNEE,
} from '../../measures';
import { defineMovement } from '../../movement';

const LOCKOUT = createHipExtensionStandard(AROUND_TURN);

export const DEADLIFT = defineMovement({
  pattern: 'hinge',
  testedOnRealFootage: true,
  signal: [
    { measure: WRIST_OVER_KNEE, start: -40, target: 60 },
    { measure: SHOULDER_OVER_KNEE, start: 65, target: 165 },
    { measure: TRUNK_TILT, start: 75, target: 5 },
  ],
  resetFraction: 0.5,
  // Hips that rise first lower the signal, which puts `start` after them. `bottom` is the lift-off itself,
  // and `dip` the set-up before it, with the hips at their lowest.
  positions: [
    {
      position: 'bottom',
      metric: createMetric('min', WRIST_OVER_ANKLE, ['restStart', 'start']),
      pick: 'last',
      match: 6,
    },
    {
      position: 'dip',
      metric: createMetric('max', THIGH_ELEVATION, ['restStart', 'bottom']),
      pick: 'last',
      match: 4,
    },
  ],
  posture: [{ measure: LOWER_WRIST_OVER_SHOULDER, max: -30 }],
  // Setting the hips moves the trunk while the hands stay on a bar that does not.
  requirements: [{ metric: createMetric('rise', WRIST_OVER_ANKLE, ['start', 'departure']), min: 20 }],
  // A bar that stalls at the knees is a failed lift, however far a rounded back opens the hip angle.
  completion: [{ metric: createMetric('max', WRIST_OVER_KNEE, AROUND_TURN), min: 15 }],
  unreturnedCycle: 'rep_if_similar',
  range: createRangeToStandard(LOCKOUT, 60),
  phases: createConcentricFirstPhases('pull', 'lowering'),
  standards: [
    LOCKOUT,
    {
      id: 'straightKneesRequired',
      label: 'Knee lockout',
      requirement: 'Knees straight at the top',
      category: 'range',
      severity: 3,
      criteria: [requireAtLeast(155, createMetric('max', KNEE_ANGLE, AROUND_TURN), { tolerance: 10 })],
      missed: {
        title: 'Lock your knees',
        finding: 'finished with your knees about {margin} short of straight',
        cue: 'Tighten your quads at the top until your knees are straight.',
      },
      met: { finding: 'finished with straight knees' },
    },
  ],
  faults: [
    createHipsRiseFirstFault(
      ['dip', 'outbound'],
      'Push the floor away, and let your chest and hips rise together.',
    ),
    {
      id: 'hipsTooHigh',
      label: 'Start position',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(82, createMetric('median', TRUNK_TILT, AT_START), { tolerance: 6, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Start with your chest higher',
        finding: 'started with your trunk {measured} from upright, your shoulders no higher than your hips',
        cue: 'Bend your knees and lift your chest before the weight leaves the floor.',
      },
      met: { finding: 'started with your shoulders above your hips' },
    },
    createLeanBackFault(20, AROUND_TURN, 'Finish tall with your glutes; don’t lean back past upright.'),
    {
      id: 'armsBend',
      label: 'Long arms',
      category: 'control',
      severity: 2,
      criteria: [requireAtLeast(150, createMetric('median', ELBOW_ANGLE, WAY_OUT), { tolerance: 10 })],
      missed: {
        title: 'Keep your arms long',
        finding: 'pulled with your elbows bent to about {measured}',
        cue: 'Let your arms hang like ropes and lift with your legs and hips.',
      },
      met: {
        title: 'Long arms',
        finding: 'kept your arms straight through the pull',
        cue: 'Keep your arms relaxed and long.',
      },
    },
    {
      id: 'hitching',
      label: 'One smooth pull',
      category: 'control',
      severity: 3,
      criteria: [
        requireAtMost(18, createMetric('fall', KNEE_ANGLE, ['outbound', 'arrival']), {
          tolerance: 6,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Pull in one motion',
        finding: 're-bent your knees by about {measured} on the way up',
        cue: 'Keep your knees back and drive your hips through.',
      },
      met: { finding: 'pulled in one motion, with no hitch' },
    },
    createBarDriftFault(25, WAY_OUT, 'Pull the bar in with your lats and drag it up your legs.'),
  ],
});
