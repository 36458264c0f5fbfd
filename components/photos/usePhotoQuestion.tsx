import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useTable } from '@/hooks/useRecords';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { t } from '@/lib/domain/language';
import { photosTiedToADevice } from '@/lib/domain/photos/keys';
import { localValue } from '@/lib/domain/records/records';
import { DAY, type Instant } from '@/lib/domain/time/units';
import { needsPassphrase } from '@/lib/photos/keyring';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

/** By where the photos open. Each is put off apart, or a "Later" from the old phone would also quiet its successor. */
const QUESTIONS = {
  here: {
    title: () => t('Protect your photos?'),
    message: () => t('Without a recovery passphrase, they would not open on a new phone.'),
    label: () => t('Open gallery'),
    putOffUntil: localValue<Instant>('passphrasePutOffUntil'),
    putOffFor: 7 * DAY,
  },
  elsewhere: {
    title: () => t('Some photos do not open here yet'),
    message: () => t('Keep the device that took them until they do.'),
    label: () => t('Show me how'),
    putOffUntil: localValue<Instant>('strandedPhotosPutOffUntil'),
    putOffFor: 30 * DAY,
  },
};

/** How many photos have a record and no picture, with no server to fetch it from. Android's cloud backup leaves them so. */
export function useAbsentPhotoCount(): number {
  const ownerId = useTracker((state) => isDeviceOnly(state) && state.account!.records.userId);
  const Photo = useTable('Photo');
  const [count, setCount] = useState(0);
  // A restore adds the pictures without changing a record, so the files are looked at again as the clock moves on.
  const lookAgainAt = useTracker(({ now }) => count > 0 && now);
  const hasPhotos = ownerId && Photo.rows().length > 0;
  useEffect(() => {
    if (!hasPhotos) return;
    const countAbsent = (held: string[]): void => setCount(Photo.rows().filter(({ id }) => !held.includes(id)).length);
    photoFiles.ids(ownerId).then(countAbsent, () => undefined);
  }, [hasPhotos, ownerId, Photo, lookAgainAt]);
  return hasPhotos ? count : 0;
}

/** For Today, as a wearer may not look in the gallery before they change phones, or before they erase the old one. */
export function usePhotoQuestion(): ReactNode | null {
  const store = useTracker(({ account }) => account?.store);
  const [Photo, PhotoKey] = [useTable('Photo'), useTable('PhotoKey')];
  const [place, setPlace] = useState<keyof typeof QUESTIONS | null>(null);
  const isAnyTied = photosTiedToADevice({ Photo, PhotoKey }).length > 0;
  useEffect(() => {
    if (isAnyTied && store) void needsPassphrase(store).then((isHere) => setPlace(isHere ? 'here' : 'elsewhere'));
  }, [isAnyTied, store, Photo, PhotoKey]);

  const question = useAbsentPhotoCount() > 0 ? QUESTIONS.elsewhere : isAnyTied && place && QUESTIONS[place];
  const isDue = useTracker(
    ({ account, now }) => question && account && now >= (question.putOffUntil.read(account.records) ?? 0),
  );
  if (!question || !isDue) return null;
  const { title, message, label, putOffUntil, putOffFor } = question;
  return (
    <Banner
      tone="warning"
      icon="key"
      title={title()}
      message={message()}
      actions={[
        { label: label(), onPress: () => router.navigate('/more/gallery', { withAnchor: true }) },
        {
          label: t('Later', { context: 'put it off' }),
          variant: 'link',
          onPress: () => save((_, { now }) => [putOffUntil.set(now + putOffFor)]),
        },
      ]}
      testID="photo-question"
    />
  );
}
