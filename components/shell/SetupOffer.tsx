import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { localValue } from '@/lib/domain/records/local-value';
import { planOf } from '@/lib/domain/records/settings';
import { perform, useTracker } from '@/lib/store/state';

const setupOffered = localValue<boolean>('setup-offered');

/** Opens Plan Setup once, when a complete pull has shown that the account has no plan. */
export function SetupOffer(): null {
  const pathname = usePathname();
  const due = useTracker(
    ({ account }) => !!account?.sync.pulledOnce && !planOf(account.records) && !setupOffered.read(account.records),
  );
  useEffect(() => {
    if (!due || pathname === '/welcome') return;
    // If storage refuses the mark, the only cost is a second offer.
    if (pathname === '/setup') perform(() => [setupOffered.set(true)], 'app').catch(() => undefined);
    else router.push('/setup');
  }, [due, pathname]);
  return null;
}
