// On an iPhone, the browser erases a site's records after a week away, and the Home Screen app starts with none of them.
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { t } from '@/lib/domain/language';
import { localValue } from '@/lib/domain/records/records';
import { DAY, type Instant } from '@/lib/domain/time/units';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

const putOffUntil = localValue<Instant>('homeScreenPutOffUntil');
const PUT_OFF_FOR = 3 * DAY;

const movingSteps = (): string[] => [
  t('Make a backup on the Account screen.'),
  t('Tap Share, then Add to Home Screen.'),
  t('Open the app from your Home Screen, tap Restore a backup, and choose that file.'),
  t(
    'Once your history is there and your photos open, come back to Account here and tap Erase everything. Links open the browser, and would add taps to this old copy.',
  ),
];

/** For Welcome, while there is nothing to leave behind. */
export function HomeScreenFirst(): ReactNode {
  return (
    <Banner
      icon="ios-share"
      title={t('Add it to your Home Screen first')}
      message={t(
        'Tap Share, then Add to Home Screen, and start there. In the browser, a week away can erase your history. If you have added it already, open it from there.',
      )}
      testID="home-screen-first"
    />
  );
}

function MovingSheet({ onClose }: { onClose(): void }): ReactNode {
  const openAccount = (): void => {
    onClose();
    router.navigate('/more/account', { withAnchor: true });
  };
  return (
    <Sheet
      title={t('Move to your Home Screen')}
      onClose={onClose}
      footer={<Button label={t('Open Account')} onPress={openAccount} testID="move-by-backup" />}
    >
      <Text color="inkMuted">{t('The Home Screen app starts empty, so your history goes across in a backup.')}</Text>
      {movingSteps().map((step, index) => (
        <Row key={index} align="flex-start">
          <Text strong>{index + 1}.</Text>
          <Text style={{ flex: 1 }}>{step}</Text>
        </Row>
      ))}
    </Sheet>
  );
}

/** For Today, when a wearer without an account has begun in the browser. */
export function useHomeScreenQuestion(): ReactNode | null {
  const [showsSteps, setShowsSteps] = useState(false);
  const isDue = useTracker(
    (state) =>
      iosWebPlace === 'browser' && isDeviceOnly(state) && state.now >= (putOffUntil.read(state.account!.records) ?? 0),
  );
  if (!isDue) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={t('Move to your Home Screen?')}
        message={t('In the browser, a week away can erase your history.')}
        actions={[
          { label: t('Show me how'), onPress: () => setShowsSteps(true), testID: 'show-moving-steps' },
          {
            label: t('Later', { context: 'put it off' }),
            variant: 'link',
            onPress: () => save((_, { now }) => [putOffUntil.set(now + PUT_OFF_FOR)]),
          },
        ]}
        testID="home-screen-question"
      />
      {showsSteps && <MovingSheet onClose={() => setShowsSteps(false)} />}
    </>
  );
}
