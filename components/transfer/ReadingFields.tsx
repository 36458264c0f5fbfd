import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { type DateOrder, readMoment } from '@/lib/domain/import/moments';
import { type ColumnChoice, type Reading, readingWith } from '@/lib/domain/import/reading';
import type { HistorySheet } from '@/lib/domain/import/sheet';
import { formatDate } from '@/lib/domain/time/format';

interface ReadingProps {
  sheet: HistorySheet;
  reading: Reading;
  onChange(reading: Reading): void;
}

const MEANINGS = [
  { value: 'wear', label: 'Time worn', testID: 'import-wear' },
  { value: 'breaks', label: 'Breaks', testID: 'import-breaks' },
] as const;

const SHAPES = [
  { value: 'totals', label: 'A length of time' },
  { value: 'times', label: 'A start and an end' },
] as const;

const UNITS = [
  { value: 'hours', label: 'Hours' },
  { value: 'clock', label: 'Hours and minutes' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'seconds', label: 'Seconds' },
  { value: 'milliseconds', label: 'Milliseconds' },
  { value: 'days', label: 'Parts of a day' },
] as const;

const COLUMN_LABELS = { date: 'Date', total: 'Length of time', start: 'Start', end: 'End' } as const;
type ColumnRole = keyof typeof COLUMN_LABELS;

export function ReadingQuestions({ reading, onChange }: Omit<ReadingProps, 'sheet'>): ReactNode {
  const conventions = useConventions();
  const { twoWayDate } = reading;
  const dates = twoWayDate && readMoment(twoWayDate)?.dates;
  return (
    <>
      <ChoiceGroup
        label="What do the rows record?"
        options={MEANINGS}
        value={reading.meaning}
        onChange={(meaning) => onChange({ ...reading, meaning })}
      />
      {dates ? (
        <ChoiceGroup<DateOrder>
          label={`Does the day or the month come first in ${twoWayDate}?`}
          options={(['day-first', 'month-first'] as const).map((order) => ({
            value: order,
            label: `${order === 'day-first' ? 'Day' : 'Month'} first: ${formatDate(dates[order]!, 'short', conventions)}`,
            testID: `import-${order}`,
          }))}
          value={reading.dateOrder}
          onChange={(dateOrder) => onChange({ ...reading, dateOrder })}
        />
      ) : null}
    </>
  );
}

function UnitQuestion({ sheet, reading, onChange }: ReadingProps): ReactNode {
  const example = sheet.columns[reading.total ?? -1]?.samples.find((cell) => /^[\d.,]{1,12}$/.test(cell));
  return (
    <ChoiceGroup
      label={example ? `What are numbers such as ${example}?` : 'What are plain numbers?'}
      options={UNITS}
      value={reading.unit}
      onChange={(unit) => onChange({ ...reading, unit })}
    />
  );
}

/** Names the columns that were read, and lets the wearer choose others. It starts open if one could not be told. */
export function ColumnFields({ sheet, reading, onChange }: ReadingProps): ReactNode {
  const startsAreDated = sheet.columns[reading.start ?? -1]?.hasDates;
  const timeRoles: ColumnRole[] = startsAreDated ? ['start', 'end'] : ['date', 'start', 'end'];
  const roles: ColumnRole[] = reading.shape === 'totals' ? ['date', 'total'] : timeRoles;
  const [isOpen, setOpen] = useState(roles.some((role) => reading[role] === null));
  const [isUnitAsked] = useState(reading.unit === null);
  const unitQuestion = <UnitQuestion sheet={sheet} reading={reading} onChange={onChange} />;
  if (!isOpen) {
    return (
      <>
        {isUnitAsked && unitQuestion}
        <Row>
          <Text variant="caption" grow>
            Columns: {roles.map((role) => `“${sheet.columns[reading[role]!].name}”`).join(', ')}
          </Text>
          <Button
            variant="link"
            label="Change"
            aria-label="Change the columns"
            onPress={() => setOpen(true)}
            testID="import-columns"
          />
        </Row>
      </>
    );
  }

  const choose = (choice: Partial<ColumnChoice>): void => {
    const next = readingWith(sheet, { ...reading, ...choice });
    const dateOrder = next.twoWayDate && next.twoWayDate === reading.twoWayDate ? reading.dateOrder : next.dateOrder;
    onChange({ ...next, dateOrder, meaning: next.meaning ?? reading.meaning });
  };
  const options = sheet.columns
    .filter(({ samples }) => samples.length > 0)
    .map(({ index, name, samples }) => ({ value: String(index), label: name, detail: samples[0].slice(0, 40) }));
  return (
    <>
      <ChoiceGroup
        label="Each row gives"
        options={SHAPES}
        value={reading.shape}
        onChange={(shape) => choose({ shape })}
      />
      {roles.map((role) => (
        <PickerField
          key={role}
          label={COLUMN_LABELS[role]}
          placeholder="Choose a column"
          options={options}
          value={reading[role]?.toString()}
          onChange={(index) => choose({ [role]: Number(index) })}
          testID={`import-${role}-column`}
        />
      ))}
      {reading.shape === 'totals' && unitQuestion}
    </>
  );
}
