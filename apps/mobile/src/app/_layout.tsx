export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';

/** Puts the tabs under a screen that is opened by a link, so that Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
