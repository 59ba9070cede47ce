import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { AuthStore } from '../data/auth-store';
import { refreshNetworkState } from '../data/device-state';

const TASK_NAME = 'upload-unsent-sets';
/** The shortest interval that Android allows. Both systems choose the actual time. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Registers the upload task. `defineTask` must run while the bundle is first evaluated. */
export async function registerBackgroundWorker(authStore: AuthStore): Promise<void> {
  defineTask(TASK_NAME, async () => {
    await Promise.all([authStore.restored, refreshNetworkState()]);
    const uploadQueue = authStore.state.get().scope?.uploadQueue;
    uploadQueue?.resumeAll();
    await uploadQueue?.waitUntilIdle();
    return BackgroundTaskResult.Success;
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
