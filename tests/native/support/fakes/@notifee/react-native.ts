import { AppRegistry, NativeModules, Platform } from 'react-native';

import { offsetAt } from '@/lib/domain/time/zones';

import { region } from '../expo-localization';

/** Only the native half is a fake. Notifee's own JavaScript runs on top, with all its checks. */
const IS_ANDROID = Platform.OS === 'android';
const CAP = IS_ANDROID ? 50 : 64;
const EXACT_ALARM_TYPES = [2, 3, 4];
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];
const [BOTH, DISPLAYED, TRIGGER] = [0, 1, 2];
const FOREGROUND_EVENT = 'app.notifee.notification-event';

const freshState = () => ({
  permission: 'granted',
  /** What the wearer will answer when the system asks. */
  answer: 'granted',
  exactAlarms: true,
  batteryOptimised: false,
  blockedChannels: new Set(),
  /** How late Android delivers an alarm that is not exact. */
  inexactDelay: 10 * 60_000,
  /** How late WorkManager runs a trigger that has no alarm. */
  workDelay: 0,
  /** Android may kill the process before the alarm's receiver has shown anything. WorkManager is not affected. */
  missesAlarms: false,
  channels: new Map(),
  categories: new Map(),
  /** Notifee's list. `alarm` is null where the system has none behind the entry. */
  triggers: new Map(),
  shown: new Map(),
  /** Everything that made a sound, with the time. */
  sounded: [],
  calls: [],
  openedSettings: [],
  /** Resolves once the app can take an event, having started it if need be. Answers whether it is on screen. */
  wakeApp: async () => true,
  isAppRunning: () => true,
});

let backgroundHandler;

async function tell(type, notification, pressAction, opensApp = false) {
  // With scenes, iOS starts JavaScript only for an app that comes to the front.
  if (!IS_ANDROID && !opensApp && !system.isAppRunning()) return;
  const onScreen = await system.wakeApp(opensApp);
  const event = { type, detail: { notification, pressAction } };
  if (onScreen) library.default.emitter.emit(FOREGROUND_EVENT, event);
  else await backgroundHandler(event);
}

function present(notification) {
  const { id, android, ios } = notification;
  const channel = IS_ANDROID && system.channels.get(android.channelId);
  if (system.permission !== 'granted') return false;
  if (IS_ANDROID && (!channel || system.blockedChannels.has(channel.id))) return false;
  const sounds = IS_ANDROID ? channel.sound && !(android.onlyAlertOnce && system.shown.has(id)) : ios.sound;
  if (sounds) system.sounded.push({ at: Date.now(), notification });
  if (!android?.timeoutAfter) system.shown.set(id, notification);
  return true;
}

function alarmFor({ data }, { timestamp, alarmManager, interval }) {
  // As in patches/.
  if (!IS_ANDROID && data.ignoresZone) return () => timestamp;
  if (!IS_ANDROID) {
    // iOS keeps the date and time on the wall clock, to the second, and never fires one that has gone by.
    const second = timestamp - (timestamp % 1000);
    const wallTime = second + offsetAt(second, region.timeZone);
    return second > Date.now() ? () => wallTime - offsetAt(Date.now(), region.timeZone) : null;
  }
  if (interval) timestamp = Date.now() + interval * 60_000;
  if (!alarmManager) return () => timestamp + system.workDelay;
  if (system.missesAlarms) return null;
  if (!EXACT_ALARM_TYPES.includes(alarmManager.type)) return () => timestamp + system.inexactDelay;
  return system.exactAlarms ? () => timestamp : null;
}

function cancel(ids, kind) {
  for (const id of ids) {
    if (kind !== DISPLAYED) system.triggers.delete(id);
    if (kind !== TRIGGER) system.shown.delete(id);
  }
}

function settings() {
  const authorizationStatus = { granted: 1, denied: 0, unasked: IS_ANDROID ? 0 : -1 }[system.permission];
  return { authorizationStatus, android: { alarm: Number(system.exactAlarms) }, ios: {} };
}

