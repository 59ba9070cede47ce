import {
  AROUND_TURN,
  AT_TURN,
  SIDE_VIEW,
  createBentArmsFault,
  createConcentricFirstPhases,
  createEccentricFirstPhases,
  createHipSagFault,
  createMetric,
  createRangeToStandard,
  getCheck,
  replaceCue,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { HIP_OVER_FLOOR, HIP_SAG, TRUNK_TILT, WRIST_OVER_ANKLE } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { SQUAT_THRUST } from './squat-thrust';

const HEIGHT: Standard = {
  id: 'handstandRequired',
  label: 'Height',
  requirement: 'Walked up close to a handstand',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(152, createMetric('max', TRUNK_TILT, AROUND_TURN), { tolerance: 8 })],
  missed: {
    title: 'Walk closer to the wall',
    finding: 'stopped with your trunk about {margin} too flat',
    cue: 'Take another step with each hand, until your chest is near the wall.',
  },
  met: { title: 'Full height', finding: 'walked up to a handstand', cue: 'Keep pushing tall at the top.' },
};

export const WALL_WALK = defineMovement({
  pattern: 'press',
  signal: [
    { measure: TRUNK_TILT, start: 85, target: 165 },
    { measure: WRIST_OVER_ANKLE, start: 0, target: -340 },
  ],
  resetFraction: 0.4,
  range: createRangeToStandard(HEIGHT, 75),
  phases: createConcentricFirstPhases('climb', 'descent'),
  standards: [HEIGHT],
  faults: [
    createBentArmsFault(140, AROUND_TURN, 'Lock your elbows and take small steps with your hands.'),
    {
      ...createHipSagFault('median', 'Pull your ribs in and squeeze your glutes as you climb.'),
      criteria: [
        requireAtMost(20, createMetric('median', HIP_SAG, ['outbound', 'arrival']), {
          tolerance: 6,
          views: SIDE_VIEW,
        }),
      ],
    },
  ],
});

const PLANK_POSITION: Standard = {
  ...getCheck(SQUAT_THRUST.standards, 'plankRequired'),
  requirement: 'Hands walked out to a plank',
  missed: {
    title: 'Walk all the way out',
    finding: 'kept your hips folded to about {measured}',
    cue: 'Walk your hands out until your body is one straight line.',
  },
  met: { title: 'Full plank', finding: 'walked out to a straight body', cue: 'Keep hitting that plank.' },
};

export const INCHWORM = defineMovement({
  pattern: 'other',
  signal: [{ measure: HIP_OVER_FLOOR, start: 150, target: 65 }],
  resetFraction: 0.5,
  requirements: [{ metric: createMetric('max', TRUNK_TILT, AT_TURN), min: 50 }],
  range: createRangeToStandard(PLANK_POSITION, 40),
  phases: createEccentricFirstPhases('walk out', 'walk back'),
  standards: [PLANK_POSITION],
  faults: [
    replaceCue(getCheck(SQUAT_THRUST.faults, 'hipsSag'), 'Brace your abs as you reach the plank.'),
    createBentArmsFault(140, AT_TURN, 'Push the floor away with straight arms.'),
  ],
});
