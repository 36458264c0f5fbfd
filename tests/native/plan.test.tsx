import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { planOf } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';

import { wornBetween } from '../support/records';
import { region } from './support/fakes/expo-localization';
import { pick } from './support/pick';
import { currentPath, openApp, settle } from './support/screens';
import { records, seed, signIn } from './support/wearer';

const PLAN = { startDate: '2026-12-30', alignerCount: 3, defaultDays: 7 };

async function press(element) {
  fireEvent.press(typeof element === 'string' ? screen.getByTestId(element) : element);
  await settle();
}

async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await settle();
}

test('Plan Setup creates the plan and its stages, then shows the Dashboard', async () => {
  await signIn(null);
  await openApp('/setup');
  await type('aligner-count', '12');
  await type('daily-goal', '21,5');
  await press('save-plan');
  expect(planOf(records())).toMatchObject({ startDate: '2027-01-06', alignerCount: 12, dailyGoalMin: 1290 });
  expect(records().Stage.rows()).toHaveLength(12);
  expect(currentPath()).toBe('/');
});

test('Plan Setup is not shown before a complete first pull', async () => {
  await signIn(null);
  await useTracker.getState().account.store.transact((draft) => {
    draft.sync = { ...draft.sync, pulledOnce: false };
  });
  await openApp('/setup');
  expect(screen.getByText('Your plan')).toBeOnTheScreen();
  expect(screen.queryByTestId('save-plan')).toBeNull();
});

test('an edit keeps what another device changed while the form was open', async () => {
  const id = await signIn(PLAN);
  await openApp('/setup');
  await type('aligner-count', '5');
  await act(() => seed([{ entity: 'Plan', id, data: { ...planOf(records()), outLimitMin: 30 } }]));
  await press('save-plan');
  expect(planOf(records())).toMatchObject({ alignerCount: 5, outLimitMin: 30 });
});

test('the Stage Editor gives the range of wear days, then moves later dates', async () => {
  await signIn(PLAN);
  await openApp('/more/stages');
  await press('stage-2');
  await type('wear-days', '61');
  await press('save-stage');
  expect(screen.getByText('Enter a whole number of days from 1 to 60.')).toBeOnTheScreen();
  expect(useTracker.getState().account.pending).toEqual([]);
  await type('wear-days', '10');
  await press('save-stage');
  expect(screen.getByTestId('stage-3')).toHaveTextContent(/From 16 Jan/);
});

test('the Dashboard marks a due change in one tap', async () => {
  await signIn(PLAN);
  await openApp('/');
  await press('mark-due-change');
  expect(
    records()
      .Stage.rows()
      .filter(({ data }) => data.changedOn),
  ).toMatchObject([{ data: { number: 1, changedOn: '2027-01-06' } }]);
  expect(screen.queryByTestId('mark-due-change')).toBeNull();
  await press('no-change-photo');
  expect(screen.queryByTestId('photo-offer')).toBeNull();
});

test("the calendar's today is the wearer's, and its Day Sheet marks a change and adds care", async () => {
  region.timeZone = 'Pacific/Kiritimati';
  await signIn(PLAN);
  await openApp('/calendar');
  await press(screen.getByLabelText('Today, Thursday 7 January, 0% of goal'));
  await press(screen.getByText('Started aligner 2'));
  await press('add-care');
  await press('care-cleaning');
  await press('save-care');
  await press('sheet-close');
  expect(screen.getByTestId('day-2027-01-07')).toHaveAccessibleName(/Aligner 2 started, Dental cleaning$/);
  expect(screen.getByTestId('day-2027-01-14')).toHaveAccessibleName(/Aligner 3 starts$/);
});

test('a corrected goal can be back-dated to the start', async () => {
  await signIn(PLAN);
  await openApp('/setup');
  await type('daily-goal', '20');
  await press('goal-from-start');
  await press('save-plan');
  expect(planOf(records())).toMatchObject({ dailyGoalMin: 1200, goalHistory: [] });
  await press('undo-edit');
  expect(planOf(records()).dailyGoalMin).toBe(1320);
});

test('the aligner sheet says why it refuses a number, then skips to one', async () => {
  await signIn(PLAN);
  await openApp('/');
  await press('other-change');
  await press('aligner-other');
  await type('aligner-number', '4');
  await press('save-aligner');
  expect(screen.getByText('Aligner 4 is not in your plan, which has 3.')).toBeOnTheScreen();
  await type('aligner-number', '3');
  expect(screen.getByTestId('next-change')).toHaveTextContent(/Aligner 3 of 3 is in, with 2 skipped/);
  await press('save-aligner');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('3');
});

test('retainers and a pause are added, and removed again', async () => {
  await signIn(PLAN);
  await openApp('/more/stages');
  for (const id of ['add-series', 'series-night-retainer', 'save-series', 'add-time-off', 'save-time-off'])
    await press(id);
  expect(records().Series.rows()[0].data).toEqual({
    kind: 'night-retainer',
    startDate: '2027-01-20',
    startMarked: false,
    startCanSlip: true,
    dailyGoalMin: 480,
    nightsPerWeek: 7,
  });
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  for (const id of ['time-off-row', 'remove-time-off', 'series-row', 'remove-series', 'confirm-yes']) await press(id);
  expect([...records().Series.rows(), ...records().TimeOff.rows()]).toEqual([]);
});

