import {
  getAthleteLabelKey,
  isVideoDurationAllowed,
  type CreateSessionBody,
  type UpdateSessionBody,
} from '@formcoach/contract';
import { addDays } from 'date-fns';
import { runWithUserLock, type LockedUser } from '../accounts/user-lock';
import { getExercise } from '../catalog/get-exercise';
import { ApiError, createVideoError } from '../http/api-error';
import type { Services } from '../services';
import { findTombstone, getOwnedSession, SessionNotFoundError } from './get-session';
import { sessions, type SessionKey, type SessionRow } from './schema';
import { allocateRevision, runWithSessionLock, updateSession } from './session-lock';

function getLabelColumns(label: string | null): Pick<SessionRow, 'athleteLabel' | 'athleteLabelKey'> {
  return { athleteLabel: label || null, athleteLabelKey: label ? getAthleteLabelKey(label) : null };
}

/** A wrong device clock or an unset file date would pin the set to one end of the history. */
function resolveRecordedAt(recordedAt: Date, now: Date): Date {
  return recordedAt.getTime() > 0 && recordedAt < addDays(now, 1) ? recordedAt : now;
}

async function assertNotDeleted({ transaction, user }: LockedUser, id: string): Promise<void> {
  const tombstone = await findTombstone(transaction, id);
  if (tombstone?.userId === user.id) throw new ApiError(410, 'session_deleted', 'This set was deleted.');
  if (tombstone) throw new SessionNotFoundError();
}

/** Idempotent: if the session exists, it is returned unchanged. */
export function createSession(
  services: Services,
  key: SessionKey,
  body: CreateSessionBody,
): Promise<SessionRow> {
  const { durationSec, loadKg, previousSessionId } = body;
  if (durationSec > 0 && !isVideoDurationAllowed(durationSec)) throw createVideoError(422, 'video_duration');
  const values = {
    ...key,
    ...getLabelColumns(body.athleteLabel),
    exerciseId: getExercise(body.exerciseId).id,
    recordedAt: resolveRecordedAt(new Date(body.recordedAt), services.clock.getCurrentTime()),
    durationSec,
    loadKg,
    previousSessionId,
  };

  return runWithUserLock(services, key.userId, async (locked) => {
    await assertNotDeleted(locked, key.id);
    const revision = await allocateRevision(locked);
    await locked.transaction
      .insert(sessions)
      .values({ ...values, revision })
      .onConflictDoNothing();
    return getOwnedSession(locked.transaction, key);
  });
}

export function editSession(
  services: Services,
  key: SessionKey,
  body: UpdateSessionBody,
): Promise<SessionRow> {
  const labelColumns = body.athleteLabel === undefined ? {} : getLabelColumns(body.athleteLabel);
  return runWithSessionLock(services, key, (locked) =>
    updateSession(locked, { ...labelColumns, loadKg: body.loadKg }),
  );
}
