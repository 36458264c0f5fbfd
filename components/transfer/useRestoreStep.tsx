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
import type { Entity } from '@/lib/domain/records/entities';
import type { Plan, Stage } from '@/lib/domain/records/plan';
import type { SyncRecord } from '@/lib/domain/records/sync-record';
import type { WearSession } from '@/lib/domain/records/wear';
import { formatDate } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { countOf } from '@/lib/domain/wording';
import { plansClash, type PlanToKeep } from '@/lib/store/adopt';
import { useTracker } from '@/lib/store/state';

import type { WorkState } from './useLongWork';

const NOT_RESTORED = 'The backup could not be saved on this device. Free some storage and try again.';

const NOUNS: Partial<Record<Entity, [one: string, several?: string]>> = {
  Plan: ['treatment plan'],
  Series: ['set of refinements or retainers', 'sets of refinements or retainers'],
  TimeOff: ['stretch of time off', 'stretches of time off'],
  WearSession: ['wear session'],
  WearImport: ['imported file'],
  Photo: ['photo'],
  CareEvent: ['care event'],
  ChewieSession: ['chewie session'],
  Expense: ['expense'],
};

/** A count for each kind that a wearer would know: `1 photo`, `2 expenses`. */
function countsOf(records: SyncRecord[]): string[] {
  const counts = new Map<string, number>();
  for (const { entity, deleted, data } of records) {
    const isEmptySession = entity === 'WearSession' && (data as WearSession).startUtc === (data as WearSession).endUtc;
    if (!deleted && !isEmptySession) counts.set(entity, (counts.get(entity) ?? 0) + 1);
  }
  return Object.entries(NOUNS).flatMap(([entity, noun]) =>
    counts.has(entity) ? countOf(counts.get(entity)!, ...noun) : [],
  );
}

function contentsOf({ records, photoIds, faults }: Backup): string[] {
  const shown = records.filter(({ entity, id, deleted }) => entity !== 'Photo' || deleted || photoIds.includes(id));
  const others: [count: number, one: string, several: string][] = [
    [records.length - shown.length, 'photo without its picture', 'photos without their pictures'],
    [faults.length, 'unreadable record, which is left out', 'unreadable records, which are left out'],
  ];
  return [...countsOf(shown), ...others.filter(([count]) => count > 0).map((line) => countOf(...line))];
}

function announce({ skipped, repairedPhotos }: Restored): void {
  const stillDeleted = countsOf([...skipped.canComeBack, ...skipped.cannotComeBack]).join(', ');
  const details = [
    stillDeleted && `Skipped, because you deleted them since: ${stillDeleted}.`,
    repairedPhotos > 0 && `${countOf(repairedPhotos, 'damaged photo was', 'damaged photos were')} replaced.`,
  ];
  Toast.show({
    type: stillDeleted ? 'info' : 'success',
    text1: stillDeleted ? 'Your backup is partly restored' : 'Your backup is restored',
    text2: details.filter(Boolean).join(' '),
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
    run(async (work) => {
      const restored = await restoreBackup(account.store, backup, { keepPlan, bringsBackDeleted }, work);
      onSaved();
      announce(restored);
    }, NOT_RESTORED);

  if (isChoosingPlan) {
    const own = planOptionOf('In the app now', account.records);
    const incoming = {
      place: 'In the backup',
      plan: backup.records.find(({ entity }) => entity === 'Plan')!.data as Plan,
      ownerId: backup.ownerId,
      stages: backup.records.flatMap(({ entity, data }) => (entity === 'Stage' ? (data as Stage) : [])),
    };
    return { title: 'Which plan stays?', children: <PlanChoice own={own} incoming={incoming} onChoose={restore} /> };
  }

  function agree(): unknown {
    const records = backup.records.filter(({ entity }) => entity === 'Plan' || entity === 'Stage');
    return plansClash(account!.records, { ...backup, records }) ? setChoosingPlan(true) : restore('own');
  }

  return {
    title: 'Restore a backup',
    footer: <Button label="Restore" onPress={agree} testID="import-confirm" />,
    children: (
      <>
        <Stack gap="xs" testID="backup-contents">
          <Text variant="label">Made on {formatDate(dateAt(backup.madeAt, zone), 'withYear', conventions)}</Text>
          {contentsOf(backup).map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Stack>
        {canComeBack.length > 0 && (
          <ListGroup>
            <SwitchRow
              title="Bring back what I deleted"
              subtitle={countsOf(canComeBack).join(', ')}
              value={bringsBackDeleted}
              onChange={setBringsBackDeleted}
              testID="restore-deleted"
            />
          </ListGroup>
        )}
        {cannotComeBack.length > 0 && (
          <Text testID="restore-skipped">
            You have deleted these, and this file cannot bring them back: {countsOf(cannotComeBack).join(', ')}.
          </Text>
        )}
        <Text color="inkMuted">
          It is merged with what you have now. Anything that you have changed since stays that way.
          {backup.photoIds.length > 0 && ' On a new device, the photos open with your recovery passphrase.'}
        </Text>
      </>
    ),
  };
}
