import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  TimeUnit,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  type Alert,
  type AlertKind,
  type AlertRoute,
  BUTTON_SETS,
  type ButtonSet,
  buttonsOf,
  isAlertButton,
  routeNamed,
} from '@/lib/domain/alerts/alert';
import type { AlertReach } from '@/lib/domain/alerts/reach';
import { type Phrase, t } from '@/lib/domain/language';
import type { Press } from '@/lib/domain/outside/press';
import { SECOND } from '@/lib/domain/time/units';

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

const IS_ANDROID = Platform.OS === 'android';
/** A restart clears the shade but not WorkManager's list, so this brings the timer back. Android allows no shorter interval. */
const KEEP_SHOWING = { type: TriggerType.INTERVAL, interval: 15, timeUnit: TimeUnit.MINUTES } as const;

const UNOBTRUSIVE = { vibration: false, badge: false };

/** Each kind of alert has a channel, with the kind as its id. */
const CHANNELS: Record<AlertKind, Omit<AndroidChannel, 'id' | 'name'> & { name: Phrase }> = {
  overrun: { name: () => t('Out too long'), importance: AndroidImportance.HIGH, sound: 'default' },
  reminder: { name: () => t('Changes and care'), importance: AndroidImportance.DEFAULT, sound: 'default' },
  chewie: { name: () => t('Chewie timer'), importance: AndroidImportance.DEFAULT, sound: 'default' },
  notice: { name: () => t('Out time used up'), importance: AndroidImportance.DEFAULT },
  timer: { name: () => t('In and Out timer'), importance: AndroidImportance.LOW, ...UNOBTRUSIVE },
  wake: { name: () => t('Widget’s new day'), importance: AndroidImportance.MIN, ...UNOBTRUSIVE },
};

function androidOptions({ kind, fireAt, body, buttons }: Alert): NotificationAndroid {
  const common: NotificationAndroid = {
    channelId: kind,
    // Before Android 8 there are no channels, and each notification has its own importance.
    importance: CHANNELS[kind].importance,
    smallIcon: 'notification_icon',
    // The buttons are of use on the lock screen only if the text is shown there.
    visibility: buttons ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
    // Should the alarm and the open app both deliver it, it still sounds once.
    onlyAlertOnce: true,
    pressAction: { id: 'default' },
    actions: buttonsOf(buttons).map(({ id, title }) => ({ title, pressAction: { id } })),
  };
  if (kind === 'timer')
    return { ...common, ongoing: true, autoCancel: false, showChronometer: true, timestamp: fireAt };
  // Notifee starts the app after showing it, and does so even if its channel is switched off.
  if (kind === 'wake') return { ...common, timeoutAfter: 1 };
  // Without the style the text is cut short, and without the timestamp nothing says when it came.
  const style = { type: AndroidStyle.BIGTEXT, text: body } as const;
  return { ...common, category: AndroidCategory.REMINDER, style, showTimestamp: true };
}

function notificationOf(alert: Alert): Notification {
  const { id, kind, title, body, buttons, mark, route = '/' } = alert;
  // iOS keeps a pending notification as a time on the wall clock, so one due at 13:00 in London would wait for 13:00 in
  // Chicago after a flight. That suits a reminder. For the rest, our patch to Notifee reads this and counts seconds.
  const zoneRule = kind !== 'reminder' && { ignoresZone: 'yes' };
  return {
    id,
    title,
    body,
    data: { route, ...zoneRule, ...(mark && { mark: JSON.stringify(mark) }) },
    android: androidOptions(alert),
    ios: {
      ...(CHANNELS[kind].sound && { sound: 'default' }),
      threadId: kind,
      interruptionLevel: kind === 'overrun' ? 'timeSensitive' : 'active',
      ...(buttons && { categoryId: buttons }),
    },
  };
}

/** React Native starts only once a scene connects, so on a closed app a button that stayed in the background would run nothing. */
function iosCategoryOf(set: ButtonSet): IOSNotificationCategory {
  return { id: set, actions: buttonsOf(set).map((button) => ({ ...button, foreground: true })) };
}

function permissionOf(status: AuthorizationStatus): AlertReach['permission'] {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (status !== AuthorizationStatus.DENIED) return 'granted';
  return IS_ANDROID ? 'denied-or-unasked' : 'denied';
}

function eventOf({ type, detail: { notification, pressAction } }: Event): AlertEvent | null {
  if (type === EventType.PRESS) return { type: 'opened', route: routeNamed(notification?.data?.route) };
  const mark = notification?.data?.mark;
  if (type !== EventType.ACTION_PRESS || !isAlertButton(pressAction?.id) || typeof mark !== 'string') return null;
  // Neither system says when the button was pressed, so the time is taken here, before storage is opened.
  return { type: 'pressed', press: { action: pressAction.id, at: Date.now(), mark: JSON.parse(mark) } };
}

const SETTINGS_PAGES: Record<SystemSetting, () => Promise<void>> = {
  // Notifee's own call does nothing on iOS.
  notifications: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),
  'overrun-channel': () => notifee.openNotificationSettings('overrun'),
  'exact-alarms': () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export const notifications: Notifications = {
  worksWhenClosed: true,
  hasShadeTimer: IS_ANDROID,
  deliveryGrace: 2 * SECOND,

  async prepare() {
    await notifee.createChannels(Object.entries(CHANNELS).map(([id, it]) => ({ ...it, id, name: it.name() })));
    await notifee.setNotificationCategories((Object.keys(BUTTON_SETS) as ButtonSet[]).map(iosCategoryOf));
  },

  async readReach() {
    const [{ authorizationStatus, android }, channelBlocked, batteryOptimised] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked('overrun'),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    const exactAlarms = android.alarm !== AndroidNotificationSetting.DISABLED;
    return { permission: permissionOf(authorizationStatus), channelBlocked, exactAlarms, batteryOptimised };
  },

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  },

  openSetting: (setting) => SETTINGS_PAGES[setting](),

  async schedule(alert, { exactAlarms }) {
    // Without the permission an exact alarm is dropped, and nothing says so.
    const type = exactAlarms ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    // iOS drops the milliseconds, which would be early, or even in the past and so never.
    const timestamp = Math.ceil(alert.fireAt / SECOND) * SECOND;
    await notifee.createTriggerNotification(notificationOf(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Notifee's alarm receiver holds no wake lock, and can miss. A trigger with no alarm goes by WorkManager, which holds one.
      ...(!alert.isBackstop && { alarmManager: { type } }),
    });
  },

  async show(alert) {
    const notification = notificationOf(alert);
    if (alert.kind === 'timer') await notifee.createTriggerNotification(notification, KEEP_SHOWING);
    else await notifee.cancelTriggerNotification(alert.id);
    await notifee.displayNotification(notification);
  },

  withdraw: (ids) => notifee.cancelAllNotifications(ids),

  async list() {
    const [pending, shown] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    return { pending, shown: shown.flatMap(({ notification }) => notification.id ?? []) };
  },

  listen(handler) {
    const pass = async (event: AlertEvent | null): Promise<void> => (event ? handler(event) : undefined);
    notifee.onForegroundEvent((event) => pass(eventOf(event)));
    notifee.onBackgroundEvent((event) =>
      pass(event.type === EventType.DELIVERED ? { type: 'delivered' } : eventOf(event)),
    );
  },
};
