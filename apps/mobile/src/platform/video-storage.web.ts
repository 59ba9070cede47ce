import { browserDatabase } from './browser-database';
import { downloadBlob } from './browser-download';
import type { VideoStorage } from './video-storage.types';

export const videoStorage: VideoStorage = {
  async save(fileName, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await browserDatabase).put('videos', blob, fileName);
    // Asks the browser not to evict this origin's data. `storage` is undefined on plain HTTP.
    void navigator.storage?.persist();
  },

  async open(fileName) {
    const blob = await (await browserDatabase).get('videos', fileName);
    if (!blob) return null;
    return {
      sizeBytes: blob.size,
      readChunk: (startOffset, endOffset) => blob.slice(startOffset, endOffset),
    };
  },

  async delete(fileName) {
    await (await browserDatabase).delete('videos', fileName);
  },

  async saveToGallery(fileName) {
    const blob = await (await browserDatabase).get('videos', fileName);
    if (!blob) throw new Error(`No stored video has fileName ${fileName}.`);
    downloadBlob(blob, fileName);
  },

  releaseTemporaryCopy(uri) {
    URL.revokeObjectURL(uri);
  },
};
