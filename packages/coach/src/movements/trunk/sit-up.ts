import {
  AROUND_TURN,
  BEFORE_REP,
  FROM_TURN,
  SIDE_VIEW,
  TO_TURN,
  createConcentricFirstPhases,
  createFastLoweringFault,
  createMetric,
  createRangeToStandard,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { EAR_OVER_HIP, HIP_OVER_ANKLE, THIGH_ELEVATION, TRUNK_TILT } from '../../measures';
import { defineMovement, type Standard, type PostureRule } from '../../movement';

const HEIGHT: Standard = {
  id: 'uprightRequired',
  label: 'Height',
  requirement: 'Trunk up to sitting',
  category: 'range',
  severity: 5,
  criteria: [requireAtMost(32, createMetric('min', TRUNK_TILT, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Sit all the way up',
    finding: 'stopped about {measured} from upright',
    cue: 'Come up until your shoulders are over your hips.',
  },
  met: { title: 'Full height', finding: 'came all the way up to sitting', cue: 'Keep finishing tall.' },
};
const ON_THE_FLOOR: PostureRule = { measure: THIGH_ELEVATION, min: 55 };

export const SIT_UP = defineMovement({
  pattern: 'other',
  testedOnRealFootage: true,
  signal: [{ measure: TRUNK_TILT, start: 88, target: 25 }],
  maxProgress: 1.05,
  posture: [ON_THE_FLOOR],
  unreturnedCycle: 'rep',
  range: createRangeToStandard(HEIGHT, 95),
  phases: createConcentricFirstPhases('rise', 'lowering'),
  standards: [
    HEIGHT,
    {
      id: 'shouldersDownRequired',
      label: 'Start position',
      requirement: 'Each rep starts with the shoulders down',
      category: 'range',
      severity: 4,
      criteria: [requireAtLeast(72, createMetric('max', TRUNK_TILT, BEFORE_REP), { tolerance: 8 })],
      missed: {
        title: 'Go all the way down',
        finding: 'started with your trunk about {margin} too high',
        cue: 'Lie back until your shoulder blades touch.',
      },
      met: {
        title: 'Full range',
        finding: 'started with your shoulders down',
        cue: 'Keep lying all the way back.',
      },
    },
  ],
  faults: [
    {
      id: 'legsSwing',
      label: 'Quiet legs',
      category: 'control',
      severity: 2,
      criteria: [
        requireAtMost(35, createMetric('spread', HIP_OVER_ANKLE, TO_TURN), {
          tolerance: 10,
          views: SIDE_VIEW,
        }),
      ],
      missed: {
        title: 'Keep your feet down',
        finding: 'moved your feet by {measured} of your torso’s length',
        cue: 'Press your feet down and curl up with your abs.',
      },
      met: { title: 'Quiet legs', finding: 'kept your feet still', cue: 'Keep your legs out of it.' },
    },
    createFastLoweringFault(FROM_TURN, 'Roll down instead of dropping back.'),
  ],
});

export const CRUNCH = defineMovement({
  pattern: 'other',
  testedOnRealFootage: true,
  signal: [{ measure: EAR_OVER_HIP, start: 0, target: 45, baselineRadiusMs: 4000 }],
  posture: [ON_THE_FLOOR],
  range: { metric: createMetric('fall', TRUNK_TILT, ['restStart', 'inbound']), start: 0, target: 12 },
  phases: SIT_UP.phases,
  faults: SIT_UP.faults,
});
