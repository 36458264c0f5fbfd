import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { PlanChoice } from '@/components/account/PlanChoice';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import type { SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import { restoreBackup } from '@/lib/backup/restore';
import type { Backup } from '@/lib/domain/backup/archive';
import type { Entity } from '@/lib/domain/records/entities';
import type { Plan } from '@/lib/domain/records/plan';
import { planOf } from '@/lib/domain/records/settings';
import type { WearSession } from '@/lib/domain/records/wear';
import { formatDate } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { countOf } from '@/lib/domain/wording';
import { plansClash, type PlanToKeep } from '@/lib/store/adopt';
import { useTracker } from '@/lib/store/state';

import type { WorkState } from './useLongWork';

const NOT_RESTORED = 'The backup could not be saved on this device. Free some storage and try again.';

function contentsOf({ records, photoIds, faults }: Backup): string[] {
  const count = (kind: Entity): number => records.filter(({ entity, deleted }) => entity === kind && !deleted).length;
  const sessions = records.flatMap(({ entity, deleted, data }) =>
    entity === 'WearSession' && !deleted ? (data as WearSession) : [],
  );
  const lines: [count: number, one: string, several?: string][] = [
    [count('Plan'), 'treatment plan'],
    [sessions.filter(({ startUtc, endUtc }) => startUtc !== endUtc).length, 'wear session'],
    [photoIds.length, 'photo'],
    [count('Photo') - photoIds.length, 'photo without its picture', 'photos without their pictures'],
    [count('CareEvent'), 'care event'],
    [count('ChewieSession'), 'chewie session'],
    [count('Expense'), 'expense'],
    [faults.length, 'unreadable record, which is left out', 'unreadable records, which are left out'],
  ];
  return lines.filter(([number]) => number > 0).map((line) => countOf(...line));
}

/** What the file sheet shows for a backup: what it holds, then which plan stays if there are two. */
export function useRestoreStep(
  backup: Backup | null,
  run: WorkState['run'],
  onSaved: () => void,
): Pick<SheetProps, 'title' | 'children' | 'footer'> | null {
  const account = useTracker((state) => state.account);
  const zone = useDeviceZone();
  const conventions = useConventions();
  const [isChoosingPlan, setChoosingPlan] = useState(false);
  if (!backup || !account) return null;

  const restore = (keepPlan: PlanToKeep): Promise<void> =>
    run(async (work) => {
      await restoreBackup(account.store, backup, keepPlan, work);
      onSaved();
      Toast.show({ type: 'success', text1: 'Your backup is restored' });
    }, NOT_RESTORED);

  if (isChoosingPlan) {
    const own = { place: 'In the app now', plan: planOf(account.records)! };
    const incoming = {
      place: 'In the backup',
      plan: backup.records.find(({ entity }) => entity === 'Plan')!.data as Plan,
    };
    return { title: 'Which plan stays?', children: <PlanChoice own={own} incoming={incoming} onChoose={restore} /> };
  }

  const agree = (): unknown => (plansClash(account.records, backup) ? setChoosingPlan(true) : restore('own'));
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
        <Text color="inkMuted">
          It is merged with what you have now. Anything that you have changed or deleted since stays that way.
          {backup.photoIds.length > 0 && ' On a new device, the photos open with your recovery passphrase.'}
        </Text>
      </>
    ),
  };
}
