import { exchange } from '@/lib/sync/exchange';
import { ApiError } from '@/lib/sync/http';

import { startServer } from '../../backend/support/server';
import { PLAN, TestDevice } from './device';

const unreachable = () => new ApiError(null, 'unreachable', 'No reply.');

/** A device with the real sync code, and a network that the test can spoil. */
export class Phone extends TestDevice {
  /** Decides each request's fate: `deliver`, `drop`, `lose-reply` or `repeat`. It may also act while one is under way. */
  network = async (_request) => 'deliver';
  skew = 0;

  send = async (request) => {
    const { method = 'GET', url, params, data } = request;
    const call = () =>
      this.wearer.call(method, params?.since ? `${url}?since=${encodeURIComponent(params.since)}` : url, data);
    const fate = await this.network(request);
    if (fate === 'drop') throw unreachable();
    if (fate === 'repeat') await call();
    const { status, body } = await call();
    if (fate === 'lose-reply') throw unreachable();
    if (status !== 200) throw new ApiError(status, body.code, body.message);
    return request.reply.parse(body);
  };

  sync() {
    return exchange(this.store, this.send, () => this.now);
  }

  /** Every synced record with its stamp, tombstones included. */
  async contents() {
    let records;
    await this.store.transact(async (draft) => (records = await draft.everySyncedRecord()));
    return comparable(records);
  }
}

export function comparable(records) {
  const withoutBlanks = (data) => Object.fromEntries(Object.entries(data).filter(([, value]) => value != null));
  return Object.fromEntries(
    records.map(({ entity, id, updatedAt, data }) => [`${entity} ${id}`, { updatedAt, ...withoutBlanks(data) }]),
  );
}

/** One wearer's phones, in step, and the real server on an in-memory database. `at` moves every clock. */
export async function household(t, count, { newId } = {}) {
  const clock = { now: Date.parse('2026-06-11T07:00Z') };
  const server = await startServer({ now: () => clock.now });
  t.after(() => server.close());
  const wearer = await server.signUp();
  const phones = [];
  const at = (time) => {
    clock.now = typeof time === 'number' ? time : Date.parse(`2026-06-11T${time}Z`);
    for (const phone of phones) phone.now = clock.now + phone.skew;
  };
  const addPhone = async () => {
    const phone = Object.assign(await new Phone({ userId: wearer.id, newId }).restart(), { wearer, now: clock.now });
    phones.push(phone);
    return phone;
  };
  /** Syncs each in turn, often enough for every mend to reach all of them. */
  const settle = async (order = phones) => {
    for (let round = 0; round < 3; round += 1) for (const phone of order) await phone.sync();
  };
  while (phones.length < count) await addPhone();
  await phones[0].perform(() => [{ entity: 'Plan', id: wearer.id, data: PLAN }]);
  await settle();
  return { phones, wearer, clock, at, settle, addPhone };
}
