import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useAccount, useCachedSession, useCatalog, useExercise } from '../../data';
import type { AccountScope } from '../../data/account-scope';
import { useAccountScope } from '../../data/auth-context';
import { videoStorage } from '../../platform/video-storage';
import { DarkThemeProvider, ErrorState, ResourceStatus, Screen } from '../../ui';
import { readUnsentSets } from '../upload/unsent-sets';
import { CameraStep } from './camera-step';
import type { CaptureContext, CapturedVideo } from './captured-video';
import { PreviewStep } from './preview-step';

export function CaptureScreen(): ReactElement {
  const params = useLocalSearchParams<{ exerciseId: string; previousSessionId?: string }>();
  const userId = useAccount().user.id;
  const exercise = useExercise(params.exerciseId);
  const previousSession = useCachedSession(params.previousSessionId);
  return (
    <DarkThemeProvider>
      {exercise ? <CaptureSteps context={{ userId, exercise, previousSession }} /> : <MissingExercise />}
    </DarkThemeProvider>
  );
}

/** Lists on Home a recording whose preview was closed without a prompt, as by a browser's Back button. */
async function enqueueAbandonedDrafts({ userId, uploadQueue }: AccountScope): Promise<void> {
  const unsentSets = await readUnsentSets(userId);
  uploadQueue.add(...unsentSets.filter(({ id, isDraft }) => isDraft && !uploadQueue.find(id)));
}

function CaptureSteps({ context }: { context: CaptureContext }): ReactElement {
  const [video, setVideo] = useState<CapturedVideo | null>(null);
  useEffect(() => {
    if (video) return () => videoStorage.releaseTemporaryCopy(video.uri);
  }, [video]);

  const scope = useAccountScope();
  useEffect(() => () => void enqueueAbandonedDrafts(scope), [scope]);

  return video ? (
    <PreviewStep video={video} onRetake={() => setVideo(null)} />
  ) : (
    <CameraStep context={context} onCaptured={setVideo} />
  );
}

function MissingExercise(): ReactElement {
  const catalog = useCatalog();
  return (
    <Screen>
      {catalog.status === 'ready' ? (
        <ErrorState title="Exercise not found" message="Go back and choose one from the catalog." />
      ) : (
        <ResourceStatus subject="exercise" resources={[catalog]} />
      )}
    </Screen>
  );
}
