import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useConventions } from '@/hooks/useClock';
import { addDays } from '@/lib/domain/time/dates';
import type { Span } from '@/lib/domain/time/spans';
import { momentAt, readMoment, retyped, startsLastNight, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

export interface SpanForm {
  zone: Zone;
  start: TypedMoment;
  end: TypedMoment;
  isOpenEnded: boolean;
  setStart(start: TypedMoment): void;
  setEnd(end: TypedMoment): void;
  setOpenEnded(isOpenEnded: boolean): void;
  /** The times stay as they read, and now mean that zone's. */
  setZone(zone: Zone): void;
  /** Null while a field has a problem, which that field shows. */
  span: Span | null;
  isDirty: boolean;
}

interface SpanFormOptions {
  /** A `to` of Infinity opens as "still in". */
  initial: Span & { zone: Zone };
  now: Instant;
  /** A new session's end moves onto the date of its start. */
  isNew: boolean;
  onEdit(): void;
}

/** A session's start and end. An untouched field keeps its instant exactly. */
export function useSpanForm({ initial, now, isNew, onEdit }: SpanFormOptions): SpanForm {
  const conventions = useConventions();
  const isOpen = initial.to === Infinity;
  const [defaultValues] = useState({
    start: momentAt(initial.from, initial.zone),
    end: momentAt(isOpen ? now : initial.to, initial.zone),
    isOpenEnded: isOpen,
    zone: initial.zone,
  });
  const { control, formState } = useForm({ defaultValues });
  const rules = { onChange: onEdit };
  const { value: typedStart, onChange: changeStart } = useController({ control, rules, name: 'start' }).field;
  const { value: end, onChange: changeEnd } = useController({ control, rules, name: 'end' }).field;
  const { value: isOpenEnded, onChange: setOpenEnded } = useController({ control, rules, name: 'isOpenEnded' }).field;
  const { value: zone, onChange: setZone } = useController({ control, rules, name: 'zone' }).field;
  const [isDateChosen, setDateChosen] = useState(false);

  const isLastNight = isNew && !isDateChosen && startsLastNight(typedStart, end, zone, now);
  const start = isLastNight ? { ...typedStart, date: addDays(typedStart.date, -1) } : typedStart;
  const from = readMoment(start, zone, conventions).instant;
  const to = isOpenEnded ? Infinity : readMoment(end, zone, conventions).instant;
  return {
    zone,
    start,
    end,
    isOpenEnded,
    setStart(changed) {
      const isNewDate = changed.date !== start.date;
      changeStart(isNewDate ? changed : { ...changed, date: typedStart.date });
      if (isNewDate) setDateChosen(true);
      if (isNew && isNewDate && end.date === start.date) changeEnd(retyped(end, { date: changed.date }, zone));
    },
    setEnd: changeEnd,
    setOpenEnded,
    setZone,
    span: from === undefined || to === undefined ? null : { from, to },
    isDirty: formState.isDirty,
  };
}
