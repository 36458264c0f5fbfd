import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions, useMinutesSince, useTickingNow } from '@/hooks/useClock';
import { SNOOZE_MINUTES } from '@/lib/domain/alerts/alert';
import { breakLimitChoices, limitThisBreak, snoozeOverrun } from '@/lib/domain/alerts/break-edits';
import { countdownOf } from '@/lib/domain/alerts/countdown';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { t } from '@/lib/domain/language';
import { formatBriefDuration, formatTime } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import type { WearView } from '@/lib/domain/wear/view';
import { useTracker } from '@/lib/store/state';
import { space } from '@/theme';

interface BreakProps {
  view: WearView;
  running: RunningBreak;
}

const inWords = (minutes: number): string => formatBriefDuration(minutes * MINUTE);

/** Counts down to the limit, or to the end of today's out time if that comes first, and says which. */
function TimeLeft({ view, running }: BreakProps): ReactNode {
  const now = useTickingNow();
  const { endsAt } = countdownOf(view, running, now);
  const isToLimit = endsAt === running.limitAt;
  // The limit is shown whole as a break begins. Out time rounds down, as it does everywhere else.
  const minutes = (isToLimit ? Math.ceil : Math.floor)((endsAt - Math.max(now, running.outAt)) / MINUTE);
  const duration = inWords(minutes);
  const outTime = minutes > 0 ? t('{duration} of out time left', { duration }) : t('Under 1 m of out time left');
  return (
    <Text variant="caption" testID="out-countdown">
      {isToLimit ? t('in {duration}', { duration, context: 'time until the alert' }) : outTime}
    </Text>
  );
}

function BreakLimits({ view, running: { limitMin }, minutesOut }: BreakProps & { minutesOut: number }): ReactNode {
  const usualMin = view.plan.outLimitMin;
  const options = breakLimitChoices(usualMin, limitMin, minutesOut).map((minutes) => ({
    value: minutes,
    label: inWords(minutes),
    testID: `break-limit-${minutes}`,
  }));
  if (options.length < 2) return null;
  return (
    <ChoiceGroup
      label={t('Alert me after')}
      hideLabel
      fills
      options={options}
      value={limitMin}
      onChange={(minutes) => save(limitThisBreak(minutes === usualMin ? null : minutes), { recent: true })}
    />
  );
}

function Snooze(): ReactNode {
  return (
    <Row wrap>
      {Object.values(SNOOZE_MINUTES).map((minutes) => (
        <Button
          key={minutes}
          variant="secondary"
          grow
          style={styles.snooze}
          label={t('Snooze {duration}', { duration: inWords(minutes) })}
          onPress={() => save(snoozeOverrun(minutes), { recent: true })}
          testID={`snooze-${minutes}`}
        />
      ))}
    </Row>
  );
}

/** When the running break's alert comes, and the ways to move it. The ring holds the timer itself. */
export function OutTimerCard({ view, running, forecast }: BreakProps & { forecast: ReactNode }): ReactNode {
  const { limitAt, alertAt, limitMin, notification } = running;
  const minutesOver = useMinutesSince(limitAt);
  const isSnoozed = useMinutesSince(alertAt) < 0 && alertAt > limitAt;
  const deviceId = useTracker(({ account }) => account?.sync.deviceId);
  const time = formatTime(alertAt, view.deviceZone, useConventions());
  const isOver = minutesOver >= 0;
  return (
    <Card testID="out-card">
      {isOver ? (
        notification && <Snooze />
      ) : (
        <>
          <Row wrap justify="space-between" align="baseline">
            <Text variant="label">
              {notification ? t('Alert at {time}', { time }) : t('Limit at {time}', { time })}
            </Text>
            <TimeLeft view={view} running={running} />
          </Row>
          <BreakLimits view={view} running={running} minutesOut={limitMin + minutesOver} />
        </>
      )}
      {isOver && isSnoozed && (
        <Text variant="caption" role="status">
          {t('Snoozed until {time}.', { time })}
        </Text>
      )}
      {forecast}
      {notification && notification.deviceId !== deviceId && (
        <Text variant="caption">{t('The alert comes on the device where you tapped Out.')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Both fit side by side on the narrowest phone, above its tab bar.
  snooze: { paddingHorizontal: space.sm },
});
