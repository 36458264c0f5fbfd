import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Instant } from '@/lib/domain/time/units';
import type { FindSignIn } from './auth/sign-ins';
import type { Tokens } from './auth/tokens';
import type { Database } from './db/database';
import type { TakeRoom } from './http/transfer-room';
import type { SendMail } from './mail/mailer';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** What the routes and the background work share. */
export interface Context extends Database {
  settings: Settings;
  tokens: Tokens;
  findSignIn: FindSignIn;
  sendMail: SendMail;
  mediaStore: MediaStore;
  takeRoom: TakeRoom;
  log: FastifyBaseLogger;
  now(): Instant;
  startedAt: Instant;
  /** Differs after every restore of the database. */
  epoch: string;
  /** Where wearers reach the server, with no trailing slash. */
  publicUrl(): string;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;
