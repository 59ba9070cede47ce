import { AROUND_TURN, createSquatDepthStandard } from '../../checks';
import { defineMovement } from '../../movement';
import { JERK } from '../press/push-press';
import { HANG_CLEAN, MUSCLE_CLEAN } from './clean';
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

export const HANG_MUSCLE_SNATCH = defineMovement({
  ...HANG_SNATCH,
  testedOnRealFootage: false,
  standards: MUSCLE_SNATCH.standards,
});

export const HANG_MUSCLE_CLEAN = defineMovement({
  ...HANG_CLEAN,
  testedOnRealFootage: false,
  standards: MUSCLE_CLEAN.standards,
});
