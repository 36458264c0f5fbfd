import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useTickingNow } from '@/hooks/useClock';
import { useReachProblem } from '@/hooks/useAlerts';
import { useLocalValue } from '@/hooks/useRecords';
import { askForAlerts } from '@/lib/alerts/reach';
import { haptic } from '@/lib/device/alerts/haptics';
import { askedForAlerts, type ReachProblem } from '@/lib/domain/alerts/reach';
import {
  type ChewieTimer,
  chewieTimer,
  elapsedAt,
  pauseChewieTimer,
  runChewieTimer,
  stopChewieTimer,
} from '@/lib/domain/chewies/timer';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/records';
import { formatStopwatch } from '@/lib/domain/time/format';
import { SECOND } from '@/lib/domain/time/units';
import { radius, space, themedStyles } from '@/theme';

/** Rounded up, so that it shows 0:00 only at the end. */
function Countdown({ plannedMs, elapsedMs }: Pick<ChewieTimer, 'plannedMs' | 'elapsedMs'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Text variant="hero" role="timer" style={styles.countdown} testID="chewie-countdown">
        {formatStopwatch(Math.ceil((plannedMs - elapsedMs) / SECOND) * SECOND)}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * elapsedMs) / plannedMs}%` }]} />
      </View>
    </>
  );
}

function RunningCountdown({ timer }: { timer: ChewieTimer }): ReactNode {
  return <Countdown plannedMs={timer.plannedMs} elapsedMs={elapsedAt(timer, useTickingNow())} />;
}

function press(edit: Edit): void {
  haptic('tap');
  void save(edit);
}

function hintBeforeStart(problem: ReachProblem | null): string {
  if (problem === 'unasked')
    return t('The timer keeps running if you leave the app. Allow notifications to hear when it ends.');
  const isSilent = problem === 'denied' || problem === 'unsupported';
  return isSilent
    ? t('The timer keeps running if you leave the app, but notifications are off, so it cannot tell you when it ends.')
    : t('The timer keeps running if you leave the app.');
}

export function TimerCard({ secondsPerSession }: { secondsPerSession: number }): ReactNode {
  const timer = useLocalValue(chewieTimer);
  const running = timer !== null && timer.resumedAt !== null;
  const problem = useReachProblem();
  const hasAsked = useLocalValue(askedForAlerts);
  const run = (): void => {
    press(runChewieTimer);
    // Only once: a browser whose question was waved away would put it again at every session.
    if (problem === 'unasked' && !hasAsked) void askForAlerts();
  };
  return (
    <Card gap="lg" tone={running ? 'sage' : undefined}>
      <Stack gap="sm" align="center">
        <Text variant="eyebrow">{running ? t('Time left') : timer ? t('Paused') : t('Next session')}</Text>
        {running ? (
          <RunningCountdown timer={timer} />
        ) : (
          <Countdown plannedMs={timer?.plannedMs ?? secondsPerSession * SECOND} elapsedMs={timer?.elapsedMs ?? 0} />
        )}
        <Text variant="caption" align="center">
          {timer ? t('Stop logs the time done so far.') : hintBeforeStart(problem)}
        </Text>
      </Stack>
      <Row wrap>
        {running ? (
          <Button grow icon="pause" label={t('Pause', { context: 'verb' })} onPress={() => press(pauseChewieTimer)} />
        ) : (
          <Button
            grow
            icon="play-arrow"
            label={timer ? t('Resume', { context: 'verb' }) : t('Start', { context: 'verb' })}
            onPress={run}
          />
        )}
        {timer && (
          <Button
            grow
            variant="secondary"
            icon="stop"
            label={t('Stop', { context: 'verb' })}
            onPress={() => press(stopChewieTimer)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  countdown: { fontSize: 56, lineHeight: 66, letterSpacing: -1.5 },
  track: {
    alignSelf: 'stretch',
    marginBottom: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  done: { height: space.sm, backgroundColor: colors.sage },
}));
