import { storeBillingProvider } from '../features/billing/store-billing-provider';
import { pickVideo } from '../features/capture/pick-video';
import { createEmailAuthProvider } from '../features/sign-in/email-auth-provider';
import { getApiUrl } from '../platform/api-url';
import type { Services } from './services';

export function createServices(): Services {
  const apiUrl = getApiUrl().replace(/\/+$/, '');
  return {
    apiUrl,
    auth: createEmailAuthProvider(apiUrl),
    billing: storeBillingProvider,
    videoSources: [{ label: 'Import from gallery', icon: 'image-multiple-outline', selectVideo: pickVideo }],
  };
}
