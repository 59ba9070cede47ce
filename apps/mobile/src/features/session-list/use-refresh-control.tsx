import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSessionSync } from '../../data';
import { usePalette } from '../../ui';

/** Returns a pull-to-refresh control that synchronizes the account's sessions. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  const { refresh } = useSessionSync();
  const { mutate, isPending } = useMutation({ mutationFn: refresh });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.sheet}
    />
  );
}
