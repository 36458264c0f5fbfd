import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { codeField, credentialsSchema, emailField, PASSWORD_LENGTH, passwordField } from '@/lib/domain/account';
import type { Context } from '../context';
import { sendCode, signInWithCode } from './codes';
import { logIn, setPassword, signUp } from './passwords';
import { authenticate, endSignIn, refreshSignIn } from './sign-ins';
import { spendIpCall } from './throttle';

const SIGN_IN_REPLY = 'Replies `{accessToken, refreshToken, user: {id, email, emailVerified, hasPassword}}`.';

/** A password that is too short to be anyone's is simply wrong. */
const triedPasswordField = z.string('Enter your password.').min(1, 'Enter your password.').max(PASSWORD_LENGTH.max);
const refreshBody = z.object({ refreshToken: z.string().max(512) });

export const authRoutes: FastifyPluginAsyncZod<{ context: Context }> = async (app, { context }) => {
  app.addHook('onRequest', (request) => spendIpCall(context, request.ip ?? ''));

  app.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Create an account with a password',
        description: `${SIGN_IN_REPLY} An address that has an account gets 409 \`email_taken\`.`,
        body: credentialsSchema,
      },
    },
    ({ body }) => signUp(context, body.email, body.password),
  );

  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in with a password',
        description: `${SIGN_IN_REPLY} A wrong password or an unknown address gets 401 \`wrong_credentials\`.`,
        body: z.object({ email: emailField, password: triedPasswordField }),
      },
    },
    ({ body }) => logIn(context, body.email, body.password),
  );

  app.post(
    '/auth/otp/request',
    {
      schema: {
        summary: 'Mail a one-time code',
        description:
          'Replies `{sent: true}`, whether or not the address has an account. The code is in the subject, and replaces ' +
          'any earlier one. While the mail server is down, the reply is 503 `mail_unavailable`.',
        body: z.object({ email: emailField }),
      },
    },
    async ({ body }) => {
      await sendCode(context, body.email);
      return { sent: true };
    },
  );

  app.post(
    '/auth/otp/verify',
    {
      schema: {
        summary: 'Sign in, or verify an address, with a code',
        description:
          `${SIGN_IN_REPLY} A new address gets an account. Unless the call carries that account's bearer token, ` +
          'the first proof of an address clears its password and ends its other sign-ins. ' +
          'A wrong code gets 401 `wrong_code`.',
        body: z.object({ email: emailField, code: codeField }),
      },
    },
    async (request) => {
      // A stale token is refused before the code is spent, or the wearer would lose their password to it.
      const bearer = request.headers.authorization ? await authenticate(context, request) : null;
      return signInWithCode(context, request.body.email, request.body.code, bearer);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get new tokens',
        description: `${SIGN_IN_REPLY} A refresh token works until its successor is first used.`,
        body: refreshBody,
      },
    },
    ({ body }) => refreshSignIn(context, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End a sign-in', description: 'Replies `{signedOut: true}`.', body: refreshBody } },
    async ({ body }) => {
      await endSignIn(context, body.refreshToken);
      return { signedOut: true };
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Set a password',
        description: `${SIGN_IN_REPLY} Every other sign-in ends at once, and the caller's old tokens when a new one is first used.`,
        security: [{ bearer: [] }],
        body: z.object({ password: passwordField }),
      },
    },
    async (request) => setPassword(context, await authenticate(context, request), request.body.password),
  );
};
