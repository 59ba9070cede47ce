import type { ReactElement } from 'react';
import type { Resource } from '../../data';
import { ErrorState, LoadingState, OfflineState } from '../../ui';

interface ResourceStatusProps {
  /** The user's word for what is being loaded. */
  subject: string;
  resources: Resource<unknown>[];
}

/** Shows why `resources` are not all ready. A failure takes precedence over loading. */
export function ResourceStatus({ subject, resources }: ResourceStatusProps): ReactElement {
  const failures = resources.filter(
    (resource) => resource.status === 'offline' || resource.status === 'error',
  );
  const [failure] = failures;
  const retryAll = (): void => failures.forEach((resource) => resource.retry());

  if (!failure) return <LoadingState label={`Loading ${subject}`} />;
  return failure.status === 'offline' ? (
    <OfflineState message={`Connect to the internet to see this ${subject}.`} onRetry={retryAll} />
  ) : (
    <ErrorState title={`The ${subject} didn’t load`} message={failure.message} onRetry={retryAll} />
  );
}
