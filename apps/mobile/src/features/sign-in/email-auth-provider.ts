import { signInResponseSchema } from '@formcoach/contract';
import { createHttpClient } from '../../api/http-client';
import type { AuthProvider, EmailCodeChallenge } from '../../services/services';

export function createEmailAuthProvider(apiUrl: string): AuthProvider {
  const httpClient = createHttpClient(apiUrl);
  const challenge: EmailCodeChallenge = {
    async sendCode(email) {
      await httpClient.post('/api/auth/codes', { email });
    },
    async verifyCode(email, code) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const response = await httpClient.post('/api/auth/tokens', { email, code, timeZone });
      return signInResponseSchema.parse(response.data);
    },
  };

  return {
    signIn: (showPrompt) => showPrompt(challenge),
    async signOut(token) {
      await createHttpClient(apiUrl, { token }).delete('/api/auth/token');
    },
  };
}
