import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { LIGHT_PALETTE } from './palette';
import { COLUMN_STYLE, PAGE_MARGIN } from './theme';

const DURATION_MS = 5000;
/** Clears the camera and playback controls. */
const DEFAULT_BOTTOM_OFFSET = 176;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}
type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const SetBottomOffsetContext = createContext<((bottomOffset: number) => void) | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [bottomOffset, setBottomOffset] = useState(DEFAULT_BOTTOM_OFFSET);
  const [snackbar, setSnackbar] = useState<{ key: number; message: string; action?: SnackbarAction }>();
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    // A new key remounts Snackbar, which restarts its timer.
    setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      <SetBottomOffsetContext value={setBottomOffset}>{children}</SetBottomOffsetContext>
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          elevation={0}
          duration={DURATION_MS}
          action={snackbar.action}
          onDismiss={() => setSnackbar(undefined)}
          wrapperStyle={[COLUMN_STYLE, { bottom: bottomOffset }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** While its screen is focused, keeps the snackbar `bottomOffset` above the bottom safe-area inset. */
export function SnackbarAnchor({ bottomOffset }: { bottomOffset: number }): null {
  const setBottomOffset = useContext(SetBottomOffsetContext);
  useFocusEffect(
    useCallback(() => {
      setBottomOffset?.(bottomOffset);
      return () => setBottomOffset?.(DEFAULT_BOTTOM_OFFSET);
    }, [bottomOffset, setBottomOffset]),
  );
  return null;
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires an AppThemeProvider ancestor.');
  return showSnackbar;
}

const styles = StyleSheet.create({
  // The border separates the light theme's dark snackbar from a screen that is always dark.
  snackbar: { marginHorizontal: PAGE_MARGIN, borderWidth: 1, borderColor: LIGHT_PALETTE.fadedInk },
});
