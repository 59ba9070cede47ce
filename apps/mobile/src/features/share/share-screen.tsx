import type { Report, Session } from '@formcoach/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useAccount, useExerciseName, useReport, useSession } from '../../data';
import { createLazySkiaComponent, LoadingState, ResourceStatus, Screen } from '../../ui';
import { getCardContent } from './card-content';

const CardPreview = createLazySkiaComponent(
  () => import('./card-preview'),
  <LoadingState label="Drawing your card" />,
);

function ReportCard({ session, report }: { session: Session; report: Report }): ReactElement {
  const { units } = useAccount().user;
  const exerciseName = useExerciseName(report.exerciseId);
  const content = useMemo(
    () => getCardContent(session, report, exerciseName, units),
    [session, report, exerciseName, units],
  );
  return <CardPreview content={content} />;
}

export function ShareScreen(): ReactElement {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  const session = useSession(id);
  const report = useReport(id, Number(version) || undefined);
  return (
    <Screen title="Share" layout="fixed">
      {session.data && report.data ? (
        <ReportCard session={session.data} report={report.data} />
      ) : (
        <ResourceStatus subject="report" resources={[session, report]} />
      )}
    </Screen>
  );
}
