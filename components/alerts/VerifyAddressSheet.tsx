import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useMutation } from '@/hooks/useServerCall';
import { requestCode, verifyAddress } from '@/lib/sync/account';

interface VerifyAddressSheetProps {
  email: string;
  /** Called just before `onClose`, once the code is accepted. */
  onVerified?(): void;
  onClose(): void;
}

/** Proves the signed-in wearer's address by a mailed code. Mount it only while it is open. */
export function VerifyAddressSheet({ email, onVerified, onClose }: VerifyAddressSheetProps): ReactNode {
  const request = useMutation({ mutationFn: () => requestCode(email) });
  const entry = useCodeEntry(email, async (code) => {
    await verifyAddress(email, code);
    onVerified?.();
    onClose();
  });

  const footer = request.isSuccess ? (
    <>
      <Button label="Verify" busy={entry.isSubmitting} onPress={entry.submit} testID="verify-code" />
      <Button variant="link" label="Send a new code" busy={entry.isResending} onPress={entry.resend} />
    </>
  ) : (
    <Button label="Send the code" busy={request.isPending} onPress={() => request.mutate()} testID="send-code" />
  );
  return (
    <Sheet title="Verify your address" onClose={onClose} footer={footer}>
      <Text color="inkMuted">
        {request.isSuccess
          ? `Enter the code sent to ${email}. It works for 10 minutes.`
          : `To confirm that this address is yours, a six-digit code will be sent to ${email}.`}
      </Text>
      {request.isSuccess && <CodeField {...entry.field} />}
      {request.error && <ErrorText message={request.error.message} />}
    </Sheet>
  );
}
