// The server is sent the account's password at each sign-in, and holds the wrapped photo keys. So a passphrase that is
// also the password would let it open the photos. Whichever of the two is chosen second is refused.
import { z } from 'zod';

import { argon2id } from '@/lib/device/crypto/argon2';
import { t } from '@/lib/domain/language';
import { fromBase64, toBase64 } from '@/lib/domain/photos/bytes';
import { newestKeysFirst } from '@/lib/domain/photos/keys';
import type { PasswordCheck } from '@/lib/domain/photos/passphrase';
import { Refusal } from '@/lib/domain/records/records';
import { photoKeySchema } from '@/lib/domain/records/photos';
import { SECOND } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';
import { sendSignedIn } from '@/lib/sync/signed-in';

import { newCosts, unwrapAll, wrappingKey } from './keyring';

const CHECK = { url: '/account/password-check', timeout: 5 * SECOND };
const recipeSchema = photoKeySchema.pick({ saltB64: true, memoryKiB: true, passes: true, lanes: true });

/**
 * The passphrase is hashed as the password was, which the server can compare with what it has stored. That hash is
 * cheaper to guess at than a wrapped key, so both sides hash it again, at a wrapped key's cost, before it is sent.
 */
async function isAccountPassword(passphrase: string): Promise<boolean> {
  const secret = await wrappingKey(passphrase, await sendSignedIn({ ...CHECK, reply: recipeSchema }));
  const { saltB64, ...costs } = newCosts();
  const digest = await argon2id({ ...costs, secret, salt: fromBase64(saltB64), length: secret.length });
  const data: PasswordCheck = { saltB64, digestB64: toBase64(digest) };
  const reply = z.object({ isPassword: z.boolean() });
  return (await sendSignedIn({ ...CHECK, method: 'POST', data, reply })).isPassword;
}

/** Offline it refuses nothing, since photos without a passphrase are in more danger. */
export async function refusePasswordAsPassphrase(passphrase: string): Promise<void> {
  if (useTracker.getState().account?.user?.hasPassword && (await isAccountPassword(passphrase).catch(() => false)))
    throw new Refusal(
      t('That is your account’s password. Choose something else, so that only you can open your photos.'),
    );
}

export async function refusePassphraseAsPassword(password: string): Promise<void> {
  const { account } = useTracker.getState();
  const opened = await unwrapAll(account ? newestKeysFirst(account.records).slice(0, 1) : [], password);
  if (Object.keys(opened).length > 0)
    throw new Refusal(
      t('That is your recovery passphrase. Choose another password, so that only you can open your photos.'),
    );
}
