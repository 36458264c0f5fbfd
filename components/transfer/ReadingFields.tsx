import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { sideNamedBy } from '@/lib/domain/import/headings';
import { type DateOrder, mayBeNumber, readMoment } from '@/lib/domain/import/moments';
import { type ColumnChoice, type Reading, withOtherColumns } from '@/lib/domain/import/reading';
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
  { value: 'taps', label: 'One In or Out' },
] as const;

const UNITS = [
  { value: 'hours', label: 'Hours' },
  { value: 'clock', label: 'Hours and minutes' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'seconds', label: 'Seconds' },
  { value: 'milliseconds', label: 'Milliseconds' },
  { value: 'days', label: 'Parts of a day' },
] as const;

const RANGES = [
  { value: 'each-day', label: 'Each of its days' },
  { value: 'all-days', label: 'All of them together' },
] as const;

const YEARS_OFFERED = 6;
const NO_COLUMN = 'none';

interface SeveralProps<Value> {
  label: string;
  hint?: string;
  options: Choice<Value>[];
  chosen: Value[];
  onChange(chosen: Value[]): void;
}

function SeveralChoices<Value>({ label, hint, options, chosen, onChange }: SeveralProps<Value>): ReactNode {
  const toggle = (pressed: Value): void =>
    onChange(options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === pressed)));
  return (
    <FieldFrame label={label} hint={hint}>
      <Row wrap role="group" aria-label={label}>
        {options.map(({ value, ...chip }) => (
          <Chip key={String(value)} {...chip} selected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </Row>
    </FieldFrame>
  );
}

function RowQuestions({ reading, onChange }: Omit<ReadingProps, 'sheet'>): ReactNode {
  const { shape, kind, labels, ins, outs } = reading;
  const options = labels.map((label) => ({ value: label, label: label || 'No name' }));
  if (shape === 'taps') {
    const except = (own: string[], taken: string[]): string[] => own.filter((label) => !taken.includes(label));
    const areAllKnown = ins.length > 0 && outs.length > 0 && labels.every((label) => !label || sideNamedBy(label));
    return kind === null || areAllKnown ? null : (
      <>
        <SeveralChoices
          label="Which word means that they went in?"
          options={options}
          chosen={ins}
          onChange={(chosen) => onChange({ ...reading, ins: chosen, outs: except(outs, chosen) })}
        />
        <SeveralChoices
          label="Which means that they came out?"
          options={options}
          chosen={outs}
          onChange={(chosen) => onChange({ ...reading, outs: chosen, ins: except(ins, chosen) })}
        />
      </>
    );
  }
  return (
    <>
      {kind !== null && (
        <SeveralChoices
          label="Which activity is the aligners?"
          hint="Choose one or more. Other rows are left out."
          options={options}
          chosen={reading.activities}
          onChange={(activities) => onChange({ ...reading, activities })}
        />
      )}
      <ChoiceGroup
        label={kind === null ? 'What do the rows record?' : 'What do those rows record?'}
        options={MEANINGS}
        value={reading.meaning}
        onChange={(meaning) => onChange({ ...reading, meaning })}
      />
    </>
  );
}

export function ReadingQuestions({ reading, onChange }: Omit<ReadingProps, 'sheet'>): ReactNode {
  const conventions = useConventions();
  const thisYear = Number(useToday().slice(0, 4));
  const { twoWayDate, yearlessDate, dateRange } = reading;
  const example = readMoment(twoWayDate ?? '');
  const dates = [example?.dates, example?.last?.dates].find((both) => both?.['day-first'] !== both?.['month-first']);
  return (
    <>
      <RowQuestions reading={reading} onChange={onChange} />
      {dates && (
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
      )}
      {yearlessDate !== undefined && (
        <ChoiceGroup
          label={`In which year is the first row, ${yearlessDate}?`}
          options={Array.from({ length: YEARS_OFFERED }, (_, ago) => ({
            value: thisYear - ago,
            label: String(thisYear - ago),
          }))}
          value={reading.year}
          onChange={(year) => onChange({ ...reading, year })}
        />
      )}
      {dateRange !== undefined && (
        <ChoiceGroup
          label={`One row covers ${dateRange}. What is its time for?`}
          options={RANGES}
          value={reading.rangeGives}
          onChange={(rangeGives) => onChange({ ...reading, rangeGives })}
        />
      )}
    </>
  );
}

function UnitQuestion({ sheet, reading, onChange }: ReadingProps): ReactNode {
  const example = reading.totals.flatMap((index) => sheet.columns[index].samples).find(mayBeNumber);
  return example === undefined && (reading.unit || reading.totals.length === 0) ? null : (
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
  const { columns } = sheet;
  const { shape, date, totals, start, end, kind } = reading;
  const [isOpen, setOpen] = useState(shape === 'totals' && totals.length === 0);
  const [isUnitAsked] = useState(reading.unit === null);
  const needsDate = shape === 'totals' || !columns[start ?? -1]?.hasDates;
  const unitQuestion = <UnitQuestion sheet={sheet} reading={reading} onChange={onChange} />;
  if (!isOpen) {
    const used = [needsDate ? date : null, ...(shape === 'totals' ? totals : [start, end]), kind];
    return (
      <>
        {isUnitAsked && unitQuestion}
        <Row>
          <Text variant="caption" grow>
            Columns: {used.flatMap((index) => (index === null ? [] : `“${columns[index].name}”`)).join(', ')}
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

  const choose = (choice: Partial<ColumnChoice>): void => onChange(withOtherColumns(sheet, reading, choice));
  const filled = columns.filter(({ samples }) => samples.length > 0);
  const options = filled.map(({ index, name, samples }) => ({ value: String(index), label: name, detail: samples[0] }));
  const picker = (role: 'date' | 'start' | 'end', label: string): ReactNode => (
    <PickerField
      label={label}
      placeholder="Choose a column"
      options={options}
      value={reading[role]?.toString()}
      onChange={(index) => choose({ [role]: Number(index) })}
      testID={`import-${role}-column`}
    />
  );
  const kinds = columns
    .filter(({ labels }) => labels.length > 1)
    .map(({ index, name, labels }) => ({ value: String(index), label: name, detail: labels.find(Boolean) }));
  return (
    <>
      {shape === 'totals' && (
        <>
          <SeveralChoices
            label="Which columns hold the time?"
            hint="Several are added up."
            options={filled
              .filter(({ index }) => index !== date)
              .map(({ index, name }) => ({ value: index, label: name, testID: `import-total-column-${index}` }))}
            chosen={totals}
            onChange={(chosen) => choose({ totals: chosen })}
          />
          {unitQuestion}
        </>
      )}
      <ChoiceGroup label="Each row gives" options={SHAPES} value={shape} onChange={(next) => choose({ shape: next })} />
      {needsDate && picker('date', 'Date')}
      {shape !== 'totals' && picker('start', shape === 'taps' ? 'Time' : 'Start')}
      {shape === 'times' && picker('end', 'End')}
      {kinds.length > 0 && (
        <PickerField
          label={shape === 'taps' ? 'In or Out' : 'Activity'}
          options={[{ value: NO_COLUMN, label: 'No such column' }, ...kinds]}
          value={String(kind ?? NO_COLUMN)}
          onChange={(index) => choose({ kind: index === NO_COLUMN ? null : Number(index) })}
          testID="import-kind-column"
        />
      )}
    </>
  );
}
