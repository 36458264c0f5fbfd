import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { KB } from '@/lib/domain/sizes';
import { MINUTE } from '@/lib/domain/time/units';

import { answerInRequestLanguage } from '../language';
import type { Settings } from '../settings';
import { replyWithError } from './errors';

/** For calls that set no limit of their own. */
export const MAX_BODY_BYTES = 16 * KB;

/** Database errors carry the values of the row in other fields. */
function describeError({ name, message, stack = '' }: Error): { type: string; message: string; stack: string } {
  return { type: name, message, stack };
}

const SELF = "'self'";

async function addSecurityHeaders(app: FastifyInstance, { PUBLIC_URL }: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which a server on a home network does not have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        workerSrc: [SELF, 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
    // Over plain HTTP, browsers ignore these two with an error in the console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  // No call relies on cookies, so another origin gains nothing without a token of its own.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
}

/** Requests are never logged, so no password, token or body can be. */
export async function createApp(settings: Settings, print: (line: string) => void): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn', serializers: { err: describeError }, stream: { write: (line) => print(line.trimEnd()) } },
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    // Long enough to upload a time-lapse's frames from a phone.
    requestTimeout: 10 * MINUTE,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  answerInRequestLanguage(app);

  // Many clients name JSON as the type of every call, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  await addSecurityHeaders(app, settings);
  return app;
}
