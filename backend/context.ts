import type { FastifyBaseLogger } from 'fastify';

import type { Instant } from '@/lib/domain/time/units';
import type { FindSignIn } from './auth/sign-ins';
import type { Tokens } from './auth/tokens';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What the routes and the background work share. */
export interface Context extends Database {
  settings: Settings;
  tokens: Tokens;
  findSignIn: FindSignIn;
  mailer: Mailer;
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
