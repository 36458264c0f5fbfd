import { act, fireEvent, screen } from '@testing-library/react-native';

import { startCalendarSync, useCalendarStatus } from '@/lib/alerts/calendar-sync';
import { keyValue } from '@/lib/device/storage/key-value';
import { t } from '@/lib/domain/language';
import { changeReminderSettings, reminderSettingsOf } from '@/lib/domain/records/settings';
import { markStarted } from '@/lib/domain/treatment/edits/marks';
import { setWearDays } from '@/lib/domain/treatment/edits/moves';
import { addSeries } from '@/lib/domain/treatment/edits/series-edits';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { chooseLanguage } from '@/lib/store/language';
import { perform, useTracker } from '@/lib/store/state';
import { endSignIn } from '@/lib/sync/signed-in';

import { setAppState } from './support/app-state';
import { afterThisTest } from './support/cleanup';
import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { deviceCalendar } from './support/fakes/expo-calendar/legacy';
import { region } from './support/fakes/expo-localization';
import { openApp, settle } from './support/screens';
import { records, seed, signIn } from './support/wearer';

const PLAN = { startDate: '2027-01-01', alignerCount: 3, defaultDays: 7 };
const PLANNED = ['2027-01-08 Change to aligner 2', '2027-01-15 Change to aligner 3'];

const shown = () =>
  deviceCalendar.events
    .map(({ first, last, title }) => `${first === last ? first : `${first}/${last}`} ${title}`)
    .sort();

async function apply(edit) {
  await act(() => perform(edit));
  await settle();
}

async function comeBack() {
  act(() => setAppState('active'));
  await settle();
}

async function start(plan = PLAN) {
  const userId = await signIn(plan);
  afterThisTest(startCalendarSync());
  await settle();
  return userId;
}

async function startSyncing(plan = PLAN) {
  deviceCalendar.status = 'granted';
  const userId = await start(plan);
  await apply(changeReminderSettings({ calendarSync: true }));
  return userId;
}

async function flipSwitch() {
  fireEvent.press(screen.getByTestId('calendar-sync'));
  await settle();
}

