import { ANALYSIS_ERROR_MESSAGES, type Session } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getErrorMessage, isQuotaExhausted, useSessionActions } from '../../data';
import { Button, useSnackbar } from '../../ui';
import type { SetStage } from './set-stage';

const RETRY_LABELS: Partial<Record<SetStage, string>> = {
  draft: 'Analyze',
  uploaded: 'Analyze',
  paused: 'Retry',
  rejected: 'Retry',
  failed: 'Retry',
};

export function ProgressActions({ session, stage }: { session: Session; stage: SetStage }): ReactElement {
  const { retrySession } = useSessionActions();
  const showSnackbar = useSnackbar();
  const retry = useMutation({
    mutationFn: () => retrySession(session.id),
    onError: (error) =>
      isQuotaExhausted(error) ? router.navigate('/paywall') : showSnackbar(getErrorMessage(error)),
  });
  const retryLabel = RETRY_LABELS[stage];
  const needsPlan = stage === 'quota_exhausted';
  // When the video itself is at fault, filming again is more likely to help than a retry.
  const isVideoAtFault = session.errorCode !== null && session.errorCode in ANALYSIS_ERROR_MESSAGES;
  const isRetryPrimary = retryLabel !== undefined && !isVideoAtFault;
  const retryButton = retryLabel && (
    <Button
      variant={isRetryPrimary ? 'primary' : 'secondary'}
      label={retryLabel}
      loading={retry.isPending}
      onPress={retry.mutate}
    />
  );

  return (
    <>
      {!isRetryPrimary && retryButton}
      <Button
        variant={isRetryPrimary || needsPlan ? 'secondary' : 'primary'}
        icon="video-outline"
        label="Film another set"
        onPress={() => router.navigate(`/capture/${session.exerciseId}?previousSessionId=${session.id}`)}
      />
      {isRetryPrimary && retryButton}
      {needsPlan && <Button label="See plans" onPress={() => router.navigate('/paywall')} />}
    </>
  );
}
