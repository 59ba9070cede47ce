import type { Session } from '@formcoach/contract';
import { onlineManager } from '@tanstack/react-query';
import { createActor } from 'xstate';
import { getErrorMessage } from '../../api/errors';
import { Observable } from '../../data/observable';
import type { UnsentSet } from './unsent-sets';
import { type UploadActor, uploadMachine, type UploadSnapshot, type UploadSteps } from './upload-machine';

const MAX_PARALLEL_UPLOAD_COUNT = 3;

type UploadSummary = Pick<Session, 'status' | 'errorCode' | 'errorMessage'>;

export interface QueuedUpload extends UploadSummary {
  unsentSet: UnsentSet;
  actor: UploadActor;
}

interface UploadQueueOptions {
  steps: UploadSteps;
  isQuotaUnlimited: () => boolean;
}

function summarizeSnapshot(snapshot: UploadSnapshot): UploadSummary {
  if (snapshot.matches('draft')) {
    return { status: 'pending_upload', errorCode: 'draft', errorMessage: null };
  }
  if (snapshot.matches('rejected')) {
    const errorMessage = getErrorMessage(snapshot.context.error);
    return { status: 'pending_upload', errorCode: 'upload_rejected', errorMessage };
  }
  return {
    status: snapshot.matches('active') ? 'uploading' : 'pending_upload',
    errorCode: snapshot.matches('quotaExhausted') ? 'quota_exhausted' : null,
    errorMessage: null,
  };
}

function compareOldestFirst(first: QueuedUpload, second: QueuedUpload): number {
  return Date.parse(first.unsentSet.details.recordedAt) - Date.parse(second.unsentSet.details.recordedAt);
}

/** Runs one upload machine per unsent set, and decides which of them may be active. */
export class UploadQueue {
  /** Oldest first. Changes with a set's status but not with its progress, which only its actor reports. */
  readonly uploads = new Observable<QueuedUpload[]>([]);

  constructor(private readonly options: UploadQueueOptions) {}

  find(setId: string): QueuedUpload | undefined {
    return this.uploads.get().find(({ unsentSet }) => unsentSet.id === setId);
  }

  /** Replaces a queued set that has the same id, such as its draft. */
  add(...unsentSets: UnsentSet[]): void {
    unsentSets.forEach(({ id }) => this.remove(id));
    const addedUploads = unsentSets.map((unsentSet) => {
      const actor = createActor(uploadMachine, { input: { unsentSet, steps: this.options.steps } }).start();
      actor.subscribe((snapshot) => this.handleSnapshot(snapshot));
      return { unsentSet, actor, ...summarizeSnapshot(actor.getSnapshot()) };
    });
    this.uploads.set([...this.uploads.get(), ...addedUploads].sort(compareOldestFirst));
    this.scheduleStart();
  }

  /** Stops the upload. The stored set is not deleted. */
  remove(setId: string): void {
    this.find(setId)?.actor.stop();
    this.uploads.set(this.uploads.get().filter(({ unsentSet }) => unsentSet.id !== setId));
    this.scheduleStart();
  }

  resumeAll(): void {
    this.uploads.get().forEach(({ actor }) => actor.send({ type: 'resume' }));
    this.scheduleStart();
  }

  stop(): void {
    this.uploads.get().forEach(({ actor }) => actor.stop());
    this.uploads.set([]);
  }

  /** Resolves when no upload is active or able to start. */
  waitUntilIdle(): Promise<void> {
    return this.uploads.waitUntil(
      () =>
        this.getActorsInState('active').length === 0 &&
        (this.getActorsInState('waiting').length === 0 || !onlineManager.isOnline()),
    );
  }

  private getActorsInState(state: 'active' | 'waiting'): UploadActor[] {
    return this.uploads
      .get()
      .map(({ actor }) => actor)
      .filter((actor) => actor.getSnapshot().matches(state));
  }

  private handleSnapshot(snapshot: UploadSnapshot): void {
    const upload = this.find(snapshot.context.unsentSet.id);
    if (!upload) return;
    if (snapshot.matches('sent')) return this.remove(upload.unsentSet.id);

    const summary = summarizeSnapshot(snapshot);
    if (summary.status !== upload.status || summary.errorCode !== upload.errorCode) {
      this.uploads.set(
        this.uploads.get().map((other) => (other === upload ? { ...upload, ...summary } : other)),
      );
    }
    this.scheduleStart();
  }

  /** Deferred, so that no actor is in the middle of a transition when the active ones are counted. */
  private scheduleStart(): void {
    queueMicrotask(() => this.startWaitingUploads());
  }

  private startWaitingUploads(): void {
    if (!onlineManager.isOnline()) return;
    // Quota goes to the upload that finishes first, so limited quota requires one at a time, oldest first.
    const maxActiveCount = this.options.isQuotaUnlimited() ? MAX_PARALLEL_UPLOAD_COUNT : 1;
    const startCount = Math.max(0, maxActiveCount - this.getActorsInState('active').length);
    for (const actor of this.getActorsInState('waiting').slice(0, startCount)) actor.send({ type: 'start' });
  }
}
