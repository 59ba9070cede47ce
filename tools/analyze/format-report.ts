import type { Analysis, CheckResult, Exercise, Rep, ReportItem, Verdict } from '@formcoach/contract';
import { formatTable } from '../support/format-table';

const VERDICT_LABELS: Record<Verdict, string> = { valid: 'Valid', no_rep: 'No-rep', attempt: 'Attempt' };
const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  met: 'met',
  close: 'close call',
  missed: 'missed',
  unseen: 'not checked',
};
const REP_TABLE_HEADER = ['Rep', 'Time', 'Verdict', 'Score', 'Range', 'Eccentric', 'Concentric', 'Notes'];

export function formatReport(analysis: Analysis, exercise: Exercise): string {
  const sections = [
    formatSummary(analysis, exercise),
    formatTable([REP_TABLE_HEADER, ...analysis.reps.map(formatRepRow)]),
    formatItems('To improve', analysis.improvements),
    formatItems('Strengths', analysis.strengths),
    analysis.notices.join('\n'),
  ];
  return sections.filter((section) => section !== '').join('\n\n');
}

function formatSummary(analysis: Analysis, exercise: Exercise): string {
  const { avgScore, validCount, noRepCount, attemptCount, holdSec, cadencePerMin, formFadeRepIndex } =
    analysis;
  const lines = [
    `${exercise.name}, ${analysis.view} view`,
    `Score ${Math.round(avgScore)}. Valid: ${validCount}, no-rep: ${noRepCount}, attempt: ${attemptCount}.`,
  ];
  if (holdSec !== null) lines.push(`Held for ${holdSec.toFixed(1)} s.`);
  if (cadencePerMin !== null) lines.push(`Cadence: ${Math.round(cadencePerMin)} a minute.`);
  if (formFadeRepIndex !== null) lines.push(`Form began to fade at rep ${formFadeRepIndex}.`);
  return lines.join('\n');
}

function formatRepRow(rep: Rep): string[] {
  const standardNotes = rep.checks
    .filter(({ result }) => result !== 'met')
    .map(({ label, result }) => `${label}: ${CHECK_RESULT_LABELS[result]}`);
  const faultNotes = rep.faultChecks.filter(({ result }) => result === 'missed').map(({ label }) => label);
  return [
    String(rep.index),
    `${(rep.startMs / 1000).toFixed(1)}–${(rep.endMs / 1000).toFixed(1)} s`,
    VERDICT_LABELS[rep.verdict],
    String(rep.score),
    `${Math.round(100 * rep.rangeMetric)}%`,
    `${rep.eccentricSec.toFixed(1)} s`,
    `${rep.concentricSec.toFixed(1)} s`,
    [...standardNotes, ...faultNotes].join('; '),
  ];
}

function formatItems(heading: string, items: ReportItem[]): string {
  if (items.length === 0) return '';
  const lines = items.flatMap(({ priority, title, category, detail, cue }) => [
    `${priority}. ${title} (${category})`,
    `   ${detail}`,
    `   Cue: ${cue}`,
  ]);
  return [heading, ...lines].join('\n');
}
