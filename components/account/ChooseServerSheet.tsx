import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { setInvite } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { inviteIn } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { fetchAbsentPhotos } from '@/lib/photos/vault';
import { useTracker } from '@/lib/store/state';
import { chooseServer, findServer } from '@/lib/sync/choose-server';
import { syncNow } from '@/lib/sync/signed-in';

/** Only what is on this phone goes to the next server, and a photo from another device is fetched when first shown. */
async function photosLeftBehind(): Promise<number> {
  await syncNow();
  const { account } = useTracker.getState();
  return account ? fetchAbsentPhotos(account.store) : 0;
}

function agreesToLeave(count: number): Promise<boolean> {
  return confirm({
    title: t('Leave photos behind?'),
    message: t(
      '{count, plural, one {# photo is not on this phone and could not be fetched. It comes along only if this is the same server at a new address.} other {# photos are not on this phone and could not be fetched. They come along only if this is the same server at a new address.}}',
      { count },
    ),
    confirmLabel: t('Change anyway', { context: 'the server' }),
    destructive: true,
  });
}

/** Takes a server's address or an invite link, and keeps it once that server has answered. */
export function ChooseServerSheet({ onClose }: { onClose(): void }): ReactNode {
  const current = useTracker(({ server }) => server ?? '');
  const isSignedIn = useTracker(({ account }) => Boolean(account?.user));
  const [typed, setTyped] = useState(current);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  const choice = useMutation({
    async mutationFn() {
      const [server, invite] = [await findServer(typed), inviteIn(typed)];
      const left = isSignedIn && server !== current ? await photosLeftBehind() : 0;
      // Fetching can take minutes. A wearer who has given up meanwhile must not be signed out.
      if (!isOpen.current || (left > 0 && !(await agreesToLeave(left)))) return;
      if (invite || server !== current) setInvite(invite);
      await chooseServer(server);
      onClose();
    },
  });
  const submit = (): void => choice.mutate();
  return (
    <Sheet
      title={t('Your server')}
      onClose={onClose}
      dirty={typed !== current}
      footer={<Button label={t('Check and use')} busy={choice.isPending} onPress={submit} testID="use-server" />}
    >
      <Text color="inkMuted">
        {isSignedIn
          ? t(
              'Enter your server’s new address, or a different server. Then sign in, or make an account there, with the same email address. Everything on this phone comes along.',
            )
          : t('An account lives on a server that you, or someone you know, runs.')}
      </Text>
      <TextField
        label={t('Address or invite link')}
        hint={t('Such as aligners.example.org or 192.168.1.20:3333')}
        keypad="url"
        autoFocus
        selectTextOnFocus
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={choice.error?.message}
        testID="server-address"
      />
    </Sheet>
  );
}
