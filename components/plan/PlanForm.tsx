import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useBrowserBack, useUnloadWarning } from '@/components/ui/browser-back';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/FieldFrame';
import { goBack } from '@/components/ui/TitleBlock';
import { trySave } from '@/hooks/save';
import { useConventions, useDeviceZone, useToday } from '@/hooks/useClock';
import { usePlan } from '@/hooks/useRecords';
import { haptic } from '@/lib/device/haptics';
import { planFormSchema, planFormValues, touchedFields } from '@/lib/domain/plan/plan-form';
import { savePlan, suggestedPlan } from '@/lib/domain/plan/setup';

import { AlignerFields, DailyFields } from './PlanFields';

export function PlanForm(): ReactNode {
  const plan = usePlan();
  const today = useToday();
  const deviceZone = useDeviceZone();
  const conventions = useConventions();
  const navigation = useNavigation();
  const [editing] = useState(plan !== null);
  const [opened] = useState(() => planFormValues(plan ?? suggestedPlan(today), deviceZone, conventions));
  const [saved, setSaved] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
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

  const submit = handleSubmit(async (details) => {
    const message = await trySave(savePlan(details, touchedFields(opened, details)));
    if (message) return setError('root', { message });
    haptic('success');
    setSaved(true);
  });

  return (
    <>
      <AlignerFields control={control} editing={editing} />
      <DailyFields control={control} editing={editing} />
      <ErrorText message={errors.root?.message} />
      <Button label="Save plan" busy={isSubmitting || saved} onPress={submit} testID="save-plan" />
    </>
  );
}
