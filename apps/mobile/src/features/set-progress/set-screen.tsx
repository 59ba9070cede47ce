import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '../../data';
import { ResourceStatus, Screen } from '../../ui';
import { ReportScreen } from '../report/report-screen';
import { ProgressScreen } from './progress-screen';

export function SetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useSession(id);
  if (session.status !== 'ready') {
    return (
      <Screen>
        <ResourceStatus subject="set" resources={[session]} />
      </Screen>
    );
  }
  return session.data.analysisVersion > 0 ? (
    <ReportScreen session={session.data} />
  ) : (
    <ProgressScreen session={session.data} />
  );
}
