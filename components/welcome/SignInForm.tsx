import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { wantNewPassword } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { credentialsSchema, emailField, PASSWORD_LENGTH } from '@/lib/domain/account';
import { requestCode, signInWithPassword, signUp } from '@/lib/sync/account';

import { CodeForm } from './CodeForm';

const MODES = [
  { value: 'sign-in', label: 'Sign in', testID: 'mode-sign-in' },
  { value: 'sign-up', label: 'New here', testID: 'mode-sign-up' },
] as const;

type Mode = (typeof MODES)[number]['value'];
type Credentials = z.output<typeof credentialsSchema>;
type CodePurpose = 'sign-in' | 'reset';

/** The rule on length is for choosing a password. Here a short one is simply wrong. */
const signInSchema = credentialsSchema.extend({ password: z.string().min(1, 'Enter your password.') });

export function SignInForm(): ReactNode {
  const [mode, setMode] = useState<Mode>('sign-in');
  const isNew = mode === 'sign-up';
  const { control, handleSubmit, setFocus, trigger, getValues, clearErrors } = useForm({
    resolver: zodResolver(isNew ? credentialsSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const entry = useMutation({
    mutationFn: ({ email, password }: Credentials) => (isNew ? signUp : signInWithPassword)(email, password),
  });
  const mailing = useMutation({
    mutationFn: ({ email }: { email: string; purpose: CodePurpose }) => requestCode(email),
  });

  const forgetProblems = (): void => {
    entry.reset();
    mailing.reset();
    clearErrors();
  };
  const submit = handleSubmit((credentials) => {
    if (entry.isPending) return;
    forgetProblems();
    wantNewPassword(false);
    entry.mutate(credentials);
  });
  const mailCode = async (purpose: CodePurpose): Promise<void> => {
    forgetProblems();
    if (await trigger('email', { shouldFocus: true }))
      mailing.mutate({ email: emailField.parse(getValues('email')), purpose });
  };
  const isMailing = (purpose: CodePurpose): boolean => mailing.isPending && mailing.variables.purpose === purpose;

  if (mailing.isSuccess)
    return (
      <CodeForm
        email={mailing.variables.email}
        forReset={mailing.variables.purpose === 'reset'}
        onBack={forgetProblems}
      />
    );

  return (
    <Card gap="lg">
      <SegmentedControl
        label="Account"
        options={MODES}
        value={mode}
        onChange={(chosen) => {
          forgetProblems();
          setMode(chosen);
        }}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        keypad="email"
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        testID="email"
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        keypad="password"
        hint={isNew ? `At least ${PASSWORD_LENGTH.min} characters.` : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        testID="password"
      />
      <ErrorText message={(entry.error ?? mailing.error)?.message} testID="sign-in-error" />
      <Stack gap="xs">
        <Button label={isNew ? 'Create account' : 'Sign in'} busy={entry.isPending} onPress={submit} testID={mode} />
        <Row wrap justify="space-around" gap="none">
          <Button
            variant="link"
            label="Email me a code"
            busy={isMailing('sign-in')}
            onPress={() => mailCode('sign-in')}
            testID="use-code"
          />
          {!isNew && (
            <Button
              variant="link"
              label="Forgot password?"
              busy={isMailing('reset')}
              onPress={() => mailCode('reset')}
              testID="forgot-password"
            />
          )}
        </Row>
      </Stack>
    </Card>
  );
}
