import { Upload } from 'tus-js-client';
import type { StoredVideo } from '../../platform/video-storage.types';
import type { StepOptions } from './upload-machine';

/** React Native copies a request body as base64 on the JavaScript thread, so chunks are small. */
export const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

/** Sends `video` to the tus upload at `uploadUrl`, starting at the offset that the server reports. */
export function uploadChunks(
  video: StoredVideo,
  uploadUrl: string,
  { signal, onProgress }: StepOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new Error('The upload was aborted before it started.'));

    // tus-js-client only passes its first argument on to `fileReader`, but types it as a browser file.
    const upload = new Upload(video as unknown as Blob, {
      uploadUrl,
      chunkSize: CHUNK_SIZE_BYTES,
      fileReader: {
        openFile: async () => ({
          size: video.sizeBytes,
          slice: async (startOffset, endOffset) => ({
            value: video.readChunk(startOffset, endOffset),
            done: endOffset >= video.sizeBytes,
          }),
          close: () => undefined,
        }),
      },
      // The upload machine retries, each time with a newly signed URL.
      retryDelays: null,
      storeFingerprintForResuming: false,
      onProgress: (sentBytes) => onProgress(sentBytes / video.sizeBytes),
      onSuccess: () => resolve(),
      onError: reject,
    });
    signal.addEventListener('abort', () => {
      void upload.abort();
      reject(new Error('The upload was aborted.'));
    });
    upload.start();
  });
}
