import { signInResponseSchema } from '@formcoach/contract';
import { type AuthProvider, createHttpClient, type Services } from '@formcoach/mobile/src';

/** Signs in as `email` with no code, through a route that only the dev server has. */
export function createLocalAuthProvider({ apiUrl, auth }: Services, email: string): AuthProvider {
  return {
    async signIn() {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const body = { authSubject: `local:${email}`, email, timeZone };
      const response = await createHttpClient(apiUrl).post('/dev/sign-in', body);
      return signInResponseSchema.parse(response.data);
    },
    signOut: auth.signOut,
  };
}
