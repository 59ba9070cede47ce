import { File } from 'expo-file-system';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { getVideoFile } from '../../platform/video-directory';
import { videoStorage } from '../../platform/video-storage';
import {
  type CompressionRequest,
  isUsableCopy,
  planCompression,
  TARGET_BITS_PER_SECOND,
  type VideoMetadata,
} from './compression-plan';

async function readMetadata(uri: string): Promise<VideoMetadata> {
  const { width, height, duration, size } = await getVideoMetaData(uri);
  return { widthPx: width, heightPx: height, durationSec: duration, sizeBytes: size };
}

/**
 * Stores `targetFileName` only if compression is needed and its result is usable.
 * react-native-compressor has no frame rate option, so `maxFrameRate` is not applied.
 */
export async function compressVideo(request: CompressionRequest): Promise<void> {
  const { sourceFileName, targetFileName, maxFrameRate, signal, onProgress } = request;
  const sourceUri = getVideoFile(sourceFileName).uri;
  const original = await readMetadata(sourceUri);
  const plan = planCompression(original, maxFrameRate);
  if (!plan || signal.aborted) return;

  const copyUri = await Video.compress(
    sourceUri,
    {
      compressionMethod: 'manual',
      maxSize: Math.max(plan.widthPx, plan.heightPx),
      bitrate: TARGET_BITS_PER_SECOND,
      stripAudio: true,
      progressDivider: 1,
      getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  );
  // The library returns its input when it skips a file.
  if (new File(copyUri).name === sourceFileName) return;

  try {
    const isUsable = isUsableCopy(await readMetadata(copyUri), original);
    if (isUsable && !signal.aborted) await new File(copyUri).move(getVideoFile(targetFileName));
  } finally {
    videoStorage.releaseTemporaryCopy(copyUri);
  }
}
