import assert from 'node:assert/strict';

import { missingTapToOffer } from '@/lib/domain/wear/questions/missing-tap';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';

import { tapIn, tapOut } from '../../support/taps';
import { apart } from '../support/apart';

apart(
  'a break on one phone stands, and the other’s Out ends the second session',
  async ({ a, b, does }) => {
    await does('13:00', a, tapOut());
    await does('13:30', a, tapIn());
    await does('16:00', b, tapOut());
  },
  ['08:00-13:00', '13:30-16:00'],
  ({ a, b }) => {
    const { notification } = currentBreak(a.records);
    assert.deepEqual(
      [notification.fireAtUtc, notification.deviceId],
      ['2026-06-11T17:00:00.000Z', b.store.snapshot.sync.deviceId],
    );
  },
);

apart(
  'an Out on a phone that already showed Out counts',
  async ({ a, b, does, settle }) => {
    await does('12:00', a, tapOut());
    await settle();
    await does('12:30', a, tapIn());
    await does('14:00', b, tapOut());
    await does('14:20', b, tapIn());
  },
  ['08:00-12:00', '12:30-14:00', '14:20-'],
);

apart(
  'an In on a phone that already showed In counts',
  async ({ a, b, does }) => {
    await does('12:00', a, tapOut());
    await does('12:30', b, tapIn());
    await does('14:00', b, tapOut());
    await does('14:20', b, tapIn());
  },
  ['08:00-12:00', '12:30-14:00', '14:20-'],
  ({ b }) => assert.equal(missingTapToOffer(b.view), null),
);

apart(
  'an undone Out ends nothing, though another phone had seen it',
  async ({ a, does, settle }) => {
    await does('13:00', a, tapOut());
    await settle();
    await does('13:01', a, undoLastTap);
  },
  ['08:00-'],
);

apart(
  'undoing an Out that both phones tapped takes back both, so no later mend ends the session',
  async ({ a, b, does, settle }) => {
    await does('13:00', a, tapOut());
    await does('13:05', b, tapOut());
    await settle();
    await does('13:10', a, undoLastTap);
    await does('13:11', b, undoLastTap);
  },
  ['08:00-'],
);

apart(
  'an undo leaves an Out that its phone had not seen',
  async ({ a, b, does }) => {
    await does('13:00', a, tapOut());
    await does('13:01', a, undoLastTap);
    await does('13:05', b, tapOut());
  },
  ['08:00-13:05'],
);

apart(
  'an Out on each phone, hours apart, proves an In between them',
  async ({ a, b, does }) => {
    await does('12:00', a, tapOut());
    await does('17:30', b, tapOut());
  },
  ['08:00-12:00'],
  ({ a, b }) => {
    assert.deepEqual(a.worn, ['08:00-12:00', '~12:30-17:30']);
    const { fireAtUtc, deviceId } = currentBreak(a.records).notification;
    assert.deepEqual([fireAtUtc, deviceId], ['2026-06-11T18:30:00.000Z', b.store.snapshot.sync.deviceId]);
  },
);
