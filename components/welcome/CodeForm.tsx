import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CodeEntry } from '@/components/account/CodeEntry';
import { useBrowserBack } from '@/components/ui/browser-back';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { setFollowUp, useInvite } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { checked, type CodeReply, triedPasswordField } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { type CodeOptions, signInWithCode } from '@/lib/sync/account';
import { ApiError } from '@/lib/sync/http';

import { asksForInvite, InviteField } from './InviteField';
import { WelcomeCard } from './WelcomeCard';

/** The refusals after which a right code stays valid, and what to ask. */
const QUESTIONS = {
  unconfirmed_account: {
    title: () => t('Is this account yours?'),
    explain: (email: string) =>
      t(
        'An account was made with {email}, but never verified. If you made it, enter its password, or use a code on a device that has been signed in to it. If not, someone mistyped their address, and you can start your own.',
        { email },
      ),
  },
  no_account: {
    title: () => t('No account here'),
    explain: (email: string) =>
      t(
        'There is no account for {email}, so there is no password to replace. You may have signed up with another address.',
        { email },
      ),
  },
  invite_required: {
    title: () => t('Do you have an invite?'),
    explain: (email: string) => t('There is no account for {email} yet.', { email }),
  },
};

interface OpenQuestion extends ApiError {
  code: keyof typeof QUESTIONS;
}

function isOpenQuestion(error: unknown): error is OpenQuestion {
  return error instanceof ApiError && error.code in QUESTIONS;
}

interface CodeQuestionProps {
  email: string;
  question: OpenQuestion;
  /** Sends the same code again, with the answer. */
  onAnswer(answer: CodeOptions): Promise<void>;
  onBack(): void;
}

/** The code was right, but the server needs to know more before it opens or makes an account. */
function CodeQuestion({ email, question, onAnswer, onBack }: CodeQuestionProps): ReactNode {
  const [password, setPassword] = useState('');
  const [needsInvite, setNeedsInvite] = useState(asksForInvite(question));
  const mayBeOwn = question.code === 'unconfirmed_account';
  const answer = useMutation({
    mutationFn: async (choice: 'own' | 'empty') =>
      onAnswer(choice === 'own' ? { password: checked(triedPasswordField, password) } : { startEmpty: mayBeOwn }),
    onError: (error) => asksForInvite(error) && setNeedsInvite(true),
  });
  const pending = answer.isPending ? answer.variables : null;

  const { title, explain } = QUESTIONS[question.code];
  return (
    <WelcomeCard title={title()} testID="code-question">
      <Text color="inkMuted">{explain(email)}</Text>
      {mayBeOwn && (
        <TextField
          label={t('Password')}
          keypad="password"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => answer.mutate('own')}
          testID="password"
        />
      )}
      {needsInvite && <InviteField />}
      <ErrorText message={answer.isIdle && needsInvite ? question.message : answer.error?.message} />
      <Stack gap="sm">
        {mayBeOwn && (
          <Button label={t('Sign in')} busy={pending === 'own'} onPress={() => answer.mutate('own')} testID="sign-in" />
        )}
        <Button
          variant={asksForInvite(question) ? 'primary' : 'secondary'}
          label={t('Start an empty account')}
          busy={pending === 'empty'}
          onPress={() => answer.mutate('empty')}
          testID="start-empty"
        />
        <Button variant="link" label={t('Back to sign-in')} onPress={onBack} />
      </Stack>
    </WelcomeCard>
  );
}

interface CodeFormProps {
  email: string;
  mailing: CodeReply;
  /** A new password is asked for once the code is accepted. */
  forReset: boolean;
  onBack(): void;
}

export function CodeForm({ email, mailing, forReset, onBack }: CodeFormProps): ReactNode {
  const invite = useInvite();
  const [asked, setAsked] = useState<{ code: string; question: OpenQuestion } | null>(null);
  useBrowserBack(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  const signIn = (code: string, options: CodeOptions): Promise<void> => {
    setFollowUp(forReset ? 'new-password' : null);
    return signInWithCode(email, code, { invite, ...options });
  };
  const verify = (code: string): Promise<void> =>
    signIn(code, { existingOnly: forReset }).catch((question: unknown) => {
      if (!isOpenQuestion(question)) throw question;
      setAsked({ code, question });
    });

  if (asked)
    return (
      <CodeQuestion
        email={email}
        question={asked.question}
        onAnswer={(answer) => signIn(asked.code, answer)}
        onBack={onBack}
      />
    );
  return (
    <WelcomeCard title={t('Check your email')}>
      <CodeEntry email={email} mailing={mailing} verify={verify}>
        <Button variant="link" label={t('Back to sign-in')} onPress={onBack} />
      </CodeEntry>
    </WelcomeCard>
  );
}
