import { formatLoad } from '@formcoach/contract';
import { useSelector } from '@xstate/react';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SessionView, useAccount, useExercise, useExerciseName, useIsOnline } from '../../data';
import { useAccountScope } from '../../data/auth-context';
import {
  CueNote,
  formatDateTime,
  Icon,
  joinDetails,
  Notice,
  ProgressBar,
  Screen,
  SPACING,
  Text,
} from '../../ui';
import { CAMERA_VIEW_TEXT } from '../catalog/camera-view-text';
import { ProgressActions } from './progress-actions';
import { SetOptions } from './set-options';
import { getSetStage, getStageFraction, isFootageFailure, type SetStage } from './set-stage';
import { STAGE_CONTENT } from './stage-content';
import { StepList } from './step-list';

/** Opens the Paywall once, for a set that the user has just submitted. A set opened later has a button. */
function usePaywallAfterSubmission(stage: SetStage): void {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const shouldOpen = useIsFocused() && from === 'capture' && stage === 'quota_exhausted';
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!shouldOpen || hasOpened.current) return;
    hasOpened.current = true;
    router.navigate('/paywall');
  }, [shouldOpen]);
}

/** A set that has no report yet: uploading, waiting, being analyzed or failed. */
export function ProgressScreen({ session }: { session: SessionView }): ReactElement {
  const { user, entitlement } = useAccount();
  const exercise = useExercise(session.exerciseId);
  const exerciseName = useExerciseName(session.exerciseId);
  const isOnline = useIsOnline();
  const queuedUpload = useAccountScope().uploadQueue.find(session.id);
  const upload = useSelector(queuedUpload?.actor, (snapshot) => snapshot);

  const setState = { session, upload, isOnline, hasQuota: entitlement.analysesRemaining !== 0 };
  const stage = getSetStage(setState);
  const content = STAGE_CONTENT[stage];
  const fraction = getStageFraction(stage, setState);
  const isFailure = stage === 'failed' || stage === 'rejected';
  usePaywallAfterSubmission(stage);

  return (
    <Screen title={exerciseName} footer={<ProgressActions session={session} stage={stage} />}>
      <Text variant="secondary">
        {joinDetails(
          formatDateTime(session.recordedAt),
          session.loadKg !== null && formatLoad(session.loadKg, user.units),
          session.athleteLabel,
        )}
      </Text>
      <View style={styles.status}>
        <View style={styles.titleRow}>
          <Text variant="title" role="heading" aria-level={2} aria-live="polite" style={styles.title}>
            {content.title}
          </Text>
          {content.stoppedIcon ? (
            <Icon name={content.stoppedIcon} size={36} color={isFailure ? 'noRep' : 'accent'} />
          ) : (
            <Text variant="title" color="accent" aria-hidden>
              {Math.round(fraction * 100)}%
            </Text>
          )}
        </View>
        {content.step && <ProgressBar label={content.title} fraction={fraction} />}
        {isFailure && (
          <Text variant="strong" color="noRep" role="alert">
            {session.errorMessage}
          </Text>
        )}
        <Text color="fadedInk">{content.message}</Text>
        {!isOnline && !upload && (
          <Notice tone="offline" message="You’re offline, so this may be out of date." />
        )}
        {isFootageFailure(session) && exercise && (
          <CueNote heading="How to film it" cue={CAMERA_VIEW_TEXT[exercise.bestView].instruction} />
        )}
      </View>
      {content.step && <StepList step={content.step} />}
      <SetOptions session={session} unsentSet={queuedUpload?.unsentSet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, paddingTop: SPACING.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
