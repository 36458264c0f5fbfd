import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { Button, IconButton } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { trySave } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { wholeNumberField } from '@/lib/domain/records/fields';
import { formatDate, formatDuration } from '@/lib/domain/time/format';
import { momentAt, readMoment, type TypedMoment } from '@/lib/domain/time/typed-moment';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { dayBounds, instantAt } from '@/lib/domain/time/zones';
import { typedNumber } from '@/lib/domain/typed-numbers';
import type { Stretch, WearDay } from '@/lib/domain/wear/day';
import { fillWear, wearToFill } from '@/lib/domain/wear/fill';
import { foreignZoneName } from '@/lib/domain/wear/labels';
import { suggestedMeals, USUAL_BREAK } from '@/lib/domain/wear/suggestions';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { MomentField } from './MomentField';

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
  const zone = view.fixedZone ?? view.deviceZone;
  const bounds = dayBounds(day.date, zone);
  const breakAt = (start: Instant): TypedBreak => ({
    start: momentAt(start, zone),
    minutes: String(USUAL_BREAK / MINUTE),
  });
  const [defaultValues] = useState(() => ({ breaks: suggestedMeals(view, day, zone).map(breakAt) }));
  const { control, handleSubmit, formState } = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  const [problem, setProblem] = useState<string>();

  const typed = formSchema.safeParse(useWatch({ control })).data?.breaks;
  const read = typed?.flatMap(({ start, minutes }): Stretch[] => {
    const { instant } = readMoment(start, zone, conventions);
    return instant === undefined ? [] : [{ from: instant, to: instant + minutes * MINUTE }];
  });
  const breaks = read?.length === typed?.length ? read : undefined;
  const added =
    breaks && wearToFill(view, bounds, breaks, view.now).reduce((sum, part) => sum + part.to - part.from, 0);

  const submit = handleSubmit(async () => {
    if (!breaks) return;
    const refusal = await trySave(fillWear(bounds, breaks));
    if (refusal) setProblem(refusal);
    else onClose();
  });
  const zoneName = foreignZoneName(zone, view.deviceZone);

  return (
    <Sheet
      eyebrow={formatDate(day.date, 'long', conventions)}
      title="Fill in this day"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <>
          <Row justify="space-between" wrap aria-live="polite">
            <Text color="inkMuted">The day becomes</Text>
            <Text variant="heading" tabular testID="filled-total">
              {added === undefined ? '–' : formatDuration(day.wornMs + added)}
            </Text>
          </Row>
          <SaveFooter problem={problem} busy={formState.isSubmitting} onSave={submit} />
        </>
      }
    >
      <Text color="inkMuted">
        Say when your aligners were out{zoneName ? `, in ${zoneName}` : ''}. The rest counts as worn. Wear and short
        breaks that are already logged stay as they are.
      </Text>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start" gap="xs">
          <Row wrap grow align="flex-start">
            <Stack style={[styles.time, { flexBasis: TIME_WIDTH * fontScale }]}>
              <Controller
                control={control}
                name={`breaks.${index}.start`}
                render={({ field }) => (
                  <MomentField
                    timeOnly
                    label={`Break ${index + 1}`}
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
                label="Minutes"
                keypad="number"
                testID={`break-${index}-minutes`}
              />
            </Stack>
          </Row>
          <IconButton
            icon="close"
            label={`Remove break ${index + 1}`}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Row>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label="Another break"
        onPress={() => append(breakAt(instantAt({ date: day.date, minuteOfDay: ANOTHER_BREAK }, zone)))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 3, flexShrink: 1 },
  minutes: { flexGrow: 1, flexShrink: 1 },
  remove: { marginTop: space.xl },
});
