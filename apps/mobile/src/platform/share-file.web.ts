import { downloadBlob } from './browser-download';
import type { SharedFile } from './share-file.types';

/** Opens the share sheet, or downloads the file in a browser that cannot share it. */
export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File([new Uint8Array(bytes)], fileName, { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) return downloadBlob(file, fileName);

  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // `share` also rejects if the click's user activation expired while the file was being prepared.
    const isCanceled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCanceled) downloadBlob(file, fileName);
  }
}
