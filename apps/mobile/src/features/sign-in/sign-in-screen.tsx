import type { SignInResponse } from '@formcoach/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useAuthState, useAuthStore } from '../../data/auth-context';
import type { EmailCodeChallenge } from '../../services/services';
import { Button, Notice, Screen } from '../../ui';
import { EmailCodePrompt } from './email-code-prompt';
import { getSignInErrorMessage } from './sign-in-error';
import { Welcome } from './welcome';

interface OpenPrompt {
  challenge: EmailCodeChallenge;
  resolve: (response: SignInResponse | null) => void;
}

export function SignInScreen(): ReactElement {
  const authStore = useAuthStore();
  const authState = useAuthState();
  const [prompt, setPrompt] = useState<OpenPrompt | null>(null);
  const signIn = useMutation({
    mutationFn: () =>
      authStore.signIn((challenge) => new Promise((resolve) => setPrompt({ challenge, resolve }))),
    onSettled: () => setPrompt(null),
  });

  if (prompt) return <EmailCodePrompt challenge={prompt.challenge} onFinish={prompt.resolve} />;

  const isExpired = authState.status === 'signed_out' && authState.isExpired;
  const footer = (
    <>
      {signIn.isError && <Notice tone="error" message={getSignInErrorMessage(signIn.error)} />}
      {isExpired && !signIn.isError && (
        <Notice message="You were signed out. Sign in again to go on. Sets that haven’t been sent are kept." />
      )}
      <Button
        label={signIn.isError ? 'Try again' : 'Sign in'}
        loading={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
  return (
    <Screen kind="root" footer={footer}>
      <Welcome />
    </Screen>
  );
}
