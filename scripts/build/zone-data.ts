import 'moment-timezone/moment-timezone-utils';

import moment from 'moment-timezone';
import everyYear from 'moment-timezone/data/packed/latest.json';

/** Records are dated from 2000 to 2099, and a calculation may look a little beyond them. */
const YEARS = { first: 1999, last: 2101 };

/** Every zone, without the clock changes of other years. The full data runs from the 1800s to 2499. */
export function trimmedZoneData(): { version: string; zones: string[]; links: string[] } {
  // Each alias goes in as a zone, as moment cannot follow a link to a zone that has itself become a link.
  const zones = moment.tz.names().map((name) => moment.tz.zone(name));
  const bundle = { version: everyYear.version, zones, links: [] } as unknown as moment.UnpackedZoneBundle;
  return moment.tz.filterLinkPack(bundle, YEARS.first, YEARS.last);
}
