import type { ReactNode } from 'react';

import { isPullCutShort } from '@/components/shell/sync-summary';
import { useAllRecords, useWholeHistory } from '@/hooks/useRecords';
import { DAYS_IN_UNDO_BAR, useUndoOffer } from '@/hooks/useUndo';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { forgottenToAskAbout } from '@/lib/domain/wear/questions/forgotten';
import { missingTapToOffer } from '@/lib/domain/wear/questions/missing-tap';
import { mistimedTaps } from '@/lib/domain/wear/taps/taps';
import { trueNow } from '@/lib/domain/wear/taps/wrong-clock';
import type { WearView } from '@/lib/domain/wear/view';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

import { ForgottenQuestion } from './ForgottenQuestion';
import { MissingTapQuestion } from './MissingTapQuestion';
import { RepairReceipt } from './RepairReceipt';
import { WrongClockQuestion } from './WrongClockQuestion';

/** What the wear log would like to know, or null. No figure and no alert waits for the answer. */
export function useWearQuestion(view: WearView): ReactNode {
  const records = useAllRecords();
  const offer = useUndoOffer((state) => state.offer);
  const isWhole = useWholeHistory();
  const clock = { now: view.now, clockOffset: useTracker(({ account }) => account?.sync.clockOffset) };
  // On a device that has lain unused, the first pull usually brings the taps that seem to be missing.
  const hasTriedSync = useTracker(
    (state) => isDeviceOnly(state) || (state.connection !== 'unknown' && !isPullCutShort(state)),
  );
  if (!records || !isWhole) return null;

  const mistimed = mistimedTaps(records, clock);
  if (mistimed.length > 0) return <WrongClockQuestion view={view} taps={mistimed} trueNow={trueNow(clock)} />;
  const missing = missingTapToOffer(view);
  if (missing) return <MissingTapQuestion key={missing.id} view={view} missing={missing} />;
  if (offer?.days && offer.days.length > DAYS_IN_UNDO_BAR) return <RepairReceipt offer={offer} />;
  const forgotten = hasTriedSync ? forgottenToAskAbout(view, currentBreak(records)?.alertAt) : null;
  return forgotten && <ForgottenQuestion view={view} forgotten={forgotten} linksToLog />;
}
