import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { confirm, confirmDelete } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import { useRepairForm } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { deleteSession, saveSession } from '@/lib/domain/wear/edits/log-edits';
import type { Spell } from '@/lib/domain/wear/timeline/spells';
import { isOutMarker } from '@/lib/domain/records/history/sessions';
import { sessionTimes } from '@/lib/domain/wear/days/labels';
import { checkSession, keepingUntouched } from '@/lib/domain/wear/edits/session-check';
import { suggestedSession } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { RepairFooter } from './RepairFooter';
import { SessionFields, useSessionForm } from './SessionFields';

interface SessionSheetProps {
  view: WearView;
  date: LocalDate;
  /** Null to add one. */
  spell: Spell | null;
  onClose(): void;
}

export function SessionSheet({ view, date, spell, onClose }: SessionSheetProps): ReactNode {
  const conventions = useConventions();
  const form = useSessionForm(() => spell ?? suggestedSession(view, date), !spell);
  const saving = useRepairForm(onClose, form.typed);
  const { isDirty } = form.formState;
  const zone = spell?.zone === form.typed.zone ? undefined : form.typed.zone;
  const typed = form.span && { ...form.span, id: spell?.id ?? null, zone };
  const times = spell && typed ? keepingUntouched(view, spell, typed) : typed;
  const newestOther = view.history.sessions.findLast((other) => other.id !== spell?.id && !isOutMarker(other));
  const isNewest = !newestOther || (newestOther.to !== Infinity && newestOther.from < (form.span?.from ?? Infinity));

  async function submit(): Promise<void> {
    if (!times) return;
    if (spell && !isDirty) return onClose();
    const check = checkSession(view, times, conventions);
    const isLong = !check.problem && check.isLong;
    if (isLong) {
      const isMeant = await confirm({
        title: t('Longer than 24 hours?'),
        message: t('This session is {duration} long, with no break.', {
          duration: formatBriefDuration(Math.min(check.span.to, view.now) - check.span.from),
        }),
        confirmLabel: t('Save it'),
        cancelLabel: t('Go back'),
      });
      if (!isMeant) return;
    }
    await saving.submit(saveSession(times, conventions, isLong), spell ? t('Session changed') : t('Wear added'));
  }

  async function remove(existing: Spell): Promise<void> {
    const message = t('{times} will no longer count as wear.', { times: sessionTimes(existing, date, conventions) });
    if (await confirmDelete(t('Delete this session?'), message))
      await saving.submit(deleteSession(existing.id), t('Session deleted'));
  }

  return (
    <Sheet
      title={spell ? t('Edit session') : t('Add wear time')}
      onClose={onClose}
      dirty={isDirty}
      footer={
        <RepairFooter
          form={saving}
          repair={times && saveSession(times, conventions, true)}
          onSave={submit}
          testID="save-session"
        />
      }
    >
      <SessionFields
        form={form}
        offerStillIn={isNewest}
        offerZone={!spell || spell.session?.data.source === 'manual'}
      />
      {spell && (
        <Button
          variant="secondary"
          icon="delete-outline"
          label={t('Delete')}
          onPress={() => remove(spell)}
          testID="delete-session"
        />
      )}
    </Sheet>
  );
}
