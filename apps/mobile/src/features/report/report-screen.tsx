import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useExerciseName, useReport, type SessionView } from '../../data';
import { Button, IconButton, ResourceStatus, Screen } from '../../ui';
import { openShareCard } from './navigation';
import { ReportContent } from './report-content';
import { ReportStatus } from './report-status';
import { SetActions } from './set-actions';

export function ReportScreen({ session }: { session: SessionView }): ReactElement {
  // The key opens a new version as soon as it exists.
  return <SessionReport key={session.analysisVersion} session={session} />;
}

function SessionReport({ session }: { session: SessionView }): ReactElement {
  const [version, setVersion] = useState(session.analysisVersion);
  const reportResource = useReport(session.id, version);
  const report = reportResource.data;
  const exerciseName = useExerciseName(report?.exerciseId ?? session.exerciseId);

  function openNextSet(): void {
    router.navigate({
      pathname: '/capture/[exerciseId]',
      params: { exerciseId: session.exerciseId, previousSessionId: session.id },
    });
  }

  return (
    <Screen
      // The key scrolls another version to its top.
      key={version}
      title={exerciseName}
      headerActions={
        report && (
          <IconButton icon="share-variant-outline" label="Share" onPress={() => openShareCard(report)} />
        )
      }
      footer={<Button label="Next set" icon="video-outline" onPress={openNextSet} />}
    >
      <ReportStatus session={session} version={version} onVersionChange={setVersion} />
      {report ? (
        <ReportContent session={session} report={report} />
      ) : (
        <ResourceStatus subject="report" resources={[reportResource]} />
      )}
      {reportResource.status !== 'loading' && (
        <SetActions session={session} report={report} version={version} onVersionChange={setVersion} />
      )}
    </Screen>
  );
}
