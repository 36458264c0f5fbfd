import { type ReactNode, useState } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAllRecords } from '@/hooks/useRecords';
import type { LocalDate } from '@/lib/domain/time/dates';
import { DAY } from '@/lib/domain/time/units';
import { dayBounds } from '@/lib/domain/time/zones';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { describeDay, lastLogDate } from '@/lib/domain/wear/days/day';
import { missedOn } from '@/lib/domain/wear/fill';
import { forgottenBetween } from '@/lib/domain/wear/questions/forgotten';
import type { Session } from '@/lib/domain/records/history/history';
import { zoneAround } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { BreakSheet } from './BreakSheet';
import { DaySummary } from './DaySummary';
import { FillDaySheet } from './FillDaySheet';
import { ForgottenQuestion } from './ForgottenQuestion';
import { LogEntries } from './LogEntries';
import { SessionSheet } from './SessionSheet';

type OpenForm = { kind: 'session'; session: Session | null } | { kind: 'break'; within?: Session } | { kind: 'fill' };

export interface DayLogProps {
  view: WearView;
  date: LocalDate;
  onStep(date: LocalDate): void;
}

export function DayLog({ view, date, onStep }: DayLogProps): ReactNode {
  const day = describeDay(view, date);
  const records = useAllRecords();
  const [form, setForm] = useState<OpenForm | null>(null);
  const close = (): void => setForm(null);
  const hasBegun = day.start <= view.now;
  const hasSessions = day.sessions.length > 0;
  const { byNight, paused } = treatmentOn(view.treatment, date);
  const bounds = dayBounds(date, view.fixedZone ?? zoneAround(view, date));
  const looksMissed = !byNight && !paused && missedOn(view, bounds, view.now).length > 0;
  const fill = looksMissed ? () => setForm({ kind: 'fill' }) : undefined;
  // A shorter gap is quicker to mend with this screen's own buttons.
  const forgotten = records && forgottenBetween(records, view, date, date).find(({ from, to }) => to - from > DAY);

  return (
    <>
      <DaySummary day={day} lastDate={lastLogDate(view)} onStep={onStep} />
      {forgotten && <ForgottenQuestion view={view} forgotten={forgotten} />}
      {hasSessions ? (
        <LogEntries day={day} view={view} onEdit={(session) => setForm({ kind: 'session', session })} onFill={fill} />
      ) : (
        <BlankState
          icon="schedule"
          title={hasBegun ? 'No wear logged' : 'This day has not begun'}
          message={
            hasBegun
              ? `If you wore them, add the time${looksMissed ? ', or fill in the whole day from its breaks' : ''}.`
              : undefined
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
          onAddBreak={(within) => setForm({ kind: 'break', within })}
          onClose={close}
        />
      )}
      {form?.kind === 'break' && <BreakSheet view={view} day={day} within={form.within} onClose={close} />}
      {form?.kind === 'fill' && <FillDaySheet view={view} day={day} onClose={close} />}
    </>
  );
}
