import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { addDays } from '@/lib/domain/time/dates';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { wornBetween } from '../support/records';
import { fileSystem } from './support/fakes/expo-file-system';
import { shareSheet } from './support/fakes/expo-sharing';
import { currentPath, openApp, settle } from './support/screens';
import { seed, signIn } from './support/wearer';

const TODAY = '2027-01-06';
const A_FEW_FRAMES = 100;

/** Twenty days of 20 h up to yesterday. */
async function openWithWear() {
  await signIn({ startDate: addDays(TODAY, -20) });
  const dates = Array.from({ length: 20 }, (_, back) => addDays(TODAY, -1 - back));
  await seed(dates.map((date) => wornBetween(`${date}T02:00Z`, `${date}T22:00Z`)));
  await openApp('/stats');
}

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle(A_FEW_FRAMES);
}

/** Offers a drag to the chart as the responder system would, and answers whether the chart took it. */
async function drag(dx, dy, onHold) {
  const chart = () => screen.getByTestId('chart').props;
  const at = (x, y) => ({ nativeEvent: { pageX: 100 + x, pageY: 300 + y, locationX: 5 } });
  chart().onStartShouldSetResponderCapture(at(0, 0));
  onHold?.(at(0, 0));
  if (!chart().onMoveShouldSetResponderCapture(at(dx, dy))) return false;
  act(() => chart().onResponderMove(at(dx, dy)));
  act(() => chart().onResponderRelease(at(dx, dy)));
  await settle(300);
  return true;
}

test('with no wear, the chart says so', async () => {
  await signIn();
  await openApp('/stats');
  expect(screen.getByText('No wear logged yet')).toBeOnTheScreen();
  expect(screen.getByTestId('average-7')).toHaveTextContent('–');
});

test('the cards and bars follow the records, and a week opens down to the Wear Log', async () => {
  await openWithWear();
  expect(screen.getByTestId('average-7')).toHaveTextContent('20 h 00 m');
  await act(() => seed([wornBetween('2027-01-05T22:00Z', '2027-01-06T01:00Z')]));
  expect(screen.getByTestId('average-7')).toHaveTextContent('20 h 17 m');
  expect(screen.getByTestId('hit-rate')).toHaveTextContent('5%');
  await settle(A_FEW_FRAMES);
  expect(screen.queryByTestId('streak-current')).toBeNull();
  await press('open-streaks');
  expect(screen.getByTestId('streak-current')).toHaveTextContent('1 day');
  expect(screen.getByTestId('bar-2027-01-05')).toHaveAccessibleName('Tuesday 5 January: 22 h 00 m, goal met');

  await press('by-week');
  await press('bar-2026-12-28');
  await press('bar-2026-12-28');
  expect(screen.getAllByTestId(/^bar-\d/)).toHaveLength(7);
  await press('bar-2026-12-30');
  expect(screen.getByTestId('bar-detail')).toHaveTextContent(/Wed 30 Dec · 20 h 00 m.*2 h short of the 22 h goal/);
  fireEvent.press(screen.getByLabelText('Edit wear in the Wear Log'));
  await settle();
  expect(currentPath()).toBe('/stats/log/2026-12-30');
});

test("the line under a bar's title lets touches through to the arrows that it overlaps", async () => {
  await openWithWear();
  await press('bar-2026-12-30');
  // Android heeds `pointerEvents` on a view alone.
  const inert = screen
    .getByTestId('bar-detail')
    .findAll(({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.pointerEvents === 'none');
  expect(inert).toHaveLength(1);
  expect(inert[0]).toHaveTextContent('2 h short of the 22 h goal');
});

test('a swipe turns pages as far as the history goes, a held drag reads bars, and scrolling is left alone', async () => {
  await openWithWear();
  expect(await drag(20, -120)).toBe(false);
  await drag(120, 10);
  await drag(120, 10);
  expect(screen.getByTestId('chart-range')).toHaveTextContent('10 Dec – 23 Dec');
  await drag(-120, 10);

  await drag(-2000, 0, (event) => fireEvent(screen.getByTestId('bar-2026-12-30'), 'longPress', event));
  expect(screen.getByTestId('chart-range')).toHaveTextContent('24 Dec – 6 Jan');
  expect(screen.getByTestId('bar-2026-12-24')).toBeSelected();
});

test.each([
  [false, 48],
  [true, 0],
])('with motion reduced: %s, a swipe pulls the bars %d pt aside', async (isReduced, shift) => {
  await openWithWear();
  const [, follow] = AccessibilityInfo.addEventListener.mock.calls.find(([name]) => name === 'reduceMotionChanged');
  act(() => follow(isReduced));
  const chart = screen.getByTestId('chart');
  chart.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY: 300 } });
  act(() => chart.props.onResponderMove({ nativeEvent: { pageX: 220, pageY: 300 } }));
  expect(screen.getByTestId('chart-picture', { includeHiddenElements: true })).toHaveStyle({
    transform: [{ translateX: shift }],
  });
  act(() => follow(false));
});

test('the report is shared as a PDF or a spreadsheet, and no copy stays behind', async () => {
  await openWithWear();
  await press('open-report');
  await press('report-page');
  await press('report-csv');
  const [pdf, csv] = shareSheet.shared;
  expect(pdf).toMatchObject({ name: 'aligner-wear-2026-12-17-to-2027-01-05.pdf', mimeType: 'application/pdf' });
  expect(pdf.bytes.toString()).toContain(notMedicalAdvice());
  expect(csv.bytes.toString()).toContain('\r\n2027-01-05,Tue,20 h 00 m,1200,');
  await settle(5 * 60_000);
  expect([...fileSystem.files.keys()]).toEqual([]);
});

test('a report that cannot be written says so', async () => {
  await openWithWear();
  await press('open-report');
  fileSystem.isFull = true;
  await press('report-csv');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  expect(shareSheet.shared).toEqual([]);
});
