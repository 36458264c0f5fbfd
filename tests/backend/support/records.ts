import { randomUUID } from 'node:crypto';

import { stageId } from '@/lib/domain/records/plan';
import { toIso } from '@/lib/domain/time/units';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

/** A clock that moves only when a test moves it. */
export function steppedClock(time = NOON) {
  return { now: () => time, advance: (ms: number) => (time += ms), set: (to: number) => (time = to) };
}

export function record(entity: string, id: string, at: number, data: object | null) {
  return { entity, id, updatedAt: toIso(at), deleted: data === null, data: data ?? {} };
}

export function careEvent(note: string, at = NOON, id: string = randomUUID()) {
  return record('CareEvent', id, at, { type: 'other', date: '2027-01-06', note });
}

export const PLAN = { brand: 'Other', startDate: '2027-01-01', alignerCount: 3, defaultDays: 7, tzMode: 'device' };

/** A valid record of every entity. With them, the change to aligner 2 is mailed on the morning of NOON. */
export function oneOfEach(userId: string, id: string = randomUUID()) {
  const [at, zone, base64] = [toIso(NOON), 'Europe/London', 'AAAAAAAAAAAAAAAA'];
  const ofUser = {
    Plan: PLAN,
    Profile: { zone, disclaimerAckAt: at },
    ChewiePlan: { sessionsPerDay: 3, secondsPerSession: 300 },
    ReminderSettings: { emailOn: true, changeLeadDays: 2 },
  };
  const morning = { fromUtc: '2027-01-06T00:00:00.000Z', toUtc: at, zone, madeUtc: at };
  const others = {
    Series: { kind: 'retainer', startDate: '2027-03-01' },
    TimeOff: { kind: 'untracked', from: '2027-01-02', to: '2027-01-03' },
    WearSession: { startUtc: '2027-01-06T08:00:00.000Z', endUtc: at, startTz: zone, source: 'toggle' },
    WearEvent: { kind: 'out', atUtc: at, zone },
    WearNote: { kind: 'imported', ...morning, parts: [], totals: [['2027-01-06', 3_600_000]], importId: id },
    WearImport: { name: 'wear.csv', ...morning },
    CareEvent: { type: 'toothbrush', date: '2027-01-02', note: '🦷 مرحبا' },
    ChewieSession: { startUtc: at, durationSec: 300, retroactive: false },
    Expense: { amountMinor: 3_000_000_000, currency: 'IDR', category: 'aligners', date: '2027-01-01' },
    Photo: { stageNumber: 1, takenAt: at, mediaKey: id, ivB64: base64, width: 3, height: 4 },
    PhotoKey: { wrappedB64: base64, ivB64: base64, saltB64: base64, memoryKiB: 19_456, passes: 2, lanes: 1 },
    Notification: { kind: 'overrun', state: 'scheduled', fireAtUtc: '2027-01-06T13:00:00.000Z' },
  };
  return [
    record('Stage', stageId(userId, 1), NOON, { number: 1, wearDays: 7 }),
    ...Object.entries(ofUser).map(([entity, data]) => record(entity, userId, NOON, data)),
    ...Object.entries(others).map(([entity, data]) => record(entity, id, NOON, data)),
  ];
}
