import {
  AROUND_TURN,
  BEFORE_REP,
  HANDS_OVERHEAD,
  SIDE_VIEW,
  createBentArmsFault,
  createConcentricFirstPhases,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import {
  HANDS_OVER_HIGHER_FOOT,
  THIGH_ELEVATION,
  TRUNK_TILT,
  WRIST_AHEAD_OF_ANKLE,
  WRIST_OVER_ANKLE,
} from '../../measures';
import { defineMovement, type Standard } from '../../movement';

const HEIGHT: Standard = {
  id: 'feetToBarRequired',
  label: 'Height',
  requirement: 'Feet up to the hands',
  category: 'range',
  severity: 5,
  // The toes reach a foot's length beyond the ankles.
  criteria: [requireAtMost(35, createMetric('min', HANDS_OVER_HIGHER_FOOT, AROUND_TURN), { tolerance: 20 })],
  missed: {
    title: 'Get your toes to your hands',
    finding: 'stopped with your feet low by about {margin} of your torso’s length',
    cue: 'Press down with straight arms, lift your hips and flick your feet up.',
  },
  met: {
    title: 'Full height',
    finding: 'brought your feet up to your hands',
    cue: 'Keep finishing with that flick.',
  },
};

export const TOES_TO_BAR = defineMovement({
  pattern: 'other',
  sampleRateHz: 10,
  signal: [
    { measure: THIGH_ELEVATION, start: 15, target: 150 },
    { measure: WRIST_OVER_ANKLE, start: 340, target: 30 },
  ],
  maxRestMs: 600,
  posture: [HANDS_OVERHEAD],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(HEIGHT, 350),
  phases: createConcentricFirstPhases('raise', 'backswing'),
  standards: [
    HEIGHT,
    {
      id: 'feetBehindRequired',
      label: 'Start position',
      requirement: 'Each rep starts with the feet back under or behind the hands',
      category: 'range',
      severity: 3,
      criteria: [
        requireAtLeast(-10, createMetric('max', WRIST_AHEAD_OF_ANKLE, BEFORE_REP), {
          tolerance: 20,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Send your feet back',
        finding: 'started with your feet {measured} of your torso’s length in front of your hands',
        cue: 'Pull your heels down and behind you between reps.',
      },
      met: {
        title: 'Full swing',
        finding: 'started with your feet back',
        cue: 'Keep opening up at the bottom.',
      },
    },
  ],
  faults: [
    createBentArmsFault(135, AROUND_TURN, 'Press down with straight arms instead of pulling.'),
    {
      id: 'passiveShoulders',
      label: 'Shoulder drive',
      category: 'posture',
      severity: 2,
      criteria: [
        requireAtLeast(35, createMetric('max', TRUNK_TILT, AROUND_TURN), { tolerance: 8, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Drive from your shoulders',
        finding: 'tipped your trunk back only {measured}',
        cue: 'Press down with your lats, so that your hips rise with your feet.',
      },
      met: {
        title: 'Active shoulders',
        finding: 'lifted your hips with your shoulders',
        cue: 'Keep pressing down.',
      },
    },
  ],
});
