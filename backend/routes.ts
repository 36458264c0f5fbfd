import type {} from '@fastify/swagger';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { authenticate } from './auth/sign-ins';
import type { Routes } from './context';
import { healthRoutes } from './health';
import { unsubscribeRoutes } from './mail/unsubscribe';
import { mediaRoutes } from './media/routes';
import { syncRoutes } from './sync/routes';
import { timelapseRoutes } from './timelapse/routes';

const signedInRoutes: Routes = async (app, { context }) => {
  app.decorateRequest('userId', '');
  app.decorateRequest('signInId', '');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const { userId, signInId } = await authenticate(context, request);
    Object.assign(request, { userId, signInId });
  });
  for (const routes of [syncRoutes, mediaRoutes, timelapseRoutes, accountRoutes])
    await app.register(routes, { context });
};

export const apiRoutes: Routes = async (app, { context }) => {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  for (const routes of [healthRoutes, authRoutes, signedInRoutes, unsubscribeRoutes])
    await app.register(routes, { context });
};
