import type { ReactNode } from 'react';

import { QUICK_TAP_WAYS } from '@/components/alerts/quick-tap-ways';
import { ShadeTimerRow } from '@/components/alerts/ShadeTimerRow';
import { TapLinkRow } from '@/components/alerts/TapLinkRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { notifications } from '@/lib/device/alerts/notifications';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { LINK_ACTIONS } from '@/lib/domain/outside/links';

export default function QuickTapsScreen(): ReactNode {
  return (
    <Screen>
      <TitleBlock eyebrow="Settings" title="Quick taps" back="/more" />
      <NeedsPlan recent>
        <ListGroup title="Built in">
          {QUICK_TAP_WAYS.builtIn.map((way) => (
            <ListRow key={way.title} {...way} />
          ))}
          {notifications.hasShadeTimer && <ShadeTimerRow />}
        </ListGroup>
        {iosWebPlace === 'home-screen' && (
          <Banner
            title="Links need an account here"
            message="On an iPhone a link opens the browser, which keeps records of its own. Sign in both there and here, and its taps arrive by sync."
            testID="links-open-browser"
          />
        )}
        <ListGroup title="Links" footer="Opening one records the tap and shows Today, where you can undo it.">
          {LINK_ACTIONS.map((action) => (
            <TapLinkRow key={action} action={action} />
          ))}
        </ListGroup>
        <ListGroup title="Where to use a link">
          {QUICK_TAP_WAYS.byLink.map((way) => (
            <ListRow key={way.title} {...way} />
          ))}
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
