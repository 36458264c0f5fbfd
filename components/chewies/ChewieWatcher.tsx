import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

import { save } from '@/hooks/save';
import { useNow } from '@/hooks/useClock';
import { useLocalValue } from '@/hooks/useRecords';
import { haptic } from '@/lib/device/alerts/haptics';
import { isInForeground } from '@/lib/device/lifecycle/lifecycle';
import { chewieTimer, chewieTimerEnd, finishChewieTimer } from '@/lib/domain/chewies/timer';
import { t } from '@/lib/domain/language';
import type { Instant } from '@/lib/domain/time/units';

async function finishAndSignal(): Promise<void> {
  let logged = false;
  const saved = await save((records, occasion) => {
    const changes = finishChewieTimer(records, occasion);
    logged = changes.length > 0;
    return changes;
  });
  // Of two tabs, or two attempts, only the one that logged the session says so.
  if (!saved || !logged) return;
  haptic('success');
  Toast.show({ type: 'success', text1: t('Chewie session finished'), text2: t('It is in your log.') });
}

/** In the background the notification is the signal, and the session is logged on the wearer's return. */
function finishAt(end: Instant): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const check = (): void => {
    const left = end - Date.now();
    if (left > 0) timeout = setTimeout(check, left);
    else if (isInForeground()) void finishAndSignal();
  };
  check();
  return () => clearTimeout(timeout);
}

/** Logs the chewie timer's session and signals its end, whichever screen is open. */
export function ChewieWatcher(): null {
  const end = chewieTimerEnd(useLocalValue(chewieTimer));
  // This moves on each return to the foreground, when a timeout may have been asleep.
  const now = useNow();
  useEffect(() => (end === null ? undefined : finishAt(end)), [end, now]);
  return null;
}
