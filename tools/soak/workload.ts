import type { FaultName } from './faults';
import type { VideoKind } from './videos';

export interface PlannedSet {
  video: VideoKind;
  fault?: FaultName;
}

export interface PlannedUser {
  plan: 'free' | 'monthly';
  /** A user sends all sets at once. */
  sets: PlannedSet[];
}

function planSquat(fault?: FaultName): PlannedSet {
  return { video: 'squat', fault };
}

function planSquats(count: number): PlannedSet[] {
  return Array.from({ length: count }, () => planSquat());
}

/** 40 sets, of which the first 20 include every fault and every kind of video. */
const USER_CYCLE: PlannedUser[] = [
  { plan: 'monthly', sets: [{ video: 'crashing' }, planSquat('Worker killed mid-analysis'), planSquat()] },
  {
    plan: 'free',
    sets: [{ video: 'idle' }, planSquat('Set deleted mid-analysis'), planSquat('Disk full mid-upload')],
  },
  // Five sets compete for three free analyses.
  { plan: 'free', sets: planSquats(5) },
  {
    plan: 'free',
    sets: [
      { video: 'truncated' },
      planSquat('API killed mid-upload'),
      planSquat('Connections dropped mid-analysis'),
    ],
  },
  { plan: 'monthly', sets: [planSquat('Account deleted mid-analysis'), planSquat()] },
  {
    plan: 'monthly',
    sets: [
      { video: 'text' },
      planSquat('Connections dropped mid-upload'),
      planSquat('Disk full mid-analysis'),
      planSquat('Set deleted mid-upload'),
    ],
  },
  { plan: 'monthly', sets: [...planSquats(4), planSquat('API killed mid-upload')] },
  { plan: 'free', sets: [...planSquats(2), planSquat('Worker killed mid-analysis')] },
  { plan: 'free', sets: [planSquat('Connections dropped mid-upload'), ...planSquats(5)] },
  { plan: 'monthly', sets: [...planSquats(5), planSquat('Connections dropped mid-analysis')] },
];

/** Repeats the cycle until the users have `setCount` sets in total. */
export function planWorkload(setCount: number): PlannedUser[] {
  const users: PlannedUser[] = [];
  let remainingCount = setCount;
  while (remainingCount > 0) {
    for (const { plan, sets } of USER_CYCLE) {
      if (remainingCount > 0) users.push({ plan, sets: sets.slice(0, remainingCount) });
      remainingCount -= sets.length;
    }
  }
  return users;
}
