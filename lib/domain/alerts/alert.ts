import { t } from '../language';
import { formatBriefDuration } from '../time/format';
import { type Instant, MINUTE } from '../time/units';
import type { PlannedChange } from '../treatment/edits/marks';

/**
 * A `reminder` is for a time of day, such as 09:00, in whatever zone the phone is by then. The rest are for an instant.
 * `notice` makes no sound. `timer` is the lasting notification in Android's shade.
 * `wake` is never seen: it only starts the closed app on Android, so that the widget can be drawn again.
 */
export type AlertKind = 'overrun' | 'reminder' | 'chewie' | 'notice' | 'timer' | 'wake';

/** Travels with a notification or widget, so that its buttons act on what it was made for and nothing else. */
export interface Mark {
  userId: string;
  /** When its break began. */
  outAt?: Instant;
  /** When that break's alert was due. A snooze moves this, and so is not taken twice. */
  alertAt?: Instant;
  /** The aligner change that is due. */
  change?: PlannedChange;
}

const ALERT_ROUTES = ['/', '/calendar', '/more/chewies'] as const;

export type AlertRoute = (typeof ALERT_ROUTES)[number];

/** What a tapped notification opens. One that names no screen, or one that this version lacks, opens Today. */
export function routeNamed(name: unknown): AlertRoute {
  return ALERT_ROUTES.find((route) => route === name) ?? '/';
}

export const SNOOZE_MINUTES = { short: 10, long: 30 } as const;

export const BUTTON_TITLES = {
  in: () => t('Put in'),
  out: () => t('Take out'),
  'back-in': () => t('Back in'),
  snooze: () => t('Snooze {duration}', { duration: formatBriefDuration(SNOOZE_MINUTES.short * MINUTE) }),
  changed: () => t('I’ve switched'),
} as const;

export type AlertButton = keyof typeof BUTTON_TITLES;

/** iOS must be told of every set before any notification uses it. */
export const BUTTON_SETS = {
  overrun: ['back-in', 'snooze'],
  'on-a-break': ['back-in'],
  'put-in': ['in'],
  'take-out': ['out'],
  change: ['changed'],
} as const satisfies Record<string, AlertButton[]>;

export type ButtonSet = keyof typeof BUTTON_SETS;

/** One notification on the device. */
export interface Alert {
  id: string;
  kind: AlertKind;
  /** A `timer` is shown at once, and counts up from this. */
  fireAt: Instant;
  title: string;
  body: string;
  buttons?: ButtonSet;
  mark?: Mark;
  route?: AlertRoute;
  /** Comes by another of the system's ways than the rest, so that one fault cannot silence them all. */
  isBackstop?: boolean;
}

export function isAlertButton(id: unknown): id is AlertButton {
  return Object.keys(BUTTON_TITLES).includes(id as string);
}

export function buttonsOf(set: ButtonSet | undefined): { id: AlertButton; title: string }[] {
  return set ? BUTTON_SETS[set].map((id) => ({ id, title: BUTTON_TITLES[id]() })) : [];
}
