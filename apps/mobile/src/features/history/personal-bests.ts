import { convertLoad, type Units } from '@formcoach/contract';
import type { ScoredSession } from '../session-list/scored-session';

export interface PersonalBest {
  label: string;
  value: number;
  unit?: string;
  session: ScoredSession;
}

interface Metric extends Pick<PersonalBest, 'label' | 'unit'> {
  getValue: (session: ScoredSession) => number;
}

const SCORE_METRIC: Metric = { label: 'Best score', getValue: ({ summary }) => Math.round(summary.avgScore) };
const REP_METRIC: Metric = { label: 'Most valid reps', getValue: ({ summary }) => summary.validCount };
const HOLD_METRIC: Metric = {
  label: 'Longest',
  unit: 's',
  getValue: ({ summary }) => Number((summary.holdSec ?? 0).toFixed(1)),
};

/** Of equal values the oldest wins, because that set established the record. */
function findBest(sessions: ScoredSession[], { getValue, ...metric }: Metric): PersonalBest | undefined {
  let best: PersonalBest | undefined;
  for (const session of sessions) {
    const value = getValue(session);
    if (value > 0 && value >= (best?.value ?? 0)) best = { ...metric, value, session };
  }
  return best;
}

/** Only a set with a valid rep can hold a record. `sessions` is sorted newest first. */
export function getPersonalBests(sessions: ScoredSession[], units: Units): PersonalBest[] {
  const validSessions = sessions.filter(({ summary }) => summary.validCount > 0);
  const isHold = validSessions.some(({ summary }) => summary.holdSec !== null);
  const loadMetric: Metric = {
    label: 'Heaviest',
    unit: units,
    getValue: ({ loadKg }) => convertLoad(loadKg ?? 0, units),
  };
  return [SCORE_METRIC, loadMetric, isHold ? HOLD_METRIC : REP_METRIC].flatMap(
    (metric) => findBest(validSessions, metric) ?? [],
  );
}
