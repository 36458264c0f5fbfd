import type {} from '@fastify/swagger';
import type { FastifyPluginAsync } from 'fastify';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { authenticate } from './auth/sign-ins';
import type { Context } from './context';
import { healthRoutes } from './health';
import { transferRoom } from './http/transfer-room';
import { unsubscribeRoutes } from './mail/unsubscribe';
import type { MediaLibrary } from './media/library';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { timelapseRoutes } from './timelapse/routes';

interface ApiOptions {
  context: Context;
  media: MediaLibrary;
}

const signedInRoutes: FastifyPluginAsync<ApiOptions> = async (app, { context, media }) => {
  app.decorateRequest('userId', '');
  app.decorateRequest('signInId', '');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const { userId, signInId } = await authenticate(context, request);
    Object.assign(request, { userId, signInId });
  });
  const takeRoom = transferRoom();
  await app.register(syncRoutes, { context, takeRoom });
  await app.register(mediaRoutes, { media, takeRoom });
  await app.register(timelapseRoutes);
  await app.register(accountRoutes, { context, takeRoom });
};

export const apiRoutes: FastifyPluginAsync<ApiOptions> = async (app, { context, media }) => {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(healthRoutes, { context });
  await app.register(authRoutes, { context });
  await app.register(signedInRoutes, { context, media });
  await app.register(unsubscribeRoutes, { context });
};
