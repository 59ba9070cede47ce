import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findExercise } from '@formcoach/catalog';
import { getRepSignal } from '@formcoach/coach';
import type { Exercise, PoseTrack } from '@formcoach/contract';
import type { VideoInfo } from '@formcoach/vision/media';
import pMap from 'p-map';
import { printProgress } from '../support/progress';
import { drawClip } from './drawing/draw-clip';
import type { Clip } from './labels';
import { scoreClip, type Outcome } from './scoring/score-clip';
import type { ClipResult } from './scoring/summarize';

/** One clip's decoding overlaps another's inference. */
const CLIP_CONCURRENCY = 2;

export interface ClipAnalysis {
  outcome: Outcome;
  /** Null if the file was refused. */
  video: VideoInfo | null;
  /** Null if nobody was found. */
  track: PoseTrack | null;
}

export type ClipAnalyzer = (clip: Clip, exercise: Exercise) => Promise<ClipAnalysis>;

async function evaluateClip(
  clip: Clip,
  analyzeClip: ClipAnalyzer,
  outputDirectory?: string,
): Promise<ClipResult> {
  const exercise = findExercise(clip.label.exercise);
  if (!exercise) {
    const error = { code: 'unknown_exercise', message: `"${clip.label.exercise}" is not in the catalog.` };
    return { clip, outcome: { error }, ...scoreClip(clip.label, { error }) };
  }

  const { outcome, video, track } = await analyzeClip(clip, exercise);
  const result = { clip, outcome, ...scoreClip(clip.label, outcome) };
  if (outputDirectory && video) {
    const signal = track ? getRepSignal(track, exercise) : [];
    const png = await drawClip({ result, video, track, signal });
    await writeFile(path.join(outputDirectory, `${clip.name}.png`), png);
  }
  return result;
}

/** Analyzes and scores `clips`, and draws each into `outputDirectory` if one is given. */
export async function evaluateClips(
  clips: Clip[],
  analyzeClip: ClipAnalyzer,
  outputDirectory?: string,
): Promise<ClipResult[]> {
  if (outputDirectory) await mkdir(outputDirectory, { recursive: true });
  const evaluateWithProgress = (clip: Clip, index: number): Promise<ClipResult> => {
    printProgress(`${index + 1}/${clips.length} ${clip.name}`);
    return evaluateClip(clip, analyzeClip, outputDirectory).catch((cause: unknown) => {
      throw new Error(`Evaluation of ${clip.videoPath} failed.`, { cause });
    });
  };
  return pMap(clips, evaluateWithProgress, { concurrency: CLIP_CONCURRENCY }).finally(() =>
    printProgress(''),
  );
}
