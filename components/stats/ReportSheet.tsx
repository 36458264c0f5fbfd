import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { confirm } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { OpenQuestions } from '@/components/wear/OpenQuestions';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useAlerts';
import { useTypedForm } from '@/hooks/useEditForm';
import { useLocalValue, useTable } from '@/hooks/useRecords';
import { shareFile } from '@/lib/device/files/share-file';
import { sharePage } from '@/lib/device/files/share-page';
import { t } from '@/lib/domain/language';
import type { DateRange } from '@/lib/domain/stats/periods/periods';
import {
  NAME_ON_REPORT,
  notedIn,
  reportFileName,
  reportFormSchema,
  reportPresets,
  type ReportSource,
} from '@/lib/domain/stats/report/report';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { reportPage } from '@/lib/domain/stats/report/page';
import { countedDays } from '@/lib/domain/wear/days/averages';
import type { WearView } from '@/lib/domain/wear/view';

const USUAL_PRESET = '30';

const FORMATS = {
  page: (source: ReportSource) => sharePage(reportFileName(source.range), reportPage(source)),
  csv: (source: ReportSource) =>
    shareFile({ name: `${reportFileName(source.range)}.csv`, mimeType: 'text/csv', content: reportCsv(source) }),
};
type Format = keyof typeof FORMATS;

/** The sheet asks about unconfirmed days at its top. This makes sure that none is shared by oversight. */
async function agreesToShare(view: WearView, { first, last }: DateRange): Promise<boolean> {
  const { length } = countedDays(view, first, last).filter(({ kind }) => kind === 'unconfirmed');
  return (
    length === 0 ||
    confirm({
      title: t('Share with {days, plural, one {# unconfirmed day} other {# unconfirmed days}}?', {
        days: length,
        context: 'share a report that has such days',
      }),
      message: t(
        'There was no tap for over 24 hours. The report counts that time as worn, and marks it as unconfirmed.',
      ),
      confirmLabel: t('Share as it is'),
      cancelLabel: t('Answer first'),
    })
  );
}

interface ReportSheetProps {
  view: WearView;
  /** The preset that the range starts as. With no such preset, as before a first checkup, it starts as all days. */
  opensOn?: string;
  onClose(): void;
}

export function ReportSheet({ view, opensOn = USUAL_PRESET, onClose }: ReportSheetProps): ReactNode {
  const conventions = useConventions();
  const limits = useOutLimits();
  const savedName = useLocalValue(NAME_ON_REPORT) ?? '';
  const care = useTable('CareEvent');
  const careEvents = care.rows().map(({ data }) => data);
  const presets = reportPresets(view, careEvents);
  const rangeOf = (chosen: string): DateRange => (presets.find(({ value }) => value === chosen) ?? presets[0]).range;
  const [preset, setPreset] = useState(presets.some(({ value }) => value === opensOn) ? opensOn : 'all');
  const [addsNotes, setAddsNotes] = useState(false);
  const [making, setMaking] = useState<Format | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const schema = reportFormSchema(view.today);
  const form = useTypedForm(schema, () => ({ ...rangeOf(preset), name: savedName }));
  const { field, text, handleSubmit, reset } = form;
  const { first, last } = form.typed;
  const presetRange = rangeOf(preset);
  const noted = notedIn(careEvents, view, { first, last });

  const choosePreset = (chosen: string): void => {
    setPreset(chosen);
    reset((values) => ({ ...values, ...rangeOf(chosen) }));
  };
  const share = (format: Format): Promise<void> =>
    handleSubmit(async ({ name: typedName, ...range }) => {
      if (making || !(await agreesToShare(view, range))) return;
      const name = typedName.trim();
      setMaking(format);
      setHasFailed(false);
      const source = { view, range, name, noted: addsNotes ? noted : [], limits, conventions };
      await FORMATS[format](source).catch(() => setHasFailed(true));
      if (name !== savedName) await save(() => [NAME_ON_REPORT.set(name || null)]);
      setMaking(null);
    })();

  return (
    <Sheet
      title={t('Wear report')}
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Banner tone="danger" message={t('The report could not be shared. Free some storage and try again.')} />
          )}
          <Button
            icon="description"
            label={t('Printable summary')}
            busy={making === 'page'}
            onPress={() => share('page')}
            testID="report-page"
          />
          <Button
            variant="secondary"
            icon="table-chart"
            label={t('Spreadsheet (CSV)')}
            busy={making === 'csv'}
            onPress={() => share('csv')}
            testID="report-csv"
          />
        </>
      }
    >
      {schema.safeParse({ first, last, name: '' }).success && <OpenQuestions first={first} last={last} />}
      <ChoiceGroup
        label={t('Range', { context: 'of dates' })}
        options={presets}
        hint={
          presets.some(({ value }) => value === 'checkup')
            ? undefined
            : t('With a checkup in Calendar, you can start from it.')
        }
        value={first === presetRange.first && last === presetRange.last ? preset : null}
        onChange={choosePreset}
      />
      {noted.length > 0 && (
        <SwitchRow
          title={t('Add my care notes')}
          subtitle={t('{notes, plural, one {# note} other {# notes}}, on the printable summary', {
            notes: noted.length,
          })}
          value={addsNotes}
          onChange={setAddsNotes}
          testID="report-notes"
        />
      )}
      <DateField {...field('first')} max={view.today} label={t('First day')} testID="report-first" />
      <DateField {...field('last')} max={view.today} label={t('Last day')} testID="report-last" />
      <FormTextField
        {...text('name')}
        label={t('Name on the report (optional)')}
        autoComplete="name"
        autoCapitalize="words"
        testID="report-name"
      />
      <Text variant="caption">
        {t(
          'The summary is one page with your chart and averages. The spreadsheet has a row for each day. Both are made on this device.',
        )}
      </Text>
    </Sheet>
  );
}
