import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RepViewScreen } from '../../../../features/rep-view/rep-view-screen';

export default function RepViewRoute(): ReactElement {
  const { id, index, version, check } = useLocalSearchParams<{
    id: string;
    index: string;
    version?: string;
    check?: string;
  }>();
  return (
    <RepViewScreen
      sessionId={id}
      version={Number(version) || undefined}
      repIndex={Number(index)}
      checkId={check}
    />
  );
}