const nativeMethods = {
  createChannels: (channels) => channels.forEach((channel) => system.channels.set(channel.id, channel)),
  setNotificationCategories: (all) => (system.categories = new Map(all.map((category) => [category.id, category]))),
  getNotificationSettings: settings,
  requestPermission() {
    if (system.permission === 'unasked') system.permission = system.answer;
    return settings();
  },
  isChannelBlocked: (id) => system.blockedChannels.has(id),
  isBatteryOptimizationEnabled: () => system.batteryOptimised,
  openNotificationSettings: (channel) => system.openedSettings.push(channel ? `channel ${channel}` : 'notifications'),
  openAlarmPermissionSettings: () => system.openedSettings.push('alarms'),
  openBatteryOptimizationSettings: () => system.openedSettings.push('battery'),
  createTriggerNotification(notification, trigger) {
    if (!IS_ANDROID && system.permission !== 'granted') throw new Error('Source is not authorized');
    if (system.triggers.size >= CAP && !system.triggers.has(notification.id)) throw new Error('Too many triggers');
    system.triggers.set(notification.id, { notification, trigger, alarm: alarmFor(notification, trigger) });
  },
  displayNotification: (notification) => void present(notification),
  getTriggerNotificationIds: () => [...system.triggers.keys()],
  getDisplayedNotifications: () => [...system.shown].map(([id, notification]) => ({ id, notification })),
  cancelAllNotificationsWithIds: (ids, kind = BOTH) => cancel(ids, kind),
  cancelTriggerNotification: (id) => cancel([id], TRIGGER),
};

function buttonsOf({ android, ios }) {
  if (IS_ANDROID) return (android.actions ?? []).map(({ title, pressAction }) => ({ title, id: pressAction.id }));
  return system.categories.get(ios.categoryId)?.actions ?? [];
}

/** The phone's side of notifications. */
export const system = {
  ...freshState(),

  /** Fires the alarms that are due by the clock. Only Android wakes a closed app to say so. */
  async fireDueAlarms() {
    for (const [id, { notification, trigger, alarm }] of [...system.triggers]) {
      if (!alarm || alarm() > Date.now() || !system.triggers.delete(id)) continue;
      if (trigger.interval) nativeMethods.createTriggerNotification(notification, trigger);
      if (present(notification) && IS_ANDROID) await tell(DELIVERED, notification);
    }
  },

  async press(notification, buttonTitle) {
    if (!buttonTitle && IS_ANDROID && !notification.android.pressAction) return;
    const button = buttonTitle ? buttonsOf(notification).find(({ title }) => title === buttonTitle) : { id: 'default' };
    if (!button) throw new Error(`The notification has no button "${buttonTitle}".`);
    if (!notification.android?.ongoing) system.shown.delete(notification.id);
    await tell(buttonTitle ? ACTION_PRESS : PRESS, notification, { id: button.id }, !buttonTitle || button.foreground);
  },

  forgetApp() {
    library.default.emitter.removeAllListeners(FOREGROUND_EVENT);
    backgroundHandler = undefined;
  },

  /** Android then drops the alarms and what is on show, but Notifee's list stays. iOS keeps everything. */
  forceStop() {
    if (!IS_ANDROID) return;
    for (const entry of system.triggers.values()) entry.alarm = null;
    system.shown.clear();
  },
};

NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 34, addListener() {}, removeListeners() {} };
for (const [name, method] of Object.entries(nativeMethods)) {
  NativeModules.NotifeeApiModule[name] = async (...parameters) => {
    system.calls.push(name);
    return method(...parameters);
  };
}
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);

const library = jest.requireActual('@notifee/react-native');
library.default.onBackgroundEvent = (handler) => (backgroundHandler = handler);

export default library.default;
export const {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TimeUnit,
  TriggerType,
} = library;

export function reset() {
  Object.assign(system, freshState());
}
