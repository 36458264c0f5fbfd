import { fireEvent, screen } from '@testing-library/react-native';

import { disk } from './support/fakes/@react-native-async-storage/async-storage';
import { region } from './support/fakes/expo-localization';
import { openApp, settle } from './support/screens';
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
  Object.assign(region, { languageTag: 'fr-TN', currencyCode: 'TND', decimalSeparator: ',' });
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
