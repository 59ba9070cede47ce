import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { DarkThemeProvider } from '../../ui';

/** iOS's swipe to go back would capture the scrubber's drags and the swipe between reps. */
const SCREEN_OPTIONS = { gestureEnabled: false, orientation: 'default' } as const;

/** The theme and navigation options of a screen that plays video. */
export function VideoScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <DarkThemeProvider>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {children}
    </DarkThemeProvider>
  );
}
