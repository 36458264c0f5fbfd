import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { LARGE_TYPE_SCALE, Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatDate } from '@/lib/domain/time/format';
import { beforeAndAfter, type DayChange } from '@/lib/domain/wear/days/changes';
import type { ColorName } from '@/theme';

const FIRST_DAYS = 7;
/** These rows float over the screen, in the undo bar or above Save, so each keeps to one line. */
const WORDS = { variant: 'caption', maxFontSizeMultiplier: LARGE_TYPE_SCALE } as const;

function DayRow({ day, color }: { day: DayChange; color?: ColorName }): ReactNode {
  const conventions = useConventions();
  const name = day.date === useToday() ? t('Today') : formatDate(day.date, 'withWeekday', conventions);
  const [before, after] = beforeAndAfter(day);
  return (
    <Row wrap justify="space-between" style={{ rowGap: 0 }} accessible testID="day-change">
      <Text {...WORDS} color={color}>
        {name}
      </Text>
      <Row gap="xs" style={{ marginLeft: 'auto' }}>
        <Text {...WORDS} tabular color={color}>
          {before}
        </Text>
        <Row role="img" aria-label={t('becomes', { context: 'read between an old and a new figure' })}>
          <Icon name="chevron-right" size={16} color={color ?? 'inkMuted'} />
        </Row>
        <Text {...WORDS} strong tabular color={color ?? 'ink'} testID="day-after">
          {after}
        </Text>
      </Row>
    </Row>
  );
}

/** Each day's total before and after a repair. */
export function DayChanges({ days, color }: { days: DayChange[]; color?: ColorName }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  if (days.length === 0) return null;
  const shown = showsAll ? days : days.slice(0, FIRST_DAYS);
  return (
    <Stack gap="xs" aria-live="polite">
      {shown.map((day) => (
        <DayRow key={day.date} day={day} color={color} />
      ))}
      {shown.length < days.length && (
        <Button
          variant="link"
          label={t('Show all {days, plural, one {# day} other {# days}}', { days: days.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
