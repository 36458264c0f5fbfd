import type { Instant } from '../time/units';

/** `timer` is the silent, running one in Android's shade. */
export type AlertKind = 'overrun' | 'reminder' | 'timer';

/** Travels with an alert, so that its buttons act on the break that it was made for and no other. */
export interface BreakMark {
  userId: string;
  outAt: Instant;
  alertAt: Instant;
}

/** One notification on the device. */
export interface Alert {
  id: string;
  kind: AlertKind;
  fireAt: Instant;
  title: string;
  body: string;
  /** Only an alert with a mark has buttons. */
  mark?: BreakMark;
}

export const SNOOZE_MINUTES = { short: 10, long: 30 } as const;

const BUTTON_TITLES = { 'back-in': 'Back in', snooze: `Snooze ${SNOOZE_MINUTES.short} m` } as const;

export type AlertButton = keyof typeof BUTTON_TITLES;

export function isAlertButton(id: unknown): id is AlertButton {
  return id === 'back-in' || id === 'snooze';
}

export function buttonsFor(kind: AlertKind): { id: AlertButton; title: string }[] {
  const ids: AlertButton[] = kind === 'overrun' ? ['back-in', 'snooze'] : ['back-in'];
  return ids.map((id) => ({ id, title: BUTTON_TITLES[id] }));
}
