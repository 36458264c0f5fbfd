import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { t } from '@/lib/domain/language';
import { SECOND } from '@/lib/domain/time/units';

import { inLanguage, languageOf } from '../language';

/** How long the rest of a refused upload is read and thrown away. */
const LINGER = 5 * SECOND;

/** A refusal. The message is fit to show to the wearer. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function signedOut(): HttpError {
  return new HttpError(401, 'signed_out', t('Your sign-in has ended. Sign in again to continue.'), {
    'www-authenticate': 'Bearer',
  });
}

export function accountDeleted(): HttpError {
  return new HttpError(410, 'account_deleted', t('This account has been deleted.'));
}

export function notFound(): HttpError {
  return new HttpError(404, 'not_found', t('There is nothing at this address.'));
}

function serverError(): HttpError {
  return new HttpError(500, 'server_error', t('The server had a problem. Try again in a moment.'));
}

function refusalFor(error: FastifyError, request: FastifyRequest): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const [{ instancePath, message = 'The request is not valid.' }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    // The library's own wording does not say which field it means.
    return new HttpError(400, 'invalid_request', /[.。]$/.test(message) ? message : `${field}: ${message}.`);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new HttpError(413, 'too_large', `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new HttpError(415, 'unsupported_type', 'This call does not take that content type.');
  if (statusCode === 404) return notFound();
  return statusCode >= 400 && statusCode < 500 ? new HttpError(statusCode, 'invalid_request', error.message) : null;
}

/** Closing on a sender who is still sending resets the connection, and a proxy then answers 502 in place of the refusal. */
async function* lingeringAfter(body: Buffer, upload: IncomingMessage): AsyncGenerator<Buffer> {
  yield body;
  await finished(upload.unpipe().resume(), { signal: AbortSignal.timeout(LINGER) }).catch(() => undefined);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // An error in reading the body comes from the socket, outside the request's language.
  const language = languageOf(request);
  const refusal = inLanguage(language, () => refusalFor(error, request));
  if (!refusal) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { status, code, message, headers } = refusal ?? inLanguage(language, serverError);
  const body = Buffer.from(JSON.stringify({ code, message }));
  reply.code(status).headers(headers).type('application/json; charset=utf-8').header('content-length', body.length);
  reply.send(request.raw.complete === false ? Readable.from(lingeringAfter(body, request.raw)) : body);
}
