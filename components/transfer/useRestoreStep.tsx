import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { PlanChoice, planOptionOf } from '@/components/account/PlanChoice';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import type { SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import type { OpenedBackup } from '@/lib/backup/open-file';
import { restoreBackup, type Restored } from '@/lib/backup/restore';
import type { Backup } from '@/lib/domain/backup/archive';
import { sentences, t } from '@/lib/domain/language';
import { counted } from '@/lib/domain/records/counted';
import type { Entity } from '@/lib/domain/records/entities';
import type { Plan, Stage } from '@/lib/domain/records/plan';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { WearSession } from '@/lib/domain/records/wear';
import { formatDate } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { plansClash, type PlanToKeep } from '@/lib/store/adopt';
import { useTracker } from '@/lib/store/state';

import type { WorkState } from './useLongWork';

const KINDS_NAMED: Entity[] = [
  'Plan',
  'Series',
  'TimeOff',
  'WearSession',
  'WearImport',
  'Photo',
  'CareEvent',
  'ChewieSession',
  'Expense',
];

/** A count for each kind that a wearer would know: `1 photo`, `2 expenses`. */
function countsOf(records: SyncRecord[]): string[] {
  const counts = new Map<string, number>();
  for (const { entity, deleted, data } of records) {
    const isEmptySession = entity === 'WearSession' && (data as WearSession).startUtc === (data as WearSession).endUtc;
    if (!deleted && !isEmptySession) counts.set(entity, (counts.get(entity) ?? 0) + 1);
  }
  return KINDS_NAMED.flatMap((entity) => (counts.has(entity) ? counted(entity, counts.get(entity)!) : []));
}

function contentsOf({ records, photoIds, faults }: Backup): string[] {
  const shown = records.filter(({ entity, id, deleted }) => entity !== 'Photo' || deleted || photoIds.includes(id));
  const pictureless = records.length - shown.length;
  return [
    ...countsOf(shown),
    pictureless > 0 &&
      t('{count, plural, one {# photo without its picture} other {# photos without their pictures}}', {
        count: pictureless,
      }),
    faults.length > 0 &&
      t(
        '{count, plural, one {# unreadable record, which is left out} other {# unreadable records, which are left out}}',
        { count: faults.length },
      ),
  ].filter((line) => line !== false);
}

function announce({ skipped, repairedPhotos }: Restored): void {
  const stillDeleted = countsOf([...skipped.canComeBack, ...skipped.cannotComeBack]).join(', ');
  const details = [
    stillDeleted && t('Skipped, because you deleted them since: {list}.', { list: stillDeleted }),
    repairedPhotos > 0 &&
      t('{count, plural, one {# damaged photo was} other {# damaged photos were}} replaced.', {
        count: repairedPhotos,
      }),
  ];
  Toast.show({
    type: stillDeleted ? 'info' : 'success',
    text1: stillDeleted ? t('Your backup is partly restored') : t('Your backup is restored'),
    text2: sentences(...details),
  });
}

/** What the file sheet shows for a backup: what it holds, then which plan stays if there are two. */
export function useRestoreStep(
  opened: OpenedBackup | null,
  run: WorkState['run'],
  onSaved: () => void,
): Pick<SheetProps, 'title' | 'children' | 'footer'> | null {
  const account = useTracker((state) => state.account);
  const zone = useDeviceZone();
  const conventions = useConventions();
  const [isChoosingPlan, setChoosingPlan] = useState(false);
  const [bringsBackDeleted, setBringsBackDeleted] = useState(false);
  if (!opened || !account) return null;
  const { backup, canComeBack, cannotComeBack } = opened;

  const restore = (keepPlan: PlanToKeep): Promise<void> =>
    run(async (onStep) => {
      const restored = await restoreBackup(account.store, backup, { keepPlan, bringsBackDeleted }, onStep);
      onSaved();
      announce(restored);
    }, t('The backup could not be saved on this device. Free some storage and try again.'));

  if (isChoosingPlan) {
    const own = planOptionOf(t('In the app now'), account.records);
    const incoming = {
      place: t('In the backup'),
      plan: backup.records.find(({ entity }) => entity === 'Plan')!.data as Plan,
      ownerId: backup.ownerId,
      stages: backup.records.flatMap(({ entity, data }) => (entity === 'Stage' ? (data as Stage) : [])),
    };
    return { title: t('Which plan stays?'), children: <PlanChoice own={own} incoming={incoming} onChoose={restore} /> };
  }

  function agree(): unknown {
    const records = backup.records.filter(({ entity }) => entity === 'Plan' || entity === 'Stage');
    return plansClash(account!.records, { ...backup, records }) ? setChoosingPlan(true) : restore('own');
  }

  return {
    title: t('Restore a backup'),
    footer: <Button label={t('Restore')} onPress={agree} testID="import-confirm" />,
    children: (
      <>
        <Stack gap="xs" testID="backup-contents">
          <Text variant="label">
            {t('Made on {date}', { date: formatDate(dateAt(backup.madeAt, zone), 'withYear', conventions) })}
          </Text>
          {contentsOf(backup).map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Stack>
        {canComeBack.length > 0 && (
          <ListGroup>
            <SwitchRow
              title={t('Bring back what I deleted')}
              subtitle={countsOf(canComeBack).join(', ')}
              value={bringsBackDeleted}
              onChange={setBringsBackDeleted}
              testID="restore-deleted"
            />
          </ListGroup>
        )}
        {cannotComeBack.length > 0 && (
          <Text testID="restore-skipped">
            {t('You have deleted these, and this file cannot bring them back: {list}.', {
              list: countsOf(cannotComeBack).join(', '),
            })}
          </Text>
        )}
        <Text color="inkMuted">
          {sentences(
            t('It is merged with what you have now. Anything that you have changed since stays that way.'),
            backup.photoIds.length > 0 && t('On a new device, the photos open with your recovery passphrase.'),
          )}
        </Text>
      </>
    ),
  };
}
