import { isReanalysisFree, type Entitlement, type Session } from '@formcoach/contract';

/** Tells the user what analyzing `session` again costs. `entitlement` is null if it is not known. */
export function describeReanalysisCost(
  { summary }: Pick<Session, 'summary'>,
  entitlement: Pick<Entitlement, 'analysesRemaining'> | null,
  now: Date = new Date(),
): string {
  if (entitlement?.analysesRemaining === null) return 'Included in your plan.';
  if (summary && isReanalysisFree(new Date(summary.createdAt), now)) {
    return 'Free within 24 hours of the last analysis.';
  }
  if (!entitlement) return 'Uses 1 analysis.';
  if (entitlement.analysesRemaining === 0) return 'Needs a plan: you have no free analyses left.';
  if (entitlement.analysesRemaining === 1) return 'Uses your last free analysis this month.';
  return `Uses 1 of your ${entitlement.analysesRemaining} free analyses.`;
}
