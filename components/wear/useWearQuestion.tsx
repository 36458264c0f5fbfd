import type { ReactNode } from 'react';

import { isPullCutShort } from '@/components/shell/sync-summary';
import { useAllRecords, useWholeHistory } from '@/hooks/useRecords';
import { DAYS_IN_UNDO_BAR, useUndoOffer } from '@/hooks/useUndo';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import { DAY } from '@/lib/domain/time/units';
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

interface WearQuestion {
  card: ReactNode;
  /** It has been ignored for a day, and may be for weeks more. */
  isOld?: boolean;
}

/** What the wear log would like to know, or null. No figure and no alert waits for the answer. */
export function useWearQuestion(view: WearView): WearQuestion | null {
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
  if (mistimed.length > 0) return { card: <WrongClockQuestion view={view} taps={mistimed} trueNow={trueNow(clock)} /> };
  const missing = missingTapToOffer(view);
  if (missing) return { card: <MissingTapQuestion key={missing.id} view={view} missing={missing} /> };
  if (offer?.days && offer.days.length > DAYS_IN_UNDO_BAR) return { card: <RepairReceipt offer={offer} /> };
  const forgotten = hasTriedSync ? forgottenToAskAbout(view, currentBreak(records)?.alertAt) : null;
  if (!forgotten) return null;
  return {
    card: <ForgottenQuestion view={view} forgotten={forgotten} linksToLog />,
    isOld: view.now - forgotten.to > DAY,
  };
}
