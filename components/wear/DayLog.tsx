import { type ReactNode, useState } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { LocalDate } from '@/lib/domain/time/dates';
import { HOUR } from '@/lib/domain/time/units';
import { describeDay, lastLogDate } from '@/lib/domain/wear/day';
import type { Session } from '@/lib/domain/wear/history';
import type { WearView } from '@/lib/domain/wear/view';

import { BreakSheet } from './BreakSheet';
import { DaySummary } from './DaySummary';
import { FillDaySheet } from './FillDaySheet';
import { LogEntries } from './LogEntries';
import { SessionSheet } from './SessionSheet';

/** More than this much of a day without wear looks like missed taps rather than meals. */
const MISSED_DAY = 6 * HOUR;

type OpenForm = { kind: 'session'; session: Session | null } | { kind: 'break'; within?: Session } | { kind: 'fill' };

export interface DayLogProps {
  view: WearView;
  date: LocalDate;
  /** Opens with this session's form showing. */
  editId?: string;
  onStep(date: LocalDate): void;
}

export function DayLog({ view, date, editId, onStep }: DayLogProps): ReactNode {
  const day = describeDay(view, date);
  const [form, setForm] = useState<OpenForm | null>(() => {
    const session = day.sessions.find((entry) => entry.session.id === editId)?.session;
    return session ? { kind: 'session', session } : null;
  });
  const close = (): void => setForm(null);
  const fill = (): void => setForm({ kind: 'fill' });
  const hasBegun = day.start <= view.now;
  const hasSessions = day.sessions.length > 0;
  const looksMissed = Math.min(day.end, view.now) - day.start - day.wornMs > MISSED_DAY;

  return (
    <>
      <DaySummary day={day} lastDate={lastLogDate(view)} onStep={onStep} />
      {hasSessions ? (
        <LogEntries day={day} view={view} onEdit={(session) => setForm({ kind: 'session', session })} onFill={fill} />
      ) : (
        <BlankState
          icon="schedule"
          title={hasBegun ? 'No wear logged' : 'This day has not begun'}
          message={
            hasBegun ? 'If you wore your aligners, add the time, or fill in the whole day from its breaks.' : undefined
          }
        />
      )}
      {hasBegun && (
        <Row wrap>
          {hasSessions && (
            <Button grow label="Add a break" onPress={() => setForm({ kind: 'break' })} testID="add-break" />
          )}
          <Button
            grow
            variant={hasSessions ? 'secondary' : 'primary'}
            label="Add wear time"
            onPress={() => setForm({ kind: 'session', session: null })}
            testID="add-wear"
          />
          {(looksMissed || !hasSessions) && (
            <Button grow variant="secondary" label="Fill in this day" onPress={fill} testID="fill-day" />
          )}
        </Row>
      )}
      {form?.kind === 'session' && (
        <SessionSheet
          view={view}
          date={date}
          session={form.session}
          onAddBreak={(within) => setForm({ kind: 'break', within })}
          onClose={close}
        />
      )}
      {form?.kind === 'break' && <BreakSheet view={view} day={day} within={form.within} onClose={close} />}
      {form?.kind === 'fill' && <FillDaySheet view={view} day={day} onClose={close} />}
    </>
  );
}
