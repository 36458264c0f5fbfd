import type { ReactNode } from 'react';

import { lossWarnings } from '@/components/account/losses';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/FieldFrame';
import { useMutation, useQuery } from '@/hooks/useServerCall';
import { t } from '@/lib/domain/language';
import { type HeldAccount, keepDeviceProof, wipeWearer, withStore } from '@/lib/store/owners';
import { DELETION_CHECK_INTERVAL, wipeIfDeleted } from '@/lib/sync/held-accounts';

async function askToRemoveHeld({ id, email, ...home }: HeldAccount): Promise<void> {
  const losses = await withStore(id, lossWarnings);
  const effect = t(
    'The records, photos and photo key of {email} leave this device. Only what its server still has would remain.',
    { email },
  );
  const agreed = await confirm({
    title: t('Remove from this device?'),
    message: [effect, ...losses].join('\n\n'),
    confirmLabel: t('Remove'),
    cancelLabel: t('Keep them', { context: 'the records' }),
    destructive: true,
  });
  if (!agreed) return;
  await keepDeviceProof(home);
  await wipeWearer(id);
}

/** Says that an account's records outlasted its sign-in, until the wearer removes them or deletes the account elsewhere. */
export function HeldRecords({ held, onGone }: { held: HeldAccount; onGone(): void }): ReactNode {
  useQuery({
    queryKey: ['deleted', held.id],
    async queryFn() {
      const wasWiped = await wipeIfDeleted(held);
      if (wasWiped) onGone();
      return wasWiped;
    },
    refetchInterval: DELETION_CHECK_INTERVAL,
  });
  const wiping = useMutation({ mutationFn: () => askToRemoveHeld(held), onSuccess: onGone });
  const { email, isLeaving } = held;
  const wayOn = isLeaving
    ? t('Sign in, or make an account, as {email} to carry on: everything on this device has been kept.', { email })
    : t('Sign in again as {email} to carry on: everything on this device has been kept.', { email });
  return (
    <Banner
      testID="signed-out-reason"
      title={t('Your sign-in has ended')}
      message={wayOn}
      actions={[
        { variant: 'link', label: t('Remove from this device'), onPress: () => wiping.mutate(), testID: 'remove-held' },
      ]}
    >
      <ErrorText message={wiping.error?.message} />
    </Banner>
  );
}
