import { convertLoad, type Units } from '@formcoach/contract';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getMeanScore, type ScoredSession } from '../session-list/scored-session';
import { groupByPeriod, type Period } from './group-by-period';

/** More points than this are not distinguishable at a phone's width. */
const MAX_POINT_COUNT = 60;

export type ChartPoint = {
  index: number;
  timeMs: number;
  score: number;
  /** The period's heaviest load, in the user's units. */
  load: number | null;
};

export interface ChartSeries {
  resolution: 'set' | 'day' | 'week' | 'month';
  /** Oldest first. */
  points: ChartPoint[];
}

function groupAtFinestResolution(
  sessions: ScoredSession[],
): [ChartSeries['resolution'], Period<ScoredSession>[]] {
  if (sessions.length <= MAX_POINT_COUNT) {
    return [
      'set',
      sessions.map((session) => ({ startMs: Date.parse(session.recordedAt), sessions: [session] })),
    ];
  }
  const days = groupByPeriod(sessions, startOfDay);
  if (days.length <= MAX_POINT_COUNT) return ['day', days];
  const weeks = groupByPeriod(sessions, startOfISOWeek);
  if (weeks.length <= MAX_POINT_COUNT) return ['week', weeks];
  return ['month', groupByPeriod(sessions, startOfMonth)];
}

/** `sessions` is sorted newest first. */
export function getChartSeries(sessions: ScoredSession[], units: Units): ChartSeries {
  const [resolution, periods] = groupAtFinestResolution(sessions);
  const points = periods.reverse().map((period, index) => {
    const maxLoadKg = period.sessions.reduce((max, { loadKg }) => Math.max(max, loadKg ?? 0), 0);
    return {
      index,
      timeMs: period.startMs,
      score: getMeanScore(period.sessions),
      load: maxLoadKg > 0 ? convertLoad(maxLoadKg, units) : null,
    };
  });
  return { resolution, points };
}

/** The chart's text alternative, such as "Score from 70 to 85. Load from 60 to 80 kg." */
export function describeChartSeries({ points }: ChartSeries, units: Units): string {
  const scores = points.map(({ score }) => Math.round(score));
  const loads = points.flatMap(({ load }) => load ?? []);
  const scoreText = `Score from ${scores.at(0)} to ${scores.at(-1)}.`;
  return loads.length === 0
    ? scoreText
    : `${scoreText} Load from ${loads.at(0)} to ${loads.at(-1)} ${units}.`;
}
