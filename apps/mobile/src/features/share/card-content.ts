import {
  formatLoad,
  type Analysis,
  type Rep,
  type Session,
  type Units,
  type Verdict,
} from '@formcoach/contract';
import { format } from 'date-fns/format';
import { formatDate, formatScore, formatVerdictCount, joinDetails } from '../../ui';
import { formatSeconds } from '../overlay/format-measurement';
import { getNextSetItem } from '../report/next-set-item';
import { isStruck } from '../report/reps';

export type CardRep = Pick<Rep, 'index' | 'score' | 'verdict'>;

export interface CardContent {
  fileName: string;
  exerciseName: string;
  date: string;
  /** Load, hold time, cadence and athlete label; may be empty. */
  details: string;
  score: string;
  verdictCounts: { verdict: Verdict; count: number }[];
  reps: CardRep[];
  bestRep: CardRep | undefined;
  cue: string | undefined;
}

/** `report` has the user's edits applied, so the card follows them. */
export function getCardContent(
  session: Session,
  report: Analysis,
  exerciseName: string,
  units: Units,
): CardContent {
  const reps = report.reps.filter((rep) => !isStruck(rep));
  return {
    fileName: `${report.exerciseId}-${format(session.recordedAt, 'yyyy-MM-dd')}.png`,
    exerciseName,
    date: formatDate(session.recordedAt),
    details: joinDetails(
      session.loadKg !== null && formatLoad(session.loadKg, units),
      report.holdSec !== null && `${formatSeconds(report.holdSec)} held`,
      report.cadencePerMin !== null && `${Math.round(report.cadencePerMin)} per min`,
      session.athleteLabel,
    ),
    score: formatScore(report.avgScore),
    verdictCounts: [
      { verdict: 'valid', count: report.validCount },
      { verdict: 'no_rep', count: report.noRepCount },
      { verdict: 'attempt', count: report.attemptCount },
    ],
    reps,
    bestRep: reps.find((rep) => rep.index === report.bestRepIndex),
    cue: getNextSetItem(report)?.cue,
  };
}

/** The card image's text alternative. */
export function describeCard({
  exerciseName,
  date,
  details,
  score,
  verdictCounts,
  bestRep,
  cue,
}: CardContent): string {
  return [
    `Stats card: ${joinDetails(exerciseName, date, details)}.`,
    `Average score ${score}.`,
    `${verdictCounts.map(({ verdict, count }) => formatVerdictCount(verdict, count)).join(', ')}.`,
    bestRep && `Best rep: rep ${bestRep.index}, score ${bestRep.score}.`,
    cue && `Top cue: ${cue}`,
  ]
    .filter(Boolean)
    .join(' ');
}
