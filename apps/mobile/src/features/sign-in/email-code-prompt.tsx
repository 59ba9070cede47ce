import type { SignInResponse } from '@formcoach/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { EmailCodeChallenge } from '../../services/services';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

interface EmailCodePromptProps {
  challenge: EmailCodeChallenge;
  /** Receives null if the user cancels. */
  onFinish: (response: SignInResponse | null) => void;
}

export function EmailCodePrompt({ challenge, onFinish }: EmailCodePromptProps): ReactElement {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function goToPreviousStep(): void {
    if (step === 'code') setStep('email');
    else onFinish(null);
  }

  async function sendFirstCode(address: string): Promise<void> {
    await challenge.sendCode(address);
    setEmail(address);
    setStep('code');
  }

  // The steps are not routes, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goToPreviousStep();
      return true;
    });
    return () => subscription.remove();
  });

  return step === 'email' ? (
    <EmailForm defaultEmail={email} onSubmit={sendFirstCode} onBack={goToPreviousStep} />
  ) : (
    <CodeForm
      email={email}
      onSubmit={async (code) => onFinish(await challenge.verifyCode(email, code))}
      onResend={() => challenge.sendCode(email)}
      onBack={goToPreviousStep}
    />
  );
}
