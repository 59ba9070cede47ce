import {
  AFTER_REP,
  AROUND_TURN,
  PAUSE_STANDARD,
  createMetric,
  createRangeToStandard,
  createStandTallStandard,
  requireAtLeast,
} from '../../checks';
import { KNEE_BEND, SQUAT_DEPTH } from '../../measures';
import { defineMovement, type Standard } from '../../movement';
import { SQUAT } from './squat';

const DEPTH: Standard = {
  id: 'targetDepthRequired',
  label: 'Depth',
  requirement: 'Down to the variation’s own depth; below parallel is not needed',
  category: 'range',
  severity: 5,
  criteria: [requireAtLeast(55, createMetric('max', SQUAT_DEPTH, AROUND_TURN), { tolerance: 10 })],
  missed: {
    title: 'Reach your target depth',
    finding: 'stopped about {margin} above the depth for this variation',
    cue: 'Sit back to the same target on every rep.',
  },
  met: {
    title: 'Target depth reached',
    finding: 'sat down to about {measured} of thigh angle',
    cue: 'Keep hitting that same depth.',
  },
};

/** Box, pin, half and quarter squats. */
export const PARTIAL_SQUAT = defineMovement({
  ...SQUAT,
  testedOnRealFootage: false,
  signal: [{ measure: KNEE_BEND, start: 10, target: 85 }],
  unreturnedCycle: 'none',
  range: createRangeToStandard(DEPTH, 0),
  standards: [DEPTH, createStandTallStandard(AFTER_REP), PAUSE_STANDARD],
  faults: SQUAT.faults.filter(({ id }) => id !== 'loadForward' && id !== 'softArms'),
});
