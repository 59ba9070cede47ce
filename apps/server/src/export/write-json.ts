import { Readable } from 'node:stream';
import type { ExportedSet } from './read-sets';

const FORMAT_VERSION = 1;

async function* generateJsonChunks(sets: AsyncIterable<ExportedSet>): AsyncGenerator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},"sets":[`;
  let separator = '\n';
  for await (const set of sets) {
    const { userId, videoKey, progress, revision, ...exportedFields } = set;
    yield separator + JSON.stringify(exportedFields);
    separator = ',\n';
  }
  yield '\n]}\n';
}

export function writeJson(sets: AsyncIterable<ExportedSet>): Readable {
  return Readable.from(generateJsonChunks(sets), { objectMode: false });
}
