import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '../../../features/compare/compare-screen';

export default function CompareRoute(): ReactElement {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  return <CompareScreen sessionId={id} version={Number(version) || undefined} />;
}
