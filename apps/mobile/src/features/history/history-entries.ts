import type { Session } from '@formcoach/contract';
import { startOfDay } from 'date-fns/startOfDay';
import type { ListEntry } from '../../ui';
import { formatCount, formatDay } from '../../ui/format';
import { groupByPeriod } from './group-by-period';

/** Puts a heading before each day's sessions. `sessions` is sorted newest first. */
export function getHistoryEntries(sessions: Session[]): ListEntry<Session>[] {
  return groupByPeriod(sessions, startOfDay).flatMap((day): ListEntry<Session>[] => [
    {
      kind: 'heading',
      key: String(day.startMs),
      // A getter, so that only the rendered headings pay for date formatting.
      get title() {
        return formatDay(day.startMs);
      },
      detail: formatCount(day.sessions.length, 'set'),
    },
    ...day.sessions.map((item) => ({ kind: 'item' as const, key: item.id, item })),
  ]);
}
