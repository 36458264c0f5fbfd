import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { HOUR, MINUTE } from '@/lib/domain/time/units';

import { wornBetween } from '../support/records';
import { setAppState } from './support/app-state';
import { region } from './support/fakes/expo-localization';
import { currentPath, settle } from './support/screens';
import { choose, expectShown, expectTexts, openAt, press } from './support/wear-screens';

async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

describe('the log', () => {
  const openLog = (date, sessions = []) =>
    openAt('2026-11-02T15:00Z', { startDate: '2026-01-01' }, sessions, `/log/${date}`);

  async function add(button, start, end) {
    await press(button);
    await chooseTimes(start, end);
  }

  async function chooseTimes(start, end) {
    await choose('start-time', start);
    await choose('end-time', end);
  }

  test('an end before the start offers the next day, and over 24 hours needs confirming', async () => {
    await openLog('2026-10-30');
    await add('add-wear', '23:00', '01:00');
    await press('end-next-day');
    await press('save-session');
    expectTexts('session-row', /23:00 – Sat 01:00.*1 h on this day.*2 h 00 m/);

    await press('session-row');
    await choose('end-date', '2026-11-01');
    await press('save-session');
    expectShown('This session is 26 h long');
    await press('confirm-yes');
    await press('next-day');
    expectTexts('day-worn', '24 h 00 m');
    expect(currentPath()).toBe('/log/2026-10-31');
  });

  test('22:00 to 07:00 today is last night, and both days are shown before it is saved', async () => {
    await openLog('2026-11-02');
    await add('add-wear', '22:00', '07:00');
    expectTexts('day-change', /Sun 1 Nov0 h 00 m.*2 h 00 m/, /Today0 h 00 m.*7 h 00 m/);
    await press('save-session');
    expectTexts('session-row', /Sun 22:00 – 07:00/);
  });

  test('a break from 23:45 to 00:15 today is last night’s', async () => {
    await openLog('2026-11-02', [wornBetween('2026-11-01T20:00Z', null)]);
    await add('add-break', '23:45', '00:15');
    expectTexts('break-length', 'Out for 30 m · Sun 1 Nov to Mon 2 Nov');
    await press('save-break');
    expectTexts('break-row', /Sun 23:45 – 00:15.*30 m/);
    expectTexts('day-worn', '14 h 45 m');
  });

  test('wear added to a day spent elsewhere takes that zone, which the form names and can change', async () => {
    await openLog('2026-10-19', [wornBetween('2026-10-18T12:00Z', '2026-10-19T02:00Z', 'America/New_York')]);
    await press('add-wear');
    expectShown('Times are in New York time.');
    await chooseTimes('08:00', '12:00');
    await press('change-zone');
    await press('fixed-zone');
    fireEvent.changeText(screen.getByTestId('fixed-zone-search'), 'Chicago');
    await press('fixed-zone-America/Chicago');
    await press('save-session');
    expectTexts('session-row', /08:00 – 12:00.*Chicago time/);
  });

  test('a session is shown and edited in its own zone, and an untouched start keeps its instant', async () => {
    await openLog('2026-10-25', [wornBetween('2026-10-25T00:05Z', '2026-10-25T05:00Z', 'Europe/Helsinki')]);
    expectTexts('session-row', /03:05 – 07:00.*Helsinki time/);
    await press('session-row');
    expect(screen.getByRole('radio', { name: 'Before the clocks went back' })).toBeChecked();
    await choose('end-time', '06:00');
    await press('save-session');
    expectTexts('day-worn', '3 h 55 m');
  });

  test('a time that the clocks skipped is explained and not saved', async () => {
    region.timeZone = 'America/New_York';
    await openLog('2026-03-08');
    await add('add-wear', '02:30', '08:00');
    await press('save-session');
    expectShown('02:30 does not exist on 8 Mar in New York');
    expect(screen.queryByTestId('session-row', { includeHiddenElements: true })).toBeNull();
  });

  test('an overlap from two devices reads as one session, and a link to no real date opens today', async () => {
    await openLog('2026-02-30', [
      wornBetween('2026-11-02T08:00Z', '2026-11-02T12:00Z'),
      wornBetween('2026-11-02T11:00Z', '2026-11-02T15:00Z'),
    ]);
    expectTexts('day-worn', '7 h 00 m');
    expectTexts('session-row', /08:00 – 15:00/);
  });

  test('25 minutes typed against a tapped edge add 25, whatever that tap’s seconds', async () => {
    await openLog('2026-11-02', [wornBetween('2026-11-02T08:00:00Z', '2026-11-02T12:00:40Z')]);
    await add('add-wear', '12:00', '12:25');
    expectTexts('span-length', '0 h 25 m');
    expectTexts('day-change', /4 h 00 m.*4 h 25 m/);
  });
});

const at = (day, time) => `2026-06-${String(day).padStart(2, '0')}T${time}+01:00`;

