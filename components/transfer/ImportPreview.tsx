import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import type { ImportedWear } from '@/lib/domain/import/imported-wear';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatDuration, formatZone } from '@/lib/domain/time/format';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { countOf } from '@/lib/domain/wording';

interface ImportPreviewProps {
  wear: ImportedWear;
  /** The wear that each date gains. */
  days: [LocalDate, number][];
  treatment: Treatment;
  rowsAreBreaks: boolean;
}

const SHOWN = 5;

function notesOn({ wear, days, treatment }: ImportPreviewProps): string[] {
  const { meetsLoggedTime, skippedRows, daysOff, daysWithoutBreaks } = wear;
  const early = days.filter(([date]) => date < treatment.startDate).length;
  return [
    days.length > 0 && `These days are saved as estimated, in ${formatZone(treatment.zone)} time.`,
    meetsLoggedTime && 'What you have already logged stays as it is.',
    skippedRows > 0 && `${countOf(skippedRows, 'row is', 'rows are')} untracked or blank, and skipped.`,
    daysOff.length > 0 && `${countOf(daysOff.length, 'untracked day')} will count in no average.`,
    daysWithoutBreaks > 0 && `${countOf(daysWithoutBreaks, 'day')} with no break in the file will stay empty.`,
    early > 0 &&
      `${countOf(early, 'day is', 'days are')} before your plan’s start, and in no average unless you move it.`,
  ].filter((note) => note !== false);
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const {
    wear: { badRows },
    days,
    rowsAreBreaks,
  } = props;
  const conventions = useConventions();
  const dateName = (date: LocalDate): string => formatDate(date, 'withYear', conventions);
  const complaints = [
    ...badRows.slice(0, SHOWN).map(({ row, reason }) => `Row ${row}: ${reason}`),
    rowsAreBreaks
      ? 'A missing break would count as wear, so mend the file and choose it again.'
      : 'Such rows are left out.',
  ];
  return (
    <>
      {badRows.length > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(badRows.length, 'row')} cannot be read`}
          message={complaints.join('\n')}
          testID="import-bad-rows"
        />
      )}
      <Card gap="sm" testID="import-preview">
        <Text variant="eyebrow">{days.length > 0 ? 'Wear to add' : 'No wear to add'}</Text>
        {days.slice(0, SHOWN).map(([date, ms]) => (
          <Row key={date} justify="space-between" wrap testID="import-day">
            <Text>{dateName(date)}</Text>
            <Text variant="label" tabular>
              {formatDuration(ms)}
            </Text>
          </Row>
        ))}
        {days.length > SHOWN && (
          <Text color="inkMuted">
            and {days.length - SHOWN} more, to {dateName(days[days.length - 1][0])}
          </Text>
        )}
        <Text variant="caption">{notesOn(props).join(' ')}</Text>
      </Card>
    </>
  );
}
