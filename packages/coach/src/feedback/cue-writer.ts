import { feedbackSchema, type Feedback, type Rep } from '@formcoach/contract';
import type { Movement } from '../movement';
import { findMisses } from './findings';
import { createImprovement, rankItems } from './report-items';
import { describeUnfinishedReps, describeValidReps } from './verdict-items';

export interface CueInput {
  exercise: string;
  /** The exercise's standards and faults. */
  movement: Movement;
  reps: Rep[];
}

/** Generates a report's strengths and improvements. Its output is validated, hence `unknown`. */
export interface CueWriter {
  writeFeedback(input: CueInput): unknown;
}

const RETRY_COUNT = 2;

function writeFallbackFeedback({ movement, reps }: CueInput): Feedback {
  const improvements = movement.standards.flatMap(
    ({ id, category, severity, label, requirement, missed }) => {
      const misses = findMisses(reps, id);
      const [firstMiss] = misses;
      if (!firstMiss) return [];
      const content = {
        checkId: id,
        category,
        severity,
        title: label,
        detail: `${requirement}.`,
        cue: missed.cue,
      };
      const missedReps = misses.map(({ rep }) => rep);
      return [createImprovement(content, missedReps, firstMiss.rep, firstMiss.measurement.atMs)];
    },
  );
  return {
    strengths: rankItems(describeValidReps(reps)),
    improvements: rankItems([...improvements, ...describeUnfinishedReps(reps)]),
  };
}

/** Retries a writer that throws or returns invalid output, then falls back to the standards' own cues. */
export function writeValidatedFeedback(writer: CueWriter, input: CueInput): Feedback {
  for (let attemptIndex = 0; attemptIndex <= RETRY_COUNT; attemptIndex++) {
    try {
      return feedbackSchema.parse(writer.writeFeedback(input));
    } catch {
      // The report must complete without the writer.
    }
  }
  return writeFallbackFeedback(input);
}