describe('the Dashboard', () => {
  const plan = { startDate: '2026-06-01' };
  const openInSince = (time, changes = {}, now = at(11, '14:00')) =>
    openAt(now, { ...plan, ...changes }, [wornBetween(at(11, time), null)]);

  /** The app stays open while the clock jumps, and only its next timer tells it. */
  async function skip(ms) {
    jest.setSystemTime(Date.now() + ms - MINUTE);
    await settle(MINUTE);
  }

  test('rolls over at midnight, and asks once about each 24 hours with no tap', async () => {
    await openInSince('00:00');
    expectTexts('today-worn', '14 h 00 m');
    expect(screen.getByRole('heading', { name: 'Today’s goal is within reach.' })).toHaveProp('aria-level', 1);
    expectTexts('today-card', /2 h of out time left/);

    await skip(10 * HOUR + 5 * MINUTE);
    expectTexts('today-worn', '0 h 05 m');
    expectShown('Friday 12 June');
    await pressRole('button', /They stayed in/);
    expectTexts('long-session');

    jest.setSystemTime(Date.parse(at(15, '09:30')));
    act(() => setAppState('active'));
    await settle();
    expectTexts('today-worn', '9 h 30 m');
    expect(within(screen.getByTestId('week-glance')).getAllByLabelText(/goal met/)).toHaveLength(4);
    // It is also change day, and the change is asked about first.
    await pressRole('button', /I’ve switched/);
    expectTexts('long-session', /No taps since Fri 00:05/);
  });

  test.each(['in', 'out'])('a typed Out and In make a break, when saved under %s', async (side) => {
    await openInSince('01:00');
    await press('repair-tap');
    await choose('out-time', '06:00');
    await choose('in-time', '06:30');
    await press(`save-${side}-time`);
    expectShown('In since 06:30');
    await pressRole('link', 'Wear log');
    expectTexts('session-row', /01:00 – 06:00/, /06:30 – still in/);
  });

  test('a late, forgotten or mistaken tap is fixed in two taps', async () => {
    const repair = async (choice) => {
      await press('repair-tap');
      await press(choice);
    };
    await openInSince('10:00');
    await repair('in-earlier-30');
    expectShown('In since 09:30');
    await repair('out-earlier-15');
    expectShown('Out since 13:45');

    await repair('in-earlier-30');
    expectShown('Choose a time after 13:45, when you took them out.');
    await choose('in-time', '13:52');
    expect(screen.queryByText(/Choose a time after 13:45/)).toBeNull();
    await press('save-in-time');
    expectShown('In since 13:52');

    await press('undo-edit');
    expectShown('Out since 13:45');
    await press('wear-in');
    expectShown('In since 14:00');
    await press('undo-tap');
    expectShown('Out since 13:45');
    await repair('undo-last-tap');
    expectShown('In since 09:30');
  });

  test('after a flight west, In moves the ring to the new zone and assumes no break', async () => {
    region.timeZone = 'America/New_York';
    await openInSince('10:00', {}, at(12, '01:00'));
    expectShown('Fri 12 Jun in London');
    await press('wear-in');
    expect(screen.getByRole('progressbar', { name: 'Worn today' })).toBeOnTheScreen();
    expectTexts('today-worn', '14 h 00 m');
    expectTexts('missing-tap');
  });

  test('with a fixed zone the day starts at that zone’s midnight, and the ring names it', async () => {
    await openInSince('00:00', { tzMode: 'fixed', fixedTz: 'America/New_York' });
    expectTexts('today-worn', '9 h 00 m');
    expectShown('Thu 11 Jun in New York');
  });

  test('an Out that was left for days is not called an overrun, and offers no snooze', async () => {
    await openAt(at(11, '12:00'), {}, []);
    await press('wear-out');
    expectTexts('out-card', /./);
    await skip(59.5 * HOUR);
    expectTexts('out-card');
    expect(screen.queryByText(/over your limit|Snooze/)).toBeNull();
  });
});

describe('forgotten taps', () => {
  const open = (now, sessions) => openAt(now, { startDate: '2026-06-08', countFrom: 'first-log' }, sessions);

  /** Out for 40 minutes at 12:30 and an hour at 19:00, from Monday to the Out on Friday evening. */
  const WORKING_WEEK = [8, 9, 10, 11, 12].flatMap((day) => [
    wornBetween(day === 8 ? at(8, '00:00') : at(day - 1, '20:00'), at(day, '12:30')),
    wornBetween(at(day, '13:10'), at(day, '19:00')),
  ]);

  test('a second In assumes the usual lunch at once, and its time can be changed', async () => {
    await open(at(15, '13:20'), [...WORKING_WEEK, wornBetween(at(15, '08:00'), null)]);
    await press('wear-in');
    expectTexts('missing-tap', /Counted as out from 12:40, as usual\./);
    expectTexts('today-worn', '4 h 40 m');
    expectTexts('long-gap');
    await press('other-time');
    await choose('tap-time', '13:00');
    await press('save-tap-time');
    expectTexts('today-worn', '5 h 00 m');
    expect(screen.getByTestId('long-gap')).toBeOnTheScreen();
  });

  test('the forecast takes off the usual dinner, and a missed lunch is added in two taps', async () => {
    await open(at(12, '17:00'), [...WORKING_WEEK.slice(0, -2), wornBetween(at(11, '20:00'), null)]);
    expectTexts('forecast', '23 h 00 m today, with your usual dinner.');
    await press('missed-break');
    await press('save-break');
    expectTexts('today-worn', '16 h 20 m');
    expectTexts('forecast', /^22 h 20 m/);
  });

  test('a morning time for last night’s In asks when they came out, and erases no night', async () => {
    await open(at(15, '10:00'), [wornBetween(at(14, '22:00'), null)]);
    await press('repair-tap');
    await choose('in-time', '08:00');
    expectShown('When did they come out?');
    await choose('between-time', '07:40');
    await press('save-in-time');
    expectTexts('today-worn', '9 h 40 m');
  });

  test('an Out and an In typed the morning after make a break today', async () => {
    await open(at(15, '10:00'), [wornBetween(at(14, '19:30'), null)]);
    await press('repair-tap');
    await choose('out-time', '07:30');
    await choose('in-time', '08:00');
    await press('save-in-time');
    expectTexts('today-worn', '9 h 30 m');
  });
});
