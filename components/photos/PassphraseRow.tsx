import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { ListGroup, ListRow } from '@/components/ui/List';
import { useKeyring } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { lockedPhotos } from '@/lib/domain/photos/keys';

import { NewPassphraseSheet } from './PassphraseSheet';

/** For Account, on a device that can open photos which have a passphrase. */
export function PassphraseRow(): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  const { data: keyring } = useKeyring();
  const [isAsking, setAsking] = useState(false);
  if (!keyring || !records.PhotoKey.rows().some(({ id }) => keyring[id])) return null;

  function finish(): void {
    setAsking(false);
    Toast.show({
      type: 'success',
      text1: t('Your passphrase is changed'),
      text2: t('Earlier backups still need the old one.'),
    });
  }

  return (
    <>
      <ListGroup title={t('Photos')}>
        <ListRow
          testID="change-passphrase"
          icon="key"
          title={t('New recovery passphrase')}
          subtitle={t('Also if you have forgotten yours')}
          onPress={() => setAsking(true)}
        />
      </ListGroup>
      {isAsking && (
        <NewPassphraseSheet
          reason={
            lockedPhotos(records, keyring).length > 0
              ? t('The new passphrase opens the photos that this device can show. The locked ones keep theirs.')
              : t('The new passphrase opens all your photos. You do not need the old one.')
          }
          onClose={() => setAsking(false)}
          onDone={finish}
        />
      )}
    </>
  );
}
