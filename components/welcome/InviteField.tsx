import { type ReactNode, useState } from 'react';

import { TextField } from '@/components/ui/TextField';
import { setInvite } from '@/hooks/useEntryStep';
import { inviteIn } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { ApiError } from '@/lib/sync/http';

export function asksForInvite(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invite_required';
}

/** Shown once the server has asked for an invite. */
export function InviteField(): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      label={t('Invite link')}
      hint={t('Paste the whole link.')}
      keypad="url"
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        setInvite(inviteIn(text));
      }}
      testID="invite-field"
    />
  );
}
