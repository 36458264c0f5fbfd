import { NavigationContext } from 'expo-router/react-navigation';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { confirm, ConfirmHost } from '@/components/ui/confirm';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ToastHost } from '@/components/ui/ToastHost';
import { zoneNames } from '@/lib/domain/time/zones';

import { settle } from './support/screens';

function NoteSheet() {
  const [open, setOpen] = useState(true);
  const [note, setNote] = useState('');
  const save = () => {
    Toast.show({ type: 'success', text1: 'Note saved' });
    setOpen(false);
  };
  return (
    <>
      <ToastHost />
      {open && (
        <Sheet
          title="Note"
          dirty={note !== ''}
          onClose={() => setOpen(false)}
          footer={<Button label="Save" onPress={save} />}
        >
          <TextField label="Note" value={note} onChangeText={setNote} testID="note" />
        </Sheet>
      )}
      <ConfirmHost />
    </>
  );
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function pressSystemBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await settle();
}

test('an untouched sheet closes without a question', async () => {
  render(<NoteSheet />);
  await pressSystemBack();
  expect(screen.queryByTestId('note')).toBeNull();
});

test('typed text is kept unless the wearer agrees to discard it', async () => {
  render(<NoteSheet />);
  fireEvent.changeText(screen.getByTestId('note'), 'New elastics');
  await pressSystemBack();
  // iOS refuses a second modal from the same screen.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Keep editing');
  expect(screen.getByTestId('note')).toHaveDisplayValue('New elastics');

  await press('Close');
  await press('Discard');
  expect(screen.queryByTestId('note')).toBeNull();
});

/** Sends what React Native does. Android gives a hidden keyboard the height between the system bars as its top. */
async function setKeyboard(height) {
  const screenY = height > 0 ? 800 - height : Platform.OS === 'android' ? 800 - 24 - 48 : 800;
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${height > 0 ? 'Show' : 'Hide'}`;
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenX: 0, screenY, width: 390, height } }));
  await settle();
}

const layOut = (element, height) =>
  fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

test('a sheet rises above the keyboard, and leaves no gap once that has gone', async () => {
  render(<NoteSheet />);
  const stage = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  layOut(stage(), 800);
  await setKeyboard(300);
  expect(stage()).toHaveStyle({ paddingBottom: 300 });
  await setKeyboard(0);
  expect(stage()).toHaveStyle({ paddingBottom: 0 });
});

test('on iOS, a sheet that the keyboard has shrunk scrolls to the field being typed in', () => {
  render(<NoteSheet />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  layOut(screen.getByTestId('sheet-body'), 600);
  const field = { measureLayout: (_content, report) => report(0, 400, 350, 88) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  layOut(screen.getByTestId('sheet-body'), 300);
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 220 }]] : []);
});

test('on Android, a sheet is shown anew when its screen returns, with what was typed', () => {
  const onFocus = [];
  const navigation = {
    isFocused: () => true,
    addListener: (type, listener) => void (type === 'focus' && onFocus.push(listener)),
  };
  render(
    <NavigationContext value={navigation}>
      <NoteSheet />
    </NavigationContext>,
  );
  fireEvent.changeText(screen.getByTestId('note'), 'New elastics');
  const before = screen.UNSAFE_getByType(Modal).props.testID;
  act(() => onFocus.forEach((listener) => listener()));
  expect(screen.UNSAFE_getByType(Modal).props.testID !== before).toBe(Platform.OS === 'android');
  expect(screen.getByTestId('note')).toHaveDisplayValue('New elastics');
});

test("on iOS, a sheet that takes another's place waits for it to be dismissed", async () => {
  const sheet = (title) => (
    <View>
      <Sheet key={title} title={title} onClose={jest.fn()}>
        {null}
      </Sheet>
    </View>
  );
  render(sheet('Edit session'));
  expect(screen.getByText('Edit session')).toBeOnTheScreen();
  screen.rerender(sheet('Add a break'));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await settle(100);
  expect(screen.getByText('Add a break')).toBeOnTheScreen();
});

test('a newer question answers the older one with no', async () => {
  render(<ConfirmHost />);
  let answers;
  act(() => {
    answers = Promise.all([
      confirm({ title: 'First?', confirmLabel: 'One' }),
      confirm({ title: 'Second?', confirmLabel: 'Two' }),
    ]);
  });
  await press('Two');
  expect(await answers).toEqual([false, true]);
});

test('a message is spoken, and outlives the sheet that showed it', async () => {
  render(<NoteSheet />);
  await press('Save');
  expect(screen.queryByTestId('note')).toBeNull();
  expect(screen.getByText('Note saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Note saved');
});

test('a message shown under an open sheet is drawn once, in the sheet', async () => {
  render(<NoteSheet />);
  act(() => Toast.show({ type: 'error', text1: 'Not saved' }));
  await settle();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
  await settle(5000);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  [' NEW  york', 'America/New_York'],
  ['berlin europe', 'Europe/Berlin'],
])('searching the zones for "%s" finds %s', async (typed, zone) => {
  const onChange = jest.fn();
  const options = zoneNames().map((value) => ({ value, label: value }));
  render(<PickerField label="Zone" options={options} value="Europe/London" onChange={onChange} />);
  await press('Zone: Europe/London');
  fireEvent.changeText(screen.getByLabelText('Search'), typed);
  await press(zone);
  expect(onChange).toHaveBeenCalledWith(zone);
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a message is drawn on the screen in view, not in a sheet that was left open on a covered one', async () => {
  const covered = { isFocused: () => false, addListener: () => () => undefined };
  render(
    <NavigationContext value={covered}>
      <NoteSheet />
    </NavigationContext>,
  );
  act(() => Toast.show({ text1: 'Chewie session finished' }));
  await settle();
  expect(screen.getByText('Chewie session finished')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(Modal)).queryByTestId('toast')).toBeNull();
});
