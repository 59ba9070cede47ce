import { HINGE_CASES } from './cases/hinges';
import { LEG_CASES } from './cases/legs';
import { SQUAT_CASES } from './cases/squats';
import { describeMovement } from './run-cases';

for (const cases of [...HINGE_CASES, ...LEG_CASES, ...SQUAT_CASES]) describeMovement(cases);
