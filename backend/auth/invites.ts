/** An invite is an expiry date that the server has signed, so every server on a database accepts it and none stores it. */
import { inviteLink } from '@/lib/domain/account/account';
import { sentences, t } from '@/lib/domain/language';
import { DAY } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { HttpError } from '../http/errors';

export const INVITE_DAYS = 14;

export function newInvite({ tokens, now }: Context): string {
  return tokens.seal('invite', (now() + INVITE_DAYS * DAY).toString(36));
}

/** Refuses a new account, unless sign-up is open or the invite is good. */
export function checkInvite({ settings, tokens, now }: Context, invite: string | undefined): void {
  if (settings.signUp === 'open') return;
  const expiry = invite && tokens.unseal('invite', invite);
  if (expiry && parseInt(expiry, 36) > now()) return;
  const fault = expiry ? t('That invite has expired.') : t('That invite is incomplete, or is for another server.');
  const cause = invite ? fault : t('A new account on this server needs an invite link.');
  throw new HttpError(
    403,
    'invite_required',
    sentences(cause, t('Ask whoever runs or uses the server for one.', { context: 'an invite' })),
  );
}

/** What the server prints as it starts. */
export function inviteNotice(context: Context): string {
  const server = context.publicUrl();
  const hint = server.includes('//localhost:') ? "\nOn another device, put this machine's address for localhost." : '';
  const link = inviteLink(server, newInvite(context));
  return `New accounts need an invite link. This one works for ${INVITE_DAYS} days: ${link}${hint}`;
}