test('Today shows the finish of a series, which can be shared', async () => {
  await signIn({ ...PLAN, startDate: '2026-12-16' });
  await openApp('/');
  expect(await screen.findByText('By the plan, you have finished all 3.')).toBeOnTheScreen();
  expect(screen.getByText('It took 21 days.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share this card')).toBeOnTheScreen();
});

test('Today shows an appointment from the day before', async () => {
  await signIn(PLAN);
  await seed(
    ['2027-01-07', '2027-01-08'].map((date) => ({
      entity: 'CareEvent',
      id: randomUUID(),
      data: { type: 'checkup', date },
    })),
  );
  await openApp('/');
  expect(screen.getByTestId('appointment')).toHaveTextContent(/Checkup tomorrow/);
});

test('time off whose ends two devices have crossed can be put right', async () => {
  const id = randomUUID();
  await signIn(PLAN);
  await seed([{ entity: 'TimeOff', id, data: { kind: 'pause', from: '2027-01-04', to: '2027-01-02' } }]);
  await openApp('/more/stages');
  await press('time-off-row');
  await press('time-off-ends');
  await press('save-time-off');
  expect(records().TimeOff.get(id).data).toMatchObject({ from: '2027-01-04', to: null });
});

test('a wearer whom only the plan has finished can say which aligner is in', async () => {
  await signIn({ ...PLAN, startDate: '2026-12-10' });
  await openApp('/');
  await press('not-finished');
  await type('aligner-number', '2');
  await press('save-aligner');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('2');
  expect(screen.queryByTestId('next-question')).toBeNull();
});

test('night retainers that began by the plan alone give way to "I am on number…" on Today', async () => {
  await signIn({ ...PLAN, startDate: '2026-12-01' });
  const nights = { kind: 'night-retainer', startDate: '2026-12-22', startCanSlip: true };
  await seed([{ entity: 'Series', id: randomUUID(), data: nights }]);
  await openApp('/');
  await press('not-finished');
  await type('aligner-number', '2');
  await press('save-aligner');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('2');
  expect(screen.queryByTestId('finish-card')).toBeNull();
});

test('an aligner’s row keeps a number on one line with its unit', async () => {
  await signIn(PLAN);
  await openApp('/more/stages');
  expect(screen.getByTestId('stage-1')).toHaveTextContent(/· 7\u00a0days/, { normalizer: (text) => text });
});

test('a joiner whose aligner has had its days stays on it, and Today asks about the change', async () => {
  await signIn(null);
  await openApp('/setup');
  await press('under-way');
  await type('current-number', '14');
  pick('Since', '2026-05-01');
  await settle();
  expect(screen.getByTestId('next-change')).toHaveTextContent(/Aligner 15 was due on Friday 15 May\./);
  await press('save-plan');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('14');
  expect(screen.getByTestId('change-question')).toHaveTextContent(/Aligner 15 was due/);
  await press('mark-due-change');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('15');
  expect(screen.queryByTestId('change-question')).toBeNull();
});

test('Plan Setup asks before dropping what was typed, and is valid as it opens from any tab', async () => {
  await signIn(null);
  await openApp('/setup');
  await type('aligner-count', '9');
  await press('close-setup');
  await press('confirm-no');
  expect(screen.getByTestId('aligner-count')).toHaveDisplayValue('9');
  for (const id of ['close-setup', 'confirm-yes', 'tab-calendar', 'open-setup', 'save-plan']) await press(id);
  expect(currentPath()).toBe('/');
  expect(screen.getByTestId('current-aligner')).toHaveTextContent('1');
});

async function openJuneDashboard(now, changes = []) {
  jest.setSystemTime(Date.parse(now));
  await signIn({ ...PLAN, startDate: '2026-06-01' });
  await seed(changes);
  await openApp('/');
}

test('the Dashboard marks a change a day late, and the message undoes it', async () => {
  await openJuneDashboard('2026-06-09T12:00Z');
  await press('mark-due-change');
  expect(screen.getByTestId('treatment-card')).toHaveTextContent(/Day 1 of 7/);
  await press('undo-edit');
  expect(screen.getByTestId('treatment-card')).toHaveTextContent(/By the plan/);
});

test('on a change day, the change is asked about before taps that were forgotten', async () => {
  await openJuneDashboard('2026-06-08T08:00Z', [wornBetween('2026-06-01T00:00Z', null)]);
  expect(screen.getByTestId('change-question')).toHaveTextContent(/unconfirmed/);
  await press('mark-due-change');
  expect(screen.getByTestId('long-session')).toBeOnTheScreen();
});

test('a question about wear that was ignored for a day gives way to an unanswered change', async () => {
  const weekend = wornBetween('2026-06-05T18:00Z', '2026-06-08T07:00Z');
  await openJuneDashboard('2026-06-10T08:00Z', [
    { ...weekend, data: { ...weekend.data, source: 'toggle' } },
    wornBetween('2026-06-08T07:30Z', '2026-06-09T07:00Z'),
    wornBetween('2026-06-09T07:30Z', '2026-06-10T07:00Z'),
    wornBetween('2026-06-10T07:30Z', null),
  ]);
  await press('mark-change-on-time');
  await press('no-change-photo');
  expect(screen.getByTestId('long-session')).toBeOnTheScreen();
});
