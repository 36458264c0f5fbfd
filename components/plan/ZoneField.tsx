import type { ReactNode } from 'react';

import { PickerField } from '@/components/ui/PickerField';
import { useDeviceZone } from '@/hooks/useClock';
import type { Zone } from '@/lib/domain/time/zones';

import { zoneOptions } from './zone-options';

export function ZoneField({ value, onChange }: { value: Zone; onChange(zone: Zone): void }): ReactNode {
  const options = zoneOptions(useDeviceZone());
  return <PickerField label="Zone" options={options} value={value} onChange={onChange} testID="fixed-zone" />;
}
