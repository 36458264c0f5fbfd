import type { ReactNode } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMutation, useQuery } from '@/hooks/useServerCall';
import { linkSharing } from '@/lib/device/files/share-link';
import { t } from '@/lib/domain/language';
import { fetchInvite } from '@/lib/sync/account';

const LOOPBACK = /\/\/(localhost|127\.0\.0\.1|\[::1])[:/]/;

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const { data: invite, error } = useQuery({ queryKey: ['invite'], queryFn: fetchInvite, staleTime: Infinity });
  const sharing = useMutation({ mutationFn: async (link: string) => linkSharing?.share(link) });
  const footer = invite && linkSharing && (
    <Button
      label={(sharing.isSuccess && linkSharing.done?.()) || linkSharing.label()}
      onPress={() => sharing.mutate(invite.link)}
      testID="share-invite"
    />
  );
  return (
    <Sheet title={t('Invite someone')} onClose={onClose} footer={footer}>
      {!invite && !error && <BlankState busy title={t('Making a link')} />}
      {invite && (
        <>
          <Text color="inkMuted">
            {t(
              'For {days, plural, one {# day} other {# days}}, anyone with this link can make their own account on this server. They see none of your data.',
              { days: invite.days },
            )}
          </Text>
          <Card>
            <Text variant="caption" color="ink" selectable testID="invite-link">
              {invite.link}
            </Text>
          </Card>
          {LOOPBACK.test(invite.link) && (
            <Text variant="caption">
              {t(
                'This address works only on the server itself. For others, begin the link with its address on the network.',
              )}
            </Text>
          )}
        </>
      )}
      <ErrorText message={(error ?? sharing.error)?.message} />
    </Sheet>
  );
}
