import { z } from 'zod';

import {
  codeSignInSchema,
  emailField,
  logInSchema,
  passwordField,
  SERVER_PRODUCT,
  signUpSchema,
} from '@/lib/domain/account/account';
import { idField } from '@/lib/domain/records/fields';
import type { Routes } from '../context';
import { wasDeleted } from '../db/users';
import { accountDeleted } from '../http/errors';
import { signInWithCode } from './addresses';
import { sendCode } from './codes';
import { logIn, setPassword, signUp } from './passwords';
import { checkRecentProof, NEEDS_RECENT_PROOF } from './recent-proof';
import { authenticate, endSignIn, refreshSignIn } from './sign-ins';
import { spendIpCall } from './throttle';

const SIGN_IN_REPLY = 'Replies `{accessToken, refreshToken, user, deviceProof?}`, with `user` as from `GET /account`.';
const NEEDS_INVITE = 'Unless sign-up is open, a new account without a good `invite` gets 403 `invite_required`.';

const refreshBody = z.object({ refreshToken: z.string().max(512) });

export const authRoutes: Routes = async (app, { context }) => {
  app.addHook('onRequest', (request) => spendIpCall(context, request.ip ?? ''));

  app.get('/auth/server', {
    schema: {
      summary: 'Check that this is an Aligner Tracker server',
      description: `Replies \`{product: "${SERVER_PRODUCT}", signUp}\`, where \`signUp\` is \`open\` or \`invite\`.`,
    },
    handler: () => ({ product: SERVER_PRODUCT, signUp: context.settings.signUp }),
  });

  app.get('/auth/deleted/:id', {
    schema: {
      summary: 'Ask whether an account was deleted',
      description: 'For a device whose sign-in has ended. Replies 410 `account_deleted`, or `{deleted: false}`.',
      params: z.object({ id: idField }),
    },
    handler: async ({ params: { id } }) => {
      if (await wasDeleted(context, id)) throw accountDeleted();
      return { deleted: false };
    },
  });

  app.post('/auth/signup', {
    schema: {
      summary: 'Create an account with a password',
      description: `${SIGN_IN_REPLY} An address that has an account gets 409 \`email_taken\`. ${NEEDS_INVITE}`,
      body: signUpSchema,
    },
    handler: ({ body }) => signUp(context, body),
  });

  app.post('/auth/login', {
    schema: {
      summary: 'Sign in with a password',
      description: `${SIGN_IN_REPLY} A wrong password or an unknown address gets 401 \`wrong_credentials\`.`,
      body: logInSchema,
    },
    handler: ({ body }) => logIn(context, body.email, body.password),
  });

  app.post('/auth/otp/request', {
    schema: {
      summary: 'Mail a one-time code',
      description:
        'Replies `{sent: true}`, whether or not the address has an account. The code is in the subject, and replaces ' +
        'any earlier one. While the mail server is down, the reply is 503 `mail_unavailable`. Past the cap on mail ' +
        'to unconfirmed addresses, only confirmed ones get a code, and the reply for any is `{sent: "if-confirmed"}`.',
      body: z.object({ email: emailField }),
    },
    handler: ({ body, ip }) => sendCode(context, body.email, ip ?? ''),
  });

  app.post('/auth/otp/verify', {
    schema: {
      summary: 'Sign in, or verify an address, with a code',
      description:
        `${SIGN_IN_REPLY} A wrong code gets 401 \`wrong_code\`; after any other refusal the code stays valid. ` +
        `A new address gets an account, or with \`existingOnly\` 404 \`no_account\`. ${NEEDS_INVITE} ` +
        "An unconfirmed account also needs its bearer token, its `password` or one of its sign-ins' `deviceProof`; " +
        'else the reply is 409 `unconfirmed_account`. With `startEmpty` the address gets a new account instead, ' +
        'and the unconfirmed one keeps its records, password and sign-ins.',
      body: codeSignInSchema,
    },
    handler: async (request) => {
      // A stale token is refused first, so that the app refreshes it and is not taken for a stranger.
      const bearer = request.headers.authorization ? await authenticate(context, request) : null;
      return signInWithCode(context, request.body, bearer);
    },
  });

  app.post('/auth/refresh', {
    schema: {
      summary: 'Get new tokens',
      description: `${SIGN_IN_REPLY} A refresh token works until its successor is first used.`,
      body: refreshBody,
    },
    handler: ({ body }) => refreshSignIn(context, body.refreshToken),
  });

  app.post('/auth/logout', {
    schema: { summary: 'End a sign-in', description: 'Replies `{signedOut: true}`.', body: refreshBody },
    handler: async ({ body }) => {
      await endSignIn(context, body.refreshToken);
      return { signedOut: true };
    },
  });

  app.post('/auth/password', {
    schema: {
      summary: 'Set a password',
      description: `${SIGN_IN_REPLY} Every other sign-in ends at once, and the caller's old tokens when a new one is first used. ${NEEDS_RECENT_PROOF}`,
      security: [{ bearer: [] }],
      body: z.object({ password: passwordField }),
    },
    handler: async (request) => {
      const bearer = await authenticate(context, request);
      await checkRecentProof(context, bearer);
      return setPassword(context, bearer, request.body.password);
    },
  });
};
