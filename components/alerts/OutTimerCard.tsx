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
import { useWearView } from '@/hooks/useWearView';
import { SNOOZE_MINUTES } from '@/lib/domain/alerts/alert';
import { limitThisBreak, snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { breakLimitChoices } from '@/lib/domain/alerts/break-limits';
import { countdownOf, looksForgotten, OVER_LIMIT } from '@/lib/domain/alerts/countdown';
import { formatBriefDuration, formatStopwatch, formatTime } from '@/lib/domain/time/format';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import type { WearView } from '@/lib/domain/wear/view';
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

function TimeLeft({ view, running }: { view: WearView; running: RunningBreak }): ReactNode {
  const now = useTickingNow();
  const { endsAt, label } = countdownOf(view, running, now);
  // The limit is shown whole as a break begins. Out time rounds down, as it does everywhere else.
  const round = endsAt === running.limitAt ? Math.ceil : Math.floor;
  const minutes = round((endsAt - Math.max(now, running.outAt)) / MINUTE);
  return (
    <Text variant="label" color="clayText" testID="out-countdown">
      {minutes > 0 ? inWords(minutes) : 'Under 1 m'} {label}
    </Text>
  );
}

function Overrun({ minutes }: { minutes: number }): ReactNode {
  useAnnouncement('This break has gone past your limit.');
  return (
    <Text variant="label" color="danger" testID="overrun-banner">
      {minutes === 0 ? 'Just' : inWords(minutes)} {OVER_LIMIT}
    </Text>
  );
}

function Snooze({ running: { alertAt, limitAt } }: { running: RunningBreak }): ReactNode {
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

function BreakTimer({ view, running, note }: { view: WearView; running: RunningBreak; note: string }): ReactNode {
  const { outAt, limitAt, limitMin, notification } = running;
  const minutesOver = useMinutesSince(limitAt);
  const deviceId = useTracker(({ account }) => account?.sync.deviceId);
  const isOver = minutesOver >= 0;
  const isSetElsewhere = notification !== null && notification.deviceId !== deviceId;
  const caption = isSetElsewhere ? `${note} The alert is set on the device that recorded the Out.`.trim() : note;
  return (
    <Card tone={isOver ? 'danger' : undefined} testID="out-card">
      <Row wrap justify="space-between">
        <Stopwatch since={outAt} />
        {isOver ? <Overrun minutes={minutesOver} /> : <TimeLeft view={view} running={running} />}
      </Row>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {isOver ? (
        notification && <Snooze running={running} />
      ) : (
        <BreakLimits limitMin={limitMin} minutesOut={limitMin + minutesOver} />
      )}
    </Card>
  );
}

/** The running break: one countdown, then the overrun. Nothing once it looks like a forgotten tap, which Today asks about. */
export function OutTimerCard({ note }: { note: string }): ReactNode {
  const [view, running] = [useWearView(), useCurrentBreak()];
  if (!view || !running || looksForgotten(running, view.now)) return null;
  return <BreakTimer view={view} running={running} note={note} />;
}
