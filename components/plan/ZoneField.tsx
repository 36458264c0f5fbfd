import { type ReactNode, useEffect, useState } from 'react';

import { PickerField, type PickerOption } from '@/components/ui/PickerField';
import { useDeviceZone } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatZone } from '@/lib/domain/time/format';
import { type Zone, zoneNames } from '@/lib/domain/time/zones';

/** The list of cities and countries is large and seldom needed, so it stays out of the web app's first download. */
async function loadOptions(deviceZone: Zone): Promise<PickerOption[]> {
  try {
    return (await import('./zone-options')).zoneOptions(deviceZone);
  } catch {
    // Offline, in a browser that has not installed the app.
    return zoneNames().map((zone) => ({ value: zone, label: formatZone(zone), detail: zone }));
  }
}

export function ZoneField({ value, onChange }: { value: Zone; onChange(zone: Zone): void }): ReactNode {
  const deviceZone = useDeviceZone();
  const [options, setOptions] = useState<PickerOption[]>([{ value, label: formatZone(value) }]);
  useEffect(() => void loadOptions(deviceZone).then(setOptions), [deviceZone]);
  return (
    <PickerField
      label={t('Zone', { context: 'time zone' })}
      options={options}
      value={value}
      onChange={onChange}
      testID="fixed-zone"
    />
  );
}
