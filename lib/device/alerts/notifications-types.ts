import type { Alert, AlertRoute } from '@/lib/domain/alerts/alert';
import type { AlertReach } from '@/lib/domain/alerts/reach';
import type { Press } from '@/lib/domain/outside/press';

export type AlertEvent =
  | { type: 'opened'; route: AlertRoute }
  | { type: 'pressed'; press: Press }
  /** The system showed an alert while the app was closed. Only Android tells. */
  | { type: 'delivered' };

export type SystemSetting = 'notifications' | 'overrun-channel' | 'exact-alarms' | 'battery';

export interface Notifications {
  /** A browser has no alarms, and no settings page that a site can open. */
  readonly worksWhenClosed: boolean;
  readonly hasShadeTimer: boolean;
  /** How long past its time the system may take to deliver, before the open app does it instead. */
  readonly deliveryGrace: number;
  /** Makes the channels and buttons that alerts refer to. */
  prepare(): Promise<void>;
  readReach(): Promise<AlertReach>;
  requestPermission(): Promise<void>;
  openSetting(setting: SystemSetting): Promise<void>;
  /** Replaces any pending alert of that id. Rejects if its time has passed. */
  schedule(alert: Alert, reach: AlertReach): Promise<void>;
  /** Shows it now, in place of any pending alert of that id. A `timer` then stays until it is withdrawn. */
  show(alert: Alert): Promise<void>;
  /** Both pending and on show. */
  withdraw(ids: string[]): Promise<void>;
  list(): Promise<{ pending: string[]; shown: string[] }>;
  /** For the life of the process. The system keeps a closed app running until the handler resolves. */
  listen(handler: (event: AlertEvent) => Promise<void>): void;
}
