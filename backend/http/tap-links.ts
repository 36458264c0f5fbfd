import type { FastifyInstance } from 'fastify';

import { ASK_FIRST, linkActionOf } from '@/lib/domain/outside/links';

/** A site can hide its referrer from the page, but not this header from the server, which tells the page to ask first. */
export function questionForeignTapLinks(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    const isForeign = ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
    const action = isForeign && linkActionOf(url);
    const asking = `/${action}${ASK_FIRST}`;
    if (action && url !== asking) return reply.redirect(asking);
  });
}
