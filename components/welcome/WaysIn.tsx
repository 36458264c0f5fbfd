import { type ReactNode, useState } from 'react';

import { ChooseServerSheet } from '@/components/account/ChooseServerSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/components/ui/TitleBlock';
import { useInvite } from '@/hooks/useEntryStep';
import { useMutation, useQuery } from '@/hooks/useServerCall';
import { heldAccounts } from '@/lib/store/owners';
import { isDeviceOnly, useTracker } from '@/lib/store/state';
import { startWithoutAccount } from '@/lib/sync/signed-in';

import { HeldRecords } from './HeldRecords';
import { SignInForm } from './SignInForm';

const WAS_DELETED = 'This account has been deleted, and its data has been removed from this device.';
const NOT_STARTED = 'Nothing can be saved on this device. Free some storage and try again.';

/** The first choice on Welcome: to go on without an account, or to sign in to one. */
export function WaysIn(): ReactNode {
  const hasBegun = useTracker(isDeviceOnly);
  const wasDeleted = useTracker(({ signedOutBecause }) => signedOutBecause === 'deleted');
  const { data: held = [], refetch } = useQuery({ queryKey: ['held'], queryFn: heldAccounts, gcTime: 0 });
  const start = useMutation({ mutationFn: startWithoutAccount });
  const [isChoosingServer, setChoosingServer] = useState(false);
  const cameToSignIn = Boolean(useInvite()) || hasBegun || held.length > 0;

  return (
    <>
      {wasDeleted && <Banner message={WAS_DELETED} testID="signed-out-reason" />}
      {held.map((account) => (
        <HeldRecords key={account.id} held={account} onGone={() => void refetch()} />
      ))}
      <Stack>
        <Button
          variant={cameToSignIn ? 'secondary' : 'primary'}
          label={hasBegun ? 'Carry on without an account' : 'Start without an account'}
          busy={start.isPending}
          onPress={() => (hasBegun ? goBack('/') : start.mutate())}
          testID="start-local"
        />
        <ErrorText message={start.isError ? NOT_STARTED : undefined} />
        <Text variant="caption" align="center">
          {hasBegun
            ? 'Or sign in, and all that is on this device comes along.'
            : 'Or sign in, now or later, for sync and email.'}
        </Text>
      </Stack>
      <SignInForm isMainAction={cameToSignIn} onChooseServer={() => setChoosingServer(true)} />
      {isChoosingServer && <ChooseServerSheet onClose={() => setChoosingServer(false)} />}
    </>
  );
}
