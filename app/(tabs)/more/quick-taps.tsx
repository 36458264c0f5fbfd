import type { ReactNode } from 'react';

import { QUICK_TAP_WAYS } from '@/components/alerts/quick-tap-ways';
import { ShadeTimerRow } from '@/components/alerts/ShadeTimerRow';
import { TapLinkRow } from '@/components/alerts/TapLinkRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { notifications } from '@/lib/device/alerts/notifications';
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
