import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { isSameValue } from '@/lib/domain/records/changed-fields';
import type { Plan, Stage } from '@/lib/domain/records/plan';
import { planOf } from '@/lib/domain/records/settings';
import type { Records } from '@/lib/domain/records/records';
import { formatBriefDuration, formatDate } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import type { PlanToKeep } from '@/lib/store/adopt';

export interface PlanOption {
  /** Where it is now, such as `On this device`. */
  place: string;
  plan: Plan;
  /** The owner's id, which is also their plan's, and their stages. Those of a later series are passed over. */
  ownerId: string;
  stages: Stage[];
  /** What it has the wearer on today, which tells apart two plans that differ only in their stages. */
  wornToday?: string;
}

interface PlanChoiceProps extends Record<PlanToKeep, PlanOption> {
  onChoose(keep: PlanToKeep): void;
}

export function planOptionOf(place: string, records: Records): PlanOption {
  return {
    place,
    plan: planOf(records)!,
    ownerId: records.userId,
    stages: records.Stage.rows().map(({ data }) => data),
  };
}

/** Two plans, of which the wearer keeps one. */
export function PlanChoice({ onChoose, ...options }: PlanChoiceProps): ReactNode {
  const conventions = useConventions();
  const differIn = (name: keyof Plan): boolean => !isSameValue(options.own.plan[name], options.incoming.plan[name]);
  return (
    <Stack testID="plan-choice">
      <Text color="inkMuted">{t('Only one plan can stay. Wear, photos and everything else from both are kept.')}</Text>
      {(['incoming', 'own'] as const).map((side) => {
        const { place, plan, ownerId, stages, wornToday } = options[side];
        const marks = stages.filter(
          ({ planId, changedAt, changedOn }) => (planId ?? ownerId) === ownerId && (changedAt || changedOn),
        );
        return (
          <Card key={side}>
            <Text variant="eyebrow">{place}</Text>
            <Stack gap="none">
              <Text variant="label">
                {plan.brand}, {t('{count, plural, one {# aligner} other {# aligners}}', { count: plan.alignerCount })}
              </Text>
              <Text variant="caption">
                {t('From {date} · {days, plural, one {# day} other {# days}} each · goal {goal} · out limit {limit}', {
                  date: formatDate(plan.startDate, 'withYear', conventions),
                  days: plan.defaultDays,
                  goal: formatBriefDuration(plan.dailyGoalMin * MINUTE),
                  limit: formatBriefDuration(plan.outLimitMin * MINUTE),
                })}
              </Text>
              <Text variant="caption">
                {t('{count, plural, one {# change marked} other {# changes marked}}', {
                  count: marks.length,
                  context: 'changes of aligner',
                })}
              </Text>
              {differIn('countFrom') && (
                <Text variant="caption">
                  {plan.countFrom === 'first-log'
                    ? t('Averages count from your first log')
                    : t('Averages count from the start')}
                </Text>
              )}
              {differIn('fixedTz') && (
                <Text variant="caption">
                  {plan.fixedTz ? t('Time zone: {zone}', { zone: plan.fixedTz }) : t('Time zone: the device’s')}
                </Text>
              )}
              {wornToday && (
                <Text variant="caption">
                  {t('Today: {worn}', { worn: wornToday, context: 'what is worn, such as Aligner 3' })}
                </Text>
              )}
            </Stack>
            <Button
              variant="secondary"
              label={t('Keep this plan')}
              aria-label={t('Keep this plan: {place}', { place })}
              onPress={() => onChoose(side)}
              testID={`keep-${side}-plan`}
            />
          </Card>
        );
      })}
    </Stack>
  );
}
