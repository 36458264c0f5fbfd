import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useOutLimits';
import { usePlan } from '@/hooks/useRecords';
import { useSchedule } from '@/hooks/useSchedule';
import { shareFile } from '@/lib/device/share-file';
import { sharePage } from '@/lib/device/share-page';
import { recentRange, reportName, reportRangeSchema, type ReportSource } from '@/lib/domain/stats/report';
import { reportCsv } from '@/lib/domain/stats/report-csv';
import { reportPage } from '@/lib/domain/stats/report-page';
import type { WearView } from '@/lib/domain/wear/view';

const PRESETS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: Infinity, label: 'All' },
];
const USUAL_LENGTH = 30;

const ENDS = [
  { name: 'first', label: 'First day' },
  { name: 'last', label: 'Last day' },
] as const;

const FORMATS = {
  page: (source: ReportSource) => sharePage(reportName(source.range), reportPage(source)),
  csv: (source: ReportSource) =>
    shareFile({ name: `${reportName(source.range)}.csv`, mimeType: 'text/csv', content: reportCsv(source) }),
};
type Format = keyof typeof FORMATS;

export function ReportSheet({ view, onClose }: { view: WearView; onClose(): void }): ReactNode {
  const conventions = useConventions();
  const limits = useOutLimits();
  const brand = usePlan()?.brand ?? '';
  const schedule = useSchedule()?.stages ?? [];
  const [preset, setPreset] = useState(USUAL_LENGTH);
  const [making, setMaking] = useState<Format | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportRangeSchema(view.today)),
    defaultValues: recentRange(view, USUAL_LENGTH),
  });
  const { first, last } = useWatch({ control });
  const presetRange = recentRange(view, preset);

  const choosePreset = (length: number): void => {
    setPreset(length);
    reset(recentRange(view, length));
  };
  const share = (format: Format): Promise<void> =>
    handleSubmit(async (range) => {
      if (making) return;
      setMaking(format);
      setHasFailed(false);
      await FORMATS[format]({ view, range, schedule, brand, limits, conventions }).catch(() => setHasFailed(true));
      setMaking(null);
    })();

  return (
    <Sheet
      title="Wear report"
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Banner tone="danger" message="The report could not be shared. Free some storage and try again." />
          )}
          <Button
            icon="description"
            label="Printable summary"
            busy={making === 'page'}
            onPress={() => share('page')}
            testID="report-page"
          />
          <Button
            variant="secondary"
            icon="table-chart"
            label="Spreadsheet (CSV)"
            busy={making === 'csv'}
            onPress={() => share('csv')}
            testID="report-csv"
          />
        </>
      }
    >
      <Text variant="caption">
        The summary is one page with your chart and averages. The spreadsheet has a row for each day. Both are made on
        this device.
      </Text>
      <ChoiceGroup
        label="Range"
        options={PRESETS}
        value={first === presetRange.first && last === presetRange.last ? preset : null}
        onChange={choosePreset}
      />
      {ENDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: ['first', 'last'] }}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={label}
              value={value}
              onChange={onChange}
              max={view.today}
              error={error?.message}
              testID={`report-${name}`}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
