import { type ReactNode, useDeferredValue } from 'react';

import { isPullCutShort } from '@/components/shell/SyncBadge';
import { useAllRecords, useWholeHistory } from '@/hooks/useRecords';
import { DAYS_IN_UNDO_BAR, type UndoOffer, useUndoOffer } from '@/hooks/useUndo';
import { currentBreak } from '@/lib/domain/alerts/overrun';
import type { Records } from '@/lib/domain/records/records';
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

interface Situation {
  view: WearView;
  records: Records;
  offer: UndoOffer | null;
  clockOffset: number | undefined;
  /** On a device that has lain unused, the first pull usually brings the taps that seem to be missing. */
  hasTriedSync: boolean;
}

function questionIn({ view, records, offer, clockOffset, hasTriedSync }: Situation): WearQuestion | null {
  const clock = { now: view.now, clockOffset };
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

/** What the wear log would like to know, or null. No figure and no alert waits for the answer. */
export function useWearQuestion(view: WearView): WearQuestion | null {
  const records = useAllRecords();
  const isWhole = useWholeHistory();
  const offer = useUndoOffer((state) => state.offer);
  const clockOffset = useTracker(({ account }) => account?.sync.clockOffset);
  const hasTriedSync = useTracker(
    (state) => isDeviceOnly(state) || (state.connection !== 'unknown' && !isPullCutShort(state)),
  );
  // A tap is drawn first. These lag as one, since an old view with new records would ask about the tap just made.
  const situation = useDeferredValue(records && isWhole ? { view, records, offer, clockOffset, hasTriedSync } : null);
  return situation && questionIn(situation);
}
