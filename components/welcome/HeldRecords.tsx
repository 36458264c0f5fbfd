import type { ReactNode } from 'react';

import { askToRemoveHeld } from '@/components/account/actions';
import { Banner } from '@/components/ui/Banner';
import { ErrorText } from '@/components/ui/FieldFrame';
import { useMutation, useQuery } from '@/hooks/useServerCall';
import type { HeldAccount } from '@/lib/store/owners';
import { DELETION_CHECK_INTERVAL, wipeIfDeleted } from '@/lib/sync/held-accounts';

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
    gcTime: 0,
  });
  const wiping = useMutation({ mutationFn: () => askToRemoveHeld(held), onSuccess: onGone });
  const wayOn = held.isLeaving ? 'Sign in, or make an account,' : 'Sign in again';
  return (
    <Banner
      testID="signed-out-reason"
      title="Your sign-in has ended"
      message={`${wayOn} as ${held.email} to carry on: everything on this device has been kept.`}
      actions={[
        { variant: 'link', label: 'Remove from this device', onPress: () => wiping.mutate(), testID: 'remove-held' },
      ]}
    >
      <ErrorText message={wiping.error?.message} />
    </Banner>
  );
}
