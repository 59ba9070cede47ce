import {
  AT_TURN,
  createLoadForwardFault,
  createMetric,
  createOverheadLockoutStandard,
  createStandUpStandard,
} from '../../checks';
import { DEEPER_THIGH_DEPTH, SQUAT_DEPTH, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type Window } from '../../movement';
import { CLEAN } from './clean';
import { CATCH_DEPTH, FLOOR_LIFT_PHASES, PULL_POSITIONS, createCatchPositions } from './lift-parts';

const OVERHEAD: Window = ['overhead', 'release'];
const BAR_HEIGHT = createMetric('max', WRIST_OVER_SHOULDER, AT_TURN);

export const CLEAN_AND_JERK = defineMovement({
  ...CLEAN,
  testedOnRealFootage: true,
  positions: [
    ...PULL_POSITIONS,
    { position: 'overhead', metric: BAR_HEIGHT, pick: 'first', match: 22 },
    { position: 'release', metric: BAR_HEIGHT, pick: 'last', match: 22 },
    {
      position: 'dip',
      metric: createMetric('min', WRIST_OVER_SHOULDER, ['arrival', 'overhead']),
      pick: 'last',
      match: { max: 30 },
    },
    ...createCatchPositions('dip'),
    { position: 'finish', metric: createMetric('min', DEEPER_THIGH_DEPTH, OVERHEAD), pick: 'last', match: 3 },
  ],
  completion: [
    { metric: BAR_HEIGHT, min: 50 },
    { metric: createMetric('min', SQUAT_DEPTH, OVERHEAD), max: 60 },
  ],
  range: { metric: BAR_HEIGHT, start: -100, target: 80 },
  phases: [
    ...FLOOR_LIFT_PHASES,
    { name: 'rack', window: ['stand', 'dip'], action: 'isometric' },
    { name: 'jerk', window: ['dip', 'overhead'], action: 'concentric' },
    { name: 'jerk recovery', window: ['overhead', 'finish'], action: 'isometric' },
  ],
  standards: [
    createOverheadLockoutStandard(OVERHEAD, 'Drive the weight up and punch to locked elbows.'),
    createStandUpStandard(OVERHEAD),
    CATCH_DEPTH,
  ],
  faults: [...CLEAN.faults, createLoadForwardFault(OVERHEAD)],
});
