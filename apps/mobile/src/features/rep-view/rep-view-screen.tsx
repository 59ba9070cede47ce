import type { ReactElement } from 'react';
import { useReport, useSession } from '../../data';
import { DarkThemeProvider, EmptyState, ResourceStatus, Screen } from '../../ui';
import { findRep } from '../report/reps';
import { RepViewer } from './rep-viewer';

interface RepViewScreenProps {
  sessionId: string;
  /** Defaults to the latest. */
  version: number | undefined;
  repIndex: number;
  /** The standard or fault on whose deciding frame the video opens. */
  checkId: string | undefined;
}

export function RepViewScreen(props: RepViewScreenProps): ReactElement {
  return (
    <DarkThemeProvider>
      <RepLoader {...props} />
    </DarkThemeProvider>
  );
}

function RepLoader({ sessionId, version, repIndex, checkId }: RepViewScreenProps): ReactElement {
  const session = useSession(sessionId).data;
  const report = useReport(sessionId, version);
  const rep = report.data && findRep(report.data.reps, repIndex);

  if (session && report.data && rep) {
    return <RepViewer session={session} report={report.data} rep={rep} initialCheckId={checkId} />;
  }
  return (
    <Screen kind="modal">
      {report.data ? (
        <EmptyState icon="video-off-outline" title="This report has no such rep" />
      ) : (
        <ResourceStatus subject="rep" resources={[report]} />
      )}
    </Screen>
  );
}
