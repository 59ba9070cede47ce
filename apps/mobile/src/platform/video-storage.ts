import { File, FileMode } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { UserFacingError } from '../api/errors';
import { getVideoFile } from './video-directory';
import type { VideoChunk, VideoStorage } from './video-storage.types';

// `File.slice` would load the whole file into memory.
function readChunk(file: File, startOffset: number, endOffset: number): VideoChunk {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = startOffset;
    const bytes = handle.readBytes(endOffset - startOffset);
    return Object.assign(bytes, { size: bytes.length });
  } finally {
    handle.close();
  }
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const videoStorage: VideoStorage = {
  async save(fileName, sourceUri) {
    const file = getVideoFile(fileName);
    try {
      await new File(sourceUri).copy(file, { overwrite: true });
    } catch (error) {
      // A full disk leaves a truncated file, which a retry would take for the whole video.
      deleteIfExists(file);
      throw error;
    }
  },

  async open(fileName) {
    const file = getVideoFile(fileName);
    if (!file.exists) return null;
    return {
      sizeBytes: file.size,
      readChunk: (startOffset, endOffset) => readChunk(file, startOffset, endOffset),
    };
  },

  async delete(fileName) {
    deleteIfExists(getVideoFile(fileName));
  },

  async saveToGallery(fileName) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted)
      throw new UserFacingError('Allow Form Coach to add to your photos in Settings, then try again.');
    await Asset.create(getVideoFile(fileName).uri);
  },

  releaseTemporaryCopy(uri) {
    // A content URI is the user's own file, not a copy.
    if (uri.startsWith('file://')) deleteIfExists(new File(uri));
  },
};
