import type { ReactElement } from 'react';
import type { Resource } from '../data';
import { ErrorState, LoadingState, OfflineState } from './states';

interface ResourceStatusProps {
  /** The user's word for what is being loaded. */
  subject: string;
  resources: Resource<unknown>[];
  offlineMessage?: string;
}

/** Shows why `resources` are not all ready. A failure takes precedence over loading. */
export function ResourceStatus({
  subject,
  resources,
  offlineMessage = `Connect to the internet to see this ${subject}.`,
}: ResourceStatusProps): ReactElement {
  const failures = resources.filter(
    (resource) => resource.status === 'offline' || resource.status === 'error',
  );
  const [failure] = failures;
  const retryAll = (): void => failures.forEach((resource) => resource.retry());

  if (!failure) return <LoadingState label={`Loading ${subject}`} />;
  return failure.status === 'offline' ? (
    <OfflineState message={offlineMessage} onRetry={retryAll} />
  ) : (
    <ErrorState title={`The ${subject} didn’t load`} message={failure.message} onRetry={retryAll} />
  );
}
