import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useServerCall';
import { checked, codeField, type CodeReply } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { requestCode } from '@/lib/sync/account';
import { ApiError } from '@/lib/sync/http';

interface CodeEntryProps {
  email: string;
  /** What the server answered when the code was asked for. */
  mailing: CodeReply;
  /** Its failure is shown beside the field. */
  verify(code: string): Promise<void>;
  /** Links that go beside "Send a new code". */
  children?: ReactNode;
}

/** Takes a code that has just been mailed. */
export function CodeEntry({ email, mailing, verify, children }: CodeEntryProps): ReactNode {
  const [code, setCode] = useState('');
  // A new key empties the cells, so that the next code is not mixed with the digits of the last.
  const [round, setRound] = useState(0);
  const startOver = (): void => {
    setCode('');
    setRound((count) => count + 1);
  };
  const entry = useMutation({
    mutationFn: async (typed: string) => verify(checked(codeField, typed)),
    onError: (error) => error instanceof ApiError && error.code === 'wrong_code' && startOver(),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onMutate() {
      entry.reset();
      startOver();
    },
  });
  const isPaused = (resend.data ?? mailing).sent !== true;

  return (
    <>
      <Text color="inkMuted">{t('Enter the code sent to {email}. It works for 10 minutes.', { email })}</Text>
      {isPaused && (
        <Banner
          tone="warning"
          message={t('This server has paused its mail to new addresses. If yours is new here, ask again in an hour.')}
        />
      )}
      <CodeField
        key={round}
        onChange={setCode}
        onComplete={(typed) => entry.mutate(typed)}
        error={(entry.error ?? resend.error)?.message}
        hint={resend.isSuccess && !isPaused ? t('A new code is on its way.') : undefined}
      />
      <Stack gap="xs">
        <Button label={t('Continue')} busy={entry.isPending} onPress={() => entry.mutate(code)} testID="verify-code" />
        <Row wrap justify="space-around" gap="none">
          <Button variant="link" label={t('Send a new code')} busy={resend.isPending} onPress={() => resend.mutate()} />
          {children}
        </Row>
      </Stack>
    </>
  );
}

interface CodeOfferProps {
  email: string;
  /** Why a code is needed. The address follows it. */
  reason: string;
  verify(code: string): Promise<void>;
  /** Links to other ways on. */
  children?: ReactNode;
}

/** Shows an address, mails it a code when the wearer asks, and then takes that code. */
export function CodeOffer({ email, reason, verify, children }: CodeOfferProps): ReactNode {
  const request = useMutation({ mutationFn: () => requestCode(email) });
  if (request.data)
    return (
      <CodeEntry email={email} mailing={request.data} verify={verify}>
        {children}
      </CodeEntry>
    );
  return (
    <>
      <Stack gap="sm">
        <Text color="inkMuted">{reason}</Text>
        <Text strong>{email}</Text>
      </Stack>
      <ErrorText message={request.error?.message} />
      <Stack gap="xs">
        <Button
          label={t('Send the code')}
          busy={request.isPending}
          onPress={() => request.mutate()}
          testID="send-code"
        />
        <Row wrap justify="space-around" gap="none">
          {children}
        </Row>
      </Stack>
    </>
  );
}
