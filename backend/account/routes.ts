import { Readable } from 'node:stream';

import { z } from 'zod';

import { identityProofSchema, mailedCodeSchema } from '@/lib/domain/account/account';
import { passwordCheckSchema } from '@/lib/domain/photos/passphrase';
import { idField } from '@/lib/domain/records/fields';
import { changeAddress } from '../auth/addresses';
import { INVITE_DAYS, newInvite } from '../auth/invites';
import { isPassword, passwordRecipe } from '../auth/passwords';
import { checkRecentProof, NEEDS_RECENT_PROOF, proveIdentity } from '../auth/recent-proof';
import { signedInUser } from '../auth/sign-ins';
import type { Routes } from '../context';
import { accountUser, findUser, wasDeleted } from '../db/users';
import { deleteAccount } from './deletion';
import { EXPORT_ROOM, exportAccount } from './export';

export const accountRoutes: Routes = async (app, { context }) => {
  app.get('/account', {
    schema: {
      summary: 'Get the account',
      description:
        'Replies `{id, email, emailVerified, hasPassword}`, ' +
        'with `needsAddress: true` once someone else has proved to own that address.',
    },
    handler: async ({ userId }) => accountUser(await signedInUser(context, userId)),
  });

  app.post('/account/proof', {
    schema: {
      summary: 'Give the password, or a code, before a grave change',
      description: 'Replies `{proved: true}`, 403 `wrong_password` or 401 `wrong_code`.',
      body: identityProofSchema,
    },
    handler: async (request) => {
      await proveIdentity(context, request, request.body);
      return { proved: true };
    },
  });

  app.get('/account/password-check', {
    schema: {
      summary: 'Get the salt and costs with which the password is hashed',
      description: 'Replies `{saltB64, memoryKiB, passes, lanes}` for Argon2id, or 404 `no_password`.',
    },
    handler: async ({ userId }) => passwordRecipe(await signedInUser(context, userId)),
  });

  app.post('/account/password-check', {
    schema: {
      summary: 'Ask whether a recovery passphrase is the password, without sending it',
      description:
        'Hash it to 32 bytes as the password is hashed. Hash those with 16 bytes of new salt, 64 MiB, 3 passes and ' +
        '1 lane, and send that digest. Replies `{isPassword}`. A no counts as a wrong password.',
      body: passwordCheckSchema,
    },
    handler: async ({ userId, body }) => ({
      isPassword: await isPassword(context, await signedInUser(context, userId), body),
    }),
  });

  app.post('/account/address', {
    schema: {
      summary: 'Change the address, with a code that was sent to the new one',
      description: `Replies as \`GET /account\`. A confirmed account's address gets 409 \`email_taken\`. ${NEEDS_RECENT_PROOF}`,
      body: mailedCodeSchema,
    },
    handler: async (request) => {
      await checkRecentProof(context, request);
      return changeAddress(context, request, request.body);
    },
  });

  app.get('/account/invite', {
    schema: {
      summary: 'Get an invite',
      description:
        'Replies `{invite, days, publicUrl?}`. For that many days, `/welcome?invite=…` lets anyone make an account.',
    },
    handler: () => ({ invite: newInvite(context), days: INVITE_DAYS, publicUrl: context.settings.PUBLIC_URL }),
  });

  app.get('/account/earlier/:id', {
    schema: {
      summary: 'Ask what became of an earlier account',
      description:
        'Replies `{state}`: `deleted`, `live`, or `lost` when the database has never heard of it, as after a restore. ' +
        "A device then moves a lost account's records to the account that has proved the same address.",
      params: z.object({ id: idField }),
    },
    handler: async ({ params: { id } }) => {
      if (await findUser(context, 'id', id)) return { state: 'live' };
      return { state: (await wasDeleted(context, id)) ? 'deleted' : 'lost' };
    },
  });

  app.get('/account/export', {
    schema: {
      summary: 'Export everything',
      description: 'Replies `{exportedAt, user, records}`, with every record that is not deleted.',
    },
    handler: async ({ userId }, reply) => {
      await context.takeRoom(reply, EXPORT_ROOM);
      const text = Readable.from(exportAccount(context, await signedInUser(context, userId)), { objectMode: false });
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="aligner-tracker.json"')
        .send(text);
    },
  });

  app.delete('/account', {
    schema: {
      summary: 'Delete the account',
      description:
        'Removes its records, photos, sign-ins and mail, and replies `{deleted: true}`. ' +
        `From then on, its tokens get 410 \`account_deleted\`. ${NEEDS_RECENT_PROOF}`,
    },
    handler: async (request) => {
      await checkRecentProof(context, request);
      await deleteAccount(context, request.userId);
      return { deleted: true };
    },
  });
};
