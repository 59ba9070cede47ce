import {
  ANALYSIS_ERROR_MESSAGES,
  type Exercise,
  isVideoDurationAllowed,
  type Session,
} from '@formcoach/contract';
import { randomUUID } from 'expo-crypto';
import { UserFacingError } from '../../api/errors';
import { videoStorage } from '../../platform/video-storage';
import type { SelectedVideo } from '../../services/services';
import type { SetDetails } from '../set-details';
import { getMaxFrameRate } from '../upload/compression-plan';
import { saveUnsentSet, type UnsentSet } from '../upload/unsent-sets';

export interface CaptureContext {
  userId: string;
  exercise: Exercise;
  /** The set from whose screen Capture was opened. */
  previousSession?: Session;
}

/** A video on the preview, with the set that it becomes if the user analyzes it. */
export interface CapturedVideo {
  uri: string;
  draft: UnsentSet;
}

/** iOS identifies a container by its file extension, so the source's is kept. */
function getFileExtension(uri: string): string {
  return /\.\w{2,4}$/.exec(uri)?.[0].toLowerCase() ?? '.mp4';
}

/** Throws `UserFacingError` if the video's duration is outside the limits. */
export function createCapturedVideo(video: SelectedVideo, context: CaptureContext): CapturedVideo {
  const { userId, exercise, previousSession } = context;
  if (video.durationSec !== null && !isVideoDurationAllowed(video.durationSec)) {
    videoStorage.releaseTemporaryCopy(video.uri);
    throw new UserFacingError(ANALYSIS_ERROR_MESSAGES.video_duration);
  }

  const id = randomUUID();
  const draft: UnsentSet = {
    formatVersion: 1,
    id,
    userId,
    details: {
      exerciseId: video.exerciseId ?? exercise.id,
      recordedAt: new Date().toISOString(),
      durationSec: video.durationSec ?? 0,
      athleteLabel: previousSession?.athleteLabel ?? null,
      loadKg: previousSession?.loadKg ?? null,
      previousSessionId: previousSession?.id ?? null,
    },
    videoFileName: `${id}${getFileExtension(video.uri)}`,
    maxFrameRate: getMaxFrameRate(exercise),
    isDraft: true,
  };
  return { uri: video.uri, draft };
}

async function storeSet(unsentSet: UnsentSet, videoUri: string): Promise<void> {
  const { videoFileName } = unsentSet;
  try {
    if (!(await videoStorage.open(videoFileName))) await videoStorage.save(videoFileName, videoUri);
    await saveUnsentSet(unsentSet);
  } catch (error) {
    const message = 'This set couldn’t be saved. Free some space on your device, then try again.';
    throw new UserFacingError(message, { cause: error });
  }
}

/** Lets a recording outlast a restart on the preview. After a failure, `confirmCapturedVideo` tries again. */
export async function storeDraft({ uri, draft }: CapturedVideo): Promise<void> {
  await storeSet(draft, uri).catch((error) => console.warn('Storing the draft failed.', error));
}

/** Stores the set durably and returns it, ready for the upload queue. */
export async function confirmCapturedVideo(
  { uri, draft }: CapturedVideo,
  details: SetDetails,
): Promise<UnsentSet> {
  const unsentSet = {
    ...draft,
    details: { ...draft.details, ...details },
    isDraft: false,
  };
  await storeSet(unsentSet, uri);
  return unsentSet;
}
