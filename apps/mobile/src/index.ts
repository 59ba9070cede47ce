// Must be the first import: it installs the runtime that expo-router and Fast Refresh rely on.
import '@expo/metro-runtime';

export { createHttpClient } from './api/http-client';
export { createServices } from './services/create-services';
export type * from './services/services';
export { start } from './start';
