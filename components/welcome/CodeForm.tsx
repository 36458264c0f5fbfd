import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CodeEntry } from '@/components/account/CodeEntry';
import { useBrowserBack } from '@/components/ui/browser-back';
import { Button } from '@/components/ui/Button';
import { setFollowUp, useInvite } from '@/hooks/useEntryStep';
import type { CodeReply } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { type CodeOptions, signInWithCode } from '@/lib/sync/account';

import { CodeQuestion, isOpenQuestion, type OpenQuestion } from './CodeQuestion';
import { WelcomeCard } from './WelcomeCard';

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
