import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { ChooseServerSheet } from '@/components/account/ChooseServerSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { useAddressDoubt } from '@/hooks/useAddressDoubt';
import { useTypedForm } from '@/hooks/useEditForm';
import { setFollowUp, useInvite } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { CAN_CHOOSE_SERVER } from '@/lib/device/network/network';
import { credentialsSchema, emailField, logInSchema, PASSWORD_LENGTH, serverName } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { refusePassphraseAsPassword } from '@/lib/photos/apart-from-password';
import { useTracker } from '@/lib/store/state';
import { requestCode, signInWithPassword, signUp } from '@/lib/sync/account';

import { CodeForm } from './CodeForm';
import { asksForInvite, InviteField } from './InviteField';

type Mode = 'sign-in' | 'sign-up';
type Credentials = z.output<typeof credentialsSchema>;
type CodePurpose = 'sign-in' | 'reset';

interface SignInFormProps {
  /** Otherwise its button stays quiet until something is typed. */
  isMainAction: boolean;
  /** Other ways on, which step aside while a code is being entered. */
  above: ReactNode;
  below: ReactNode;
}

export function SignInForm({ isMainAction, above, below }: SignInFormProps): ReactNode {
  const server = useTracker((state) => state.server);
  const invite = useInvite();
  const [chosenMode, setMode] = useState<Mode | null>(null);
  const mode = chosenMode ?? (invite ? 'sign-up' : 'sign-in');
  const isNew = mode === 'sign-up';
  const [needsInvite, setNeedsInvite] = useState(false);
  const [isChoosingServer, setChoosingServer] = useState(false);
  const doubtAbout = useAddressDoubt();
  const form = useTypedForm(isNew ? credentialsSchema : logInSchema, () => ({ email: '', password: '' }));
  const entry = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      isNew
        ? refusePassphraseAsPassword(password).then(() => signUp(email, password, invite))
        : signInWithPassword(email, password),
    onError: (error) => asksForInvite(error) && setNeedsInvite(true),
  });
  const mailing = useMutation({
    mutationFn: ({ email }: { email: string; purpose: CodePurpose }) => requestCode(email),
  });

  const forgetProblems = (): void => {
    entry.reset();
    mailing.reset();
    form.clearErrors();
  };
  const questionsAddress = (email: string): boolean => {
    const message = doubtAbout(email);
    if (message) form.setError('email', { message });
    return message !== null;
  };
  const submit = form.handleSubmit((credentials) => {
    if (!server) return setChoosingServer(true);
    if (entry.isPending) return;
    forgetProblems();
    if (isNew && questionsAddress(credentials.email)) return;
    setFollowUp(isNew ? 'verify-address' : null);
    entry.mutate(credentials);
  });
  const mailCode = async (purpose: CodePurpose): Promise<void> => {
    if (!server) return setChoosingServer(true);
    forgetProblems();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailField.parse(form.getValues('email'));
    if (!questionsAddress(email)) mailing.mutate({ email, purpose });
  };
  const isMailing = (purpose: CodePurpose): boolean => mailing.isPending && mailing.variables.purpose === purpose;

  if (mailing.isSuccess)
    return (
      <CodeForm
        email={mailing.variables.email}
        mailing={mailing.data}
        forReset={mailing.variables.purpose === 'reset'}
        onBack={forgetProblems}
      />
    );

  return (
    <>
      {above}
      <Card gap="md">
        <SegmentedControl
          label={t('Account')}
          options={[
            { value: 'sign-in', label: t('Sign in'), testID: 'mode-sign-in' },
            { value: 'sign-up', label: t('New account'), testID: 'mode-sign-up' },
          ]}
          value={mode}
          onChange={(chosen) => {
            forgetProblems();
            setMode(chosen);
          }}
        />
        {CAN_CHOOSE_SERVER && (
          <Button
            variant="link"
            icon="dns"
            label={server ? t('Server: {name}', { name: serverName(server) }) : t('Choose your server')}
            onPress={() => setChoosingServer(true)}
            testID="choose-server"
          />
        )}
        <FormTextField
          {...form.text('email')}
          label={t('Email', { context: 'field for an email address' })}
          keypad="email"
          textContentType="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
          testID="email"
        />
        <FormTextField
          {...form.text('password')}
          label={t('Password')}
          keypad="password"
          hint={isNew ? t('At least {min} characters.', { min: PASSWORD_LENGTH.min }) : undefined}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
          testID="password"
        />
        {isNew && needsInvite && <InviteField />}
        <ErrorText message={(entry.error ?? mailing.error)?.message} testID="sign-in-error" />
        <Stack gap="xs">
          <Button
            variant={isMainAction || form.formState.isDirty ? 'primary' : 'secondary'}
            label={isNew ? t('Create account') : t('Sign in')}
            busy={entry.isPending}
            onPress={submit}
            testID={mode}
          />
          <Row wrap justify="space-around" gap="none">
            <Button
              variant="link"
              label={t('Email me a code')}
              busy={isMailing('sign-in')}
              onPress={() => mailCode('sign-in')}
              testID="use-code"
            />
            {!isNew && (
              <Button
                variant="link"
                label={t('Forgot password?')}
                busy={isMailing('reset')}
                onPress={() => mailCode('reset')}
                testID="forgot-password"
              />
            )}
          </Row>
        </Stack>
      </Card>
      {below}
      {isChoosingServer && <ChooseServerSheet onClose={() => setChoosingServer(false)} />}
    </>
  );
}
