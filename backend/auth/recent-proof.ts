/** Whoever picks up a device that is signed in must not be able to take the account or delete it. */
import type { IdentityProof } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { MINUTE } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { accountUser } from '../db/users';
import { HttpError } from '../http/errors';
import { withCode } from './codes';
import { ownerOfPassword } from './passwords';
import { refusalFor, signedInUser } from './sign-ins';
import { ACCESS_TOKEN_LIFE, type Bearer } from './tokens';

/** Signing in is a proof too, so a sign-in's first token can do everything. */
export const PROOF_LIFE = ACCESS_TOKEN_LIFE;

export const NEEDS_RECENT_PROOF =
  `Over ${PROOF_LIFE / MINUTE} minutes after signing in or \`POST /account/proof\`, ` +
  'the reply is 403 `proof_required`.';

export async function proveIdentity(context: Context, bearer: Bearer, proof: IdentityProof): Promise<void> {
  const user = await signedInUser(context, bearer.userId);
  if (proof.code) {
    await withCode(context, { email: user.email, code: proof.code }, (spend) => spend(context));
  } else if (!(await ownerOfPassword(context, accountUser(user).email, proof.password ?? '', [user]))) {
    throw new HttpError(403, 'wrong_password', t('That is not your current password.'));
  }
  await context.db
    .updateTable('sign_ins')
    .set({ proved_at: context.now() })
    .where('id', '=', bearer.signInId)
    .execute();
}

export async function checkRecentProof(context: Context, { userId, signInId }: Bearer): Promise<void> {
  const query = context.db.selectFrom('sign_ins').select('proved_at').where('id', '=', signInId);
  const signIn = await query.executeTakeFirst();
  if (!signIn) throw await refusalFor(context, userId);
  if (context.now() - signIn.proved_at > PROOF_LIFE)
    throw new HttpError(403, 'proof_required', t('Give your password or an emailed code again first.'));
}
