/** What the wearer is told of a press. */
import { create } from 'zustand';

import { readZone } from '@/lib/device/region/locale';
import type { AlertRoute } from '@/lib/domain/alerts/alert';
import { t } from '@/lib/domain/language';
import type { LinkAction } from '@/lib/domain/outside/links';
import { type Press, sideOf } from '@/lib/domain/outside/press';
import type { Edit, Records } from '@/lib/domain/records/records';
import { formatTime } from '@/lib/domain/time/format';
import type { Zone } from '@/lib/domain/time/zones';
import { LEFT_RUNNING } from '@/lib/domain/wear/timeline/facts';
import { wearState } from '@/lib/domain/wear/timeline/state';
import { useTracker } from '@/lib/store/state';

export type PressReport =
  | { kind: 'saved'; message: string; detail?: string; undo: Edit }
  /** One that `isKept` will be saved, with its own time, as soon as it can be. */
  | { kind: 'unsaved'; title: string; body: string; isKept: boolean }
  /** Nothing is saved until the wearer agrees. */
  | { kind: 'foreign-link'; action: LinkAction };

/** Waits here until it has been shown. A press can start the app, long before it has a screen. */
export const usePressReport = create<PressReport | null>(() => null);

/** Where a tapped notification or a link leads, until that screen has been opened. */
export const useTappedRoute = create<AlertRoute | null>(() => null);

const REPEATED = { in: () => t('They were already marked as in.'), out: () => t('They were already marked as out.') };

function timeOf({ at }: Press): string {
  return formatTime(at, readZone(), useTracker.getState().conventions);
}

/** From the records as they were before the press. Null for one that is no tap, of which nothing is said. */
export function savedReport(press: Press, records: Records, zone: Zone, undo: Edit): PressReport | null {
  const [side, before] = [sideOf(press, records, zone), wearState(records.history)];
  if (!side) return null;
  const time = timeOf(press);
  const message = side === 'in' ? t('In recorded at {time}', { time }) : t('Out recorded at {time}', { time });
  // After so long out, an In has likely been forgotten, and a toggle then goes the wrong way.
  const mayBeReversed =
    press.action === 'toggle' && before.side === 'out' && press.at - before.since > LEFT_RUNNING.out;
  const hint = mayBeReversed ? t('Taking them out instead? Tap Out now.') : undefined;
  return { kind: 'saved', message, detail: side === before.side ? REPEATED[side]() : hint, undo };
}

/** `advice` is what the wearer can do about it. */
export function unsavedReport(press: Press, fate: 'kept' | 'dropped', advice: string): PressReport {
  const [time, isKept] = [timeOf(press), fate === 'kept'];
  const title = isKept
    ? t('Your tap at {time} is not saved yet', { time })
    : t('Your tap at {time} was not saved', { time });
  return { kind: 'unsaved', title, body: advice, isKept };
}
