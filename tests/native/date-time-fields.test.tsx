import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { useTracker } from '@/lib/store/state';

import { systemPicker } from './support/fakes/@react-native-community/datetimepicker';
import { pick } from './support/pick';

function Held({ Field, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Field label="When" testID="when" value={value} onChange={setValue} {...props} />;
}

beforeAll(() => MaterialIcons.loadFont());
beforeEach(() => useTracker.setState({ conventions: NEUTRAL_CONVENTIONS }));

test.each([
  [DateField, '2027-01-06', '2027-01-06'],
  [TimeField, 0, '00:00'],
  [TimeField, 1439, '23:59'],
])('the picker opens on the value of the field, whatever the zone of the phone (%#)', (Field, initial, shown) => {
  render(<Held Field={Field} initial={initial} />);
  fireEvent.press(screen.getByTestId('when'));
  expect(systemPicker.shown()).toBe(shown);
});

test.each([
  [DateField, '2027-01-06', '2026-12-31', '31 Dec 2026'],
  [TimeField, 600, '00:00', '00:00'],
  [TimeField, 600, '02:30', '02:30'],
  [TimeField, 600, '23:59', '23:59'],
])('what is picked is what the field holds (%#)', (Field, initial, picked, text) => {
  render(<Held Field={Field} initial={initial} />);
  pick('When', picked);
  expect(screen.getByTestId('when')).toHaveAccessibleName(`When: ${text}`);
  expect(systemPicker.shown()).toBeNull();
});

test.each([
  ['2027-01-07', '6 Jan 2027'],
  ['2026-12-31', '1 Jan 2027'],
])('%s, a day outside the limits, becomes %s', (picked, text) => {
  render(<Held Field={DateField} initial="2027-01-03" min="2027-01-01" max="2027-01-06" />);
  pick('When', picked);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('limits that cross, as when another field has just moved, still open a picker', () => {
  render(<Held Field={DateField} initial="2027-01-03" min="2027-02-01" max="2027-01-06" />);
  fireEvent.press(screen.getByTestId('when'));
  expect(systemPicker.shown()).toBe('2027-01-03');
});

test('cancelling changes nothing', () => {
  const onChange = jest.fn();
  render(<TimeField label="When" testID="when" value={600} onChange={onChange} />);
  fireEvent.press(screen.getByTestId('when'));
  act(() => systemPicker.cancel());
  expect(onChange).not.toHaveBeenCalled();
});

test('the fields follow the clock style and date order of the device', () => {
  useTracker.setState({ conventions: { ...NEUTRAL_CONVENTIONS, uses24Hours: false, monthFirst: true } });
  render(
    <>
      <Held Field={DateField} initial="2027-01-06" />
      <Held Field={TimeField} initial={870} />
    </>,
  );
  expect(screen.getByText('Jan 6, 2027')).toBeOnTheScreen();
  expect(screen.getByText('2:30 PM')).toBeOnTheScreen();
});
