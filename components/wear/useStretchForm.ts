import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { trySave } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { haptic } from '@/lib/device/haptics';
import type { Edit } from '@/lib/domain/records/context';
import { momentAt, readMoment, retyped, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import type { Stretch } from '@/lib/domain/wear/day';

export interface StretchForm {
  zone: Zone;
  start: TypedMoment;
  end: TypedMoment;
  isOpenEnded: boolean;
  setStart(start: TypedMoment): void;
  setEnd(end: TypedMoment): void;
  setOpenEnded(isOpenEnded: boolean): void;
  /** Null while a field has a problem, which that field shows. */
  stretch: Stretch | null;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last save was refused, until a field changes. */
  problem: string | undefined;
  submit(edit: Edit): Promise<boolean>;
}

/** How the end moves with the start: onto its date, or by as much as it until the end itself is set. */
export type EndFollows = 'date' | 'length' | 'nothing';

/**
 * The start and end that the session form and the break form share. An `initial.to` of Infinity opens as "still in".
 * An untouched field keeps its instant exactly.
 */
export function useStretchForm(initial: Stretch, zone: Zone, now: Instant, endFollows: EndFollows): StretchForm {
  const conventions = useConventions();
  const isOpen = initial.to === Infinity;
  const defaultValues = {
    start: momentAt(initial.from, zone),
    end: momentAt(isOpen ? now : initial.to, zone),
    isOpenEnded: isOpen,
  };
  const { control, formState } = useForm({ defaultValues });
  const { value: start, onChange: changeStart } = useController({ control, name: 'start' }).field;
  const { value: end, onChange: changeEnd } = useController({ control, name: 'end' }).field;
  const { value: isOpenEnded, onChange: setOpenEnded } = useController({ control, name: 'isOpenEnded' }).field;
  const [isEndSet, setEndSet] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const [refused, setRefused] = useState<{ times: string; problem: string }>();

  const from = readMoment(start, zone, conventions).instant;
  const to = isOpenEnded ? Infinity : readMoment(end, zone, conventions).instant;
  const times = `${from} ${to}`;
  return {
    zone,
    start,
    end,
    isOpenEnded,
    setStart(changed) {
      changeStart(changed);
      const { instant } = readMoment(changed, zone, conventions);
      if (endFollows === 'length' && !isEndSet && instant !== undefined)
        changeEnd(momentAt(instant + initial.to - initial.from, zone));
      else if (endFollows !== 'nothing' && end.date === start.date && changed.date !== start.date)
        changeEnd(retyped(end, { date: changed.date }, zone));
    },
    setEnd(changed) {
      changeEnd(changed);
      setEndSet(true);
    },
    setOpenEnded,
    stretch: from === undefined || to === undefined ? null : { from, to },
    isDirty: formState.isDirty,
    isSaving,
    problem: refused?.times === times ? refused.problem : undefined,
    async submit(edit) {
      setSaving(true);
      const problem = await trySave(edit);
      setSaving(false);
      haptic(problem ? 'warning' : 'success');
      if (problem) setRefused({ times, problem });
      return !problem;
    },
  };
}
