import type { Rep } from '@formcoach/contract';
import { formatTable } from '../support/format-table';
import type { LabelledRep } from './labels';
import type { Miss, Outcome } from './scoring/score-clip';
import { summarizeResults, type ClipResult, type GroupSummary } from './scoring/summarize';

function formatShare(numerator: number, denominator: number): string {
  return denominator === 0
    ? '-'
    : `${((100 * numerator) / denominator).toFixed(1)}% ${numerator}/${denominator}`;
}

const SUMMARY_COLUMNS: Record<string, (summary: GroupSummary) => string> = {
  Group: ({ group }) => group,
  Clips: ({ clipCount }) => String(clipCount),
  'Rep F1': ({ repF1 }) => repF1?.toFixed(3) ?? '-',
  Found: ({ counts }) => String(counts.found),
  Missed: ({ counts }) => String(counts.missed),
  Ghosts: ({ counts }) => String(counts.ghosts),
  'Exact count': ({ counts }) => formatShare(counts.exactClips, counts.countedClips),
  'Verdicts right': ({ counts }) => formatShare(counts.correctVerdicts, counts.judgedReps),
  'Good refused': ({ counts }) => formatShare(counts.goodRepsRefused, counts.goodReps),
  'Bad caught': ({ counts }) => formatShare(counts.badRepsCaught, counts.badReps),
  Holds: ({ counts }) => formatShare(counts.holdsWithinTolerance, counts.holds),
  Negatives: ({ counts }) => formatShare(counts.negativesRefused, counts.negatives),
};

export function formatTime(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(2)}s`;
}

export function formatLabelledRep({ verdict, missed, optional }: LabelledRep): string {
  const details = optional ? [...missed, 'optional'] : missed;
  return details.length === 0 ? verdict : `${verdict} (${details.join(', ')})`;
}

export function formatOutcome({ analysis, error }: Outcome): string {
  return error ? `${error.code}: ${error.message}` : `${analysis.reps.length} reps, ${analysis.view} view`;
}

function formatDetectedRep({ verdict, startMs, endMs, rangeMetric, checks }: Rep): [string, string] {
  const formattedChecks = checks.map(
    ({ standard, result, measured, required, unit }) =>
      `${standard} ${result} ${measured?.toFixed(1) ?? '-'}/${required.toFixed(1)} ${unit}`,
  );
  const interval = `${formatTime(startMs)}-${formatTime(endMs)}`;
  return [verdict, [interval, `range ${rangeMetric.toFixed(2)}`, ...formattedChecks].join('; ')];
}

/** Returns the Label, Result and Details cells. */
function formatMiss(miss: Miss, outcome: Outcome): [string, string, string] {
  switch (miss.kind) {
    case 'missed':
      return [formatLabelledRep(miss.labelled), '-', formatOutcome(outcome)];
    case 'ghost':
      return ['-', ...formatDetectedRep(miss.detected)];
    case 'verdict':
      return [formatLabelledRep(miss.labelled), ...formatDetectedRep(miss.detected)];
    case 'hold': {
      const measured = miss.measuredSec === null ? '-' : formatTime(miss.measuredSec * 1000);
      return [formatTime(miss.labelledSec * 1000), measured, formatOutcome(outcome)];
    }
    case 'negative':
      return ['no reps', '-', formatOutcome(outcome)];
  }
}

/** One line for each miss, then the table of figures. */
export function formatResultsAsText(results: readonly ClipResult[]): string {
  const missRows = results.flatMap(({ clip, outcome, misses }) =>
    misses.map((miss) => [clip.name, formatTime(miss.timeMs), miss.kind, ...formatMiss(miss, outcome)]),
  );
  const missHeader = ['Clip', 'Time', 'Miss', 'Label', 'Result', 'Details (measured/required)'];
  const summaryRows = summarizeResults(results).map((summary) =>
    Object.values(SUMMARY_COLUMNS).map((formatCell) => formatCell(summary)),
  );
  return [
    missRows.length === 0 ? 'No misses.' : formatTable([missHeader, ...missRows]),
    formatTable([Object.keys(SUMMARY_COLUMNS), ...summaryRows]),
  ].join('\n\n');
}

function summarizeRep({ index, startMs, turnMs, endMs, verdict, score, rangeMetric, checks }: Rep): object {
  const checkSummaries = checks.map(({ proof, ...check }) => check);
  return { index, startMs, turnMs, endMs, verdict, score, rangeMetric, checks: checkSummaries };
}

export function formatResultsAsJson(results: readonly ClipResult[]): string {
  const clips = results.map(({ clip, outcome, counts, misses }) => ({
    name: clip.name,
    part: clip.part,
    error: outcome.error ?? null,
    reps: outcome.analysis?.reps.map(summarizeRep) ?? [],
    counts,
    misses: misses.map((miss) =>
      'detected' in miss ? { ...miss, detected: summarizeRep(miss.detected) } : miss,
    ),
  }));
  return JSON.stringify({ groups: summarizeResults(results), clips }, null, 2);
}
