import {
  AROUND_TURN,
  SIDE_OR_OBLIQUE_VIEW,
  createMetric,
  createRangeToStandard,
  getCheck,
  requireAtLeast,
} from '../../checks';
import { HIP_OVER_SHOULDER, MORE_OPEN_HIP_ANGLE } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { BRIDGE } from './bridge';

const LOCKOUT: Standard = {
  ...getCheck(BRIDGE.standards, 'lockoutRequired'),
  requirement: 'Shoulder, hip and working knee in one line at the top',
  criteria: [
    requireAtLeast(160, createMetric('max', MORE_OPEN_HIP_ANGLE, AROUND_TURN), {
      tolerance: 9,
      views: SIDE_OR_OBLIQUE_VIEW,
    }),
  ],
  missed: {
    title: 'Lift your hips higher',
    finding: 'stopped about {margin} short of an open hip',
    cue: 'Drive through your heel until your hip is in line with your knee and shoulder.',
  },
};

/** The free leg may point anywhere, so the trunk finds the reps and the more open hip is judged. */
export const SINGLE_LEG_BRIDGE = defineMovement({
  ...BRIDGE,
  testedOnRealFootage: false,
  signal: [
    { measure: HIP_OVER_SHOULDER, start: 0, target: 45, baselineRadiusMs: 3000 },
    { measure: MORE_OPEN_HIP_ANGLE, start: 125, target: 175 },
  ],
  range: createRangeToStandard(LOCKOUT, 105),
  standards: [LOCKOUT],
});
