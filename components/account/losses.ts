// What a wearer is told before records are wiped from this device.
import { chewieTimer } from '@/lib/domain/chewies/timer';
import { t } from '@/lib/domain/language';
import { photosOpenOnlyHere } from '@/lib/photos/keyring';
import { countPhotosNotUploaded } from '@/lib/photos/sync';
import type { RecordStore } from '@/lib/store/record-store';
import { describeUnsynced } from '@/lib/sync/unsynced';

export async function keylessWarning(store: RecordStore): Promise<string | false> {
  const { length } = await photosOpenOnlyHere(store);
  return (
    length > 0 &&
    t(
      '{count, plural, one {# photo has no recovery passphrase, and would be lost for good.} other {# photos have no recovery passphrase, and would be lost for good.}}',
      { count: length },
    )
  );
}

/** A paragraph for each way in which wiping these records would lose something. */
export async function lossWarnings(store: RecordStore): Promise<string[]> {
  await store.whenWhole();
  const unsynced = describeUnsynced(store.snapshot.pending, await countPhotosNotUploaded(store));
  if (chewieTimer.read(store.snapshot.records)) unsynced.push(t('the chewie session in progress'));
  const list = unsynced.map((loss) => `• ${loss}`).join('\n');
  return [
    await keylessWarning(store),
    unsynced.length > 0 && `${t('These have not reached the server, and would be lost:')}\n\n${list}`,
  ].filter((warning) => warning !== false);
}
