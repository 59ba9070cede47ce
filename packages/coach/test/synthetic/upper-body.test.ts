import { ARM_CASES } from './cases/arms';
import { CHEST_PRESS_CASES } from './cases/chest-presses';
import { OVERHEAD_PRESS_CASES } from './cases/overhead-presses';
import { PULL_CASES } from './cases/pulls';
import { SHOULDER_CASES } from './cases/shoulders';
import { describeMovement } from './run-cases';

for (const cases of [
  ...ARM_CASES,
  ...SHOULDER_CASES,
  ...CHEST_PRESS_CASES,
  ...OVERHEAD_PRESS_CASES,
  ...PULL_CASES,
])
  describeMovement(cases);
