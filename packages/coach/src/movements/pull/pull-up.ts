import {
  AROUND_TURN,
  BEFORE_REP,
  ELBOWS_BEND,
  FROM_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  SIDE_VIEW,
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
  HIP_ANGLE,
  SHOULDER_LEVEL,
  THIGH_ELEVATION,
  UPPER_ARM_ELEVATION,
  WRIST_AHEAD_OF_HIP,
  WRIST_OVER_ELBOW,
  WRIST_OVER_SHOULDER,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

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
    finding: 'pulled the shoulders up to the hands',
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
    finding: 'pulled the shoulders above the hands',
    cue: 'Keep pulling your elbows behind you.',
  },
};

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
        finding: 'swung through about {measured} at the hips',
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
      criteria: [
        requireAtMost(55, createMetric('spread', WRIST_AHEAD_OF_HIP, WHOLE_REP), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Stop the swing',
        finding: 'swung the hips through {measured} of your torso’s length',
        cue: 'Brace your abs and hold your feet slightly in front.',
      },
    },
    {
      id: 'kneesKick',
      label: 'Quiet legs',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtMost(50, createMetric('rise', THIGH_ELEVATION, TO_TURN), {
          tolerance: 10,
          views: SIDE_OR_OBLIQUE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your legs quiet',
        finding: 'kicked the knees up by about {measured}',
        cue: 'Keep your legs long and let your back do the work.',
      },
    },
    createUnevenArmsFault(AROUND_TURN, 'Pull both elbows down together.'),
    createFastLoweringFault(FROM_TURN, 'Lower yourself under control instead of dropping.'),
  ],
});
