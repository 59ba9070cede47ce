import type { Session } from '@formcoach/contract';

export interface Period<Item> {
  startMs: number;
  sessions: Item[];
}

/** Groups `sessions`, which are sorted newest first, into the calendar periods of `getPeriodStart`. */
export function groupByPeriod<Item extends Session>(
  sessions: Item[],
  getPeriodStart: (timeMs: number) => Date,
): Period<Item>[] {
  const periods: Period<Item>[] = [];
  for (const session of sessions) {
    const recordedAtMs = Date.parse(session.recordedAt);
    const period = periods.at(-1);
    if (period && recordedAtMs >= period.startMs) period.sessions.push(session);
    else periods.push({ startMs: getPeriodStart(recordedAtMs).getTime(), sessions: [session] });
  }
  return periods;
}
