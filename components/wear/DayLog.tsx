import { type ReactNode, useState } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { LocalDate } from '@/lib/domain/time/dates';
import { dayBounds } from '@/lib/domain/time/zones';
import { describeDay, lastLogDate } from '@/lib/domain/wear/day';
import { missedOn } from '@/lib/domain/wear/fill';
import type { Session } from '@/lib/domain/wear/history';
import type { WearView } from '@/lib/domain/wear/view';

import { BreakSheet } from './BreakSheet';
import { DaySummary } from './DaySummary';
import { FillDaySheet } from './FillDaySheet';
import { LogEntries } from './LogEntries';
import { SessionSheet } from './SessionSheet';

type OpenForm =
  | { kind: 'session'; session: Session | null; asksForEnd?: boolean }
  | { kind: 'break'; within?: Session }
  | { kind: 'fill' };

export interface DayLogProps {
  view: WearView;
  date: LocalDate;
  /** Opens with the form that ends this session, or with the one that adds a break to it. */
  endId?: string;
  breakId?: string;
  onStep(date: LocalDate): void;
}

export function DayLog({ view, date, endId, breakId, onStep }: DayLogProps): ReactNode {
  const day = describeDay(view, date);
  const [form, setForm] = useState<OpenForm | null>(() => {
    const session = day.sessions.find((entry) => entry.session.id === (endId ?? breakId))?.session;
    if (!session) return null;
    return endId ? { kind: 'session', session, asksForEnd: true } : { kind: 'break', within: session };
  });
  const close = (): void => {
    setForm(null);
    // Takes the request out of the address, or a reload would open the form again.
    if (endId ?? breakId) onStep(date);
  };
  const fill = (): void => setForm({ kind: 'fill' });
  const hasBegun = day.start <= view.now;
  const hasSessions = day.sessions.length > 0;
  const looksMissed = missedOn(view, dayBounds(date, view.fixedZone ?? view.deviceZone), view.now).length > 0;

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
          {looksMissed && <Button grow label="Fill in this day" onPress={fill} testID="fill-day" />}
          {hasSessions && (
            <Button
              grow
              variant={looksMissed ? 'secondary' : 'primary'}
              label="Add a break"
              onPress={() => setForm({ kind: 'break' })}
              testID="add-break"
            />
          )}
          <Button
            grow
            variant={hasSessions || looksMissed ? 'secondary' : 'primary'}
            label="Add wear time"
            onPress={() => setForm({ kind: 'session', session: null })}
            testID="add-wear"
          />
        </Row>
      )}
      {form?.kind === 'session' && (
        <SessionSheet
          view={view}
          date={date}
          session={form.session}
          asksForEnd={form.asksForEnd}
          onAddBreak={(within) => setForm({ kind: 'break', within })}
          onClose={close}
        />
      )}
      {form?.kind === 'break' && <BreakSheet view={view} day={day} within={form.within} onClose={close} />}
      {form?.kind === 'fill' && <FillDaySheet view={view} day={day} onClose={close} />}
    </>
  );
}
