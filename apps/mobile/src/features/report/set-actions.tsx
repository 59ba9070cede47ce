import { formatLoad, type Report } from '@formcoach/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { isAwaitingAnalysis, useAccount } from '../../data';
import { Icon, joinDetails, Row, SectionHeading } from '../../ui';
import { ReanalyzeRow } from '../reanalyze/reanalyze-row';
import { DeleteSetDialog } from './delete-set-dialog';
import { EditSetDialog } from './edit-set-dialog';
import type { VersionProps } from './report-status';
import { VersionsDialog } from './versions-dialog';

export function SetActions({
  report,
  ...versionProps
}: VersionProps & { report: Report | undefined }): ReactElement {
  const { session, version } = versionProps;
  const { units, coachMode } = useAccount().user;
  const [openDialog, setOpenDialog] = useState<'edit' | 'versions' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const editTitle = coachMode ? 'Edit load and athlete' : 'Edit load';

  return (
    <>
      <SectionHeading title="This set" />
      <Row
        title={editTitle}
        subtitle={joinDetails(
          session.loadKg !== null && formatLoad(session.loadKg, units),
          session.athleteLabel,
        )}
        leading={<Icon name="pencil-outline" />}
        onPress={() => setOpenDialog('edit')}
      />
      <ReanalyzeRow
        session={session}
        latestReport={version === session.analysisVersion ? report : undefined}
      />
      <Row
        title="Wrong exercise or person?"
        subtitle="Analyze the same video another way"
        leading={<Icon name="swap-horizontal" />}
        trailing={<Icon name="chevron-right" color="fadedInk" />}
        disabled={isAwaitingAnalysis(session)}
        onPress={() => router.navigate({ pathname: '/sets/[id]/reanalyze', params: { id: session.id } })}
      />
      {session.analysisVersion > 1 && (
        <Row
          title="Versions"
          subtitle={`Showing ${version} of ${session.analysisVersion}`}
          leading={<Icon name="history" />}
          onPress={() => setOpenDialog('versions')}
        />
      )}
      <Row
        title="Delete"
        titleColor="noRep"
        leading={<Icon name="trash-can-outline" color="noRep" />}
        onPress={() => setOpenDialog('delete')}
      />

      {openDialog === 'edit' && <EditSetDialog title={editTitle} session={session} onDismiss={closeDialog} />}
      {openDialog === 'versions' && <VersionsDialog {...versionProps} onDismiss={closeDialog} />}
      {openDialog === 'delete' && <DeleteSetDialog sessionId={session.id} onDismiss={closeDialog} />}
    </>
  );
}
