import { usePreventRemove } from 'expo-router/react-navigation';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { AlignerFields, DailyFields, MoreOptions } from '@/components/plan/PlanFields';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { RestoreLink } from '@/components/transfer/Lazy';
import { BlankState } from '@/components/ui/BlankState';
import { useBrowserBack, useUnloadWarning } from '@/components/ui/browser-back';
import { Button, IconButton } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { goBack, TitleBlock } from '@/components/ui/TitleBlock';
import { useConventions, useDeviceZone, useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { planFormSchema, planFormValues } from '@/lib/domain/plan/plan-form';
import { savePlan } from '@/lib/domain/plan/setup';
import { useTracker } from '@/lib/store/state';

/** The whole screen, so that Save stays in view however far the fields run. */
function PlanForm({ heading }: { heading: ReactNode }): ReactNode {
  const treatment = useTreatment();
  const today = useToday();
  const deviceZone = useDeviceZone();
  const conventions = useConventions();
  const navigation = useNavigation();
  const [editing] = useState(treatment !== null);
  const [saved, setSaved] = useState(false);
  const form = useEditForm({
    schema: planFormSchema,
    opensWith: () => planFormValues(treatment, today, deviceZone, conventions),
    editOf: (entry, opened) => savePlan(planFormSchema.parse(opened).details, entry),
    done: (_, isDirty) => (editing && isDirty ? t('Plan changed') : null),
    onSaved: () => setSaved(true),
  });

  const unsaved = form.isDirty && !saved;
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

  const isInvalid = Object.keys(form.formState.errors).length > 0;
  const footer = (
    <>
      <ErrorText message={isInvalid ? t('Check the marked field above.') : form.problem} />
      <Button label={t('Save plan')} busy={form.busy || saved} onPress={form.submit} testID="save-plan" />
    </>
  );
  return (
    <Screen footer={footer}>
      {heading}
      <AlignerFields form={form} editing={editing} />
      <DailyFields form={form} editing={editing} />
      <MoreOptions form={form} />
    </Screen>
  );
}

export default function SetupScreen(): ReactNode {
  const pulledOnce = useTracker(({ account }) => account?.sync.pulledOnce);
  const heading = (
    <>
      <TitleBlock
        eyebrow={t('Plan setup')}
        title={t('Your plan')}
        trailing={
          <IconButton icon="close" label={t('Close')} variant="tile" onPress={() => goBack('/')} testID="close-setup" />
        }
      />
      <RestoreLink onRestored={() => goBack('/')} />
    </>
  );
  if (pulledOnce) return <PlanForm heading={heading} />;
  return (
    <Screen>
      {heading}
      <NeedsPlan>
        <BlankState busy title={t('Fetching your plan')} message={t('You can edit it once all of it has arrived.')} />
      </NeedsPlan>
    </Screen>
  );
}
