import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import type { ImportEffect } from '@/lib/domain/import/edit';
import type { ImportedWear } from '@/lib/domain/import/imported-wear';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import type { Average } from '@/lib/domain/wear/days/averages';

interface ImportPreviewProps {
  wear: ImportedWear;
  effect: ImportEffect;
  treatment: Treatment;
}

const SHOWN = 5;

/** None for a file that changes nothing, such as one that is chosen a second time. */
export function daysToImport({ days, unchangedDays }: ImportEffect): ImportEffect['days'] {
  return unchangedDays === days.length ? [] : days;
}

function notesOn({ wear: { skippedRows }, effect, treatment }: ImportPreviewProps): string[] {
  const { unchangedDays, uncountedDays } = effect;
  const days = daysToImport(effect);
  const early = days.filter(({ date }) => date < treatment.startDate).length;
  return [
    days.length > 0 && t('Marked as estimates, in {zone} time.', { zone: formatZone(treatment.zone) }),
    unchangedDays > 0 &&
      t('{count, plural, one {# day stays} other {# days stay}} as already logged.', { count: unchangedDays }),
    skippedRows > 0 &&
      t('{count, plural, one {# blank or untracked row is} other {# blank or untracked rows are}} skipped.', {
        count: skippedRows,
      }),
    uncountedDays > 0 &&
      t('{count, plural, one {# day} other {# days}} with no full record will not be counted.', {
        count: uncountedDays,
      }),
    early > 0 &&
      t('{count, plural, one {# day is} other {# days are}} before your plan starts, so in no average.', {
        count: early,
      }),
  ].filter((note) => note !== false);
}

function averageName(length: number, { byNight }: Average): string {
  const unit = byNight ? 'night' : 'day';
  return t('{unit, select, night {{length}-night average} other {{length}-day average}}', { unit, length });
}

function figureOf({ averageMs }: Average): string {
  return averageMs === null ? '–' : formatDuration(averageMs);
}

function FigureRow({ name, figure, testID }: { name: string; figure: string; testID: string }): ReactNode {
  return (
    <Row justify="space-between" wrap testID={testID}>
      <Text>{name}</Text>
      <Text variant="label" tabular>
        {figure}
      </Text>
    </Row>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { badRows } = props.wear;
  const days = daysToImport(props.effect);
  const averages = props.effect.averages.filter(({ before, after }) => (before.averageMs ?? after.averageMs) !== null);
  const conventions = useConventions();
  const dateName = (date: LocalDate): string => formatDate(date, 'withYear', conventions);
  const complaints = badRows.slice(0, SHOWN).map(({ row, reason }) => t('Row {row}: {reason}', { row, reason }));
  return (
    <>
      {badRows.length > 0 && (
        <Banner
          tone="warning"
          title={t('{count, plural, one {# row needs} other {# rows need}} a look', { count: badRows.length })}
          message={[...complaints, t('What is left out lowers no average.')].join('\n')}
          testID="import-bad-rows"
        />
      )}
      <Card gap="sm" testID="import-preview">
        <Text variant="eyebrow">{days.length > 0 ? t('Your days after the import') : t('No wear to add')}</Text>
        {days.slice(0, SHOWN).map(({ date, wornMs }) => (
          <FigureRow key={date} name={dateName(date)} figure={formatDuration(wornMs)} testID="import-day" />
        ))}
        {days.length > SHOWN && (
          <Text color="inkMuted">
            {t('and {count, plural, one {# more} other {# more}}, to {date}', {
              count: days.length - SHOWN,
              date: dateName(days[days.length - 1].date),
              context: 'days',
            })}
          </Text>
        )}
        {days.length > 0 && averages.length > 0 && <Divider />}
        {days.length > 0 &&
          averages.map(({ length, before, after }) => (
            <FigureRow
              key={length}
              name={averageName(length, after)}
              figure={`${figureOf(before)} → ${figureOf(after)}`}
              testID={`import-average-${length}`}
            />
          ))}
        <Text variant="caption">{notesOn(props).join('\n')}</Text>
      </Card>
    </>
  );
}
