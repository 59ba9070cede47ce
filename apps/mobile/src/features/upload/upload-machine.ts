import { onlineManager } from '@tanstack/react-query';
import {
  type Actor,
  type AnyActorRef,
  assign,
  cancel,
  enqueueActions,
  fromPromise,
  setup,
  type SnapshotFrom,
} from 'xstate';
import { hasHttpStatus, isQuotaExhausted, UserFacingError } from '../../api/errors';
import type { UnsentSet } from './unsent-sets';

const RETRY_DELAYS_MS = [1000, 3000, 9000];
/** A step that reports no progress for this long is aborted. A dead connection may never raise an error. */
export const STALL_TIMEOUT_MS = 60_000;
/** No OS event reports that a server is back, or that a Wi-Fi network has regained internet access. */
export const PAUSE_DURATION_MS = 120_000;

export class MissingVideoError extends UserFacingError {}

export interface StepOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Every step is idempotent, so an upload can restart from the first one at any time. */
export interface UploadSteps {
  /** `accepted` means that the server already has the video. */
  registerSession(unsentSet: UnsentSet): Promise<'ready' | 'quota_exhausted' | 'accepted'>;
  compressVideo(unsentSet: UnsentSet, options: StepOptions): Promise<void>;
  /** Resolves once the server has queued the set. */
  uploadVideo(unsentSet: UnsentSet, options: StepOptions): Promise<void>;
  deleteLocalCopy(unsentSet: UnsentSet): Promise<void>;
}

interface UploadInput {
  unsentSet: UnsentSet;
  steps: UploadSteps;
}

interface UploadContext extends UploadInput {
  compressedFraction: number;
  /** The highest fraction that any attempt has reached. */
  uploadedFraction: number;
  retryCount: number;
  /** The cause of the last failed attempt. */
  error: unknown;
}

type UploadEvent =
  /** From the queue, when this set may run. */
  | { type: 'start' }
  /** From a reconnect, a return to the foreground, the background task or new quota. */
  | { type: 'resume' }
  /** From the user. */
  | { type: 'retry' }
  | { type: 'progress'; fraction: number }
  | { type: 'stalled' };

type ReportingInput = UploadInput & Pick<StepOptions, 'onProgress'>;

function createReportingInput({
  context,
  self,
}: {
  context: UploadInput;
  self: AnyActorRef;
}): ReportingInput {
  return { ...context, onProgress: (fraction) => self.send({ type: 'progress', fraction }) };
}

/** A retry would fail again: the video is invalid, too large or missing, or its session was deleted. */
function isPermanentFailure(error: unknown): boolean {
  return error instanceof MissingVideoError || hasHttpStatus(error, 400, 410, 413, 422);
}

/** iOS stops the encoder of a backgrounded app, so another compression may succeed. */
function isTooLargeAfterInterruptedCompression({ error, compressedFraction }: UploadContext): boolean {
  return hasHttpStatus(error, 413) && compressedFraction > 0 && compressedFraction < 1;
}

