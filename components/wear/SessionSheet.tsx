import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { confirm, confirmDiscard } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import { useRepairForm } from '@/hooks/useRepair';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { deleteSession, saveSession } from '@/lib/domain/wear/edits/log-edits';
import { isOutMarker, type Session } from '@/lib/domain/records/history/history';
import { sessionTimes } from '@/lib/domain/wear/days/labels';
import { checkSession, keepingUntouched } from '@/lib/domain/wear/edits/session-check';
import { suggestedSession, zoneAround } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { RepairFooter } from './RepairFooter';
import { StretchFields } from './StretchFields';
import { useStretchForm } from './useStretchForm';

export interface SessionSheetProps {
  view: WearView;
  date: LocalDate;
  /** Null to add one. */
  session: Session | null;
  onAddBreak(session: Session): void;
  onClose(): void;
}

export function SessionSheet({ view, date, session, onAddBreak, onClose }: SessionSheetProps): ReactNode {
  const conventions = useConventions();
  const [initial] = useState(() => {
    const zone = session?.zone ?? zoneAround(view, date);
    return { ...(session ? { from: session.start, to: session.end } : suggestedSession(view, date, zone)), zone };
  });
  const saving = useRepairForm(onClose);
  const form = useStretchForm({
    initial,
    now: view.now,
    endFollows: session ? 'nothing' : 'date',
    onEdit: saving.clearProblem,
  });
  const zone = session?.zone === form.zone ? undefined : form.zone;
  const typed = form.stretch && { id: session?.id ?? null, start: form.stretch.from, end: form.stretch.to, zone };
  const times = session && typed ? keepingUntouched(view.history, session, typed) : typed;
  const newestOther = view.history.findLast((other) => other.id !== session?.id && !isOutMarker(other));
  const isNewest =
    !newestOther || (newestOther.end !== Infinity && newestOther.start < (form.stretch?.from ?? Infinity));

  async function submit(): Promise<void> {
    if (!times) return;
    if (session && !form.isDirty) return onClose();
    const check = checkSession(view.history, times, { ...view, conventions });
    const isLong = !check.problem && check.isLong;
    if (isLong) {
      const length = formatBriefDuration(Math.min(check.end, view.now) - check.start);
      const message = `This session is ${length} long, with no break.`;
      if (
        !(await confirm({ title: 'Longer than 24 hours?', message, confirmLabel: 'Save it', cancelLabel: 'Go back' }))
      )
        return;
    }
    await saving.submit(saveSession(times, conventions, isLong), session ? 'Session changed' : 'Wear added');
  }

  async function remove(existing: Session): Promise<void> {
    const message = `${sessionTimes(existing, date, conventions)} will no longer count as wear.`;
    if (!(await confirm({ title: 'Delete this session?', message, confirmLabel: 'Delete', destructive: true }))) return;
    await saving.submit(deleteSession(existing.id), 'Session deleted');
  }

  async function switchToBreak(existing: Session): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onAddBreak(existing);
  }

  return (
    <Sheet
      title={session ? 'Edit session' : 'Add wear time'}
      onClose={onClose}
      dirty={form.isDirty}
      footer={
        <RepairFooter
          form={saving}
          repair={times && saveSession(times, conventions, true)}
          onSave={submit}
          testID="save-session"
        />
      }
    >
      <StretchFields
        form={form}
        offerStillIn={isNewest || form.isOpenEnded}
        offerZone={session?.data.source !== 'toggle'}
      />
      {session && (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            icon="content-cut"
            label="Add a break"
            onPress={() => switchToBreak(session)}
            testID="break-session"
          />
          <Button
            grow
            variant="secondary"
            icon="delete-outline"
            label="Delete"
            onPress={() => remove(session)}
            testID="delete-session"
          />
        </Row>
      )}
    </Sheet>
  );
}
