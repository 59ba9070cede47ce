import { tz } from '@date-fns/tz';
import { convertLoad, type CheckResult, type Measurement, type Rep } from '@formcoach/contract';
import { stringify, type Options } from 'csv-stringify/sync';
import { format } from 'date-fns';
import { Readable } from 'node:stream';
import type { UserRow } from '../accounts/schema';
import type { ExportedSet } from './read-sets';

type CellValue = string | number | null | undefined;
type Preferences = Pick<UserRow, 'units' | 'timeZone'>;

const CSV_OPTIONS: Options = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /[;\n]/ };
/** Spreadsheets parse this as a date and time, unlike ISO 8601 with an offset. */
const DATE_TIME_FORMAT = 'yyyy-MM-dd HH:mm:ss';

function listLabels(measurements: Measurement[], result: CheckResult): string {
  return measurements
    .filter((measurement) => measurement.result === result)
    .map((measurement) => measurement.label)
    .join(' | ');
}

const SET_COLUMNS: Record<string, (set: ExportedSet, preferences: Preferences) => CellValue> = {
  recorded_at: (set, { timeZone }) => format(set.recordedAt, DATE_TIME_FORMAT, { in: tz(timeZone) }),
  time_zone: (_set, { timeZone }) => timeZone,
  exercise: (set) => set.exerciseName,
  athlete: (set) => set.athleteLabel,
  load: (set, { units }) => (set.loadKg === null ? null : convertLoad(set.loadKg, units)),
  load_unit: (set, { units }) => (set.loadKg === null ? null : units),
  status: (set) => set.status,
  error: (set) => set.errorMessage,
  average_score: (set) => set.report?.avgScore,
  valid_count: (set) => set.report?.validCount,
  no_rep_count: (set) => set.report?.noRepCount,
  attempt_count: (set) => set.report?.attemptCount,
  hold_sec: (set) => set.report?.holdSec,
  cadence_per_min: (set) => set.report?.cadencePerMin,
  top_improvement: (set) => set.report?.improvements[0]?.title,
  report_version: (set) => set.report?.version,
  set_id: (set) => set.id,
};

const REP_COLUMNS: Record<string, (rep: Rep) => CellValue> = {
  rep: (rep) => rep.index,
  verdict: (rep) => (rep.edit?.struck ? 'struck' : rep.verdict),
  machine_verdict: (rep) => rep.edit?.machineVerdict ?? rep.verdict,
  score: (rep) => (rep.edit?.struck ? null : rep.score),
  machine_score: (rep) => rep.edit?.machineScore ?? rep.score,
  range_score: (rep) => rep.parts.range,
  posture_score: (rep) => rep.parts.postureStability,
  tempo_score: (rep) => rep.parts.tempoConsistency,
  control_score: (rep) => rep.parts.control,
  start_ms: (rep) => rep.startMs,
  end_ms: (rep) => rep.endMs,
  eccentric_sec: (rep) => rep.eccentricSec,
  concentric_sec: (rep) => rep.concentricSec,
  range_metric: (rep) => rep.rangeMetric,
  relative_speed: (rep) => rep.relativeSpeed,
  missed_standards: (rep) => listLabels(rep.checks, 'missed'),
  unchecked_standards: (rep) => listLabels(rep.checks, 'unseen'),
  faults: (rep) => listLabels(rep.faultChecks, 'missed'),
  cues: (rep) => rep.cues.join(' | '),
};

/** Returns one row per rep, or one row with empty rep cells for a set without a report. */
function buildRows(set: ExportedSet, preferences: Preferences): CellValue[][] {
  const setCells = Object.values(SET_COLUMNS).map((getCell) => getCell(set, preferences));
  return (set.report?.reps ?? [null]).map((rep) => [
    ...setCells,
    ...Object.values(REP_COLUMNS).map((getCell) => rep && getCell(rep)),
  ]);
}

async function* generateCsvChunks(
  sets: AsyncIterable<ExportedSet>,
  preferences: Preferences,
): AsyncGenerator<string> {
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  yield stringify([[...Object.keys(SET_COLUMNS), ...Object.keys(REP_COLUMNS)]], {
    ...CSV_OPTIONS,
    bom: true,
  });
  for await (const set of sets) yield stringify(buildRows(set, preferences), CSV_OPTIONS);
}

export function writeCsv(sets: AsyncIterable<ExportedSet>, preferences: Preferences): Readable {
  return Readable.from(generateCsvChunks(sets, preferences), { objectMode: false });
}
