import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  useIsFocused,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider, type MD3Theme, type ProviderProps } from 'react-native-paper';
import type { IconName } from './icon';
import { SnackbarProvider } from './snackbar';
import { DARK_THEME, FONT_ASSETS, LIGHT_THEME } from './theme';

/** Paper's default icon is exposed to screen readers as an unnamed image; its control already has the name. */
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

function createNavigationTheme({ dark, colors }: MD3Theme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}

/** Returns true once loading has finished. After a load error the app renders with system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  return isLoaded || error !== null;
}

/** Provides the Paper and navigation themes for the system's colour scheme, safe areas and the snackbar. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <SnackbarProvider>{children}</SnackbarProvider>
      </NavigationThemeProvider>
    </PaperProvider>
  );
}

/** Forces the dark theme on a screen that shows video. */
export function DarkThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
