import { applyRepEdits } from '@formcoach/coach';
import type { RepEdit, Report, ReportSummary } from '@formcoach/contract';
import { getExercise } from '../catalog/get-exercise';
import { reports } from './schema';

/** Every column but `tracks`, which is large. */
export const reportColumns = {
  id: reports.id,
  sessionId: reports.sessionId,
  version: reports.version,
  createdAt: reports.createdAt,
  analysis: reports.analysis,
};
export type ReportRow = Omit<typeof reports.$inferSelect, 'tracks'>;

/** Applies `repEdits` to a stored analysis and adds the ids. `followUp` is left null. */
export function buildReport(row: ReportRow, repEdits: RepEdit[]): Report {
  const { id, sessionId, version, createdAt } = row;
  const analysis =
    repEdits.length > 0
      ? applyRepEdits(row.analysis, repEdits, getExercise(row.analysis.exerciseId))
      : row.analysis;
  const reps = analysis.reps.map((rep) => ({ ...rep, id: `${id}:${rep.index}`, reportId: id }));
  return { ...analysis, id, sessionId, version, createdAt: createdAt.toISOString(), followUp: null, reps };
}

export function summarizeReport(report: Report): ReportSummary {
  const { createdAt, avgScore, validCount, noRepCount, attemptCount, holdSec } = report;
  const improvements = report.improvements.map(({ checkId, title }) => ({ checkId, title }));
  return { createdAt, avgScore, validCount, noRepCount, attemptCount, holdSec, improvements };
}
