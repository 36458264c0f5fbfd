import { fireEvent, screen } from '@testing-library/react-native';

import { fixture } from './support/backup';
import { documentPicker } from './support/fakes/expo-document-picker';
import { storedFiles } from './support/photos';
import { openApp, settle } from './support/screens';
import { records, signIn } from './support/wearer';

test('a CSV is shown before it is saved, and no copy of it stays on the phone', async () => {
  await signIn({ startDate: '2026-06-01' });
  await openApp('/more/account');
  documentPicker.chosen = { name: 'days.csv', bytes: fixture('import/days-spreadsheet.csv') };
  fireEvent.press(screen.getByTestId('restore'));
  await settle(1000);
  await settle(10);
  expect(screen.getAllByTestId('import-day')[2]).toHaveTextContent(/20 h 15 m/);
  expect([records().history.imports, storedFiles()]).toEqual([[], []]);
  fireEvent.press(screen.getByTestId('import-confirm'));
  await settle(10);
  expect(screen.getByTestId('import-row')).toHaveTextContent(/days\.csv13 Jun 2026 – 15 Jun 2026/);
  expect(storedFiles()).toEqual([]);
});

test('a CSV whose numbers could be hours or hours and minutes waits for the answer', async () => {
  await signIn({ startDate: '2026-06-01' });
  await openApp('/more/account');
  documentPicker.chosen = { name: 'days.csv', bytes: Buffer.from('Date,Hours\n2026-06-13,21.30') };
  fireEvent.press(screen.getByTestId('restore'));
  await settle(1000);
  await settle(10);
  expect(screen.queryByTestId('import-confirm')).toBeNull();
  fireEvent.press(screen.getByText('Hours and minutes'));
  await settle(10);
  expect(screen.getByTestId('import-day')).toHaveTextContent(/21 h 30 m/);
});
