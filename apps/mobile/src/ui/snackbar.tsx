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
import { COLUMN_STYLE, PAGE_MARGIN } from './theme';

const DURATION_MS = 5000;
/** Clears the tab bar and Home's footer. */
const BOTTOM_OFFSET = 176;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}
type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [snackbar, setSnackbar] = useState<{ key: number; message: string; action?: SnackbarAction }>();
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    // A new key remounts Snackbar, which restarts its timer.
    setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          elevation={0}
          duration={DURATION_MS}
          action={snackbar.action}
          onDismiss={() => setSnackbar(undefined)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires an AppThemeProvider ancestor.');
  return showSnackbar;
}

const styles = StyleSheet.create({
  wrapper: { ...COLUMN_STYLE, bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: PAGE_MARGIN },
});
