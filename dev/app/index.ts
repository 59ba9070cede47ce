import { createServices, start } from '@formcoach/mobile/src';
import { getLinkingURL, parse as parseUrl } from 'expo-linking';
import { createLocalAuthProvider } from './local-auth-provider';
import { localBillingProvider } from './local-billing-provider';
import { createSampleSetSource } from './sample-set-source';

// The URL that opens the app selects the sign-in: `?auth=email` for the real flow, `?email=` for an account.
const launchUrl = getLinkingURL();
const { auth, email = 'athlete@example.com' } = (launchUrl && parseUrl(launchUrl).queryParams) || {};
const services = createServices();

start({
  ...services,
  auth: auth === 'email' ? services.auth : createLocalAuthProvider(services, String(email)),
  billing: localBillingProvider,
  videoSources: [...services.videoSources, createSampleSetSource(services.apiUrl)],
});
