import {
  AT_TURN,
  SIDE_VIEW,
  createMetric,
  createRangeToStandard,
  getCheck,
  requireAtLeast,
} from '../../checks';
import { ARM_REACH, TRUNK_TILT, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { HANDSTAND_PUSH_UP } from './handstand-push-up';

const DEPTH: Standard = {
  ...getCheck(HANDSTAND_PUSH_UP.standards, 'fullDepthRequired'),
  requirement: 'Head lowered close to the floor',
  criteria: [requireAtLeast(-68, createMetric('max', WRIST_OVER_SHOULDER, AT_TURN), { tolerance: 8 })],
};

/** The arms start slanted and pass through vertical, so their length finds the reps better than their height. */
export const PIKE_PUSH_UP = defineMovement({
  ...HANDSTAND_PUSH_UP,
  testedOnRealFootage: false,
  signal: [{ measure: ARM_REACH, start: 98, target: 66 }],
  posture: [{ measure: TRUNK_TILT, min: 100 }],
  range: createRangeToStandard(DEPTH, -120),
  standards: [DEPTH, getCheck(HANDSTAND_PUSH_UP.standards, 'lockoutRequired')],
  faults: [
    {
      id: 'lowHips',
      label: 'Hip height',
      category: 'posture',
      severity: 3,
      criteria: [
        requireAtLeast(125, createMetric('median', TRUNK_TILT, AT_TURN), { tolerance: 8, views: SIDE_VIEW }),
      ],
      missed: {
        title: 'Keep your hips high',
        finding: 'let your trunk flatten about {margin} too far',
        cue: 'Walk your feet in and keep your hips above your shoulders.',
      },
      met: { title: 'High hips', finding: 'kept your hips high', cue: 'Keep pressing up and back.' },
    },
    ...HANDSTAND_PUSH_UP.faults.filter(({ id }) => id !== 'bodyArches'),
  ],
});
