import { SIGN_IN_CODE_LENGTH, signInBodySchema, signInCodeSchema } from '@formcoach/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Notice, Screen, SPACING, Text, TextField } from '../../ui';
import { getSignInErrorMessage, isSignInRefusal } from './sign-in-error';

const codeFormSchema = signInBodySchema.pick({ code: true });

interface CodeFormProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ email, onSubmit, onResend, onBack }: CodeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verifyCode = useMutation({ mutationFn: onSubmit });
  const resendCode = useMutation({
    mutationFn: onResend,
    onSuccess() {
      verifyCode.reset();
      form.reset();
    },
  });
  const isVerifying = verifyCode.isPending || verifyCode.isSuccess;
  const submitForm = form.handleSubmit(({ code }) => {
    resendCode.reset();
    if (!isVerifying) verifyCode.mutate(code);
  });

  const shouldOfferRetry = verifyCode.isError && !isSignInRefusal(verifyCode.error);
  const footer = (
    <>
      <Button
        variant="text"
        label="Send a new code"
        loading={resendCode.isPending}
        onPress={resendCode.mutate}
      />
      <Button label={shouldOfferRetry ? 'Try again' : 'Sign in'} loading={isVerifying} onPress={submitForm} />
    </>
  );
  return (
    <Screen title="Check your e-mail" onBack={onBack} footer={footer}>
      <View style={{ gap: SPACING.lg }}>
        <Text color="fadedInk">
          We sent a code to <Text variant="strong">{email}</Text>. If it doesn’t arrive, look in your spam.
        </Text>
        <Controller
          control={form.control}
          name="code"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={`${SIGN_IN_CODE_LENGTH}-digit code`}
              value={field.value}
              error={
                fieldState.error?.message ?? (verifyCode.error && getSignInErrorMessage(verifyCode.error))
              }
              onChangeText={(text) => {
                field.onChange(text);
                if (signInCodeSchema.safeParse(text).success) void submitForm();
              }}
              onSubmitEditing={() => submitForm()}
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
              enterKeyHint="done"
            />
          )}
        />
        {resendCode.isSuccess && (
          <Notice tone="success" message="We sent a new code. Earlier ones no longer work." />
        )}
        {resendCode.isError && <Notice tone="error" message={getSignInErrorMessage(resendCode.error)} />}
      </View>
    </Screen>
  );
}
