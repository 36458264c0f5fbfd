import type { ReactNode } from 'react';

import { PickerField, type PickerOption } from '@/components/ui/PickerField';
import { useDeviceZone } from '@/hooks/useClock';
import { formatZone } from '@/lib/domain/time/format';
import { type Zone, zoneNames } from '@/lib/domain/time/zones';

/** Leaves out legacy names such as `EST5EDT`, and `Etc/GMT+6`, which is six hours the other way. */
const PLACE = /^(?:(?:Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|UTC$)/;

function zoneOptions(deviceZone: Zone): PickerOption[] {
  return [...new Set([deviceZone, ...zoneNames().filter((zone) => PLACE.test(zone))])]
    .map((zone) => ({ value: zone, label: formatZone(zone), detail: zone.replaceAll('_', ' ') }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

export function ZoneField({ value, onChange }: { value: Zone; onChange(zone: Zone): void }): ReactNode {
  const options = zoneOptions(useDeviceZone());
  return <PickerField label="Zone" options={options} value={value} onChange={onChange} testID="fixed-zone" />;
}
