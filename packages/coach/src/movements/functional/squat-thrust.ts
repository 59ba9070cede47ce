import {
  AROUND_TURN,
  AT_TURN,
  SIDE_VIEW,
  createHipSagFault,
  createMetric,
  getCheck,
  requireAtLeast,
  requireAtMost,
} from '../../checks';
import { BODY_ANGLE, HIP_SAG, SHOULDER_OVER_FLOOR } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { BURPEE } from './burpee';

const PLANK_POSITION: Standard = {
  id: 'plankRequired',
  label: 'Plank position',
  requirement: 'Feet kicked back to a plank',
  category: 'range',
  severity: 5,
  criteria: [
    requireAtLeast(142, createMetric('max', BODY_ANGLE, AT_TURN), { tolerance: 12, views: SIDE_VIEW }),
  ],
  missed: {
    title: 'Kick all the way back',
    finding: 'kept your hips folded to about {measured}',
    cue: 'Shoot your feet back until your body is one straight line.',
  },
  met: { title: 'Full plank', finding: 'kicked back to a straight body', cue: 'Keep hitting that plank.' },
};

/** A burpee that turns around in the plank. */
export const SQUAT_THRUST = defineMovement({
  ...BURPEE,
  testedOnRealFootage: false,
  range: { metric: createMetric('min', SHOULDER_OVER_FLOOR, AROUND_TURN), start: 250, target: 120 },
  standards: [PLANK_POSITION, getCheck(BURPEE.standards, 'lockoutRequired')],
  faults: [
    {
      ...createHipSagFault('max', 'Brace as your feet land, so that your hips stay up.'),
      criteria: [
        requireAtMost(16, createMetric('max', HIP_SAG, AT_TURN), { tolerance: 5, views: SIDE_VIEW }),
      ],
    },
    getCheck(BURPEE.faults, 'restsOnFloor'),
  ],
});
