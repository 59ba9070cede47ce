import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AppThemeProvider, ErrorState, Screen } from '../../ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppThemeProvider>
      <Screen kind="root">
        <ErrorState message="This screen couldn’t be shown. Your sets are safe." onRetry={retry} />
      </Screen>
    </AppThemeProvider>
  );
}
