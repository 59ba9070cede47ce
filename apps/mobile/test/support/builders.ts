import type { Account, Exercise, Session } from '@formcoach/contract';
import { randomUUID } from 'node:crypto';
import type { UnsentSet } from '../../src/features/upload/unsent-sets';

const RECORDED_AT = '2026-03-10T18:00:00.000Z';
const NEXT_MONTH = '2026-04-01T00:00:00.000Z';

export const AIR_SQUAT: Exercise = {
  id: 'air-squat',
  name: 'Air Squat',
  category: 'functional',
  aliases: [],
  movementPattern: 'squat',
  movement: 'squat',
  equipment: 'bodyweight',
  standards: {},
  bestView: 'side',
  checkedStandards: ['Hip crease below the knee'],
  checkedFaults: [],
  testedOnRealFootage: true,
};

export function buildAccount(email = 'ana@example.com'): Account {
  const id = randomUUID();
  return {
    user: {
      id,
      authSubject: email,
      email,
      coachMode: false,
      units: 'kg',
      timeZone: 'UTC',
      createdAt: RECORDED_AT,
    },
    entitlement: {
      userId: id,
      plan: 'free',
      status: 'active',
      periodEnd: NEXT_MONTH,
      store: null,
      analysesThisMonth: 0,
      analysesRemaining: 3,
      quotaResetsAt: NEXT_MONTH,
    },
    analyzerVersion: 1,
    availableStores: ['app_store', 'play_store'],
  };
}

export function buildUnsentSet({ recordedAt = RECORDED_AT, ...overrides } = {}): UnsentSet {
  const id = randomUUID();
  return {
    formatVersion: 1,
    id,
    userId: randomUUID(),
    details: {
      exerciseId: AIR_SQUAT.id,
      recordedAt,
      durationSec: 10,
      athleteLabel: null,
      loadKg: null,
      previousSessionId: null,
    },
    videoFileName: `${id}.mp4`,
    maxFrameRate: 30,
    isDraft: false,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const { id, userId, details } = buildUnsentSet();
  return {
    ...details,
    id,
    userId,
    videoKey: `users/${userId}/sessions/${id}.mp4`,
    status: 'pending_upload',
    progress: 0,
    analysisVersion: 0,
    errorCode: null,
    errorMessage: null,
    repEdits: [],
    summary: null,
    revision: 1,
    ...overrides,
  };
}
