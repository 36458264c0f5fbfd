import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { ZoneField } from '@/components/plan/ZoneField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone, useNow } from '@/hooks/useClock';
import { type TypedForm, useTypedForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import { addDays } from '@/lib/domain/time/dates';
import { clockLength, formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import type { Span } from '@/lib/domain/time/spans';
import { momentAt, readMoment, retyped, startsLastNight, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Zone } from '@/lib/domain/time/zones';
import { space } from '@/theme';

import { MomentField } from './MomentField';

/** A new zone leaves the times as they read, and they then mean that zone's. */
type TypedSession = { start: TypedMoment; end: TypedMoment; isOpenEnded: boolean; zone: Zone };

interface SessionForm extends TypedForm<TypedSession, TypedSession> {
  start: { value: TypedMoment; onChange(start: TypedMoment): void };
  /** Null while a field has a problem, which that field shows. An untouched field keeps its instant exactly. */
  span: Span | null;
}

export function useSessionForm(opensWith: () => Span & { zone: Zone }, isNew: boolean): SessionForm {
  const conventions = useConventions();
  const now = useNow();
  const form = useTypedForm(z.custom<TypedSession>(), () => {
    const { from, to, zone } = opensWith();
    const isOpenEnded = to === Infinity;
    return { start: momentAt(from, zone), end: momentAt(isOpenEnded ? now : to, zone), isOpenEnded, zone };
  });
  const [isDateChosen, setDateChosen] = useState(false);
  const { start: typedStart, end, isOpenEnded, zone } = form.typed;
  const isLastNight = isNew && !isDateChosen && startsLastNight(typedStart, end, zone, now);
  const start = isLastNight ? { ...typedStart, date: addDays(typedStart.date, -1) } : typedStart;
  const onChange = (changed: TypedMoment): void => {
    const isNewDate = changed.date !== start.date;
    form.field('start').onChange(isNewDate ? changed : { ...changed, date: typedStart.date });
    if (isNewDate) setDateChosen(true);
    // A new session's end moves onto the date of its start.
    if (isNew && isNewDate && end.date === start.date)
      form.field('end').onChange(retyped(end, { date: changed.date }, zone));
  };
  const from = readMoment(start, zone, conventions).instant;
  const to = isOpenEnded ? Infinity : readMoment(end, zone, conventions).instant;
  return {
    ...form,
    start: { value: start, onChange },
    span: from === undefined || to === undefined ? null : { from, to },
  };
}

function Length({ form: { span, start, typed, field } }: { form: SessionForm }): ReactNode {
  const conventions = useConventions();
  const now = useNow();
  if (!span) return null;
  if (span.to < span.from) {
    const date = addDays(start.value.date, 1);
    const label = t('End the next day, {date}', { date: formatDate(date, 'withWeekday', conventions) });
    const onPress = (): void => field('end').onChange(retyped(typed.end, { date }, typed.zone));
    const action = { label, onPress, testID: 'end-next-day' };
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

interface SessionFieldsProps {
  form: SessionForm;
  offerStillIn: boolean;
  offerZone: boolean;
}

export function SessionFields({ form, offerStillIn, offerZone }: SessionFieldsProps): ReactNode {
  const { field } = form;
  const { zone, isOpenEnded } = form.typed;
  const isForeign = zone !== useDeviceZone();
  return (
    <>
      {offerZone && <ZoneChoice zone={zone} onChange={field('zone').onChange} />}
      {isForeign && !offerZone && (
        <Text variant="caption">
          {t('Times are in {zone} time, where this was recorded.', { zone: formatZone(zone) })}
        </Text>
      )}
      <MomentField {...form.start} dateLabel={t('Start date')} timeLabel={t('Start time')} zone={zone} testID="start" />
      {!isOpenEnded && (
        <MomentField {...field('end')} dateLabel={t('End date')} timeLabel={t('End time')} zone={zone} testID="end" />
      )}
      {(offerStillIn || isOpenEnded) && (
        <ListGroup>
          <SwitchRow
            {...field('isOpenEnded')}
            title={t('Still in', { context: 'aligners are in' })}
            testID="still-in"
          />
        </ListGroup>
      )}
      <Length form={form} />
    </>
  );
}
