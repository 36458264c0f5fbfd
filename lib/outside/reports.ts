/** Tells the wearer what became of a press: on screen if the app is showing, and else by a notification if it failed. */
import { create } from 'zustand';

import { readZone } from '@/lib/device/region/locale';
import { notifications } from '@/lib/device/alerts/notifications';
import type { AlertRoute } from '@/lib/domain/alerts/alert';
import { t } from '@/lib/domain/language';
import type { LinkAction } from '@/lib/domain/outside/links';
import type { Press } from '@/lib/domain/outside/press';
import type { Edit } from '@/lib/domain/records/context';
import { formatTime } from '@/lib/domain/time/format';
import { useTracker } from '@/lib/store/state';

import type { SavedPress, UnsavedPress } from './presses';

type PressReport =
  | { kind: 'saved'; message: string; detail?: string; undo: Edit }
  | { kind: 'unsaved'; title: string; body: string }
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

function unsavedWords(press: Press, { advice, isKept }: UnsavedPress): { title: string; body: string } {
  const time = timeOf(press);
  return {
    title: isKept
      ? t('Your tap at {time} is not saved yet', { time })
      : t('Your tap at {time} was not saved', { time }),
    body: advice,
  };
}

export function reportOnScreen(press: Press, outcome: SavedPress | UnsavedPress): void {
  if ('advice' in outcome) return usePressReport.setState({ kind: 'unsaved', ...unsavedWords(press, outcome) }, true);
  const { side, isRepeat, followsLongOut, undo } = outcome;
  if (!side) return;
  const time = timeOf(press);
  const message = side === 'in' ? t('In recorded at {time}', { time }) : t('Out recorded at {time}', { time });
  const mayBeReversed = press.action === 'toggle' && followsLongOut;
  const detail = isRepeat ? REPEATED[side]() : mayBeReversed ? t('Taking them out instead? Tap Out now.') : undefined;
  usePressReport.setState({ kind: 'saved', message, detail, undo }, true);
}

export async function reportByNotification(press: Press, outcome: UnsavedPress): Promise<void> {
  await notifications.show({ id: 'not-saved', kind: 'overrun', fireAt: Date.now(), ...unsavedWords(press, outcome) });
}
