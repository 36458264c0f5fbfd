import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const WORTH_COMPRESSING = 16_384;
const compress = promisify(gzip);

/** Sends text that is already JSON, compressed when it is long and the client allows it. */
export async function sendJsonText(reply: FastifyReply, text: string): Promise<FastifyReply> {
  reply.type('application/json; charset=utf-8');
  const accepted = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(String(reply.request.headers['accept-encoding']));
  if (text.length < WORTH_COMPRESSING || !accepted) return reply.send(text);
  const bytes = await compress(text, { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });
  return reply.header('content-encoding', 'gzip').send(bytes);
}
