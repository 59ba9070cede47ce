import { PARTS, type Clip } from '../labels';
import { ZERO_COUNTS, type ClipScore, type Counts, type Outcome } from './score-clip';

export interface ClipResult extends ClipScore {
  clip: Clip;
  outcome: Outcome;
}

/** The figures of a group of clips. A ratio is null if its denominator is 0. */
export interface GroupSummary {
  group: string;
  clipCount: number;
  repF1: number | null;
  exactCount: number | null;
  verdictsRight: number | null;
  goodRepsRefused: number | null;
  badRepsCaught: number | null;
  counts: Counts;
}

function getRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

function summarizeGroup(group: string, results: readonly ClipResult[]): GroupSummary {
  const counts = { ...ZERO_COUNTS };
  for (const key of Object.keys(counts) as (keyof Counts)[]) {
    counts[key] = results.reduce((sum, result) => sum + result.counts[key], 0);
  }
  return {
    group,
    clipCount: results.length,
    repF1: getRatio(2 * counts.found, 2 * counts.found + counts.missed + counts.ghosts),
    exactCount: getRatio(counts.exactClips, counts.countedClips),
    verdictsRight: getRatio(counts.correctVerdicts, counts.judgedReps),
    goodRepsRefused: getRatio(counts.goodRepsRefused, counts.goodReps),
    badRepsCaught: getRatio(counts.badRepsCaught, counts.badReps),
    counts,
  };
}

function summarizeWithGuided(group: string, results: readonly ClipResult[]): GroupSummary[] {
  const guidedResults = results.filter(({ clip }) => clip.label.guided);
  return [summarizeGroup(group, results), summarizeGroup(`${group}, guided`, guidedResults)];
}

function summarizeByField(field: 'pattern' | 'view', results: readonly ClipResult[]): GroupSummary[] {
  const values = [...new Set(results.map(({ clip }) => clip.label[field]))].sort();
  return values.map((value) => {
    const matchingResults = results.filter(({ clip }) => clip.label[field] === value);
    return summarizeGroup(`${field}: ${value}`, matchingResults);
  });
}

/** Pools the counts of all clips, and of each part, pattern and view. Empty groups are omitted. */
export function summarizeResults(results: readonly ClipResult[]): GroupSummary[] {
  const partSummaries = PARTS.flatMap((part) => {
    const partResults = results.filter(({ clip }) => clip.part === part);
    return summarizeWithGuided(part, partResults);
  });
  return [
    ...summarizeWithGuided('all', results),
    ...partSummaries,
    ...summarizeByField('pattern', results),
    ...summarizeByField('view', results),
  ].filter(({ clipCount }) => clipCount > 0);
}
