import type { Session } from '@formcoach/contract';
import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/errors';
import type { AccountCache } from '../../data/account-cache';
import { videoStorage } from '../../platform/video-storage';
import { compressVideo } from './compress-video';
import { deleteUnsentSet, getCompressedFileName } from './unsent-sets';
import { uploadChunks } from './upload-chunks';
import { MissingVideoError, type UploadSteps } from './upload-machine';

function isAcceptedByServer({ status }: Session): boolean {
  return status !== 'pending_upload' && status !== 'uploading';
}

export function createUploadSteps(api: ApiClient, cache: AccountCache): UploadSteps {
  return {
    async registerSession({ id, details }) {
      // The account is read first: if this set has consumed the last analysis, its session then shows that.
      const account = await api.getAccount();
      const session = await api.createSession(id, details);
      cache.saveAccount(account);
      cache.saveSession(session);
      if (isAcceptedByServer(session)) return 'accepted';
      return account.entitlement.analysesRemaining === 0 ? 'quota_exhausted' : 'ready';
    },

    async compressVideo(unsentSet, options) {
      const { videoFileName, maxFrameRate } = unsentSet;
      const targetFileName = getCompressedFileName(unsentSet);
      // An existing copy may be partly uploaded, so it is never encoded again.
      if (await videoStorage.open(targetFileName)) return;
      await compressVideo({ sourceFileName: videoFileName, targetFileName, maxFrameRate, ...options });
    },

    async uploadVideo(unsentSet, options) {
      const video =
        (await videoStorage.open(getCompressedFileName(unsentSet))) ??
        (await videoStorage.open(unsentSet.videoFileName));
      if (!video) throw new MissingVideoError('This set’s video is no longer on this device.');

      try {
        await uploadChunks(video, await api.createUploadUrl(unsentSet.id, video.sizeBytes), options);
      } catch (error) {
        if (!hasErrorCode(error, 'upload_complete')) throw error;
      }
      // The last byte normally queues the set. Submitting one that has already failed would analyze it again.
      const session = await api.getSession(unsentSet.id);
      cache.saveSession(isAcceptedByServer(session) ? session : await api.submitSession(unsentSet.id));
    },

    deleteLocalCopy: deleteUnsentSet,
  };
}
