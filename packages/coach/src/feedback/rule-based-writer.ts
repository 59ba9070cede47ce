import type { Feedback } from '@formcoach/contract';
import { describeMisses, describePasses } from './check-items';
import type { CueInput, CueWriter } from './cue-writer';
import { describeLowScores } from './low-score-items';
import { rankItems } from './report-items';
import { describeEvenTempo, describeUnevenTempo } from './tempo-items';
import {
  describeHoldTime,
  describeOverruledReps,
  describeUnfinishedReps,
  describeValidReps,
} from './verdict-items';

function writeFeedback({ movement, reps }: CueInput): Feedback {
  const checks = [...movement.standards, ...movement.faults];
  const errors = [
    ...checks.flatMap((check) => describeMisses(check, reps)),
    ...describeUnfinishedReps(reps),
    ...describeOverruledReps(reps),
    ...describeUnevenTempo(reps, movement),
  ];
  const improvements = [...errors, ...describeLowScores(reps, checks, errors)];
  const strengths = [
    ...checks.flatMap((check) => describePasses(check, reps)),
    ...(movement.kind === 'hold' ? describeHoldTime(reps) : describeEvenTempo(reps, movement)),
  ].filter((strength) => !improvements.some(({ checkId }) => checkId === strength.checkId));
  return {
    strengths: rankItems(strengths.length > 0 ? strengths : describeValidReps(reps)),
    improvements: rankItems(improvements),
  };
}

export const RULE_BASED_CUE_WRITER: CueWriter = { writeFeedback };
