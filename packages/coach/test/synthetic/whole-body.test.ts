import { CONDITIONING_CASES } from './cases/conditioning';
import { FULL_BODY_CASES } from './cases/full-body';
import { JUMP_CASES } from './cases/jumps';
import { OLYMPIC_LIFT_CASES } from './cases/olympic-lifts';
import { describeMovement } from './run-cases';

for (const cases of [...CONDITIONING_CASES, ...FULL_BODY_CASES, ...JUMP_CASES, ...OLYMPIC_LIFT_CASES])
  describeMovement(cases);
