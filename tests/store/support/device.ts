import { randomUUID } from 'node:crypto';

import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { saveSession } from '@/lib/domain/wear/edits/log-edits';
import { isEstimate } from '@/lib/domain/wear/timeline/facts';
import { wearWithin } from '@/lib/domain/wear/timeline/spells';
import { wearViewOf } from '@/lib/domain/wear/view';
import { pendingChangeCount, RecordStore } from '@/lib/store/record-store';

import { MemoryStorage } from '../../support/memory-storage';

export const PLAN = {
  brand: 'Other',
  startDate: '2026-01-01',
  alignerCount: 24,
  defaultDays: 7,
  dailyGoalMin: 1320,
  outLimitMin: 60,
  tzMode: 'device',
};

/** The real store on a device whose clock, zone and storage the test holds. */
export class TestDevice {
  store;

  constructor({
    userId = randomUUID(),
    now = '2026-06-11T12:00Z',
    zone = 'UTC',
    storage = new MemoryStorage(),
    newId = randomUUID,
  } = {}) {
    Object.assign(this, { userId, now: Date.parse(now), zone, storage, newId });
  }

  static async withPlan(options = {}) {
    const device = await new TestDevice(options).restart();
    await device.perform(() => [{ entity: 'Plan', id: device.userId, data: { ...PLAN, ...options.plan } }]);
    return device;
  }

  /** Opens the app and waits for the whole history. */
  async restart() {
    await this.coldStart();
    await this.store.whenWhole();
    return this;
  }

  /** Opens only the recent records, as a widget's tap does. */
  async coldStart() {
    await this.store?.close();
    const { storage, newId } = this;
    this.store = await RecordStore.open(this.userId, { storage, now: () => this.now, zone: () => this.zone, newId });
    return this;
  }

  /** Takes a full instant, or `13:00` for that time in UTC on the clock's date. */
  instant(time) {
    return Date.parse(time.includes('T') ? time : `${new Date(this.now).toISOString().slice(0, 10)}T${time}Z`);
  }

  at(time) {
    this.now = this.instant(time);
    return this;
  }

  perform(edit) {
    return this.store.perform(edit);
  }

  addSession(start, end, longIsConfirmed = false) {
    const times = { id: null, from: this.instant(start), to: end ? this.instant(end) : Infinity };
    return this.perform(saveSession(times, NEUTRAL_CONVENTIONS, longIsConfirmed));
  }

  get records() {
    return this.store.snapshot.records;
  }

  get view() {
    return wearViewOf(this.records, this.now, this.zone);
  }

  get pendingChanges() {
    return pendingChangeCount(this.store.snapshot.pending);
  }

  /** The wear that the timeline gives, as `times` gives the stored sessions, with `~` before an estimate. */
  get worn() {
    const clock = (instant) => (instant === Infinity ? '' : new Date(instant).toISOString().slice(11, 16));
    return wearWithin(this.view, { from: 0, to: Infinity }).map(
      ({ from, to, grounds }) => `${isEstimate(grounds) ? '~' : ''}${clock(from)}-${clock(to)}`,
    );
  }

  /** The stored sessions, as `08:00-13:00` or `13:30-` in UTC. */
  get times() {
    return this.records.history.sessions.map(
      ({ data }) => `${data.startUtc.slice(11, 16)}-${data.endUtc?.slice(11, 16) ?? ''}`,
    );
  }
}

/** Writes some fields of a record, and keeps the others as the device has them. Null deletes it. */
export const patch = (entity, id, fields) => (records) => [
  { entity, id, data: fields && { ...records[entity].get(id)?.data, ...fields } },
];
