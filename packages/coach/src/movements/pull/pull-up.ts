import {
  AROUND_TURN,
  BEFORE_REP,
  ELBOWS_BEND,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  TO_TURN,
  WHOLE_REP,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  createStraightArmsStandard,
  createUnevenArmsFault,
  requireAtMost,
} from '../../checks';
import {
  ELAPSED_TIME,
  HIP_ANGLE,
  NOSE_OVER_EAR,
  SHOULDER_LEVEL,
  THIGH_ELEVATION,
  UPPER_ARM_ELEVATION,
  WRIST_AHEAD_OF_HIP,
  WRIST_OVER_ELBOW,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard, type MetricRule } from '../../movement';

const HEIGHT: Standard = {
  id: 'chinOverBarRequired',
  label: 'Height',
  requirement: 'Chin above the bar',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(12, createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 15 })],
  missed: {
    title: 'Pull higher',
    finding: 'stopped about {margin} of an arm’s length short of chin over the bar',
    cue: 'Drive your elbows down until your chin clears the bar.',
  },
  met: {
    title: 'Full height',
    finding: 'pulled your shoulders up level with your hands',
    cue: 'Keep pulling to that same height.',
  },
};

const CHEST_TO_BAR: Standard = {
  ...HEIGHT,
  id: 'chestToBarRequired',
  label: 'Chest to bar',
  requirement: 'Chest up to the bar',
  isOptional: true,
  criteria: [requireAtMost(0, createMetric('min', WRIST_OVER_SHOULDER, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Get your chest to the bar',
    finding: 'stopped about {margin} of an arm’s length short of chest to bar',
    cue: 'Lean back and pull your elbows behind you until your chest touches.',
  },
  met: {
    title: 'Chest to bar',
    finding: 'pulled your shoulders above your hands',
    cue: 'Keep pulling your elbows behind you.',
  },
};

/** A kip needs a fast way down. */
const NOT_KIPPING: MetricRule = { metric: createMetric('spread', HIP_ANGLE, WHOLE_REP), max: 50 };

export const PULL_UP = defineMovement({
  pattern: 'pull',
  bestView: 'oblique',
  testedOnRealFootage: true,
  sampleRateHz: 7.5,
  signal: [
    { measure: WRIST_OVER_SHOULDER, start: 92, target: 5 },
    { measure: UPPER_ARM_ELEVATION, start: 155, target: 45 },
  ],
  posture: [
    { measure: WRIST_OVER_ELBOW, min: -10 },
    { measure: WRIST_OVER_SHOULDER, min: -55 },
  ],
  requirements: [{ metric: createMetric('rise', SHOULDER_LEVEL, TO_TURN), min: 14 }],
  unreturnedCycle: 'rep',
  partialRequirements: [ELBOWS_BEND],
  range: createRangeToStandard(HEIGHT, 100),
  phases: createConcentricFirstPhases('pull', 'lowering'),
  standards: [
    HEIGHT,
    CHEST_TO_BAR,
    createStraightArmsStandard(BEFORE_REP, 'Lower to a full hang before you pull again.'),
    {
      id: 'noKipRequired',
      label: 'No kip',
      requirement: 'No kip or kick',
      category: 'control',
      severity: 4,
      isOptional: true,
      criteria: [
        requireAtMost(45, createMetric('spread', HIP_ANGLE, TO_TURN), {
          tolerance: 12,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Pull without kipping',
        finding: 'swung through about {measured} at your hips',
        cue: 'Squeeze your legs together and keep them still.',
      },
      met: { title: 'Strict reps', finding: 'went up without a kip', cue: 'Keep your body tight and quiet.' },
    },
  ],
  faults: [
    {
      id: 'bodySwings',
      label: 'Swing',
      category: 'control',
      severity: 2,
      isOptional: true,
      criteria: [
        requireAtMost(55, createMetric('spread', WRIST_AHEAD_OF_HIP, WHOLE_REP), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Stop the swing',
        finding: 'swung your hips through {measured} of your torso’s length',
        cue: 'Brace your abs and hold your feet slightly in front.',
      },
      met: { finding: 'hung still under the bar' },
    },
    {
      id: 'kneesKick',
      label: 'Quiet legs',
      category: 'posture',
      severity: 2,
      isOptional: true,
      criteria: [
        requireAtMost(50, createMetric('rise', THIGH_ELEVATION, TO_TURN), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs quiet',
        finding: 'kicked your knees up by about {measured}',
        cue: 'Keep your legs long and let your back do the work.',
      },
      met: { finding: 'kept your legs quiet' },
    },
    createUnevenArmsFault(AROUND_TURN, 'Pull both elbows down together.'),
    {
      id: 'neckCranes',
      label: 'Head position',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(10, createMetric('change', NOSE_OVER_EAR, TO_TURN), {
          tolerance: 3,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Don’t reach with your chin',
        finding: 'tipped your head back to reach the bar',
        cue: 'Look straight ahead and bring your chest up to the bar.',
      },
      met: { finding: 'reached the top without craning your neck' },
    },
    {
      id: 'pullStalls',
      label: 'One smooth pull',
      category: 'tempo',
      severity: 1,
      criteria: [
        requireAtMost(1.5, createMetric('change', ELAPSED_TIME, ['outbound', 'arrival']), { tolerance: 0.3 }),
      ],
      missed: {
        title: 'Pull through the middle',
        finding: 'needed about {measured} for the top half of the pull',
        cue: 'Start fast, and keep driving your elbows down past halfway.',
      },
      met: {
        title: 'One smooth pull',
        finding: 'went through the top half of the pull in about {measured}',
        cue: 'Keep driving through the middle.',
      },
    },
    {
      ...createFastLoweringFault(FROM_TURN, 'Lower yourself under control instead of dropping.'),
      precondition: NOT_KIPPING,
    },
  ],
});
