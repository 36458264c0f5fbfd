import { type ReactNode, useState } from 'react';

import { ZoneField } from '@/components/plan/ZoneField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone, useNow } from '@/hooks/useClock';
import { addDays } from '@/lib/domain/time/dates';
import { clockLength, formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import { retyped } from '@/lib/domain/time/typed-moment';
import type { Zone } from '@/lib/domain/time/zones';
import { foreignZoneName } from '@/lib/domain/wear/days/labels';
import { space } from '@/theme';

import { MomentField } from './MomentField';
import type { SpanForm } from './useSpanForm';

function Length({ form: { span, start, end, setEnd, zone } }: { form: SpanForm }): ReactNode {
  const conventions = useConventions();
  const now = useNow();
  if (!span) return null;
  if (span.to < span.from) {
    const date = addDays(start.date, 1);
    const label = `End the next day, ${formatDate(date, 'withWeekday', conventions)}`;
    const action = { label, onPress: () => setEnd(retyped(end, { date }, zone)), testID: 'end-next-day' };
    return (
      <Banner icon="nightlight" message="The end is before the start. Did it run past midnight?" actions={[action]} />
    );
  }
  const isOpen = span.to === Infinity;
  return (
    <Row justify="space-between" wrap aria-live="polite">
      <Text color="inkMuted">{isOpen ? 'Length so far' : 'Length'}</Text>
      <Text variant="heading" tabular testID="span-length">
        {formatDuration(clockLength(span.from, Math.max(span.from, isOpen ? now : span.to)))}
      </Text>
    </Row>
  );
}

export function ZoneChoice({ zone, onChange }: { zone: Zone; onChange(zone: Zone): void }): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  if (isChoosing) return <ZoneField value={zone} onChange={onChange} />;
  return (
    <Row wrap justify="space-between" style={{ rowGap: 0, marginVertical: -space.md }}>
      <Text variant="caption">Times are in {formatZone(zone)} time.</Text>
      <Button variant="link" label="Change zone" onPress={() => setChoosing(true)} testID="change-zone" />
    </Row>
  );
}

interface SpanFieldsProps {
  form: SpanForm;
  offerStillIn?: boolean;
  offerZone?: boolean;
}

export function SpanFields({ form, offerStillIn, offerZone }: SpanFieldsProps): ReactNode {
  const zoneName = foreignZoneName(form.zone, useDeviceZone());
  return (
    <>
      {offerZone && <ZoneChoice zone={form.zone} onChange={form.setZone} />}
      {zoneName && !offerZone && <Text variant="caption">Times are in {zoneName}, where this was recorded.</Text>}
      <MomentField label="Start" value={form.start} onChange={form.setStart} zone={form.zone} testID="start" />
      {!form.isOpenEnded && (
        <MomentField label="End" value={form.end} onChange={form.setEnd} zone={form.zone} testID="end" />
      )}
      {offerStillIn && (
        <ListGroup>
          <SwitchRow title="Still in" value={form.isOpenEnded} onChange={form.setOpenEnded} testID="still-in" />
        </ListGroup>
      )}
      <Length form={form} />
    </>
  );
}
