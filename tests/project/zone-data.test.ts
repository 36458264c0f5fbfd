import assert from 'node:assert/strict';
import { test } from 'node:test';

import moment from 'moment-timezone';

import { trimmedZoneData } from '../../scripts/build/zone-data';

const [FROM, TO] = [Date.parse('1999-12-01'), Date.parse('2100-02-01')];

test("the web app's zone data agrees with the full data on every clock change that a record can meet", () => {
  const { zones, links } = trimmedZoneData();
  const byName = new Map(zones.map((packed) => [packed.split('|')[0], new moment.tz.Zone(packed)]));
  const targets = new Map(links.map((link) => link.split('|').reverse()));
  for (const name of moment.tz.names()) {
    const trimmed = byName.get(targets.get(name) ?? name);
    const full = moment.tz.zone(name);
    const changes = full.untils.filter((instant) => instant > FROM && instant < TO);
    for (const instant of [FROM, TO, ...changes, ...changes.map((change) => change - 1)])
      assert.equal(trimmed.utcOffset(instant), full.utcOffset(instant), `${name} at ${instant}`);
  }
});
