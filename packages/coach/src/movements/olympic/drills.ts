import { AROUND_TURN, createSquatDepthStandard } from '../../checks';
import { defineMovement } from '../../movement';
import { JERK } from '../press/push-press';
import { HANG_CLEAN, MUSCLE_CLEAN } from './clean';
import { HANG_LIFT_PHASES, MUSCLE_LIFT_POSITIONS, omitCatchPhases } from './lift-parts';
import { HANG_SNATCH, MUSCLE_SNATCH } from './snatch';

/** The bar starts on the back, and the athlete drops under it into an overhead squat. */
export const SNATCH_BALANCE = defineMovement({
  ...JERK,
  testedOnRealFootage: false,
  // A wide grip locks out lower than a jerk grip.
  maxProgress: 0.6,
  standards: [...JERK.standards, createSquatDepthStandard(AROUND_TURN)],
  faults: JERK.faults.filter(({ id }) => id !== 'barDrifts'),
});

const FROM_HANG_WITHOUT_CATCH = {
  testedOnRealFootage: false,
  positions: MUSCLE_LIFT_POSITIONS,
  phases: omitCatchPhases(HANG_LIFT_PHASES),
};

export const HANG_MUSCLE_SNATCH = defineMovement({
  ...HANG_SNATCH,
  ...FROM_HANG_WITHOUT_CATCH,
  standards: MUSCLE_SNATCH.standards,
  faults: MUSCLE_SNATCH.faults.filter(({ id }) => id !== 'hipsRiseFirst'),
});

export const HANG_MUSCLE_CLEAN = defineMovement({
  ...HANG_CLEAN,
  ...FROM_HANG_WITHOUT_CATCH,
  standards: MUSCLE_CLEAN.standards,
});
