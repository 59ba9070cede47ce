import { describeReanalysisCost } from './reanalysis-cost';

const SESSION = { summary: { createdAt: '2026-03-10T18:00:00.000Z' } };
const SAME_DAY = new Date('2026-03-10T20:00:00.000Z');
const TWO_DAYS_LATER = new Date('2026-03-12T18:00:00.000Z');

test.each([
  ['Free within 24 hours of the last analysis.', { analysesRemaining: 0 }, SAME_DAY],
  ['Uses 1 of your 2 free analyses.', { analysesRemaining: 2 }, TWO_DAYS_LATER],
  ['Uses your last free analysis this month.', { analysesRemaining: 1 }, TWO_DAYS_LATER],
  ['Needs a plan: you have no free analyses left.', { analysesRemaining: 0 }, TWO_DAYS_LATER],
  ['Included in your plan.', { analysesRemaining: null }, TWO_DAYS_LATER],
  ['Uses 1 analysis.', null, TWO_DAYS_LATER],
])('describeReanalysisCost returns "%s"', (expectedText, entitlement, now) => {
  expect(describeReanalysisCost(SESSION, entitlement, now)).toBe(expectedText);
});
