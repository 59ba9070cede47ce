import type { Report } from '@formcoach/contract';
import { router } from 'expo-router';

/** With `checkId`, the rep opens frozen on that check's deciding frame. */
export function openRep({ sessionId, version }: Report, repIndex: number, checkId?: string): void {
  router.navigate({
    pathname: '/sets/[id]/reps/[index]',
    params: { id: sessionId, index: repIndex, version, ...(checkId && { check: checkId }) },
  });
}

export function openCompare({ sessionId, version }: Report): void {
  router.navigate({ pathname: '/sets/[id]/compare', params: { id: sessionId, version } });
}

export function openShareCard({ sessionId, version }: Report): void {
  router.navigate({ pathname: '/sets/[id]/share', params: { id: sessionId, version } });
}
