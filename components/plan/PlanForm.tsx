import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useBrowserBack, useUnloadWarning } from '@/components/ui/browser-back';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/TitleBlock';
import { useConventions, useDeviceZone, useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { useTreatment } from '@/hooks/useTreatment';
import { t } from '@/lib/domain/language';
import { planFormSchema, planFormValues } from '@/lib/domain/plan/plan-form';
import { savePlan } from '@/lib/domain/plan/setup';

import { AlignerFields, DailyFields, MoreOptions } from './PlanFields';

/** The whole screen, so that Save stays in view however far the fields run. */
export function PlanForm({ heading }: { heading: ReactNode }): ReactNode {
  const treatment = useTreatment();
  const today = useToday();
  const deviceZone = useDeviceZone();
  const conventions = useConventions();
  const navigation = useNavigation();
  const [editing] = useState(treatment !== null);
  const [opened] = useState(() => planFormValues(treatment, today, deviceZone, conventions));
  const [saved, setSaved] = useState(false);
  const { saveUndoable, busy, problem } = useFormSave(() => setSaved(true));
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({ resolver: zodResolver(planFormSchema), defaultValues: opened });

  const unsaved = isDirty && !saved;
  useUnloadWarning(unsaved);
  useBrowserBack(unsaved ? () => goBack('/') : null);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // In an effect, so that the question above has been lifted first.
  useEffect(() => {
    if (!saved) return;
    if (editing) goBack('/');
    else router.dismissTo('/');
  }, [saved, editing]);

  const submit = handleSubmit((entry) =>
    saveUndoable(savePlan(planFormSchema.parse(opened).details, entry), editing && isDirty ? t('Plan changed') : null),
  );

  const footer = (
    <>
      <ErrorText message={Object.keys(errors).length > 0 ? t('Check the marked field above.') : problem} />
      <Button label={t('Save plan')} busy={busy || saved} onPress={submit} testID="save-plan" />
    </>
  );
  return (
    <Screen footer={footer}>
      {heading}
      <AlignerFields control={control} opened={opened} editing={editing} />
      <DailyFields control={control} opened={opened} editing={editing} />
      <MoreOptions control={control} />
    </Screen>
  );
}
