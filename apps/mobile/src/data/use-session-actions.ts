import type { ReanalyzeBody, RepEdit, UpdateSessionBody } from '@formcoach/contract';
import { useMemo } from 'react';
import { isNotFound, isServerUnavailable } from '../api/errors';
import { deleteUnsentSet, saveUnsentSet } from '../features/upload/unsent-sets';
import type { AccountScope } from './account-scope';
import { useAccountScope } from './auth-context';

export interface SessionActions {
  updateSession: (sessionId: string, body: UpdateSessionBody) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
  reanalyzeSession: (sessionId: string, body: ReanalyzeBody) => Promise<void>;
  saveRepEdits: (sessionId: string, repEdits: RepEdit[]) => Promise<void>;
  /** Restarts a waiting upload, or queues a failed analysis again. */
  retrySession: (sessionId: string) => Promise<void>;
}

export function createSessionActions({ api, cache, uploadQueue }: AccountScope): SessionActions {
  return {
    async updateSession(sessionId, body) {
      cache.saveSession(await api.updateSession(sessionId, body));
    },

    async deleteSession(sessionId) {
      try {
        await api.deleteSession(sessionId);
      } catch (error) {
        const isOnlyOnDevice = isServerUnavailable(error) && !cache.sessions.get().has(sessionId);
        if (!isNotFound(error) && !isOnlyOnDevice) throw error;
      }
      const upload = uploadQueue.find(sessionId);
      cache.deleteSession(sessionId);
      uploadQueue.remove(sessionId);
      if (upload) await deleteUnsentSet(upload.unsentSet);
    },

    async reanalyzeSession(sessionId, body) {
      cache.saveSession(await api.reanalyzeSession(sessionId, body));
    },

    async saveRepEdits(sessionId, repEdits) {
      cache.saveSession(await api.saveRepEdits(sessionId, repEdits));
    },

    async retrySession(sessionId) {
      const upload = uploadQueue.find(sessionId);
      if (!upload) return cache.saveSession(await api.submitSession(sessionId));
      if (upload.unsentSet.isDraft) await saveUnsentSet({ ...upload.unsentSet, isDraft: false });
      upload.actor.send({ type: 'retry' });
    },
  };
}

export function useSessionActions(): SessionActions {
  const scope = useAccountScope();
  return useMemo(() => createSessionActions(scope), [scope]);
}
