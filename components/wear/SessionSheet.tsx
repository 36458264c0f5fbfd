import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { confirm, confirmDiscard } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { deleteSession, saveSession } from '@/lib/domain/wear/edits';
import { isOutMarker, type Session } from '@/lib/domain/wear/history';
import { sessionTimes } from '@/lib/domain/wear/labels';
import { checkSession, keepingUntouched } from '@/lib/domain/wear/session-check';
import { suggestedSession } from '@/lib/domain/wear/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { StretchFields } from './StretchFields';
import { useStretchForm } from './useStretchForm';

export interface SessionSheetProps {
  view: WearView;
  date: LocalDate;
  /** Null to add one. */
  session: Session | null;
  /** Opens a session that is still in with its end showing. */
  asksForEnd?: boolean;
  onAddBreak(session: Session): void;
  onClose(): void;
}

export function SessionSheet({ view, date, session, asksForEnd, onAddBreak, onClose }: SessionSheetProps): ReactNode {
  const conventions = useConventions();
  const [initial] = useState(() =>
    session
      ? { from: session.start, to: asksForEnd ? Math.min(session.end, view.now) : session.end }
      : suggestedSession(view, date),
  );
  const [zone] = useState(session?.zone ?? view.deviceZone);
  const form = useStretchForm(initial, zone, view.now, session ? 'nothing' : 'date');
  const newestOther = view.history.findLast((other) => other.id !== session?.id && !isOutMarker(other));
  const isNewest =
    !newestOther || (newestOther.end !== Infinity && newestOther.start < (form.stretch?.from ?? Infinity));

  async function submit(): Promise<void> {
    if (!form.stretch) return;
    const typed = { id: session?.id ?? null, start: form.stretch.from, end: form.stretch.to };
    if (typed.start === session?.start && typed.end === session.end) return onClose();
    const times = session ? keepingUntouched(view.history, session, typed) : typed;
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
    if (await form.submit(saveSession(times, conventions, isLong))) onClose();
  }

  async function remove(existing: Session): Promise<void> {
    const message = `${sessionTimes(existing, date, conventions)} will no longer count as wear.`;
    if (!(await confirm({ title: 'Delete this session?', message, confirmLabel: 'Delete', destructive: true }))) return;
    if (await form.submit(deleteSession(existing.id))) onClose();
  }

  async function switchToBreak(existing: Session): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onAddBreak(existing);
  }

  return (
    <Sheet
      title={session ? 'Edit session' : 'Add wear time'}
      onClose={onClose}
      dirty={form.isDirty}
      footer={<SaveFooter problem={form.problem} busy={form.isSaving} onSave={submit} testID="save-session" />}
    >
      <StretchFields form={form} offerStillIn={isNewest || form.isOpenEnded} />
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
