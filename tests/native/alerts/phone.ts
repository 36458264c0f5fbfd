import { randomUUID } from 'node:crypto';

import { SECOND, toIso } from '@/lib/domain/time/units';

import { MemoryServer } from '../../store/support/memory-server';
import { asSyncRecords, HOME_ZONE, setUpChanges, wornBetween } from '../../support/records';
import { tapIn } from '../../support/taps';
import { afterThisTest } from '../support/cleanup';
import { system } from '../support/fakes/@notifee/react-native';
import { iconMenu } from '../support/fakes/expo-quick-actions';
import { widgetKit } from '../support/fakes/expo-widgets';
import { launcher } from '../support/fakes/react-native-android-widget';

const clockTime = (instant) => toIso(instant).slice(11, 16);
export const today = (time) => Date.parse(`2027-01-06T${time}Z`);

/** These hold nothing of the app's, and loading them again for each start would be most of a test's time. */
const LIBRARIES = ['@expo/ui/swift-ui', 'axios', 'ipaddr.js', 'moment', 'moment-timezone', 'uuid', 'zod'];
for (const name of LIBRARIES) {
  let library;
  jest.doMock(name, () => (library ??= jest.requireActual(name)));
}

const finishPromises = () => new Promise(setImmediate);

/** The server, as the app's HTTP client meets it. */
class RecordKeeper extends MemoryServer {
  reachable = true;

  accept(changes) {
    for (const record of asSyncRecords(changes, Date.now())) this.push(record);
  }

  latest() {
    return [...this.held.values()];
  }

  /** The deadlines that it would mail for. */
  get mailDue() {
    return this.latest()
      .filter(({ entity, data }) => entity === 'Notification' && data.state === 'scheduled')
      .map(({ data }) => data.fireAtUtc.slice(11, 16));
  }

  async respond({ data, params }) {
    if (!this.reachable) return { status: 503, data: '' };
    return {
      status: 200,
      data: this.answer({ data: data && { records: [], ...JSON.parse(data) }, params }, Date.now()),
    };
  }
}

/** The app as a process that can be killed and started again, on a phone whose storage and alarms outlive it. */
export class Phone {
  server = null;
  app = null;
  onScreen = false;

  /** Signed in and on screen at 12:00, with the aligners in. */
  static async wearing(plan = {}, { hasWidgets = false } = {}) {
    const phone = Object.assign(new Phone(), { hasWidgets });
    afterThisTest(() => phone.kill());
    system.wakeApp = async (toScreen) => {
      if (toScreen) await phone.open();
      else phone.app ??= phone.startProcess();
      return phone.onScreen;
    };
    system.isAppRunning = () => phone.app !== null;
    launcher.wakeApp = system.wakeApp;
    widgetKit.isAppInFront = () => phone.onScreen;
    await phone.open();
    await phone.signIn(plan);
    await phone.perform(tapIn(today('08:00')));
    return phone;
  }

  startProcess() {
    jest.resetModules();
    const appState = jest.requireActual('../support/app-state');
    appState.resetAppState();
    appState.setAppState('background');
    jest.requireActual('../support/network').answerCallsWith((request) => this.server.respond(request));
    jest.requireActual('@/lib/alerts/start').startAlerts();
    const { Linking } = jest.requireActual('react-native');
    const linkListeners = [];
    Linking.addEventListener = (_type, listener) => linkListeners.push(listener);
    const widgets = this.hasWidgets ? jest.requireActual('@/components/widgets/phone-widgets').phoneWidgets : null;
    jest.requireActual('@/lib/outside/start').startOutsideTaps(widgets);
    return {
      Linking,
      linkListeners,
      ...jest.requireActual('@/app/+native-intent'),
      ...jest.requireActual('@/lib/outside/reports'),
      ...appState,
      ...jest.requireActual('@/lib/store/state'),
      ...jest.requireActual('@/lib/store/clock'),
      ...jest.requireActual('@/lib/sync/signed-in'),
      ...jest.requireActual('@/lib/sync/account'),
    };
  }

  async signIn(plan = {}) {
    const user = { id: randomUUID(), email: 'wearer@example.com', emailVerified: true, hasPassword: true };
    this.server = new RecordKeeper(user.id);
    this.server.accept(setUpChanges(user.id, plan, Date.now(), HOME_ZONE));
    await this.app.beginSignIn({ user, accessToken: 'access', refreshToken: 'refresh' });
    await finishPromises();
  }

  async open() {
    this.app ??= this.startProcess();
    this.onScreen = true;
    this.app.setAppState('active');
    this.app.stopClock ??= this.app.runClock();
    await this.app.resumeSession();
    await finishPromises();
  }

  /** As when the system reclaims the app. Its alarms stay. */
  kill() {
    const now = Date.now();
    // This also winds the clock back.
    jest.clearAllTimers();
    jest.setSystemTime(now);
    system.forgetApp();
    iconMenu.forgetApp();
    [this.app, this.onScreen] = [null, false];
  }

  forceStop() {
    this.kill();
    system.forceStop();
  }

  /** The shade is emptied, and the triggers stay. */
  restart() {
    this.kill();
    system.shown.clear();
  }

  /** Answers where the router goes. A link that starts the app is told both as its opening link and as an event. */
  async followLink(url) {
    const initial = !this.onScreen;
    await this.open();
    this.app.Linking.getInitialURL = async () => url;
    const route = this.app.redirectSystemPath({ path: url, initial });
    for (const listener of this.app.linkListeners) listener({ url });
    await finishPromises();
    return route;
  }

  /** What the screen is to say about the last press. */
  get report() {
    return this.app.usePressReport.getState();
  }

  async perform(edit) {
    await this.app.perform(edit);
    await finishPromises();
  }

  async waitUntil(time) {
    const end = time.includes('T') ? Date.parse(time) : today(time);
    while (Date.now() < end) {
      jest.advanceTimersByTime(Math.min(end - Date.now(), this.onScreen ? SECOND : 30 * SECOND));
      await system.fireDueAlarms();
      await finishPromises();
    }
  }

  async press(buttonTitle, notification = system.sounded.at(-1).notification) {
    await system.press(notification, buttonTitle);
    await finishPromises();
  }

  /** Saves changes on the server, as another device would. */
  async changeElsewhere(changes) {
    this.server.accept(changes);
  }

  get records() {
    return this.app.useTracker.getState().account.records;
  }

  /** When each notification sounded, in UTC. */
  get heard() {
    return system.sounded.map(({ at }) => clockTime(at));
  }

  get sessions() {
    return this.records.history.sessions.map(
      ({ from, to }) => `${clockTime(from)}-${to < Infinity ? clockTime(to) : ''}`,
    );
  }
}

/** An hour's dinner on each of three days, and today a break from 06:30 up to the In at 08:00. */
export const USUAL_DAYS = [
  wornBetween('2027-01-03T00:00Z', '2027-01-03T19:00Z'),
  wornBetween('2027-01-03T20:00Z', '2027-01-04T19:00Z'),
  wornBetween('2027-01-04T20:00Z', '2027-01-05T19:00Z'),
  wornBetween('2027-01-05T20:00Z', '2027-01-06T06:30Z'),
];
