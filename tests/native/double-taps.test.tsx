import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

let timestamp = 0;
let pressed;

function tap(label, afterMs, pageX) {
  timestamp += afterMs;
  fireEvent.press(screen.getByText(label), { nativeEvent: { pageX, pageY: 300, timestamp } });
}

beforeEach(() => {
  pressed = [];
  const button = (label, repeatable = false) => (
    <Button label={label} repeatable={repeatable} onPress={() => pressed.push(label)} />
  );
  render(
    <>
      {button('Save')}
      {button('Delete')}
      {button('Next', true)}
    </>,
  );
});

test.each(['Save', 'Delete', 'Next'])('the second half of a double tap on Save does nothing on %s', (underFinger) => {
  tap('Save', 1000, 100);
  tap(underFinger, 180, 108);
  expect(pressed).toEqual(['Save']);
});

test('a quick tap elsewhere counts, and so does a later one on the same spot', () => {
  tap('Save', 1000, 100);
  tap('Delete', 50, 144);
  tap('Delete', 500, 144);
  expect(pressed).toEqual(['Save', 'Delete', 'Delete']);
});

test('a pager takes every tap', () => {
  for (const afterMs of [1000, 120, 120]) tap('Next', afterMs, 100);
  expect(pressed).toEqual(['Next', 'Next', 'Next']);
});

test("a screen reader's presses, which have no place, all count", () => {
  for (const label of ['Save', 'Delete']) fireEvent.press(screen.getByText(label), { nativeEvent: {} });
  expect(pressed).toEqual(['Save', 'Delete']);
});
