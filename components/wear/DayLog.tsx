import { type ReactNode, useState } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatTime } from '@/lib/domain/time/format';
import { dayBounds } from '@/lib/domain/time/zones';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { type Break, isListed } from '@/lib/domain/wear/days/breaks';
import { describeDay, lastLogDate } from '@/lib/domain/wear/days/day';
import { likeliestMissedBreak, zoneAround } from '@/lib/domain/wear/edits/suggestions';
import { forgottenBetween, unloggedWithin } from '@/lib/domain/wear/questions/forgotten';
import type { Spell } from '@/lib/domain/wear/timeline/spells';
import type { WearView } from '@/lib/domain/wear/view';

import { BreakSheet } from './BreakSheet';
import { DaySummary } from './DaySummary';
import { FillDaySheet } from './FillDaySheet';
import { ForgottenQuestion } from './ForgottenQuestion';
import { BreakRow, SessionRow } from './LogRows';
import { SessionSheet } from './SessionSheet';

type OpenForm = { kind: 'session'; spell: Spell | null } | { kind: 'break'; gap?: Break } | { kind: 'fill' };

interface DayLogProps {
  view: WearView;
  date: LocalDate;
  onStep(date: LocalDate): void;
}

/** Breaks come first, since a wearer remembers lunch, and not the hours on each side of it. */
export function DayLog({ view, date, onStep }: DayLogProps): ReactNode {
  const conventions = useConventions();
  const day = describeDay(view, date);
  const [form, setForm] = useState<OpenForm | null>(null);
  const close = (): void => setForm(null);
  const addBreak = (): void => setForm({ kind: 'break' });
  const hasBegun = day.from <= view.now;
  const hasWear = day.sessions.length > 0;
  const breaks = day.breaks.filter(isListed);
  const missed = day.kind === 'tapped' ? likeliestMissedBreak(view, day) : undefined;
  const { byNight, paused } = treatmentOn(view.treatment, date);
  const bounds = dayBounds(date, view.fixedZone ?? zoneAround(view, date));
  const hasUnlogged = !byNight && !paused && unloggedWithin(view, bounds).length > 0;
  const [forgotten] = forgottenBetween(view, date, date);

  return (
    <>
      <DaySummary day={day} isOver={date < view.currentDate} lastDate={lastLogDate(view)} onStep={onStep} />
      {forgotten && <ForgottenQuestion view={view} forgotten={forgotten} />}
      {(breaks.length > 0 || missed) && (
        <ListGroup title={t('Breaks', { context: 'times with the aligners out' })}>
          {breaks.map((gap) => (
            <BreakRow
              key={gap.from}
              gap={gap}
              date={date}
              view={view}
              onPress={() => setForm({ kind: 'break', gap })}
            />
          ))}
          {missed && (
            <ListRow
              title={t('Missed a break?')}
              subtitle={t('You usually have one at {time}.', {
                time: formatTime(missed.from, day.endZone, conventions),
              })}
              onPress={addBreak}
              testID="missed-break"
            />
          )}
        </ListGroup>
      )}
      {!hasWear && (
        <BlankState
          icon="schedule"
          title={hasBegun ? t('No wear logged') : t('This day has not begun')}
          message={hasBegun ? t('If you wore them, you can add the time.') : undefined}
        />
      )}
      {hasBegun && (
        <Row wrap>
          {hasWear && !byNight && <Button grow label={t('Add a break')} onPress={addBreak} testID="add-break" />}
          {hasUnlogged && (
            <Button
              grow
              variant={hasWear ? 'secondary' : 'primary'}
              label={t('Fill in this day')}
              onPress={() => setForm({ kind: 'fill' })}
              testID="fill-day"
            />
          )}
          <Button
            grow
            variant={hasWear || hasUnlogged ? 'secondary' : 'primary'}
            label={t('Add wear time')}
            onPress={() => setForm({ kind: 'session', spell: null })}
            testID="add-wear"
          />
        </Row>
      )}
      {hasWear && (
        <ListGroup title={t('Worn', { context: 'heading of the times worn' })}>
          {day.sessions.map((entry) => (
            <SessionRow
              key={entry.spell.id}
              entry={entry}
              date={date}
              view={view}
              onPress={() => setForm({ kind: 'session', spell: entry.spell })}
            />
          ))}
        </ListGroup>
      )}
      {form?.kind === 'session' && <SessionSheet view={view} date={date} spell={form.spell} onClose={close} />}
      {form?.kind === 'break' && <BreakSheet view={view} day={day} gap={form.gap} onClose={close} />}
      {form?.kind === 'fill' && <FillDaySheet view={view} day={day} onClose={close} />}
    </>
  );
}
