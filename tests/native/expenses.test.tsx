import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { syncNow } from '@/lib/sync/signed-in';

import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { region } from './support/fakes/expo-localization';
import { openApp, settle } from './support/screens';
import { server, signInOnline } from './support/server';
import { records, signIn } from './support/wearer';

const expenses = () =>
  records()
    .Expense.rows()
    .map(({ data }) => data);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function startExpense(amount) {
  await signIn();
  await openApp('/more/expenses');
  await press('Add expense');
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
}

test("an amount is read in the phone's currency, with its decimal mark", async () => {
  Object.assign(region, { languageTag: 'en-TN', currencyCode: 'TND', decimalSeparator: ',' });
  await startExpense('1,250');
  fireEvent.press(screen.getByRole('radio', { name: 'Elastics' }));
  await press('Save');
  expect(expenses()).toEqual([
    { amountMinor: 1250, currency: 'TND', category: 'elastics', date: '2027-01-06', note: null },
  ]);
  expect(screen.getByTestId('expense-total')).toHaveTextContent('1,250 TND');
  expect(screen.getByLabelText('Pie chart: Elastics 100.0%')).toBeOnTheScreen();
});

test('a refund lowers the total until it is switched off again, and one currency has no picker', async () => {
  await startExpense('50');
  fireEvent.press(screen.getByTestId('expense-refund'));
  await press('Save');
  expect(screen.getByTestId('expense-total')).toHaveTextContent('−50.00 GBP');
  expect(screen.queryByTestId('pie-currency')).toBeNull();
  fireEvent.press(screen.getByTestId('expense-row'));
  await settle();
  fireEvent.press(screen.getByTestId('expense-refund'));
  await press('Save');
  expect(screen.getByTestId('expense-total')).toHaveTextContent('50.00 GBP');
});

test('one form adds five instalments, of which four are upcoming, and Undo removes them all', async () => {
  await startExpense('200');
  fireEvent.press(screen.getByTestId('expense-repeats'));
  fireEvent.changeText(screen.getByLabelText('Number of payments'), '5');
  await press('Save');
  expect(screen.getByTestId('expense-total')).toHaveTextContent('200.00 GBP');
  expect([expenses().length, screen.getAllByText(/Upcoming/).length]).toEqual([5, 4]);
  fireEvent.press(screen.getByTestId('undo-edit'));
  await settle();
  expect(expenses()).toEqual([]);
});

test('a full disk is reported, and the form keeps what was typed', async () => {
  await startExpense('14.99');
  disk.fill();
  await press('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('14.99');
  disk.capacityBytes = Infinity;
  await press('Save');
  expect(expenses()).toMatchObject([{ amountMinor: 1499, currency: 'GBP' }]);
});

test('two quick presses of Save add one expense', async () => {
  await startExpense('20');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(expenses()).toHaveLength(1);
});

const expense = (category, amountMinor, currency, date = '2027-01-05') => ({
  entity: 'Expense',
  id: randomUUID(),
  data: { category, amountMinor, currency, date, note: null },
});

async function openWithSynced(changes) {
  await signInOnline();
  await server.push(changes);
  await syncNow();
  await openApp('/more/expenses');
}

async function tap(element) {
  fireEvent.press(element);
  await settle(1000);
}

test('each currency has its own total and pie, and both follow an edit and a deletion', async () => {
  await openWithSynced([
    expense('aligners', 300000, 'EUR'),
    expense('other', 100000, 'EUR'),
    expense('checkup', 3000, 'JPY', '2027-01-04'),
  ]);
  expect(screen.getByTestId('total-EUR')).toHaveTextContent(/4,000\.00 EUR/);
  expect(screen.getByTestId('share-aligners')).toHaveTextContent(/75\.0%/);
  await tap(screen.getByTestId('pie-currency'));
  await tap(screen.getByTestId('pie-currency-JPY'));
  expect(screen.getByTestId('share-checkup')).toHaveTextContent(/3,000 JPY100\.0%/);

  const checkup = () => screen.getAllByTestId('expense-row').at(-1);
  await tap(checkup());
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3000');
  fireEvent.changeText(screen.getByLabelText('Amount'), '４５００');
  await press('Save');
  expect(screen.getByTestId('total-JPY')).toHaveTextContent(/4,500 JPY/);

  await tap(checkup());
  await press('Delete');
  await tap(screen.getByTestId('confirm-yes'));
  expect(screen.getByTestId('expense-total')).toHaveTextContent('4,000.00 EUR');
  await act(syncNow);
  expect(await server.records('Expense')).toHaveLength(2);
});

test('a later expense is upcoming, an unknown category is Other, and a form saves only what it changed', async () => {
  const known = expense('whitening', 5000, 'GBP', '2026-01-05');
  await openWithSynced([known, expense('checkup', 9900, 'GBP', '2098-01-05')]);
  expect(screen.getByTestId('expense-total')).toHaveTextContent('50.00 GBP');
  expect(screen.getByTestId('share-other')).toHaveTextContent(/100\.0%/);
  const [later, earlier] = screen.getAllByTestId('expense-row');
  expect(later).toHaveTextContent(/Upcoming/);

  await tap(earlier);
  fireEvent.changeText(screen.getByLabelText(/^Note/), 'From this phone');
  await server.push([{ ...known, data: { ...known.data, amountMinor: 6000 } }]);
  await press('Save');
  await act(syncNow);
  expect((await server.records('Expense')).find(({ id }) => id === known.id).data).toMatchObject({
    category: 'whitening',
    amountMinor: 6000,
    note: 'From this phone',
  });
});
