import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useOutLimits } from '@/hooks/useOutLimits';
import { saveRepair } from '@/hooks/useRepair';
import type { LocalDate } from '@/lib/domain/time/dates';
import { clockLength, formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { isEstimated } from '@/lib/domain/wear/certainty';
import type { DayBreak, DaySession, WearDay } from '@/lib/domain/wear/days/day';
import { closeBreak, mergeSessions } from '@/lib/domain/wear/edits/log-edits';
import { isOverLimit } from '@/lib/domain/wear/days/breaks';
import type { Session } from '@/lib/domain/records/history/history';
import { foreignZoneName, sessionOrigin, sessionTimes } from '@/lib/domain/wear/days/labels';
import type { WearView } from '@/lib/domain/wear/view';
import { NO_BREAK_SPACE } from '@/lib/domain/wording';
import { size, space } from '@/theme';

/** With less room than this for its times, a session's length goes on a line of its own. */
const TIMES_WIDTH = 130;
const BEFORE_AM_OR_PM = / (?=[AP]M)/g;

interface SessionRowProps {
  entry: DaySession;
  date: LocalDate;
  view: WearView;
  onEdit(session: Session): void;
}

function SessionRow({ entry: { session, wornMs, overlaps }, date, view, onEdit }: SessionRowProps): ReactNode {
  const conventions = useConventions();
  const flexBasis = TIMES_WIDTH * useWindowDimensions().fontScale;
  const end = Math.max(session.start, session.end === Infinity ? view.now : session.end);
  const isWhole = wornMs === end - session.start;
  const notes = [
    !isWhole && `${formatBriefDuration(wornMs)} ${overlaps ? 'counted' : 'on this day'}`,
    (isWhole || isEstimated(session)) && sessionOrigin(session),
    foreignZoneName(session.zone, view.deviceZone),
  ];
  return (
    <>
      <Tappable
        onPress={() => onEdit(session)}
        accessibilityHint="Edits this session"
        testID="session-row"
        style={styles.session}
      >
        <Row wrap justify="space-between" style={styles.fill}>
          <Stack gap="none" style={[styles.times, { flexBasis }]}>
            <Text variant="label">
              {sessionTimes(session, date, conventions).replace(BEFORE_AM_OR_PM, NO_BREAK_SPACE)}
            </Text>
            <Text variant="caption">{notes.filter(Boolean).join(' · ')}</Text>
          </Stack>
          <Text variant="label" tabular>
            {formatDuration(clockLength(session.start, end))}
          </Text>
        </Row>
        <Icon name="chevron-right" size={18} color="inkMuted" />
      </Tappable>
      {overlaps && (
        <Stack style={styles.overlap}>
          <Banner
            tone="warning"
            title={`This overlaps ${sessionTimes(overlaps, date, conventions)}`}
            message="Two devices recorded the same time. It counts only once."
            actions={[
              {
                label: 'Merge them',
                onPress: () => saveRepair(mergeSessions(overlaps.id, session.id), 'Sessions merged'),
              },
            ]}
            testID="overlap"
          />
        </Stack>
      )}
    </>
  );
}

function BreakRow({ gap, onFill }: { gap: DayBreak; onFill?(): void }): ReactNode {
  const limits = useOutLimits();
  const length = formatBriefDuration(gap.lengthMs);
  // Closing a gap of several days in one tap would claim far more than the day on screen.
  if (gap.kind === 'unlogged' || gap.kind === 'off-hours')
    return (
      <Row wrap justify="space-between" style={styles.gap} testID="break-row">
        <Text variant="caption">
          {gap.kind === 'unlogged' ? 'Nothing logged for' : 'Out'} {formatBriefDuration(gap.onDay.to - gap.onDay.from)}
        </Text>
        {onFill && <Button variant="link" label="Fill it in" onPress={onFill} />}
      </Row>
    );
  const isOver = isOverLimit(gap, limits);
  return (
    <Row wrap justify="space-between" style={styles.gap} testID="break-row">
      <Text variant="caption" color={isOver ? 'danger' : undefined}>
        Out {length}
        {gap.after ? '' : ' so far'}
        {isOver ? ' · over limit' : ''}
        {gap.kind === 'estimated' ? ' · estimated' : ''}
      </Text>
      <Button
        variant="link"
        label="I wore them"
        aria-label={`I wore them during this ${length} break`}
        onPress={() => saveRepair(closeBreak(gap.before.id), `${length} now counts as wear`)}
      />
    </Row>
  );
}

export interface LogEntriesProps extends Pick<SessionRowProps, 'view' | 'onEdit'> {
  day: WearDay;
  onFill?(): void;
}

/** A day's sessions, and the breaks between them, in order. */
export function LogEntries({ day, view, onEdit, onFill }: LogEntriesProps): ReactNode {
  const rows = [
    ...day.sessions.map((entry) => ({
      key: entry.session.id,
      start: entry.session.start,
      row: <SessionRow entry={entry} date={day.date} view={view} onEdit={onEdit} />,
    })),
    ...day.breaks.map((gap) => ({
      key: `after ${gap.before.id}`,
      start: gap.start,
      row: <BreakRow gap={gap} onFill={onFill} />,
    })),
  ].sort((a, b) => a.start - b.start);
  return (
    <Card flush gap="none" style={styles.card}>
      {rows.map(({ key, row }, index) => (
        <Fragment key={key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg - 1 },
  session: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: space.md, marginRight: -space.xs },
  fill: { flex: 1, rowGap: 0 },
  times: { flexGrow: 1, flexShrink: 1 },
  overlap: { paddingBottom: space.md },
  gap: { minHeight: size.target, paddingLeft: space.md, rowGap: 0 },
});
