import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import type { SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormSave } from '@/hooks/useFormSave';
import { useAllRecords, useWearView } from '@/hooks/useRecords';
import { offerUndo } from '@/hooks/useUndo';
import { effectOf, type ImportEffect, importWear } from '@/lib/domain/import/edit';
import { type ImportedWear, importedWear } from '@/lib/domain/import/imported-wear';
import type { Reading } from '@/lib/domain/import/reading';
import { readRows } from '@/lib/domain/import/rows';
import type { HistorySheet } from '@/lib/domain/import/sheet';
import { t } from '@/lib/domain/language';
import { partOf } from '@/lib/domain/steps';

import { ColumnFields, ReadingQuestions } from './ReadingFields';
import { daysToImport, ImportPreview } from './ImportPreview';
import { useLongWork } from './useLongWork';
import { WorkProgress } from './WorkProgress';

interface Preview {
  reading: Reading;
  wear: ImportedWear;
  effect: ImportEffect;
}

/** What the file sheet shows for a CSV: any questions, the days as they will be saved, and the columns used. */
export function useImportStep(
  csv: { sheet: HistorySheet; guess: Reading } | null,
  fileName: string,
  onSaved: () => void,
  onCancel: () => void,
): Pick<SheetProps, 'title' | 'children' | 'footer'> | null {
  const view = useWearView();
  const records = useAllRecords();
  const { save, busy, problem } = useFormSave(onSaved, { inSteps: true });
  const [corrected, setReading] = useState<Reading | null>(null);
  const reading = corrected ?? csv?.guess;
  const { progress, problem: readProblem, run } = useLongWork();
  const [latest, setPreview] = useState<Preview | null>(null);
  const makePreview = useEffectEvent(() => {
    if (!csv || !reading || !view || !records) return;
    void run(async (onStep, signal) => {
      const setting = { zone: view.treatment.zone, now: view.now, onStep: partOf(onStep, 0, 0.5) };
      const rows = await readRows(csv.sheet, reading, setting);
      if (!rows) return;
      const wear = await importedWear(rows, view.treatment, view.now, partOf(onStep, 0.5, 0.6));
      const effect = await effectOf(wear, records, view, partOf(onStep, 0.6, 1));
      if (!signal.aborted) setPreview({ reading, wear, effect });
    }, t('These columns could not be read. Choose others.'));
  });
  const hasPlan = view !== null;
  useEffect(() => makePreview(), [reading, hasPlan]);
  if (!csv || !reading) return null;
  const title = t('Import wear');
  if (!view) return { title, children: <Text>{t('Set up your plan first, then choose this file again.')}</Text> };

  const { sheet } = csv;
  const preview = latest?.reading === reading ? latest : null;
  const dayCount = preview ? daysToImport(preview.effect).length : 0;
  const agree = async (): Promise<void> => {
    if (!preview) return;
    const { edits, undo } = importWear(preview.wear, fileName);
    if (await save(edits))
      offerUndo({ message: t('Imported {count, plural, one {# day} other {# days}}', { count: dayCount }), undo });
  };
  return {
    title,
    footer:
      progress !== null ? (
        <Button variant="secondary" label={t('Cancel')} onPress={onCancel} testID="cancel-work" />
      ) : (
        dayCount > 0 && (
          <>
            <ErrorText message={problem} />
            <Button
              label={t('Import {count, plural, one {# day} other {# days}}', { count: dayCount })}
              busy={busy}
              onPress={agree}
              testID="import-confirm"
            />
          </>
        )
      ),
    children: (
      <>
        <ReadingQuestions reading={reading} onChange={setReading} />
        {progress !== null && <WorkProgress label={t('Reading the rows')} done={progress} />}
        {readProblem && <ErrorText message={readProblem} />}
        {preview && <ImportPreview wear={preview.wear} effect={preview.effect} treatment={view.treatment} />}
        <ColumnFields sheet={sheet} reading={reading} onChange={setReading} />
      </>
    ),
  };
}
