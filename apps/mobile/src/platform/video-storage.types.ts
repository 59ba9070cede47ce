/** A request body. tus-js-client reads `size` to verify the last chunk. */
export type VideoChunk = Blob | (Uint8Array & { size: number });

export interface StoredVideo {
  sizeBytes: number;
  /** Reads bytes `startOffset` to `endOffset`, exclusive, without loading the rest of the file. */
  readChunk(startOffset: number, endOffset: number): VideoChunk;
}

/** Durable storage for the videos of unsent sets. */
export interface VideoStorage {
  save(fileName: string, sourceUri: string): Promise<void>;
  /** Resolves to null if `fileName` does not exist. */
  open(fileName: string): Promise<StoredVideo | null>;
  delete(fileName: string): Promise<void>;
  saveToGallery(fileName: string): Promise<void>;
  /** Frees the temporary copy that the camera or a video source produced. */
  releaseTemporaryCopy(uri: string): void;
}
