import { randomUUID } from 'node:crypto';

import type { SignInReply } from '@/lib/domain/account/account';
import type { Change, Entity, Row } from '@/lib/domain/records/entities';
import { MAX_PUSH_RECORDS, type PullReply, type PushReply, type SyncRecord } from '@/lib/domain/records/sync-record';

import { asSyncRecords } from '../../support/records';

const PASSWORD = 'clear trays all day';

async function callJson<Reply>(url: string, body?: object, token?: string): Promise<Reply> {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Reply;
}

/** A wearer as the server sees them, reached over its HTTP API. */
export class Account {
  readonly id: string;
  readonly email: string;
  readonly password = PASSWORD;
  readonly accessToken: string;
  private lastStamp = 0;

  private constructor(
    readonly serverUrl: string,
    { user, accessToken }: SignInReply,
  ) {
    [this.id, this.email, this.accessToken] = [user.id, user.email, accessToken];
  }

  static async signUp(serverUrl: string): Promise<Account> {
    const credentials = { email: `wearer-${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD };
    return new Account(serverUrl, await callJson(`${serverUrl}/auth/signup`, credentials));
  }

  /** A sign-in of its own, as each device has. */
  logIn(): Promise<SignInReply> {
    return this.call('/auth/login', { email: this.email, password: this.password });
  }

  /** A POST when there is a body, and otherwise a GET. Throws unless it succeeds. */
  call<Reply>(path: string, body?: object): Promise<Reply> {
    return callJson(`${this.serverUrl}${path}`, body, this.accessToken);
  }

  /** Writes records as another device would. */
  async seed(changes: Change[]): Promise<void> {
    this.lastStamp = Math.max(Date.now(), this.lastStamp + 1);
    const all = asSyncRecords(changes, this.lastStamp);
    for (let from = 0; from < all.length; from += MAX_PUSH_RECORDS) {
      const { results } = await this.call<PushReply>('/sync/push', {
        records: all.slice(from, from + MAX_PUSH_RECORDS),
      });
      const refused = results.find(({ status }) => status !== 'applied');
      if (refused) throw new Error(`The server did not apply a record: ${JSON.stringify(refused)}`);
    }
  }

  /** The live records of one kind that the server holds. */
  async records<E extends Entity>(entity: E): Promise<Row<E>[]> {
    const all: SyncRecord[] = [];
    let page: PullReply | undefined;
    do {
      page = await this.call<PullReply>(page ? `/sync/pull?since=${encodeURIComponent(page.next)}` : '/sync/pull');
      all.push(...page.records);
    } while (page.hasMore);
    return all.filter((record) => record.entity === entity && !record.deleted) as Row<Entity>[] as Row<E>[];
  }
}
