import { type ReactNode, useState } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { Button, IconButton } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useTypedForm } from '@/hooks/useEditForm';
import { useRepairForm } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import { wholeNumberField } from '@/lib/domain/records/fields';
import { formatDate, formatZone } from '@/lib/domain/time/format';
import type { Span } from '@/lib/domain/time/spans';
import { momentAt, readMoment, type TypedMoment } from '@/lib/domain/time/typed-moment';
import { MINUTE } from '@/lib/domain/time/units';
import { dayBounds, instantAt } from '@/lib/domain/time/zones';
import { typedNumber } from '@/lib/domain/typed-numbers';
import type { WearDay } from '@/lib/domain/wear/days/day';
import { fillDay, suggestedBreaks } from '@/lib/domain/wear/questions/answers';
import { PLAIN_BREAK } from '@/lib/domain/wear/timeline/habits';
import { zoneAround } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { MomentField } from './MomentField';
import { RepairFooter } from './RepairFooter';
import { ZoneChoice } from './SessionFields';

const ANOTHER_BREAK = 16 * 60;
const [TIME_WIDTH, MINUTES_WIDTH] = [140, 80];

const formSchema = z.object({
  breaks: z.array(
    z.object({
      start: z.custom<TypedMoment>(),
      minutes: typedNumber(wholeNumberField({ min: 1, max: 1440 }, 'minutes')),
    }),
  ),
});
type TypedBreak = z.input<typeof formSchema>['breaks'][number];

/** For a day with missed taps: the wearer gives its breaks, and the rest becomes wear. */
export function FillDaySheet({ view, day, onClose }: { view: WearView; day: WearDay; onClose(): void }): ReactNode {
  const conventions = useConventions();
  const { fontScale } = useWindowDimensions();
  const [zone, setZone] = useState(() => view.fixedZone ?? zoneAround(view, day.date));
  const bounds = dayBounds(day.date, zone);
  const asTyped = ({ from, to }: Span): TypedBreak => ({
    start: momentAt(from, zone),
    minutes: String(Math.round((to - from) / MINUTE)),
  });
  const form = useTypedForm(formSchema, () => ({ breaks: suggestedBreaks(view, bounds, zone).map(asTyped) }));
  const { control, handleSubmit, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  const saving = useRepairForm(onClose, [form.typed, zone]);

  const typed = form.entry?.breaks;
  const read = typed?.flatMap(({ start, minutes }): Span[] => {
    const { instant } = readMoment(start, zone, conventions);
    return instant === undefined ? [] : [{ from: instant, to: instant + minutes * MINUTE }];
  });
  const breaks = read?.length === typed?.length ? read : undefined;
  const repair = breaks ? fillDay(bounds, breaks, zone) : null;
  const submit = handleSubmit(() => saving.submit(repair, t('Filled in as an estimate')));
  const addAnother = (): void => {
    const from = instantAt({ date: day.date, minuteOfDay: ANOTHER_BREAK }, zone);
    append(asTyped({ from, to: from + PLAIN_BREAK }));
  };

  return (
    <Sheet
      eyebrow={formatDate(day.date, 'long', conventions)}
      title={t('Fill in this day')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<RepairFooter form={saving} repair={repair} onSave={submit} />}
    >
      <Text color="inkMuted">{t('Say when they were out. The rest of the missing time counts as worn.')}</Text>
      {view.fixedZone ? (
        <Text variant="caption">{t('Times are in {zone} time.', { zone: formatZone(zone) })}</Text>
      ) : (
        <ZoneChoice zone={zone} onChange={setZone} />
      )}
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start" gap="xs">
          <Row wrap grow align="flex-start">
            <Stack style={[styles.time, { flexBasis: TIME_WIDTH * fontScale }]}>
              <Controller
                control={control}
                name={`breaks.${index}.start`}
                render={({ field }) => (
                  <MomentField
                    timeLabel={t('Break {number} time', { number: index + 1, context: 'when it began' })}
                    value={field.value}
                    onChange={field.onChange}
                    zone={zone}
                    testID={`break-${index}`}
                  />
                )}
              />
            </Stack>
            <Stack style={[styles.minutes, { flexBasis: MINUTES_WIDTH * fontScale }]}>
              <FormTextField
                control={control}
                name={`breaks.${index}.minutes`}
                label={t('Minutes')}
                keypad="number"
                testID={`break-${index}-minutes`}
              />
            </Stack>
          </Row>
          <IconButton
            icon="close"
            label={t('Remove break {number}', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Row>
      ))}
      <Button variant="secondary" icon="add" label={t('Another break')} onPress={addAnother} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 3, flexShrink: 1 },
  minutes: { flexGrow: 1, flexShrink: 1 },
  remove: { marginTop: space.xl },
});
