import type { AnalysisErrorCode, Session } from '@formcoach/contract';
import type { UploadSnapshot } from '../upload/upload-machine';

const FOOTAGE_ERROR_CODES: AnalysisErrorCode[] = [
  'no_reps',
  'no_person',
  'no_person_at_point',
  'joints_not_visible',
];

export type SetStage =
  | 'draft'
  | 'offline'
  | 'waiting_for_turn'
  | 'compressing'
  | 'uploading'
  | 'reconnecting'
  | 'paused'
  | 'quota_exhausted'
  | 'rejected'
  | 'on_other_device'
  | 'uploaded'
  | 'queued'
  | 'analyzing'
  | 'failed';

export interface SetState {
  session: Session;
  /** Undefined unless this device holds the unsent video. */
  upload: UploadSnapshot | undefined;
  isOnline: boolean;
  hasQuota: boolean;
}

function getUploadStage(upload: UploadSnapshot, isOnline: boolean): SetStage {
  if (upload.matches('draft')) return 'draft';
  if (upload.matches('rejected')) return 'rejected';
  if (upload.matches('quotaExhausted')) return 'quota_exhausted';
  if (!isOnline) return 'offline';
  if (upload.matches('paused')) return 'paused';
  if (upload.matches('waiting')) return 'waiting_for_turn';
  if (upload.matches({ active: 'backingOff' })) return 'reconnecting';
  // A video that needs no compression passes through `compressing` without reporting progress.
  if (upload.matches({ active: 'compressing' }) && upload.context.compressedFraction > 0)
    return 'compressing';
  return 'uploading';
}

/** The stage of a set that has no report yet. */
export function getSetStage({ session, upload, isOnline, hasQuota }: SetState): SetStage {
  if (upload) return getUploadStage(upload, isOnline);
  const { status, errorCode } = session;
  if (status === 'queued' || status === 'analyzing' || status === 'failed') return status;
  if (errorCode === 'quota_exhausted') return hasQuota ? 'uploaded' : 'quota_exhausted';
  return 'on_other_device';
}

/** The completed fraction of `stage` itself. */
export function getStageFraction(stage: SetStage, { session, upload }: SetState): number {
  if (!upload) return session.progress;
  return stage === 'compressing' ? upload.context.compressedFraction : upload.context.uploadedFraction;
}

/** The file was readable, but did not show the exercise. Filming again, or another exercise or person, may help. */
export function isFootageFailure({ status, errorCode }: Session): boolean {
  return status === 'failed' && FOOTAGE_ERROR_CODES.some((code) => code === errorCode);
}