test.each(['Pacific/Kiritimati', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Pago_Pago'])(
  'in %s each change is one all-day event on its own date',
  async (timeZone) => {
    region.timeZone = timeZone;
    await startSyncing();
    expect(shown()).toEqual(PLANNED);
  },
);

test('a change of language words the same events again', async () => {
  await startSyncing();
  const ids = deviceCalendar.events.map(({ id }) => id);
  afterThisTest(() => chooseLanguage(null));
  await act(() => chooseLanguage('pseudo'));
  await settle();
  expect(shown()).not.toEqual(PLANNED);
  expect(shown()[0]).toBe(`2027-01-08 ${t('Change to aligner {number}', { number: 2 })}`);
  expect(deviceCalendar.events.map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['this release', (claim) => claim],
  ['2.0.0', ({ userId, ids }) => ({ userId, ids })],
])('a title that the wearer edited stays through changes of language, on events from %s', async (_, asStored) => {
  await startSyncing();
  const [claim] = await keyValue.read([STORAGE_KEYS.calendarEvents]);
  await keyValue.write([[STORAGE_KEYS.calendarEvents, JSON.stringify(asStored(JSON.parse(claim)))]]);
  deviceCalendar.events[0].title = 'New trays!';
  afterThisTest(() => chooseLanguage(null));
  await act(() => chooseLanguage('pseudo'));
  await settle();
  expect(shown()).toEqual(['2027-01-08 New trays!', `2027-01-15 ${t('Change to aligner {number}', { number: 3 })}`]);
  await act(() => chooseLanguage(null));
  await settle();
  expect(shown()).toEqual(['2027-01-08 New trays!', PLANNED[1]]);
});

test('the switch adds the events and takes them away again', async () => {
  await start();
  await openApp('/more/stages');
  expect(deviceCalendar.status).toBe('undetermined');
  await flipSwitch();
  expect(screen.getByTestId('calendar-sync')).toBeChecked();
  expect(shown()).toEqual(PLANNED);
  await flipSwitch();
  expect(shown()).toEqual([]);
});

test('refinements get events of their own, beside those with the same numbers', async () => {
  await startSyncing();
  await apply(addSeries({ kind: 'aligners', startDate: '2027-02-01', alignerCount: 2, defaultDays: 7 }));
  expect(shown()).toEqual([
    ...PLANNED,
    '2027-02-01 Change to refinement aligner 1',
    '2027-02-08 Change to refinement aligner 2',
  ]);
});

test('a refusal leaves the switch off with a note, and saves nothing', async () => {
  deviceCalendar.answer = 'denied';
  await start();
  await openApp('/more/stages');
  await flipSwitch();
  expect(screen.getByTestId('calendar-sync')).not.toBeChecked();
  expect(screen.getByTestId('calendar-note')).toHaveTextContent(/has not allowed access/);
  expect(useTracker.getState().account.pending).toEqual([]);
});

test('permission withdrawn on this phone turns its switch off, and not the setting that other devices share', async () => {
  const userId = await start();
  await seed([
    { entity: 'ReminderSettings', id: userId, data: { ...reminderSettingsOf(records()), calendarSync: true } },
  ]);
  await openApp('/more/stages');
  expect(screen.getByTestId('calendar-note')).toHaveTextContent(/on for another device/);
  deviceCalendar.status = 'denied';
  await comeBack();
  expect(screen.getByTestId('calendar-sync')).not.toBeChecked();
  deviceCalendar.status = 'granted';
  await comeBack();
  expect(shown()).toEqual(PLANNED);
  expect(useTracker.getState().account.pending).toEqual([]);
});

test('events move when dates shift, and keep what the wearer added to them', async () => {
  await startSyncing();
  const added = { alarms: [{ relativeOffset: -60 }], location: 'Bathroom' };
  const ids = deviceCalendar.events.map((event) => Object.assign(event, added).id);
  await apply(saveMove(records().userId, setWearDays({ number: 2 }, 10)));
  await apply(saveMove(records().userId, markStarted(2, '2027-01-06')));
  expect(shown()).toEqual(['2027-01-06 Change to aligner 2', '2027-01-16 Change to aligner 3']);
  expect(deviceCalendar.events).toMatchObject(ids.map((id) => ({ id, ...added })));
});

test('a change of zone and a return to the app write nothing', async () => {
  await startSyncing();
  const { writes } = deviceCalendar;
  region.timeZone = 'America/Los_Angeles';
  useTracker.setState({ deviceZone: region.timeZone });
  await comeBack();
  expect([deviceCalendar.writes, shown()]).toEqual([writes, PLANNED]);
});

test('a long plan that was interrupted before its ids were saved is finished with no duplicate', async () => {
  deviceCalendar.writesBeforeFailure = 150;
  await startSyncing({ ...PLAN, alignerCount: 200, defaultDays: 14 });
  expect(useCalendarStatus.getState().failed).toBe(true);
  deviceCalendar.writesBeforeFailure = Infinity;
  await comeBack();
  expect(useCalendarStatus.getState().failed).toBe(false);
  expect([shown().length, new Set(shown()).size, deviceCalendar.calendars.length]).toEqual([199, 199, 2]);
});

test('hiding the calendar or moving an event to another makes no duplicate, and a deleted one returns', async () => {
  await startSyncing({ ...PLAN, alignerCount: 4 });
  deviceCalendar.calendars[1].isVisible = false;
  deviceCalendar.events[0].calendarId = 'work';
  deviceCalendar.events.pop();
  await comeBack();
  expect(shown()).toEqual([...PLANNED, '2027-01-22 Change to aligner 4']);
});

test('signing out removes our events and no other, even one in our calendar under one of our ids', async () => {
  const userId = await startSyncing();
  Object.assign(deviceCalendar.events[0], { title: 'Dinner', notes: '' });
  const sibling = {
    ...deviceCalendar.events[1],
    id: 'sibling',
    notes: '[aligner-tracker 00000000 3]',
    title: 'Theirs',
  };
  deviceCalendar.events.push(sibling);
  await act(() => endSignIn(userId, 'chosen'));
  await settle();
  expect(shown()).toEqual(['2027-01-08 Dinner', '2027-01-15 Theirs']);
});

describe('when the app is killed', () => {
  const PROCESS_START = { phase: 'starting', account: null };

  async function syncThenKill() {
    deviceCalendar.status = 'granted';
    const userId = await signIn(PLAN);
    const kill = startCalendarSync();
    await apply(changeReminderSettings({ calendarSync: true }));
    kill();
    return userId;
  }

  test.each([
    ['all', Infinity, 2],
    ['only some', 2, 1],
  ])('between a sign-out and its clean-up, the next start removes them, with %s written', async (_, writes, count) => {
    deviceCalendar.writesBeforeFailure = writes;
    await endSignIn(await syncThenKill(), 'chosen');
    expect(shown()).toHaveLength(count);

    deviceCalendar.writesBeforeFailure = Infinity;
    useTracker.setState(PROCESS_START);
    jest.isolateModules(() => {
      afterThisTest(jest.requireActual('@/lib/alerts/calendar-sync').startCalendarSync());
      void jest.requireActual('@/lib/sync/signed-in').resumeSession();
    });
    await settle();
    expect([shown(), [...disk.values.keys()]]).toEqual([[], []]);
  });

  test('while signed in, the events stay through a start at which the store is slow or unreadable', async () => {
    await syncThenKill();
    const signedIn = useTracker.getState();
    useTracker.setState(PROCESS_START);
    afterThisTest(startCalendarSync());
    await settle();
    useTracker.setState({ phase: 'unreadable' });
    await settle();
    expect(shown()).toEqual(PLANNED);
    useTracker.setState(signedIn);
  });
});
