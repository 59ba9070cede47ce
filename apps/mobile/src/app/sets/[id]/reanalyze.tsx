import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReanalyzeScreen } from '../../../features/reanalyze/reanalyze-screen';

export default function ReanalyzeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReanalyzeScreen sessionId={id} />;
}
