import 'moment-timezone/moment-timezone-utils';

import moment from 'moment-timezone';
import everyYear from 'moment-timezone/data/packed/latest.json';

/** Records are dated from 2000 to 2099, and a calculation may look a little beyond them. */
const YEARS = { first: 1999, last: 2101 };

/** Every zone, without the clock changes of other years. The full data runs from the 1800s to 2499. */
export function trimmedZoneData(): typeof everyYear {
  const zones = everyYear.zones.map((packed) => {
    const zone = moment.tz.unpack(packed) as Parameters<typeof moment.tz.filterYears>[0];
    return moment.tz.pack(moment.tz.filterYears(zone, YEARS.first, YEARS.last));
  });
  return { ...everyYear, zones };
}
