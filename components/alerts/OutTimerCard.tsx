import type { ReactNode } from 'react';

import { useAnnouncement } from '@/components/ui/announce';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions, useDeviceZone, useTickingNow } from '@/hooks/useClock';
import { usePlan } from '@/hooks/useRecords';
import { useMinutesSince, useCurrentBreak } from '@/hooks/useCurrentBreak';
import { SNOOZE_MINUTES } from '@/lib/domain/alerts/alert';
import { limitThisBreak, snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { breakLimitChoices } from '@/lib/domain/alerts/break-limits';
import { formatBriefDuration, formatStopwatch, formatTime } from '@/lib/domain/time/format';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { type RunningBreak } from '@/lib/domain/wear/overrun';
import { useTracker } from '@/lib/store/state';

const inWords = (minutes: number): string => formatBriefDuration(minutes * MINUTE);

function Stopwatch({ since }: { since: Instant }): ReactNode {
  const now = useTickingNow();
  return (
    <Text variant="figure" tabular role="timer" testID="out-timer">
      {formatStopwatch(Math.max(0, now - since))}
    </Text>
  );
}

function Overrun({ minutes }: { minutes: number }): ReactNode {
  useAnnouncement('Your aligners have been out past your limit.');
  return (
    <Text variant="label" color="danger" testID="overrun-banner">
      {minutes === 0 ? 'Just' : inWords(minutes)} over your limit
    </Text>
  );
}

function Snooze({ removal: { alertAt, limitAt } }: { removal: RunningBreak }): ReactNode {
  const [zone, conventions] = [useDeviceZone(), useConventions()];
  const isSnoozed = useMinutesSince(alertAt) < 0 && alertAt > limitAt;
  return (
    <>
      <Row wrap>
        {Object.values(SNOOZE_MINUTES).map((minutes) => (
          <Button
            key={minutes}
            variant="secondary"
            grow
            label={`Snooze ${inWords(minutes)}`}
            onPress={() => save(snoozeOverrun(minutes))}
            testID={`snooze-${minutes}`}
          />
        ))}
      </Row>
      {isSnoozed && (
        <Text variant="caption" role="status">
          Snoozed until {formatTime(alertAt, zone, conventions)}.
        </Text>
      )}
    </>
  );
}

function BreakLimits({ limitMin, minutesOut }: { limitMin: number; minutesOut: number }): ReactNode {
  const usualMin = usePlan()?.outLimitMin ?? limitMin;
  const options = breakLimitChoices(usualMin, limitMin, minutesOut).map(({ name, minutes }) => ({
    value: minutes,
    label: `${name} ${inWords(minutes)}`,
    testID: `break-limit-${minutes}`,
  }));
  if (options.length < 2) return null;
  return (
    <ChoiceGroup
      label="Limit for this break"
      hideLabel
      options={options}
      value={limitMin}
      onChange={(minutes) => save(limitThisBreak(minutes === usualMin ? null : minutes))}
    />
  );
}

function BreakTimer({ removal, note }: { removal: RunningBreak; note: string }): ReactNode {
  const { outAt, limitAt, limitMin, notification } = removal;
  const minutesOver = useMinutesSince(limitAt);
  const deviceId = useTracker(({ account }) => account?.sync.deviceId);
  const isOver = minutesOver >= 0;
  return (
    <Card tone={isOver ? 'danger' : undefined} testID="out-card">
      <Row wrap justify="space-between">
        <Stopwatch since={outAt} />
        {isOver ? (
          <Overrun minutes={minutesOver} />
        ) : (
          <Text variant="label" color="clayText" testID="out-countdown">
            {inWords(-minutesOver)} until your limit
          </Text>
        )}
      </Row>
      <Text variant="caption">
        {note}
        {notification && notification.deviceId !== deviceId && ' The alert is set on the device that recorded the Out.'}
      </Text>
      {isOver ? (
        notification && <Snooze removal={removal} />
      ) : (
        <BreakLimits limitMin={limitMin} minutesOut={limitMin + minutesOver} />
      )}
    </Card>
  );
}

/** The running break: a countdown to its limit, then the overrun. Nothing while the aligners are in. */
export function OutTimerCard({ note }: { note: string }): ReactNode {
  const removal = useCurrentBreak();
  return removal && <BreakTimer removal={removal} note={note} />;
}
