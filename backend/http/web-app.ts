import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ASK_FIRST, linkActionOf } from '@/lib/domain/outside/links';

import { notFound } from './errors';

const NOT_A_ROUTE = /^\/(auth|sync|media|timelapse|account|mail|health|assets|_expo)(\/|$)|\./;
const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;

/** Serves the web build. Any path that is neither the API's nor a file's is one of the app's routes. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    questionForeignTapLinks(app);
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const neverChanges = HASHED_NAME.test(path.basename(file));
        response.setHeader('cache-control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [pathname] = request.url.split('?');
    const isAppRoute = ['GET', 'HEAD'].includes(request.method) && !NOT_A_ROUTE.test(pathname);
    if (!root || !isAppRoute) throw notFound();
    return reply.sendFile('index.html');
  });
}

/** A site can hide its referrer from the page, but not this header from the server, which tells the page to ask first. */
function questionForeignTapLinks(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    const isForeign = ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site']));
    const action = isForeign && linkActionOf(url);
    const asking = `/${action}${ASK_FIRST}`;
    if (action && url !== asking) return reply.redirect(asking);
  });
}
