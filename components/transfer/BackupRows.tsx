import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { PassphraseRow } from '@/components/photos/PassphraseRow';
import { PassphraseSheet } from '@/components/photos/PassphraseSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions, useDeviceZone, useToday } from '@/hooks/useClock';
import { useRecordStore } from '@/hooks/usePhotos';
import { useLocalValue } from '@/hooks/useRecords';
import { countBackup, type MadeBackup, makeBackup } from '@/lib/backup/make';
import { type HandOver, saveInFolder, shareFile } from '@/lib/device/files/share-file';
import { LAST_BACKUP } from '@/lib/domain/backup/reminder';
import { t } from '@/lib/domain/language';
import { formatNearDate } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { needsPassphrase } from '@/lib/photos/keyring';

import { ImportList } from './ImportList';
import { useFileRestore } from './FileSheet';
import { useLongWork } from './useLongWork';
import { WorkProgress } from './WorkProgress';

/** A backup's progress is shown in place and not in a sheet, since closing a sheet on iOS closes the share sheet too. */
export function BackupRows(): ReactNode {
  const store = useRecordStore();
  const today = useToday();
  const zone = useDeviceZone();
  const conventions = useConventions();
  const lastMade = useLocalValue(LAST_BACKUP);
  const { progress, problem, run, cancel } = useLongWork();
  const restore = useFileRestore();
  const [passphrase, setPassphrase] = useState<'missing' | 'asking' | null>(null);
  const [photosLeftOut, setPhotosLeftOut] = useState(0);
  const [unconfirmed, setUnconfirmed] = useState<MadeBackup | null>(null);

  const backUp = (handOver: HandOver): Promise<void> =>
    run(async (onStep, signal) => {
      setPhotosLeftOut(0);
      setUnconfirmed(null);
      const isMissing = await needsPassphrase(store!);
      setPassphrase(isMissing ? 'missing' : null);
      if (isMissing) return;
      const backup = await makeBackup(store!, handOver, onStep, signal);
      setPhotosLeftOut(backup.photosLeftOut);
      if (backup.outcome === 'saved') Toast.show({ type: 'success', text1: t('Your backup is saved') });
      if (backup.outcome === 'unconfirmed') setUnconfirmed(backup);
    }, t('The file could not be written. Free some storage or choose another place, and try again.'));

  const made = lastMade && formatNearDate(dateAt(lastMade, zone), today, conventions);
  return (
    <>
      {problem && <Banner tone="danger" title={t('No backup was made')} message={problem} onDismiss={cancel} />}
      {passphrase && (
        <Banner
          tone="warning"
          title={t('Your photos need a passphrase first')}
          message={t('Without one, they could not be opened from a backup. Add it, then make the backup.')}
          actions={[{ label: t('Add passphrase'), onPress: () => setPassphrase('asking') }]}
          testID="backup-needs-passphrase"
        />
      )}
      {unconfirmed && (
        <Banner
          icon="save-alt"
          title={t('Was your backup saved?')}
          message={t('The app cannot see where it went. Look for {name}.', { name: unconfirmed.name })}
          actions={[
            {
              label: t('Yes, it is there'),
              onPress: () => countBackup(store!, unconfirmed.madeAt).then(() => setUnconfirmed(null)),
              testID: 'backup-saved',
            },
            { label: t('No'), variant: 'link', onPress: () => setUnconfirmed(null), testID: 'backup-not-saved' },
          ]}
        />
      )}
      {photosLeftOut > 0 && (
        <Banner
          tone="warning"
          title={t('{count, plural, one {# photo is} other {# photos are}} not in that backup', {
            count: photosLeftOut,
          })}
          message={t(
            'A photo that is not on this device must be downloaded first, and that failed. Everything else is in it.',
          )}
          onDismiss={() => setPhotosLeftOut(0)}
          testID="backup-incomplete"
        />
      )}
      {progress === null ? (
        <ListGroup title={t('Backup')}>
          <ListRow
            testID="backup"
            icon="save-alt"
            title={t('Make a backup')}
            subtitle={
              made
                ? t('Every record and photo in one file. Last made {date}', { date: made })
                : t('Every record and photo in one file')
            }
            onPress={() => backUp(saveInFolder ?? shareFile)}
          />
          {saveInFolder && (
            <ListRow
              testID="send-backup"
              icon="ios-share"
              title={t('Send a backup')}
              subtitle={t('To another app or device')}
              onPress={() => backUp(shareFile)}
            />
          )}
          <ListRow
            testID="restore"
            icon="restore"
            title={t('Restore or import')}
            subtitle={t('A backup, or wear from a CSV file')}
            onPress={restore.start}
          />
        </ListGroup>
      ) : (
        <Card>
          <WorkProgress label={t('Making your backup')} done={progress} />
          <Button variant="secondary" label={t('Cancel')} onPress={cancel} testID="cancel-work" />
        </Card>
      )}
      <PassphraseRow />
      <ImportList />
      {passphrase === 'asking' && <PassphraseSheet onClose={() => setPassphrase(null)} />}
      {restore.sheet}
    </>
  );
}
