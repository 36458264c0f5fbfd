import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { useTable } from '@/hooks/useRecords';
import { photosTiedToADevice } from '@/lib/domain/photos/keys';
import { localValue } from '@/lib/domain/records/local-value';
import { DAY, type Instant } from '@/lib/domain/time/units';
import { needsPassphrase } from '@/lib/photos/keyring';
import { useTracker } from '@/lib/store/state';

/** By where the key is. Each is put off apart, or a "Later" from the old phone would also quiet its successor. */
const QUESTIONS = {
  here: {
    title: 'Protect your photos?',
    message: 'Without a recovery passphrase, they would not open on a new phone.',
    label: 'Open gallery',
    putOffUntil: localValue<Instant>('passphrasePutOffUntil'),
    putOffFor: 7 * DAY,
  },
  elsewhere: {
    title: 'Some photos do not open here yet',
    message: 'Keep the device that took them until they do.',
    label: 'Show me how',
    putOffUntil: localValue<Instant>('strandedPhotosPutOffUntil'),
    putOffFor: 30 * DAY,
  },
};

/** For Today, as a wearer who closed the gallery's question may not look there again before they change phones. */
export function usePassphraseQuestion(): ReactNode | null {
  const store = useTracker(({ account }) => account?.store);
  const [Photo, PhotoKey] = [useTable('Photo'), useTable('PhotoKey')];
  const [place, setPlace] = useState<keyof typeof QUESTIONS | null>(null);
  const isAnyTied = photosTiedToADevice({ Photo, PhotoKey }).length > 0;
  useEffect(() => {
    if (isAnyTied && store) void needsPassphrase(store).then((isHere) => setPlace(isHere ? 'here' : 'elsewhere'));
  }, [isAnyTied, store, Photo, PhotoKey]);

  const question = isAnyTied && place && QUESTIONS[place];
  const isDue = useTracker(
    ({ account, now }) => question && account && now >= (question.putOffUntil.read(account.records) ?? 0),
  );
  if (!question || !isDue) return null;
  const { title, message, label, putOffUntil, putOffFor } = question;
  return (
    <Banner
      tone="warning"
      icon="key"
      title={title}
      message={message}
      actions={[
        { label, onPress: () => router.navigate('/more/gallery', { withAnchor: true }) },
        { label: 'Later', variant: 'link', onPress: () => save((_, { now }) => [putOffUntil.set(now + putOffFor)]) },
      ]}
      testID="passphrase-question"
    />
  );
}
