import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import type { ImportEffect } from '@/lib/domain/import/edit';
import type { ImportedWear } from '@/lib/domain/import/imported-wear';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import type { Average } from '@/lib/domain/wear/days/averages';
import { countOf } from '@/lib/domain/wording';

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
    days.length > 0 && `Marked as estimates, in ${formatZone(treatment.zone)} time.`,
    unchangedDays > 0 && `${countOf(unchangedDays, 'day stays', 'days stay')} as already logged.`,
    skippedRows > 0 && `${countOf(skippedRows, 'blank or untracked row is', 'blank or untracked rows are')} skipped.`,
    uncountedDays > 0 && `${countOf(uncountedDays, 'day')} with no full record will not be counted.`,
    early > 0 && `${countOf(early, 'day is', 'days are')} before your plan starts, so in no average.`,
  ].filter((note) => note !== false);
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
  const complaints = badRows.slice(0, SHOWN).map(({ row, reason }) => `Row ${row}: ${reason}`);
  return (
    <>
      {badRows.length > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(badRows.length, 'row needs', 'rows need')} a look`}
          message={[...complaints, 'What is left out lowers no average.'].join('\n')}
          testID="import-bad-rows"
        />
      )}
      <Card gap="sm" testID="import-preview">
        <Text variant="eyebrow">{days.length > 0 ? 'Your days after the import' : 'No wear to add'}</Text>
        {days.slice(0, SHOWN).map(({ date, wornMs }) => (
          <FigureRow key={date} name={dateName(date)} figure={formatDuration(wornMs)} testID="import-day" />
        ))}
        {days.length > SHOWN && (
          <Text color="inkMuted">
            and {days.length - SHOWN} more, to {dateName(days[days.length - 1].date)}
          </Text>
        )}
        {days.length > 0 && averages.length > 0 && <Divider />}
        {days.length > 0 &&
          averages.map(({ length, before, after }) => (
            <FigureRow
              key={length}
              name={`${length}-day average`}
              figure={`${figureOf(before)} → ${figureOf(after)}`}
              testID={`import-average-${length}`}
            />
          ))}
        <Text variant="caption">{notesOn(props).join('\n')}</Text>
      </Card>
    </>
  );
}
