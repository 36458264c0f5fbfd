import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Instant } from '@/lib/domain/time/units';
import type { FindSignIn } from './auth/sign-ins';
import type { Tokens } from './auth/tokens';
import type { Database } from './db/database';
import type { TakeRoom } from './http/transfer-room';
import type { Mailer } from './mail/mailer';
import type { MediaLibrary } from './media/library';
import type { Settings } from './settings';

/** What the routes and the background work share. */
export interface Context extends Database {
  settings: Settings;
  tokens: Tokens;
  findSignIn: FindSignIn;
  mailer: Mailer;
  media: MediaLibrary;
  takeRoom: TakeRoom;
  log: FastifyBaseLogger;
  now(): Instant;
  startedAt: Instant;
  /** Differs after every restore of the database. */
  epoch: string;
  /** Where wearers reach the server, with no trailing slash. */
  publicUrl(): string;
  /** Deletes the bytes of deleted photos and accounts. It never rejects: what fails is tried again later. */
  sweepMedia(userId?: string): Promise<void>;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;
