import { AROUND_TURN, createLowElbowsFault, createMetric, createStandUpStandard } from '../../checks';
import { WRIST_OVER_HIP, WRIST_OVER_SHOULDER } from '../../measures';
import { defineMovement, type MetricRule } from '../../movement';
import {
  CATCH_DEPTH,
  FLOOR_LIFT_PHASES,
  HANG_LIFT_PHASES,
  HIPS_RISE_IN_FIRST_PULL,
  MUSCLE_LIFT_POSITIONS,
  NO_REBEND,
  PULL_POSITIONS,
  SECOND_PULL_FAULTS,
  STANDS_UP,
  STARTS_BELOW_KNEE,
  STARTS_WITH_HIP_DRIVE,
  createCatchPositions,
  omitCatchPhases,
} from './lift-parts';

const FINISH = createStandUpStandard(['turn', 'inbound']);
const SLOW_ELBOWS = createLowElbowsFault(
  ['turn', 'stand'],
  'Whip your elbows around and up as you meet the weight.',
);
const REACHES_CHEST: MetricRule = { metric: createMetric('max', WRIST_OVER_HIP, AROUND_TURN), min: 45 };

export const CLEAN = defineMovement({
  pattern: 'olympic',
  bestView: 'oblique',
  sampleRateHz: 10,
  canBeUnilateral: true,
  signal: [{ measure: WRIST_OVER_SHOULDER, start: -92, target: -22 }],
  maxProgress: 1,
  resetFraction: 0.35,
  maxRestMs: 2500,
  positions: [...PULL_POSITIONS, ...createCatchPositions('departure')],
  requirements: [STARTS_BELOW_KNEE, REACHES_CHEST],
  completion: [STANDS_UP],
  unreturnedCycle: 'rep',
  range: { metric: createMetric('max', WRIST_OVER_SHOULDER, ['outbound', 'stand']), start: -100, target: -5 },
  phases: FLOOR_LIFT_PHASES,
  standards: [FINISH, CATCH_DEPTH],
  faults: [HIPS_RISE_IN_FIRST_PULL, ...SECOND_PULL_FAULTS, SLOW_ELBOWS],
});

export const HANG_CLEAN = defineMovement({
  ...CLEAN,
  testedOnRealFootage: true,
  requirements: [STARTS_WITH_HIP_DRIVE, REACHES_CHEST],
  maxRestMs: 1200,
  phases: HANG_LIFT_PHASES,
  faults: [...SECOND_PULL_FAULTS, SLOW_ELBOWS],
});

export const MUSCLE_CLEAN = defineMovement({
  ...CLEAN,
  positions: MUSCLE_LIFT_POSITIONS,
  phases: omitCatchPhases(FLOOR_LIFT_PHASES),
  standards: [NO_REBEND],
});
