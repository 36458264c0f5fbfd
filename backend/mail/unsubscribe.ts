import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { t } from '@/lib/domain/language';
import { html, type Markup } from '@/lib/domain/markup';
import { fromIso, toIso } from '@/lib/domain/time/units';

import type { Context, Routes } from '../context';
import { withUserLocked } from '../db/users';
import { HttpError } from '../http/errors';
import { applyWrites } from '../sync/apply';
import { LiveRecords } from '../sync/record-rows';
import { BUTTON_STYLE, htmlPage } from './letters';

const PATH = '/mail/unsubscribe';
const querystring = z.object({ token: z.string().max(200) });

function sendPage(reply: FastifyReply, heading: string, content: Markup): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(htmlPage(heading, content));
}

export function unsubscribeLink({ publicUrl, tokens }: Context, userId: string): string {
  return `${publicUrl()}${PATH}?token=${tokens.seal('unsubscribe', userId)}`;
}

/** An ordinary write, which the wearer's devices pull. */
async function turnEmailOff(context: Context, userId: string): Promise<void> {
  await withUserLocked(context, userId, async (transaction, user) => {
    const settings = (await new LiveRecords(transaction, userId).all('ReminderSettings')).at(0);
    if (!settings?.data.emailOn) return;
    const updatedAt = toIso(Math.max(context.now(), fromIso(settings.updatedAt) + 1));
    const record = { id: userId, updatedAt, deleted: false, data: { ...settings.data, emailOn: false } };
    await applyWrites(context, transaction, [{ user, record: { entity: 'ReminderSettings', ...record } }]);
  });
}

export const unsubscribeRoutes: Routes = async (app, { context }) => {
  // Mail programs post the one-click form in either form encoding, and the link alone says who is meant.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  function userIdIn(token: string): string {
    const userId = context.tokens.unseal('unsubscribe', token);
    if (userId) return userId;
    throw new HttpError(
      400,
      'invalid_link',
      t('This link is not complete. You can turn email off in the app instead.'),
    );
  }

  app.get(PATH, {
    schema: {
      summary: 'Ask whether to stop reminder mail',
      description: 'A page with one button. It changes nothing, since mail scanners follow links.',
      querystring,
    },
    handler: ({ query }, reply) => {
      userIdIn(query.token);
      const question = html`<p>
          ${t('This stops overrun, change and care emails. Alerts on your phone are not affected.')}
        </p>
        <form method="post"><button style="${BUTTON_STYLE}">${t('Stop these emails')}</button></form>`;
      return sendPage(reply, t('Stop reminder emails?'), question);
    },
  });

  app.post(PATH, {
    schema: {
      summary: 'Stop reminder mail',
      description: 'One-click unsubscribe (RFC 8058). It turns `emailOn` off as a synced write.',
      querystring,
    },
    handler: async ({ query }, reply) => {
      await turnEmailOff(context, userIdIn(query.token));
      const wayBack = t('You can turn them on again in the app, under More, then Reminders.');
      return sendPage(reply, t('Emails are off'), html`<p>${wayBack}</p>`);
    },
  });
};
