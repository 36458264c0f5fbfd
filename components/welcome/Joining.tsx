import { type ReactNode, useState } from 'react';

import { PlanChoice, type PlanOption, planOptionOf } from '@/components/account/PlanChoice';
import { BlankState } from '@/components/ui/BlankState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useMutation, useQuery } from '@/hooks/useServerCall';
import { t } from '@/lib/domain/language';
import type { Records } from '@/lib/domain/records/records';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { treatmentOf } from '@/lib/domain/treatment/treatment';
import { whatIsWorn } from '@/lib/domain/treatment/wording';
import type { Arrival } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';
import { ApiError } from '@/lib/sync/http';
import { giveUpJoining, join } from '@/lib/sync/joining';

import { WelcomeCard } from './WelcomeCard';

function optionFor(place: string, records: Records): PlanOption {
  const treatment = treatmentOf(records, useTracker.getState())!;
  return { ...planOptionOf(place, records), wornToday: whatIsWorn(treatmentOn(treatment, treatment.today)) };
}

/** Finishes a sign-in that brings this device's records along, also one that a restart cut short. */
export function Joining(): ReactNode {
  const [chosen, setChosen] = useState<Arrival[]>([]);
  const joining = useQuery({ queryKey: ['joining', chosen], queryFn: () => join(chosen), staleTime: Infinity });
  const { data: clash, error } = joining;
  const givingUp = useMutation({ mutationFn: giveUpJoining });

  if (joining.isFetching || !(clash || error))
    return (
      <Card>
        <BlankState busy title={t('Bringing your records along')} />
      </Card>
    );
  return (
    <WelcomeCard title={clash ? t('Which plan stays?') : t('Signing in has not finished')}>
      {clash ? (
        <PlanChoice
          incoming={optionFor(t('On this device'), clash.incoming)}
          own={optionFor(t('In your account'), clash.own)}
          onChoose={(keepPlan) => setChosen([...chosen, { ownerId: clash.ownerId, keepPlan }])}
        />
      ) : (
        <>
          <Text color="inkMuted">{t('Your records are safe on this device.')}</Text>
          <ErrorText
            message={
              error instanceof ApiError
                ? error.message
                : t('There is no room on this device to bring your records along. Free some storage and try again.')
            }
          />
          <Button label={t('Try again')} onPress={() => joining.refetch()} testID="retry-joining" />
        </>
      )}
      <ErrorText message={givingUp.error?.message} />
      <Button
        variant="link"
        label={t('Not now')}
        onPress={() => givingUp.mutate({ hasSynced: Boolean(clash) })}
        testID="give-up-joining"
      />
    </WelcomeCard>
  );
}
