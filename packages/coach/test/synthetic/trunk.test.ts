import { HOLD_CASES } from './cases/holds';
import { TRUNK_CASES } from './cases/trunk';
import { describeMovement } from './run-cases';

for (const cases of [...HOLD_CASES, ...TRUNK_CASES]) describeMovement(cases);
