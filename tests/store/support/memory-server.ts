import { checkRecord, compareVersions, replaces, versionToStore } from '@/lib/domain/records/sync-record';
import { toIso } from '@/lib/domain/time/units';
import { exchange } from '@/lib/sync/exchange';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** One wearer's records under the real server's rule, for tests that run too many exchanges for a database. */
export class MemoryServer {
  /** Every accepted version, in order. A cursor is a place in it. */
  log = [];
  held = new Map();
  epoch = 'epoch';

  constructor(readonly userId) {}

  push(input) {
    const { entity, id } = input;
    const checked = checkRecord(input, this.userId);
    if (!checked.ok) return { entity, id, status: 'rejected', code: 'invalid_record', message: checked.message };
    const key = `${entity} ${id}`;
    if (!this.held.has(key) || replaces(checked.record, this.held.get(key))) {
      this.held.set(key, versionToStore(checked.record, this.held.get(key)));
      this.log.push(this.held.get(key));
    }
    const record = this.held.get(key);
    return compareVersions(checked.record, record) === 0
      ? { entity, id, status: 'applied' }
      : { entity, id, status: 'stale', record };
  }

  answer({ data, params }, now) {
    const serverTime = toIso(now);
    if (data) return overTheWire({ results: overTheWire(data.records).map((record) => this.push(record)), serverTime });
    const records = this.log
      .slice(params.since ? Date.parse(params.since) : 0)
      .filter((record) => this.held.get(`${record.entity} ${record.id}`) === record);
    return overTheWire({ records, next: toIso(this.log.length), hasMore: false, epoch: this.epoch, serverTime });
  }

  sync(device) {
    return exchange(
      device.store,
      async (request) => request.reply.parse(this.answer(request, device.now)),
      () => device.now,
    );
  }
}
