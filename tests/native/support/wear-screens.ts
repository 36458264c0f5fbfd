import { act, fireEvent, screen } from '@testing-library/react-native';

import { systemPicker } from './fakes/@react-native-community/datetimepicker';
import { openApp, settle } from './screens';
import { seed, signIn } from './wearer';

/** Signs in at the time `now`, with these sessions, and draws the route. */
export async function openAt(now: string, plan, sessions, route = '/') {
  jest.setSystemTime(Date.parse(now));
  await signIn(plan);
  await seed(sessions);
  await openApp(route);
}

export async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

/** Sets the date field or time field with this test id, by the picker of iOS. */
export async function choose(testID: string, text: string) {
  await press(testID);
  act(() => systemPicker.choose(text));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await settle();
}

/** Exactly these elements have the test id, in this order. */
export function expectTexts(testID: string, ...texts: (string | RegExp)[]) {
  const found = screen.queryAllByTestId(testID);
  expect(found).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(found[index]).toHaveTextContent(text));
}

export function expectShown(text: string | RegExp) {
  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
}
