import type { Instant } from '../time/units';

/** `timer` is the silent, running one in Android's shade. */
export type AlertKind = 'overrun' | 'reminder' | 'timer';

/** Travels with an alert, so that its buttons act on the break that it was made for and no other. */
export interface BreakMark {
  userId: string;
  outAt: Instant;
  alertAt: Instant;
}

const ALERT_ROUTES = ['/', '/calendar', '/more/chewies'] as const;

export type AlertRoute = (typeof ALERT_ROUTES)[number];

/** What a tapped notification opens. One that names no screen, or one that this version lacks, opens the Dashboard. */
export function routeNamed(name: unknown): AlertRoute {
  return ALERT_ROUTES.find((route) => route === name) ?? '/';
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
  route?: AlertRoute;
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
