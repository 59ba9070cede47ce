import { browserDatabase } from '../../platform/browser-database';
import { type CompressionRequest, isUsableCopy, planCompression } from './compression-plan';

/** Stores `targetFileName` only if compression is needed and its result is usable. */
export async function compressVideo(request: CompressionRequest): Promise<void> {
  // Loaded on demand to keep the media library out of the start-up bundle.
  const { readMetadata, transcodeVideo } = await import('./browser-transcoder');
  const database = await browserDatabase;
  const source = await database.get('videos', request.sourceFileName);
  if (!source) return;

  const original = await readMetadata(source);
  const plan = planCompression(original, request.maxFrameRate);
  if (!plan) return;

  const copy = await transcodeVideo(source, plan, request);
  const isUsable = isUsableCopy(await readMetadata(copy), original);
  if (isUsable && !request.signal.aborted) await database.put('videos', copy, request.targetFileName);
}
