import { type ReactNode, useState } from 'react';

import { ZoneField } from '@/components/plan/ZoneField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone, useNow } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { addDays } from '@/lib/domain/time/dates';
import { clockLength, formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import { retyped } from '@/lib/domain/time/typed-moment';
import type { Zone } from '@/lib/domain/time/zones';
import { space } from '@/theme';

import { MomentField } from './MomentField';
import type { SpanForm } from './useSpanForm';

function Length({ form: { span, start, end, setEnd, zone } }: { form: SpanForm }): ReactNode {
  const conventions = useConventions();
  const now = useNow();
  if (!span) return null;
  if (span.to < span.from) {
    const date = addDays(start.date, 1);
    const label = t('End the next day, {date}', { date: formatDate(date, 'withWeekday', conventions) });
    const action = { label, onPress: () => setEnd(retyped(end, { date }, zone)), testID: 'end-next-day' };
    return (
      <Banner
        icon="nightlight"
        message={t('The end is before the start. Did it run past midnight?')}
        actions={[action]}
      />
    );
  }
  const isOpen = span.to === Infinity;
  return (
    <Row justify="space-between" wrap aria-live="polite">
      <Text color="inkMuted">{isOpen ? t('Length so far') : t('Length', { context: 'duration' })}</Text>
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
      <Text variant="caption">{t('Times are in {zone} time.', { zone: formatZone(zone) })}</Text>
      <Button variant="link" label={t('Change zone')} onPress={() => setChoosing(true)} testID="change-zone" />
    </Row>
  );
}

interface SpanFieldsProps {
  form: SpanForm;
  offerStillIn?: boolean;
  offerZone?: boolean;
}

export function SpanFields({ form, offerStillIn, offerZone }: SpanFieldsProps): ReactNode {
  const isForeign = form.zone !== useDeviceZone();
  return (
    <>
      {offerZone && <ZoneChoice zone={form.zone} onChange={form.setZone} />}
      {isForeign && !offerZone && (
        <Text variant="caption">
          {t('Times are in {zone} time, where this was recorded.', { zone: formatZone(form.zone) })}
        </Text>
      )}
      <MomentField
        dateLabel={t('Start date')}
        timeLabel={t('Start time')}
        value={form.start}
        onChange={form.setStart}
        zone={form.zone}
        testID="start"
      />
      {!form.isOpenEnded && (
        <MomentField
          dateLabel={t('End date')}
          timeLabel={t('End time')}
          value={form.end}
          onChange={form.setEnd}
          zone={form.zone}
          testID="end"
        />
      )}
      {offerStillIn && (
        <ListGroup>
          <SwitchRow
            title={t('Still in', { context: 'aligners are in' })}
            value={form.isOpenEnded}
            onChange={form.setOpenEnded}
            testID="still-in"
          />
        </ListGroup>
      )}
      <Length form={form} />
    </>
  );
}
