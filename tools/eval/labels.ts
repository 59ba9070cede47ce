import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { verdictSchema } from '@formcoach/contract';
import { z } from 'zod';

const labelledRepSchema = z.object({
  turnSec: z.number().min(0),
  verdict: z.enum([...verdictSchema.options, 'not_valid', 'unsure']),
  optional: z.boolean().default(false),
  /** The standards that the rep misses; printed, not scored. */
  missed: z.array(z.string()).default([]),
});
export type LabelledRep = z.infer<typeof labelledRepSchema>;

export const labelSchema = z.object({
  exercise: z.string(),
  pattern: z.string(),
  view: z.string(),
  guided: z.boolean(),
  reps: z.array(labelledRepSchema).overwrite((reps) => reps.toSorted((a, b) => a.turnSec - b.turnSec)),
  cutOff: z.object({ start: z.boolean(), end: z.boolean() }).default({ start: false, end: false }),
  holdSec: z.tuple([z.number(), z.number()]).optional(),
  source: z.object({ repo: z.string() }),
});
export type Label = z.infer<typeof labelSchema>;

export const PARTS = ['tuning', 'held-out'] as const;
export type Part = (typeof PARTS)[number];

export interface Clip {
  name: string;
  videoPath: string;
  part: Part;
  label: Label;
}

/** Holds out a third of the source repositories. Adding clips never moves a repository to the other part. */
export function getPart(sourceRepository: string): Part {
  const hash = createHash('sha256').update(sourceRepository).digest();
  return hash.readUInt32BE() % 3 === 0 ? 'held-out' : 'tuning';
}

async function readLabel(labelPath: string): Promise<Label> {
  // TextDecoder removes the byte order mark that some editors write.
  const text = new TextDecoder().decode(await readFile(labelPath));
  try {
    return labelSchema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid label file ${labelPath}:\n${reason}`, { cause: error });
  }
}

/** Reads each NAME.json in `directory` whose NAME contains one of `nameFilters`; all if there is no filter. */
export async function readClips(directory: string, nameFilters: readonly string[]): Promise<Clip[]> {
  const names = (await readdir(directory))
    .filter((fileName) => fileName.endsWith('.json') && !fileName.startsWith('.'))
    .map((fileName) => path.basename(fileName, '.json'))
    .filter((name) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)))
    .sort();

  const clips: Clip[] = [];
  for (const name of names) {
    const label = await readLabel(path.join(directory, `${name}.json`));
    clips.push({
      name,
      videoPath: path.join(directory, `${name}.mp4`),
      part: getPart(label.source.repo),
      label,
    });
  }
  return clips;
}
