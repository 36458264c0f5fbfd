/**
 * What a right code does. It proves that someone owns an address, but not that they made the unconfirmed account
 * which has that address: its author may have mistyped their own.
 */
import type { AccountUser, CodeSignIn, MailedCode, SignInReply } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import type { Instant } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { type Database, inTransaction } from '../db/database';
import type { User } from '../db/schema';
import { accountUser, createUser, findUser, lockUsers, updateUser } from '../db/users';
import { HttpError } from '../http/errors';
import { forgetMailTo } from '../mail/outbox';
import { withCode } from './codes';
import { checkInvite } from './invites';
import { ownerOfPassword } from './passwords';
import { lockSignedInUser, startSignIn } from './sign-ins';
import type { Bearer } from './tokens';

function unconfirmedAccount({ password }: CodeSignIn): HttpError {
  const message = password
    ? t('That is not the password of the account at this address.')
    : t('An account was made with this address, but never confirmed. Give its password, or start an empty account.');
  return new HttpError(409, 'unconfirmed_account', message);
}

/** The unconfirmed account keeps its records, password and devices, and is asked for another address. */
async function releaseAddress(transaction: Database, { id, email }: User): Promise<void> {
  await updateUser(transaction, id, { email: id, former_email: email });
}

function confirmAddress(transaction: Database, userId: string, email: string, now: Instant): Promise<User> {
  return updateUser(transaction, userId, { email, email_verified: 1, former_email: null, mail_due_at: now });
}

/** Hashing is slow, so this comes before the transaction. */
async function accountOpenedBy(context: Context, { email, password }: CodeSignIn): Promise<User | undefined> {
  if (!password) return undefined;
  const user = await findUser(context, 'email', email);
  return ownerOfPassword(context, email, password, user ? [user] : []);
}

/** Signs in to the address's account, or makes one. */
export function signInWithCode(context: Context, request: CodeSignIn, bearer: Bearer | null): Promise<SignInReply> {
  const { email, deviceProofs = [] } = request;

  async function admit(transaction: Database, opened: User | undefined): Promise<User> {
    const [holder] = await lockUsers(transaction, 'email', [email]);
    // Whoever means to verify their own account must not land in the one that has taken its address.
    if (bearer && (await findUser(transaction, 'id', bearer.userId))?.former_email === email)
      throw new HttpError(409, 'email_taken', t('Your account no longer has that address. Change it under Account.'));
    if (holder?.email_verified) return holder;
    if (holder) {
      const isAuthor =
        bearer?.userId === holder.id ||
        opened?.password_hash === holder.password_hash ||
        deviceProofs.includes(context.tokens.digest('device', holder.id));
      if (isAuthor) return confirmAddress(transaction, holder.id, email, context.now());
      if (!request.startEmpty) throw unconfirmedAccount(request);
      await releaseAddress(transaction, holder);
    } else if (request.existingOnly) {
      throw new HttpError(404, 'no_account', t('There is no account at this address.'));
    }
    checkInvite(context, request.invite);
    const created = await createUser(transaction, email, null, context.now());
    // A sign-up took the address in this very moment.
    if (!created) throw unconfirmedAccount(request);
    return confirmAddress(transaction, created.id, email, context.now());
  }

  return withCode(context, request, async (spend) => {
    const opened = await accountOpenedBy(context, request);
    return startSignIn(context, (transaction) => spend(transaction).then(() => admit(transaction, opened)));
  });
}

/** Gives the caller's account the address that the code was sent to. */
export async function changeAddress(context: Context, bearer: Bearer, mailed: MailedCode): Promise<AccountUser> {
  const [before, after] = await withCode(context, mailed, (spend) =>
    inTransaction(context, async (transaction) => {
      await spend(transaction);
      const user = await lockSignedInUser(transaction, bearer);
      const [holder] = await lockUsers(transaction, 'email', [mailed.email]);
      if (holder && holder.id !== user.id) {
        if (holder.email_verified)
          throw new HttpError(409, 'email_taken', t('Another account already has that address.'));
        await releaseAddress(transaction, holder);
      }
      return [user, await confirmAddress(transaction, user.id, mailed.email, context.now())];
    }),
  );
  // A later deletion would no longer know to look for this mail.
  if (before.email_verified && before.email !== after.email) await forgetMailTo(context.settings, before.email);
  return accountUser(after);
}
