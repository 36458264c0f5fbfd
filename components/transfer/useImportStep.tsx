import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import type { SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormSave } from '@/hooks/useFormSave';
import { offerUndo } from '@/hooks/useUndo';
import { useWearView } from '@/hooks/useWearView';
import { importWear } from '@/lib/domain/import/edit';
import { addedByDate, importedWear } from '@/lib/domain/import/imported-wear';
import type { Reading } from '@/lib/domain/import/reading';
import type { HistorySheet } from '@/lib/domain/import/sheet';
import { undoable } from '@/lib/domain/wear/undo';
import { countOf } from '@/lib/domain/wording';

import { ColumnFields, ReadingQuestions } from './ReadingFields';
import { ImportPreview } from './ImportPreview';

/** What the file sheet shows for a CSV: any questions, the days as they will be saved, and the columns used. */
export function useImportStep(
  csv: { sheet: HistorySheet; guess: Reading } | null,
  onSaved: () => void,
): Pick<SheetProps, 'title' | 'children' | 'footer'> | null {
  const view = useWearView();
  const { save, busy, problem } = useFormSave(onSaved);
  const [corrected, setReading] = useState<Reading | null>(null);
  const reading = corrected ?? csv?.guess;
  const preview = useMemo(() => {
    const wear = csv && reading && view && importedWear(csv.sheet, reading, view);
    return wear && { wear, days: addedByDate(wear.spans, view) };
  }, [csv, reading, view]);
  if (!csv || !reading) return null;
  const title = 'Import wear';
  if (!view) return { title, children: <Text>Set up your plan first, then choose this file again.</Text> };

  const { sheet } = csv;
  const dayCount = preview?.days.length ?? 0;
  const agree = async (): Promise<void> => {
    const { edit, undo } = undoable(importWear(sheet, reading));
    if (await save(edit)) offerUndo({ message: `Imported ${countOf(dayCount, 'day')}`, undo });
  };
  return {
    title,
    footer: dayCount > 0 && (
      <>
        <ErrorText message={problem} />
        <Button label={`Import ${countOf(dayCount, 'day')}`} busy={busy} onPress={agree} testID="import-confirm" />
      </>
    ),
    children: (
      <>
        <ReadingQuestions reading={reading} onChange={setReading} />
        {preview && (
          <ImportPreview {...preview} treatment={view.treatment} rowsAreBreaks={reading.meaning === 'breaks'} />
        )}
        <ColumnFields sheet={sheet} reading={reading} onChange={setReading} />
      </>
    ),
  };
}
