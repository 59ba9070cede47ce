import type { Session } from '@formcoach/contract';
import { getTableColumns } from 'drizzle-orm';
import { getVideoKey } from '../media/media-keys';
import { sessions, type SessionRow } from './schema';

const {
  athletePoint,
  athleteLabelKey,
  pendingAnalysis,
  uploadSizeBytes,
  uploadExpiresAt,
  hasPlaybackCopy,
  avgScore,
  ...publicSessionColumns
} = getTableColumns(sessions);

/** The columns that `serializeSession` reads. Lists select only these. */
export { publicSessionColumns };
export type PublicSessionRow = Pick<SessionRow, keyof typeof publicSessionColumns>;

export function serializeSession(row: PublicSessionRow): Session {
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
