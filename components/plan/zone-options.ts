import { rawTimeZones } from '@vvo/tzdb';

import type { PickerOption } from '@/components/ui/search-options';
import { formatZone } from '@/lib/domain/time/format';
import { type Zone, zoneNames } from '@/lib/domain/time/zones';

/** Leaves out legacy names such as `EST5EDT`, and `Etc/GMT+6`, which is six hours the other way. */
const PLACE = /^(?:(?:Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|UTC$)/;

/** Everyday names that the library's list lacks, by country code. */
const OTHER_NAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  GB: ['UK', 'Britain', 'Great Britain', 'England', 'Scotland', 'Wales'],
  IN: ['New Delhi'],
  US: ['US', 'USA'],
};

export function zoneOptions(deviceZone: Zone): PickerOption[] {
  const places = new Map(rawTimeZones.map((place) => [place.name, place]));
  function optionFor(zone: Zone): PickerOption {
    const [place, label] = [places.get(zone), formatZone(zone)];
    if (!place) return { value: zone, label, detail: zone.replaceAll('_', ' ') };
    const otherCities = place.mainCities.filter((city) => city !== label).join(', ');
    // North Americans say "Eastern" or "Pacific", which are also words in dozens of other zones.
    const shortNames = place.continentCode === 'NA' ? [place.alternativeName.replace(/ Time$/, '')] : [];
    return {
      value: zone,
      label,
      aliases: [...shortNames, ...(OTHER_NAMES[place.countryCode] ?? [])],
      detail: [place.countryName, otherCities, `${place.alternativeName} (${place.abbreviation})`]
        .filter(Boolean)
        .join(' · '),
    };
  }
  return [...new Set([deviceZone, ...zoneNames().filter((zone) => PLACE.test(zone))])]
    .map(optionFor)
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}
