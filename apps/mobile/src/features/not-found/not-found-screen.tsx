import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen kind="root">
      <EmptyState
        icon="link-variant-off"
        title="This page doesn’t exist"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
