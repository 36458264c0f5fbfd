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
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { type Alert, type AlertKind, buttonsFor, isAlertButton, routeNamed } from '@/lib/domain/alerts/alert';
import type { AlertReach } from '@/lib/domain/alerts/reach';
import { SECOND } from '@/lib/domain/time/units';

import type { AlertEvent, Notifications, SystemSetting } from './notifications-types';

const IS_ANDROID = Platform.OS === 'android';
const OVERRUN_CATEGORY = 'overrun';

const CHANNELS: Record<AlertKind, AndroidChannel> = {
  overrun: { id: 'overrun', name: 'Out too long', importance: AndroidImportance.HIGH, sound: 'default' },
  reminder: { id: 'reminder', name: 'Changes and care', importance: AndroidImportance.DEFAULT, sound: 'default' },
  timer: { id: 'timer', name: 'Out timer', importance: AndroidImportance.LOW, vibration: false, badge: false },
};

function androidOptions({ kind, fireAt, body, mark }: Alert): NotificationAndroid {
  const common: NotificationAndroid = {
    channelId: CHANNELS[kind].id,
    // Before Android 8 there are no channels, and each notification has its own importance.
    importance: CHANNELS[kind].importance,
    smallIcon: 'notification_icon',
    // The buttons are of use on the lock screen only if the text is shown there.
    visibility: mark ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
    // Should the alarm and the open app both deliver it, it still sounds once.
    onlyAlertOnce: true,
    pressAction: { id: 'default' },
    actions: mark && buttonsFor(kind).map(({ id, title }) => ({ title, pressAction: { id } })),
  };
  return kind === 'timer'
    ? { ...common, ongoing: true, autoCancel: false, showChronometer: true, timestamp: fireAt }
    : {
        ...common,
        category: AndroidCategory.REMINDER,
        // Without these the text is cut short, and nothing says when it came.
        style: { type: AndroidStyle.BIGTEXT, text: body },
        showTimestamp: true,
      };
}

function notificationOf(alert: Alert): Notification {
  const { id, kind, title, body, mark, route = '/' } = alert;
  return {
    id,
    title,
    body,
    data: { route, ...(mark && { mark: JSON.stringify(mark) }) },
    android: androidOptions(alert),
    ios: {
      sound: 'default',
      threadId: kind,
      interruptionLevel: kind === 'overrun' ? 'timeSensitive' : 'active',
      ...(mark && { categoryId: OVERRUN_CATEGORY }),
    },
  };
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
  return { type: 'pressed', button: pressAction.id, mark: JSON.parse(mark) };
}

const SETTINGS_PAGES: Record<SystemSetting, () => Promise<void>> = {
  // Notifee's own call does nothing on iOS.
  notifications: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),
  'overrun-channel': () => notifee.openNotificationSettings(CHANNELS.overrun.id),
  'exact-alarms': () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

export const notifications: Notifications = {
  worksWhenClosed: true,
  hasShadeTimer: IS_ANDROID,
  deliveryGrace: 2 * SECOND,

  async prepare() {
    await notifee.createChannels(Object.values(CHANNELS));
    await notifee.setNotificationCategories([{ id: OVERRUN_CATEGORY, actions: buttonsFor('overrun') }]);
  },

  async readReach() {
    const [{ authorizationStatus, android }, channelBlocked, batteryOptimised] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(CHANNELS.overrun.id),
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
    // On iOS this is a time on the wall clock. Notifee's other trigger there, the interval, repeats for ever.
    // iOS also drops the milliseconds, which would be early, or even in the past and so never.
    const timestamp = Math.ceil(alert.fireAt / SECOND) * SECOND;
    await notifee.createTriggerNotification(notificationOf(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type },
    });
  },

  async show(alert) {
    await notifee.cancelTriggerNotification(alert.id);
    await notifee.displayNotification(notificationOf(alert));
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
