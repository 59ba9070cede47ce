import { requestCodeBodySchema } from '@formcoach/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Notice, Screen, SPACING, Text, TextField } from '../../ui';
import { getSignInErrorMessage } from './sign-in-error';

interface EmailFormProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
  onBack: () => void;
}

export function EmailForm({ defaultEmail, onSubmit, onBack }: EmailFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: defaultEmail },
  });
  const sendCode = useMutation({ mutationFn: onSubmit });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!sendCode.isPending) sendCode.mutate(email);
  });

  const footer = (
    <Button
      label={sendCode.isError ? 'Try again' : 'Send code'}
      loading={sendCode.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Screen title="Sign in" onBack={onBack} footer={footer}>
      <View style={{ gap: SPACING.lg }}>
        <Text color="fadedInk">
          We’ll e-mail you a code, so there’s no password. New here? This creates your account.
        </Text>
        <Controller
          control={form.control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="E-mail address"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitForm()}
              autoFocus
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
          )}
        />
        {sendCode.isError && <Notice tone="error" message={getSignInErrorMessage(sendCode.error)} />}
      </View>
    </Screen>
  );
}
