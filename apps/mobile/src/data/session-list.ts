import type { Session } from '@formcoach/contract';
import type { QueuedUpload } from '../features/upload/upload-queue';
import { Observable } from './observable';

export interface SessionView extends Session {
  /** True while the server has not accepted the video from this device. */
  isUnsent: boolean;
}

export function isAwaitingAnalysis({ status }: Session): boolean {
  return status === 'queued' || status === 'analyzing';
}

export function isUploadingFromDevice({ isUnsent, status }: SessionView): boolean {
  return isUnsent && status === 'uploading';
}

function createUnsentView({ unsentSet, status, errorCode, errorMessage }: QueuedUpload): SessionView {
  return {
    ...unsentSet.details,
    id: unsentSet.id,
    userId: unsentSet.userId,
    status,
    errorCode,
    errorMessage,
    videoKey: '',
    progress: 0,
    analysisVersion: 0,
    repEdits: [],
    summary: null,
    revision: 0,
    isUnsent: true,
  };
}

// ISO timestamps in UTC sort chronologically as plain strings.
function compareNewestFirst(first: Session, second: Session): number {
  if (first.recordedAt !== second.recordedAt) return first.recordedAt < second.recordedAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** The server's sessions and this device's unsent sets, newest first. Unchanged rows keep their identity. */
export function observeSessionList(
  sessions: Observable<ReadonlyMap<string, Session>>,
  uploads: Observable<QueuedUpload[]>,
): Observable<SessionView[]> {
  const viewsBySource = new WeakMap<Session | QueuedUpload, SessionView>();

  function getView(source: Session | QueuedUpload): SessionView {
    let view = viewsBySource.get(source);
    if (!view) {
      view = 'unsentSet' in source ? createUnsentView(source) : { ...source, isUnsent: false };
      viewsBySource.set(source, view);
    }
    return view;
  }

  function buildList(): SessionView[] {
    const unsentIds = new Set(uploads.get().map(({ unsentSet }) => unsentSet.id));
    const sentSessions = [...sessions.get().values()].filter(({ id }) => !unsentIds.has(id));
    return [...uploads.get(), ...sentSessions].map(getView).sort(compareNewestFirst);
  }

  const list = new Observable(buildList());
  sessions.subscribe(() => list.set(buildList()));
  uploads.subscribe(() => list.set(buildList()));
  return list;
}
