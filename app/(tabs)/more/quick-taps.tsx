import type { ReactNode } from 'react';
import { View } from 'react-native';

import { quickTapWays } from '@/components/alerts/quick-tap-ways';
import { ShadeTimerRow } from '@/components/alerts/ShadeTimerRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { notifications } from '@/lib/device/alerts/notifications';
import { tapLinks } from '@/lib/device/outside/links';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { type Phrase, t } from '@/lib/domain/language';
import { LINK_ACTIONS, type LinkAction } from '@/lib/domain/outside/links';
import { space } from '@/theme/tokens';

const PURPOSES: Record<LinkAction, Phrase> = {
  in: () => t('In', { context: 'aligners are in' }),
  out: () => t('Out', { context: 'aligners are out' }),
  toggle: () => t('Toggle: whichever is next'),
};

/** A link to copy. It is no button, since following it would record a tap. */
function TapLinkRow({ action }: { action: LinkAction }): ReactNode {
  return (
    <View style={{ paddingVertical: space.md }}>
      <Text variant="caption">{PURPOSES[action]()}</Text>
      <Text variant="label" selectable testID={`link-${action}`}>
        {tapLinks.root + action}
      </Text>
    </View>
  );
}

export default function QuickTapsScreen(): ReactNode {
  const { builtIn, byLink } = quickTapWays();
  return (
    <Screen>
      <TitleBlock eyebrow={t('Settings')} title={t('Quick taps')} back="/more" />
      <NeedsPlan recent>
        <ListGroup title={t('Built in')}>
          {builtIn.map((way) => (
            <ListRow key={way.icon} {...way} />
          ))}
          {notifications.hasShadeTimer && <ShadeTimerRow />}
        </ListGroup>
        {iosWebPlace === 'home-screen' && (
          <Banner
            title={t('Links need an account here')}
            message={t(
              'On an iPhone a link opens the browser, which keeps records of its own. Sign in both there and here, and its taps arrive by sync.',
            )}
            testID="links-open-browser"
          />
        )}
        <ListGroup title={t('Links')} footer={t('Opening one records the tap and shows Today, where you can undo it.')}>
          {LINK_ACTIONS.map((action) => (
            <TapLinkRow key={action} action={action} />
          ))}
        </ListGroup>
        <ListGroup title={t('Where to use a link')}>
          {byLink.map((way) => (
            <ListRow key={way.icon} {...way} />
          ))}
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
