export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}
