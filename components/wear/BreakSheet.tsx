import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row, Stack, useShareOfRow } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useRepairForm } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import { dotted } from '@/lib/domain/stats/wording';
import { clockLength, formatBriefDuration, formatDate } from '@/lib/domain/time/format';
import { readMoment } from '@/lib/domain/time/typed-moment';
import type { Break } from '@/lib/domain/wear/days/breaks';
import type { WearDay } from '@/lib/domain/wear/days/day';
import { foreignZoneName } from '@/lib/domain/wear/days/labels';
import { breakTimesOf, datedBreak, withStart } from '@/lib/domain/wear/edits/break-times';
import { addBreak, moveBreak, removeBreak } from '@/lib/domain/wear/edits/log-edits';
import { likeliestMissedBreak, suggestedBreak } from '@/lib/domain/wear/edits/suggestions';
import type { WearView } from '@/lib/domain/wear/view';

import { MomentField } from './MomentField';
import { RepairFooter } from './RepairFooter';

/** At normal text size. With less room than this for each, one time goes under the other. */
const FIELD_WIDTH = 120;

interface BreakSheetProps {
  view: WearView;
  day: WearDay;
  /** Left out to add one. */
  gap?: Break;
  onClose(): void;
}

/** A break as two times of day. The dates follow from them, and are named only if it crosses midnight. */
export function BreakSheet({ view, day, gap, onClose }: BreakSheetProps): ReactNode {
  const conventions = useConventions();
  const field = useShareOfRow(FIELD_WIDTH);
  const [{ zone, opened, isUsual }] = useState(() => {
    const span = gap ?? suggestedBreak(view, day);
    const usual = !gap && likeliestMissedBreak(view, day) !== undefined;
    return { zone: span.zone, opened: breakTimesOf(span, span.zone, !gap), isUsual: usual };
  });
  const [times, setTimes] = useState(opened);
  const saving = useRepairForm(onClose, times);

  const { start, end } = datedBreak(times, zone, view.now);
  const from = readMoment(start, zone, conventions).instant;
  const to = gap?.isRunning ? Infinity : readMoment(end, zone, conventions).instant;
  const span = from === undefined || to === undefined ? null : { from, to };
  const repair = span && (gap ? moveBreak(gap.from, span) : addBreak(span));
  const save = (): Promise<void> => saving.submit(repair, gap ? t('Break changed') : t('Break added'));

  const [startDay, endDay] = [start, end].map(({ date }) => formatDate(date, 'withWeekday', conventions));
  const duration =
    span && span.to > span.from && formatBriefDuration(clockLength(span.from, Math.min(span.to, view.now)));
  const details = dotted(
    duration && (gap?.isRunning ? t('Out for {duration} so far', { duration }) : t('Out for {duration}', { duration })),
    start.date !== end.date && !gap?.isRunning && t('{from} to {to}', { from: startDay, to: endDay }),
    foreignZoneName(zone, view.deviceZone),
  );
  return (
    <Sheet
      title={gap ? t('Change this break') : t('Add a break')}
      onClose={onClose}
      dirty={times !== opened}
      footer={<RepairFooter form={saving} repair={repair} onSave={save} testID="save-break" />}
    >
      {!gap && (
        <Text color="inkMuted">
          {isUsual && times === opened ? t('This is when you usually have one.') : t('When were they out?')}
        </Text>
      )}
      <Row wrap align="flex-start">
        <Stack style={field}>
          <MomentField
            timeLabel={t('Out time', { context: 'clock time of taking them out' })}
            value={start}
            onChange={(typed) => setTimes(withStart(times, typed, zone))}
            zone={zone}
            testID="start"
          />
        </Stack>
        {!gap?.isRunning && (
          <Stack style={field}>
            <MomentField
              timeLabel={t('In time', { context: 'clock time of putting them in' })}
              value={end}
              onChange={(typed) => setTimes({ ...times, end: typed, isEndSet: true })}
              zone={zone}
              testID="end"
            />
          </Stack>
        )}
      </Row>
      <Text variant="caption" aria-live="polite" testID="break-length">
        {details}
      </Text>
      {gap && (
        <Button
          variant="secondary"
          label={t('Remove this break')}
          onPress={() => saving.submit(removeBreak(gap.from), t('Break removed'))}
          testID="remove-break"
        />
      )}
    </Sheet>
  );
}
