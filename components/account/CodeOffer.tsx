import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useServerCall';
import { t } from '@/lib/domain/language';
import { requestCode } from '@/lib/sync/account';

import { CodeEntry } from './CodeEntry';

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
