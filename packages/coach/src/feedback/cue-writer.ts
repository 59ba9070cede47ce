import { MAX_REPORT_ITEM_COUNT, feedbackSchema, type Feedback, type Rep } from '@formcoach/contract';
import type { Movement } from '../movement';
import { findMisses } from './findings';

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
  const improvements = movement.standards
    .map((standard) => ({ standard, repIndexes: findMisses(reps, standard.id).map(({ rep }) => rep.index) }))
    .filter(({ repIndexes }) => repIndexes.length > 0)
    .sort(
      (first, second) =>
        second.repIndexes.length * second.standard.severity -
        first.repIndexes.length * first.standard.severity,
    )
    .slice(0, MAX_REPORT_ITEM_COUNT)
    .map(({ standard, repIndexes }, order) => ({
      priority: order + 1,
      title: standard.label,
      detail: `${standard.requirement}.`,
      cue: standard.missed.cue,
      category: standard.category,
      checkId: standard.id,
      repIndexes,
      evidence: null,
    }));
  return { strengths: [], improvements };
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
