import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useAlerts';
import { t } from '@/lib/domain/language';
import { dotted } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { clockLength, formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { type Break, isOverLimit } from '@/lib/domain/wear/days/breaks';
import type { DaySession } from '@/lib/domain/wear/days/day';
import {
  breakDoubt,
  foreignZoneName,
  MEAL_NAMES,
  mealOf,
  sessionOrigin,
  sessionTimes,
  timeSeenFrom,
} from '@/lib/domain/wear/days/labels';
import { isEstimate } from '@/lib/domain/wear/timeline/facts';
import type { WearView } from '@/lib/domain/wear/view';
import { NO_BREAK_SPACE } from '@/lib/domain/wording';

/** A line that wraps must not part `7:30` from its `PM`. */
const withTimesWhole = (times: string): string => times.replace(/ (?=[AP]M)/g, NO_BREAK_SPACE);

interface RowProps {
  date: LocalDate;
  view: WearView;
  onPress(): void;
}

export function BreakRow({ gap, date, view, onPress }: RowProps & { gap: Break }): ReactNode {
  const conventions = useConventions();
  const [from, to] = [gap.from, gap.to].map((at) => timeSeenFrom(date, at, gap.zone, conventions));
  const notes = dotted(
    MEAL_NAMES[mealOf(gap.from, gap.zone)](),
    breakDoubt(gap),
    isOverLimit(gap, useOutLimits()) && t('over your limit'),
    foreignZoneName(gap.zone, view.deviceZone),
  );
  return (
    <ListRow
      title={withTimesWhole(gap.isRunning ? t('{from} – still out', { from }) : `${from} – ${to}`)}
      subtitle={notes ?? undefined}
      value={formatBriefDuration(gap.lengthMs)}
      onPress={onPress}
      testID="break-row"
    />
  );
}

export function SessionRow({
  entry: { spell, wornMs },
  date,
  view,
  onPress,
}: RowProps & { entry: DaySession }): ReactNode {
  const conventions = useConventions();
  // Its times are only where the timeline has laid it, and its share of this day is all that the file gave.
  if (spell.grounds === 'imported-total') {
    return (
      <ListRow
        title={t('Total only', { context: 'a day with no times' })}
        subtitle={t('Imported')}
        value={formatDuration(wornMs)}
        onPress={onPress}
        testID="session-row"
      />
    );
  }
  const end = Math.max(spell.from, spell.to === Infinity ? view.now : spell.to);
  const isWhole = wornMs === end - spell.from;
  const notes = dotted(
    !isWhole && t('{duration} on this day', { duration: formatBriefDuration(wornMs) }),
    (isWhole || isEstimate(spell.grounds)) && sessionOrigin(spell),
    foreignZoneName(spell.zone, view.deviceZone),
  );
  return (
    <ListRow
      title={withTimesWhole(sessionTimes(spell, date, conventions))}
      subtitle={notes ?? undefined}
      value={formatDuration(clockLength(spell.from, end))}
      onPress={onPress}
      testID="session-row"
    />
  );
}
