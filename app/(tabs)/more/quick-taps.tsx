import type { ReactNode } from 'react';

import { quickTapWays } from '@/components/alerts/quick-tap-ways';
import { ShadeTimerRow } from '@/components/alerts/ShadeTimerRow';
import { TapLinkRow } from '@/components/alerts/TapLinkRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { notifications } from '@/lib/device/alerts/notifications';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { t } from '@/lib/domain/language';
import { LINK_ACTIONS } from '@/lib/domain/outside/links';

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
