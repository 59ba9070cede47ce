import { ANALYSIS_ERROR_MESSAGES } from '@formcoach/contract';
import { UserFacingError } from '../../api/errors';
import type { SelectedVideo } from '../../services/services';

// expo-image-picker is not used: it rejects a file whose MIME type the OS does not know, such as .mov on Linux.
function pickFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'video/*,.mov,.mkv,.avi';
  input.hidden = true;
  // Safari sends no events from a detached input.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

/** Null for a codec that the browser lacks, and for a container that states no duration. */
function readDurationSec(uri: string): Promise<number | null> {
  return new Promise((resolve) => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

/** Resolves to null if the user cancels. */
export async function pickVideo(): Promise<SelectedVideo | null> {
  const file = await pickFile();
  if (!file) return null;
  if (file.size === 0) throw new UserFacingError(ANALYSIS_ERROR_MESSAGES.video_empty);
  if (file.type.startsWith('image/')) throw new UserFacingError(ANALYSIS_ERROR_MESSAGES.video_is_photo);

  const uri = URL.createObjectURL(file);
  return { uri, durationSec: await readDurationSec(uri) };
}
