/** Stops Expo CLI from contacting Expo's services, announcing itself on the LAN and opening a browser. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
