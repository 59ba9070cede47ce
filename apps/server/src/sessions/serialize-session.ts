import type { Session } from '@formcoach/contract';
import { getVideoKey } from '../media/media-keys';
import type { SessionRow } from './schema';

export function serializeSession(row: SessionRow): Session {
  return {
    id: row.id,
    userId: row.userId,
    exerciseId: row.exerciseId,
    athleteLabel: row.athleteLabel,
    recordedAt: row.recordedAt.toISOString(),
    loadKg: row.loadKg,
    videoKey: getVideoKey(row),
    durationSec: row.durationSec,
    status: row.status,
    progress: row.progress,
    analysisVersion: row.analysisVersion,
    errorCode: row.errorCode,
    errorMessage: row.errorMessage,
    previousSessionId: row.previousSessionId,
    repEdits: row.repEdits,
    summary: row.summary,
    revision: row.revision,
  };
}