/** Takes one set from this device to the server's queue. Only `deletingLocalCopy` discards the video. */
export const uploadMachine = setup({
  types: { input: {} as UploadInput, context: {} as UploadContext, events: {} as UploadEvent },
  actors: {
    registerSession: fromPromise(({ input }: { input: UploadInput }) =>
      input.steps.registerSession(input.unsentSet),
    ),
    compressVideo: fromPromise<void, ReportingInput>(({ input, signal }) =>
      input.steps.compressVideo(input.unsentSet, { signal, onProgress: input.onProgress }),
    ),
    uploadVideo: fromPromise<void, ReportingInput>(({ input, signal }) =>
      input.steps.uploadVideo(input.unsentSet, { signal, onProgress: input.onProgress }),
    ),
    deleteLocalCopy: fromPromise<void, UploadInput>(({ input }) =>
      input.steps.deleteLocalCopy(input.unsentSet),
    ),
  },
  actions: {
    restartStallTimer: enqueueActions(({ enqueue }) => {
      enqueue.cancel('stallTimer');
      enqueue.raise({ type: 'stalled' }, { id: 'stallTimer', delay: STALL_TIMEOUT_MS });
    }),
    stopStallTimer: cancel('stallTimer'),
  },
  delays: { retryDelay: ({ context }) => RETRY_DELAYS_MS[context.retryCount] ?? 0 },
}).createMachine({
  id: 'upload',
  context: ({ input }) => ({
    ...input,
    compressedFraction: 0,
    uploadedFraction: 0,
    retryCount: 0,
    error: null,
  }),
  initial: 'draft',
  states: {
    draft: {
      always: { guard: ({ context }) => !context.unsentSet.isDraft, target: 'waiting' },
      on: { retry: 'waiting' },
    },
    waiting: {
      entry: assign({ retryCount: 0, error: null }),
      on: { start: 'active' },
    },
    active: {
      initial: 'registering',
      states: {
        registering: {
          invoke: {
            src: 'registerSession',
            input: ({ context }) => context,
            onDone: [
              { guard: ({ event }) => event.output === 'accepted', target: 'deletingLocalCopy' },
              { guard: ({ event }) => event.output === 'quota_exhausted', target: '#upload.quotaExhausted' },
              { guard: ({ context }) => context.uploadedFraction > 0, target: 'uploading' },
              { target: 'compressing' },
            ],
            onError: { target: 'backingOff', actions: assign({ error: ({ event }) => event.error }) },
          },
        },
        // If compression fails or stalls, the original is uploaded.
        compressing: {
          entry: 'restartStallTimer',
          exit: 'stopStallTimer',
          invoke: {
            src: 'compressVideo',
            input: createReportingInput,
            onDone: 'uploading',
            onError: 'uploading',
          },
          on: {
            progress: {
              actions: ['restartStallTimer', assign({ compressedFraction: ({ event }) => event.fraction })],
            },
            stalled: 'uploading',
          },
        },
        uploading: {
          entry: 'restartStallTimer',
          exit: 'stopStallTimer',
          invoke: {
            src: 'uploadVideo',
            input: createReportingInput,
            onDone: 'deletingLocalCopy',
            onError: { target: 'backingOff', actions: assign({ error: ({ event }) => event.error }) },
          },
          on: {
            progress: {
              actions: [
                'restartStallTimer',
                // Only consecutive attempts that get no further count toward the retry limit.
                assign(({ context, event }) =>
                  event.fraction > context.uploadedFraction
                    ? { uploadedFraction: event.fraction, retryCount: 0 }
                    : {},
                ),
              ],
            },
            stalled: 'backingOff',
          },
        },
        // Every failed attempt enters here. It stays only if it is worth retrying soon.
        backingOff: {
          always: [
            { guard: ({ context }) => isQuotaExhausted(context.error), target: '#upload.quotaExhausted' },
            { guard: ({ context }) => isPermanentFailure(context.error), target: '#upload.rejected' },
            {
              guard: ({ context }) => context.retryCount >= RETRY_DELAYS_MS.length,
              target: '#upload.paused',
            },
            { guard: () => !onlineManager.isOnline(), target: '#upload.paused' },
          ],
          after: {
            retryDelay: {
              target: 'registering',
              actions: assign({ retryCount: ({ context }) => context.retryCount + 1 }),
            },
          },
        },
        // If the deletion fails, the next app start finds the set accepted and deletes it then.
        deletingLocalCopy: {
          invoke: {
            src: 'deleteLocalCopy',
            input: ({ context }) => context,
            onDone: '#upload.sent',
            onError: '#upload.sent',
          },
        },
      },
    },
    paused: { after: { [PAUSE_DURATION_MS]: 'waiting' }, on: { resume: 'waiting', retry: 'waiting' } },
    quotaExhausted: { on: { resume: 'waiting', retry: 'waiting' } },
    rejected: {
      on: {
        retry: 'waiting',
        resume: { guard: ({ context }) => isTooLargeAfterInterruptedCompression(context), target: 'waiting' },
      },
    },
    sent: { type: 'final' },
  },
});

export type UploadActor = Actor<typeof uploadMachine>;
export type UploadSnapshot = SnapshotFrom<typeof uploadMachine>;
