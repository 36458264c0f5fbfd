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
import { t } from '@/lib/domain/language';
import { formatDate } from '@/lib/domain/time/format';

interface ReadingProps {
  sheet: HistorySheet;
  reading: Reading;
  onChange(reading: Reading): void;
}

const meanings = (): Choice<NonNullable<Reading['meaning']>>[] => [
  { value: 'wear', label: t('Time worn'), testID: 'import-wear' },
  { value: 'breaks', label: t('Breaks', { context: 'times with the aligners out' }), testID: 'import-breaks' },
];

const shapes = (): Choice<Reading['shape']>[] => [
  { value: 'totals', label: t('A length of time') },
  { value: 'times', label: t('A start and an end') },
  { value: 'taps', label: t('One In or Out') },
];

const units = (): Choice<NonNullable<Reading['unit']>>[] => [
  { value: 'hours', label: t('Hours') },
  { value: 'clock', label: t('Hours and minutes') },
  { value: 'minutes', label: t('Minutes') },
  { value: 'seconds', label: t('Seconds') },
  { value: 'milliseconds', label: t('Milliseconds') },
  { value: 'days', label: t('Parts of a day', { context: 'a unit: 0.5 is 12 hours' }) },
];

const ranges = (): Choice<NonNullable<Reading['rangeGives']>>[] => [
  { value: 'each-day', label: t('Each of its days') },
  { value: 'all-days', label: t('All of them together') },
];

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
  const options = labels.map((label) => ({ value: label, label: label || t('No name') }));
  if (shape === 'taps') {
    const except = (own: string[], taken: string[]): string[] => own.filter((label) => !taken.includes(label));
    const areAllKnown = ins.length > 0 && outs.length > 0 && labels.every((label) => !label || sideNamedBy(label));
    return kind === null || areAllKnown ? null : (
      <>
        <SeveralChoices
          label={t('Which word means that they went in?', { context: 'the aligners' })}
          options={options}
          chosen={ins}
          onChange={(chosen) => onChange({ ...reading, ins: chosen, outs: except(outs, chosen) })}
        />
        <SeveralChoices
          label={t('Which means that they came out?', { context: 'which word, the aligners' })}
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
          label={t('Which activity is the aligners?')}
          hint={t('Choose one or more. Other rows are left out.')}
          options={options}
          chosen={reading.activities}
          onChange={(activities) => onChange({ ...reading, activities })}
        />
      )}
      <ChoiceGroup
        label={kind === null ? t('What do the rows record?') : t('What do those rows record?')}
        options={meanings()}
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
          label={t('Does the day or the month come first in {date}?', { date: twoWayDate! })}
          options={(['day-first', 'month-first'] as const).map((order) => ({
            value: order,
            label: t('{first, select, day {Day first: {date}} other {Month first: {date}}}', {
              first: order === 'day-first' ? 'day' : 'month',
              date: formatDate(dates[order]!, 'short', conventions),
            }),
            testID: `import-${order}`,
          }))}
          value={reading.dateOrder}
          onChange={(dateOrder) => onChange({ ...reading, dateOrder })}
        />
      )}
      {yearlessDate !== undefined && (
        <ChoiceGroup
          label={t('In which year is the first row, {date}?', { date: yearlessDate })}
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
          label={t('One row covers {dates}. What is its time for?', { dates: dateRange })}
          options={ranges()}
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
      label={example ? t('What are numbers such as {example}?', { example }) : t('What are plain numbers?')}
      options={units()}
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
    const names = used.flatMap((index) => (index === null ? [] : t('“{name}”', { name: columns[index].name })));
    return (
      <>
        {isUnitAsked && unitQuestion}
        <Row>
          <Text variant="caption" grow>
            {t('Columns: {names}', { names: names.join(', ') })}
          </Text>
          <Button
            variant="link"
            label={t('Change', { context: 'verb' })}
            aria-label={t('Change the columns')}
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
      placeholder={t('Choose a column')}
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
            label={t('Which columns hold the time?')}
            hint={t('Several are added up.')}
            options={filled
              .filter(({ index }) => index !== date)
              .map(({ index, name }) => ({ value: index, label: name, testID: `import-total-column-${index}` }))}
            chosen={totals}
            onChange={(chosen) => choose({ totals: chosen })}
          />
          {unitQuestion}
        </>
      )}
      <ChoiceGroup
        label={t('Each row gives')}
        options={shapes()}
        value={shape}
        onChange={(next) => choose({ shape: next })}
      />
      {needsDate && picker('date', t('Date'))}
      {shape !== 'totals' &&
        picker('start', shape === 'taps' ? t('Time', { context: 'time of day' }) : t('Start', { context: 'noun' }))}
      {shape === 'times' && picker('end', t('End', { context: 'noun' }))}
      {kinds.length > 0 && (
        <PickerField
          label={shape === 'taps' ? t('In or Out') : t('Activity')}
          options={[{ value: NO_COLUMN, label: t('No such column') }, ...kinds]}
          value={String(kind ?? NO_COLUMN)}
          onChange={(index) => choose({ kind: index === NO_COLUMN ? null : Number(index) })}
          testID="import-kind-column"
        />
      )}
    </>
  );
}
