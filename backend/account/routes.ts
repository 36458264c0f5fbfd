import { Readable } from 'node:stream';

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idField } from '@/lib/domain/records/fields';
import { refusalFor } from '../auth/sign-ins';
import type { Context } from '../context';
import type { User } from '../db/schema';
import { accountUser, findUser, wasDeleted } from '../db/users';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';

export const accountRoutes: FastifyPluginAsyncZod<{ context: Context }> = async (app, { context }) => {
  async function userWith(id: string): Promise<User> {
    const user = await findUser(context, 'id', id);
    if (!user) throw await refusalFor(context, id);
    return user;
  }

  app.get(
    '/account',
    { schema: { summary: 'Get the account', description: 'Replies `{id, email, emailVerified, hasPassword}`.' } },
    async ({ userId }) => accountUser(await userWith(userId)),
  );

  app.get(
    '/account/earlier/:id',
    {
      schema: {
        summary: 'Ask what became of an earlier account',
        description:
          'Replies `{state}`: `deleted`, `live`, or `lost` when the database has never heard of it, as after a restore. ' +
          "A device then moves a lost account's records to the account that has proved the same address.",
        params: z.object({ id: idField }),
      },
    },
    async ({ params: { id } }) => {
      if (await findUser(context, 'id', id)) return { state: 'live' };
      return { state: (await wasDeleted(context, id)) ? 'deleted' : 'lost' };
    },
  );

  app.get(
    '/account/export',
    {
      schema: {
        summary: 'Export everything',
        description: 'Replies `{exportedAt, user, records}`, with every record that is not deleted.',
      },
    },
    async ({ userId }, reply) => {
      const text = Readable.from(exportAccount(context, await userWith(userId)), { objectMode: false });
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="aligner-tracker.json"')
        .send(text);
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account',
        description:
          'Removes its records, photos, sign-ins and mail, and replies `{deleted: true}`. ' +
          'From then on, its tokens get 410 `account_deleted`.',
      },
    },
    async ({ userId }) => {
      await deleteAccount(context, userId);
      return { deleted: true };
    },
  );
};
