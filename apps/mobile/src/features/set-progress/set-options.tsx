import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { getErrorMessage, type SessionView } from '../../data';
import { videoStorage } from '../../platform/video-storage';
import { Icon, Row, SectionHeading, useSnackbar } from '../../ui';
import { DeleteSetDialog } from '../report/delete-set-dialog';
import type { UnsentSet } from '../upload/unsent-sets';
import { isFootageFailure } from './set-stage';

interface SetOptionsProps {
  session: SessionView;
  unsentSet: UnsentSet | undefined;
}

/** The secondary actions of a set that has no report. */
export function SetOptions({ session, unsentSet }: SetOptionsProps): ReactElement {
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);
  const saveToGallery = useMutation({
    mutationFn: videoStorage.saveToGallery,
    onSuccess: () => showSnackbar('Video saved.'),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  return (
    <>
      <SectionHeading title="This set" />
      {isFootageFailure(session) && (
        <Row
          title="Wrong exercise or person?"
          subtitle="Analyze the same video another way"
          leading={<Icon name="swap-horizontal" />}
          trailing={<Icon name="chevron-right" color="fadedInk" />}
          onPress={() => router.navigate(`/sets/${session.id}/reanalyze`)}
        />
      )}
      {unsentSet && (
        <Row
          title="Save video to gallery"
          leading={<Icon name="tray-arrow-down" />}
          disabled={saveToGallery.isPending}
          onPress={() => saveToGallery.mutate(unsentSet.videoFileName)}
        />
      )}
      <Row
        title="Delete"
        titleColor="noRep"
        leading={<Icon name="trash-can-outline" color="noRep" />}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteSetDialog sessionId={session.id} onDismiss={() => setIsDeleting(false)} />}
    </>
  );
}
