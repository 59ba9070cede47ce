import type { ReactElement } from 'react';
import { useSessionSync } from '../../data';
import { ResourceStatus } from '../../ui';

/** Renders `children` once the server has confirmed that the account has no sessions. */
export function NoSessionsState({ children }: { children: ReactElement }): ReactElement {
  const sync = useSessionSync();
  if (sync.status === 'ready') return children;
  return (
    <ResourceStatus
      subject="sets"
      resources={[sync]}
      offlineMessage="You can still film a set. It is sent when you reconnect."
    />
  );
}
