import type { Generated, Kysely, Selectable } from 'kysely';

import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { Instant } from '@/lib/domain/time/units';

/** SQLite cannot bind a boolean. */
type Flag = 0 | 1;

export interface Tables {
  users: {
    id: string;
    email: string;
    email_verified: Flag;
    /** The address that it had until someone else proved to own it. `email` then holds the id, which is no address. */
    former_email: string | null;
    password_hash: string | null;
    created_at: Instant;
    /** The stamp of the latest accepted write. */
    last_stamp: Instant;
    /** No stamp was issued strictly between these two, so a cursor there came from a lost part of history. */
    gap_from: Generated<Instant>;
    gap_to: Generated<Instant>;
    /** This wearer's part of the epoch. */
    restore_noticed_at: Generated<Instant>;
    record_count: Generated<number>;
    record_bytes: Generated<number>;
    /** When to look at this wearer's mail next. */
    mail_due_at: Instant | null;
    mail_leased_until: Generated<Instant>;
  };
  records: {
    user_id: string;
    entity: SyncRecord['entity'];
    id: string;
    stamp: Instant;
    deleted: Flag;
    /** For mail: when a session ends, a care event was, or a scheduled overrun fires. */
    moment: Instant | null;
    /** The SyncRecord as JSON, which pulls pass on unparsed. */
    body: string;
  };
  sign_ins: {
    /** A hash of the random part of the refresh token. */
    id: string;
    user_id: string;
    /** Of the newest refresh token that has been used. */
    generation: number;
    /** The sign-in that ends when this one is first used. */
    replaces: string | null;
    /** When a password or a code was last given. */
    proved_at: Instant;
    expires_at: Instant;
  };
  codes: { address_hash: string; code_hash: string; expires_at: Instant };
  throttles: { key: string; count: number; resets_at: Instant };
  deleted_accounts: { id_hash: string };
  mail_log: {
    user_id: string;
    /** A reminder's id, or an overrun's session and the start of its break. */
    key: string;
    state: 'sent' | 'retrying' | 'failed';
    attempts: number;
    /** Of the latest attempt. */
    at: Instant;
  };
  media: { user_id: string; media_key: string; size: number };
  server_values: {
    name: 'epoch' | 'signing_secret' | 'health_probe' | 'erasure_due' | `erasure_due ${string}`;
    value: string;
  };
}

export type Db = Kysely<Tables>;
export type User = Selectable<Tables['users']>;
export type SignIn = Tables['sign_ins'];
export type RecordRow = Tables['records'];
