import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { confirmDelete } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions, useDeviceZone, useToday } from '@/hooks/useClock';
import { chewieProgress, type ChewieRow, chewieTargetOn, formatChewieLength } from '@/lib/domain/chewies/sessions';
import { t } from '@/lib/domain/language';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import type { ChewiePlan } from '@/lib/domain/records/chewies';
import { addDays, type LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatTime, formatZone } from '@/lib/domain/time/format';
import { fromIso } from '@/lib/domain/time/units';
import { space } from '@/theme';

function SessionRow({ session: { id, data } }: { session: ChewieRow }): ReactNode {
  const deviceZone = useDeviceZone();
  const zone = data.startTz ?? deviceZone;
  const time = formatTime(fromIso(data.startUtc), zone, useConventions());
  const length = formatChewieLength(data.durationSec);
  const kind = data.retroactive ? t('Past session') : t('Timed', { context: 'a session done with the timer' });
  const askToDelete = async (): Promise<void> => {
    const message = t('It began at {time} and lasted {duration}.', { time, duration: length });
    if (await confirmDelete(t('Delete this session?'), message)) await save(deleteRecord('ChewieSession', id));
  };
  return (
    <ListRow
      testID="chewie-row"
      icon={data.retroactive ? 'history' : 'timer'}
      title={`${time} · ${length}`}
      subtitle={
        zone === deviceZone ? kind : `${kind} · ${t('{zone} time', { zone: formatZone(zone), context: 'time zone' })}`
      }
      trailing={
        <IconButton
          icon="delete-outline"
          color="inkMuted"
          label={t('Delete the session at {time}', { time })}
          onPress={askToDelete}
          style={styles.edge}
        />
      }
    />
  );
}

interface ChewieDayProps {
  date: LocalDate;
  /** Stepping forward stops here. */
  lastDate: LocalDate;
  sessions: ChewieRow[];
  plan: ChewiePlan;
  onStep(date: LocalDate): void;
}

export function ChewieDay({ date, lastDate, sessions, plan, onStep }: ChewieDayProps): ReactNode {
  const today = useToday();
  const conventions = useConventions();
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'withYear';
  const name =
    { [today]: t('Today'), [addDays(today, -1)]: t('Yesterday') }[date] ?? formatDate(date, style, conventions);
  const { met, summary } = chewieProgress(sessions, chewieTargetOn(plan, date));
  return (
    <ListGroup>
      <Pager
        back={{ label: t('Previous day'), onPress: () => onStep(addDays(date, -1)) }}
        forward={{ label: t('Next day'), disabled: date >= lastDate, onPress: () => onStep(addDays(date, 1)) }}
        style={styles.stepper}
      >
        <Text variant="heading" level={2} align="center" testID="chewie-day">
          {name}
        </Text>
        <Text variant="caption" color={met ? 'sageText' : 'inkMuted'} align="center" testID="chewie-count">
          {summary}
        </Text>
      </Pager>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Text color="inkMuted" align="center" style={styles.empty}>
          {date === today
            ? t('No sessions yet. Start the timer, or add one that you have done.')
            : t('No sessions on this day.')}
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -space.sm, paddingVertical: space.md },
  edge: { marginHorizontal: -space.sm },
  empty: { paddingVertical: space.lg },
});
