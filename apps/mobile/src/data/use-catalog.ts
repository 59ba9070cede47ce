import type { Exercise } from '@formcoach/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountScope } from './auth-context';
import { useObservable } from './observable';
import { type Resource, createResource } from './resource';

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;

export function useCatalog(): Resource<Exercise[]> {
  const { api, cache } = useAccountScope();
  const query = useQuery({
    queryKey: ['catalog'],
    async queryFn() {
      cache.saveCatalog(await api.getExercises());
      return null;
    },
    staleTime: CATALOG_STALE_TIME_MS,
  });
  return createResource(useObservable(cache.catalog), query);
}

export function useExercise(exerciseId: string | undefined): Exercise | undefined {
  const exercises = useObservable(useAccountScope().cache.catalog);
  return useMemo(() => exercises?.find(({ id }) => id === exerciseId), [exercises, exerciseId]);
}

/** Derives a name from `exerciseId` while the catalog lacks the exercise. */
export function useExerciseName(exerciseId: string): string {
  const words = exerciseId.replaceAll('-', ' ');
  return useExercise(exerciseId)?.name ?? words.charAt(0).toUpperCase() + words.slice(1);
}
