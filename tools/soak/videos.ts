import { getAthleteVideo } from '@formcoach/athlete';
import type { Verdict } from '@formcoach/contract';
import { readFile } from 'node:fs/promises';
import { addCrashMarker } from '../cluster/fault-injection';

/** The `errorCode` with which each kind of video must end; null means a report. */
export const EXPECTED_ERROR_CODES = {
  squat: null,
  idle: 'no_reps',
  truncated: 'video_damaged',
  text: 'video_unsupported',
  crashing: 'analysis_failed',
};
export type VideoKind = keyof typeof EXPECTED_ERROR_CODES;
export type Videos = Record<VideoKind, Buffer>;

async function readSquatVideo(reps: Verdict[]): Promise<Buffer> {
  return readFile(await getAthleteVideo({ exercise: 'air-squat', reps }));
}

export async function loadVideos(): Promise<Videos> {
  const squat = await readSquatVideo(['valid']);
  return {
    squat,
    idle: await readSquatVideo([]),
    truncated: squat.subarray(0, 1000),
    text: Buffer.from('This is not a video.\n'.repeat(1000)),
    crashing: addCrashMarker(squat),
  };
}
