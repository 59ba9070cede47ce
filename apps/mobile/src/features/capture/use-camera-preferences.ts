import { useQuery, useQueryClient } from '@tanstack/react-query';
import { keyValueStorage } from '../../platform/key-value-storage';
import type { CameraFacing } from './camera-view.types';

const STORAGE_KEY = 'preferences/v1/camera';
const QUERY_KEY = ['camera-preferences'];

export interface CameraPreferences {
  facing: CameraFacing;
  countdownSec: number;
}

const DEFAULT_PREFERENCES: CameraPreferences = { facing: 'back', countdownSec: 3 };

async function readPreferences(): Promise<CameraPreferences> {
  const [entry] = await keyValueStorage.readByPrefix(STORAGE_KEY);
  return entry ? JSON.parse(entry.value) : DEFAULT_PREFERENCES;
}

/** The camera and countdown that were last used on this device. */
export function useCameraPreferences(): [CameraPreferences, (preferences: CameraPreferences) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: readPreferences, staleTime: Infinity });

  function savePreferences(preferences: CameraPreferences): void {
    queryClient.setQueryData(QUERY_KEY, preferences);
    void keyValueStorage.write([{ key: STORAGE_KEY, value: JSON.stringify(preferences) }]);
  }

  return [data ?? DEFAULT_PREFERENCES, savePreferences];
}
