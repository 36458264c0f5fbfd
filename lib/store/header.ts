// The one small entry that describes a wearer's store. Every write saves it last.
import type { Instant } from '@/lib/domain/time/units';

import { parseStored, STORE_FORMAT } from './stored-record';

/** What the device knows of its place in the sync. */
export interface SyncState {
  deviceId: string;
  cursor: string | null;
  epoch: string | null;
  pulledOnce: boolean;
  /** The last page said that there was more, so the wear that it brought has yet to be mended. */
  isMidPull?: boolean;
  /** How far the server's clock is ahead of this one. It corrects stamps and nothing else. */
  clockOffset: number;
  lastSyncAt: number | null;
  /** Part of the store could not be read, and the wearer has yet to dismiss the notice. */
  damaged: boolean;
}

/** The server is known to have more, or has never been asked. */
export function isCatchingUp({ pulledOnce, isMidPull }: SyncState): boolean {
  return !pulledOnce || Boolean(isMidPull);
}

/** What can be said of the archive without reading it. */
interface ArchiveSummary {
  shardCount: number;
  /** No session in it reaches this instant. */
  before: Instant;
  /** Its shards that hold a version which the server has not acknowledged. */
  withPending: number[];
  /** The store's revision when the archive last changed. */
  revision: number;
}

export interface Header {
  format: number;
  revision: number;
  /** The shards that each of the latest revisions wrote, newest last, so that another tab rereads only those. */
  written: number[][];
  /** Unreadable shards that have already been fetched again. They are left as they are. */
  abandoned: number[];
  archive: ArchiveSummary;
  sync: SyncState;
}

export const NO_ARCHIVE: ArchiveSummary = { shardCount: 0, before: 0, withPending: [], revision: 0 };

export function firstHeader(deviceId: string): Header {
  const sync = {
    deviceId,
    cursor: null,
    epoch: null,
    pulledOnce: false,
    clockOffset: 0,
    lastSyncAt: null,
    damaged: false,
  };
  return { format: STORE_FORMAT, revision: 0, written: [], abandoned: [], archive: NO_ARCHIVE, sync };
}

/** Null when it is missing or damaged. Format 1 had no archive. */
export function parseHeader(text: string | null): Header | null {
  const header = text === null ? null : parseStored<Omit<Header, 'archive'>>(text);
  return header?.sync ? { archive: NO_ARCHIVE, ...header } : null;
}

/** Pulling from the beginning brings back whatever the server had of a damaged shard. That is done once for each. */
export function noticingDamage(header: Header, unreadable: number[]): Header {
  const found = unreadable.filter((number) => !header.abandoned.includes(number));
  if (found.length === 0) return header;
  // A store that has never pulled has no server to wait for.
  const pulledOnce = header.sync.pulledOnce && header.sync.epoch === null;
  const sync = { ...header.sync, cursor: null, pulledOnce, damaged: true };
  return { ...header, abandoned: [...header.abandoned, ...found], sync };
}
