import { findExercise } from '@formcoach/catalog';
import type { ReportSummary, Session } from '@formcoach/contract';

function describeResult(summary: ReportSummary): string {
  const { avgScore, validCount, noRepCount, attemptCount, holdSec, improvements } = summary;
  const repCount = validCount + noRepCount + attemptCount;
  const sentences = [
    `Score ${Math.round(avgScore)}.`,
    holdSec === null
      ? `${validCount} of ${repCount} ${repCount === 1 ? 'rep' : 'reps'} valid.`
      : `Held for ${Math.round(holdSec)} s.`,
  ];
  if (improvements[0]) sentences.push(`Work on: ${improvements[0].title}.`);
  return sentences.join(' ');
}

/** Returns the user-facing text of the notification for a finished analysis. */
export function composeSetMessage(session: Session): { title: string; body: string } {
  const exerciseName = findExercise(session.exerciseId)?.name ?? 'Your set';
  const subject = session.athleteLabel ? `${exerciseName} (${session.athleteLabel})` : exerciseName;
  // After a failed re-analysis, `summary` is that of the earlier report.
  return session.errorCode === null && session.summary
    ? { title: `${subject}: report ready`, body: describeResult(session.summary) }
    : { title: `${subject}: analysis failed`, body: session.errorMessage ?? '' };
}
