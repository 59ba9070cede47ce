import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, useExerciseName, useIsOnline } from '../../data';
import { useAccountScope } from '../../data/auth-context';
import { Button, ConfirmDialog, Notice, Screen, SPACING } from '../../ui';
import { type SetDetails, SetDetailsFields, useSetDetailsForm } from '../set-details';
import { deleteUnsentSet } from '../upload/unsent-sets';
import { type CapturedVideo, confirmCapturedVideo } from './captured-video';
import { PreviewVideo } from './preview-video';

interface PreviewStepProps {
  video: CapturedVideo;
  onRetake: () => void;
}

/** Leaves only the tabs under the new set, so that Back does not walk through earlier sets. */
function openSubmittedSet(id: string): void {
  router.dismissAll();
  router.push({ pathname: '/sets/[id]', params: { id, from: 'capture' } });
}

export function PreviewStep({ video, onRetake }: PreviewStepProps): ReactElement {
  const { draft } = video;
  const { uploadQueue } = useAccountScope();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const exerciseName = useExerciseName(draft.details.exerciseId);
  const form = useSetDetailsForm(draft.details);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const submission = useMutation({
    mutationFn: async (details: SetDetails) => uploadQueue.add(await confirmCapturedVideo(video, details)),
  });
  const isSubmitting = submission.isPending || submission.isSuccess;

  // A preview under another screen must not block that screen's navigation. Its recording is kept as a draft.
  usePreventRemove(useIsFocused() && !submission.isSuccess, ({ data }) => {
    if (!isSubmitting) setBlockedAction(data.action);
  });
  useEffect(() => {
    if (submission.isSuccess) openSubmittedSet(draft.id);
  }, [submission.isSuccess, draft.id]);

  async function discardDraft(): Promise<void> {
    uploadQueue.remove(draft.id);
    await deleteUnsentSet(draft);
  }

  async function retakeVideo(): Promise<void> {
    await discardDraft();
    onRetake();
  }

  async function discardAndLeave(): Promise<void> {
    setBlockedAction(null);
    await discardDraft();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const footer = (
    <>
      {submission.isError && <Notice tone="error" message={getErrorMessage(submission.error)} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Retake"
          disabled={isSubmitting}
          onPress={retakeVideo}
          style={styles.retake}
        />
        <Button
          label="Analyze"
          loading={isSubmitting}
          onPress={form.handleSubmit((details) => submission.mutate(details))}
          style={styles.analyze}
        />
      </View>
    </>
  );
  return (
    <Screen title={exerciseName} footer={footer}>
      <View style={styles.content}>
        <PreviewVideo uri={video.uri} />
        <SetDetailsFields form={form} />
        {!isOnline && (
          <Notice
            tone="offline"
            message="You’re offline. The set is saved now and sent when you reconnect."
          />
        )}
      </View>
      <ConfirmDialog
        visible={blockedAction !== null}
        title="Discard this set?"
        message="It hasn’t been analyzed yet."
        cancelLabel="Keep"
        confirmLabel="Discard"
        destructive
        onConfirm={discardAndLeave}
        onDismiss={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  retake: { flex: 1, justifyContent: 'center' },
  analyze: { flex: 2 },
});
