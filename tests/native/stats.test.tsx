import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ReportSheet } from '@/components/stats/ReportSheet';
import { addDays } from '@/lib/domain/time/dates';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { generateHistory } from '../support/history';
import { wornBetween } from '../support/records';
import { fileSystem } from './support/fakes/expo-file-system';
import { shareSheet } from './support/fakes/expo-sharing';
import { pick } from './support/pick';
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

describe('at noon on 16 December', () => {
  const JOINED_LATE = { startDate: '2026-07-13', countFrom: 'first-log' };
  const bar = (date) => screen.getByTestId(`bar-${date}`);

  async function openStats(plan, changes) {
    await signIn(plan);
    await seed(changes);
    await openApp('/stats');
    await settle(A_FEW_FRAMES);
  }

  async function pressButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle(A_FEW_FRAMES);
  }

  /** A drawing holds its text in props. */
  function chartLabels() {
    return screen
      .getByTestId('chart-drawing', { includeHiddenElements: true })
      .findAll(({ type }) => type === 'RNSVGTSpan')
      .map(({ props }) => props.content)
      .join('');
  }

  beforeEach(() => jest.setSystemTime(Date.parse('2026-12-16T12:00Z')));

  test('an edit in the log and a pull from another device both show at once', async () => {
    await openStats({ startDate: '2026-12-06' }, [wornBetween('2026-12-15T00:00Z', '2026-12-15T14:00Z')]);
    expect(screen.getByTestId('average-7')).toHaveTextContent('2 h 00 m');

    await press('bar-2026-12-14');
    await pressButton('Add wear in the Wear Log');
    expect(currentPath()).toBe('/stats/log/2026-12-14');
    await press('add-wear');
    pick('Start date', '2026-12-14');
    pick('Start time', '08:00');
    pick('End date', '2026-12-14');
    pick('End time', '15:00');
    await pressButton('Save');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await press('back');
    expect(screen.getByTestId('bar-detail')).toHaveTextContent(/Mon 14 Dec · 7 h 00 m/);
    expect(screen.getByTestId('average-7')).toHaveTextContent('3 h 00 m');

    await act(() => seed([wornBetween('2026-12-13T00:00Z', '2026-12-13T22:00Z')]));
    expect(bar('2026-12-13')).toHaveAccessibleName(/22 h 00 m, goal met/);
    expect(screen.getByTestId('hit-rate')).toHaveTextContent('10%');
  });

  test("a late joiner's figures begin at the first log, and the working sheet can switch to the plan start", async () => {
    await openStats(
      JOINED_LATE,
      [13, 14, 15].map((day) => wornBetween(`2026-12-${day}T01:00Z`, `2026-12-${day}T23:30Z`)),
    );
    expect(screen.getByTestId('average-30')).toHaveTextContent('22 h 30 m');
    expect(screen.getByTestId('hit-rate')).toHaveTextContent('100%');
    expect(screen.getAllByText(/3 days since you began/)).toHaveLength(2);
    expect(bar('2026-12-12')).toHaveAccessibleName(/not counted/);
    expect(chartLabels()).toContain('0 h20 h21 h22 h23 h24 h');
    await press('chart-zoom');
    expect(chartLabels()).toContain('0 h6 h12 h18 h24 h');

    await press('average-30');
    expect(screen.getByTestId('count-from')).toHaveTextContent(/it would be 2 h 15 m over 30 days/);
    await pressButton('Count from my plan start');
    expect(screen.getByTestId('average-30', { includeHiddenElements: true })).toHaveTextContent('2 h 15 m');
  });

  test('arrows step from bar to bar, across pages, and stop at today', async () => {
    const { plan, changes } = generateHistory({ days: 100, now: Date.now(), travel: false });
    await openStats({ ...plan, alignerCount: 60, defaultDays: 2 }, changes);
    await press('bar-2026-12-16');
    expect(screen.getByRole('button', { name: 'The day after' })).toBeDisabled();
    await press('bar-2026-12-04');
    await pressButton('The day before');
    expect(screen.getByTestId('bar-detail')).toHaveTextContent(/Thu 3 Dec/);
    await pressButton('The day before');
    expect(screen.getByTestId('bar-detail')).toHaveTextContent(/Wed 2 Dec/);
    expect(screen.getByTestId('chart-range')).toHaveTextContent('19 Nov – 2 Dec');

    await press('by-month');
    for (const name of ['The month before', 'See days', 'The day after']) await pressButton(name);
    expect(screen.getByTestId('bar-detail')).toHaveTextContent(/Mon 16 Nov/);
  });

  test('an In left running is marked, and asked about before a report is shared', async () => {
    await openStats(JOINED_LATE, [wornBetween('2026-11-25T00:00Z', null)]);
    expect(bar('2026-12-10')).toHaveAccessibleName(/24 h 00 m.*unconfirmed/);
    await press('open-report');
    expect(within(screen.UNSAFE_getByType(ReportSheet)).getByText(/They stayed in/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByTestId('report-name'), ' Zoë Park ');
    await press('report-page');
    expect(screen.getByText('Share with 21 unconfirmed days?')).toBeOnTheScreen();
    await pressButton('Share as it is');
    const text = shareSheet.shared[0].bytes.toString();
    expect(text).toContain('0 tapped, 0 estimated, 21 unconfirmed');
    expect(text).toContain('<bdi>Zoë Park</bdi>');
  });

  test('a night that may be a forgotten In is asked about from Stats and the report', async () => {
    const evening = wornBetween('2026-12-14T00:00Z', '2026-12-14T19:00Z');
    await openStats(JOINED_LATE, [
      { ...evening, data: { ...evening.data, source: 'toggle' } },
      wornBetween('2026-12-15T07:00Z', '2026-12-16T00:00Z'),
    ]);
    await press('open-report');
    expect(within(screen.UNSAFE_getByType(ReportSheet)).getByTestId('long-gap')).toBeOnTheScreen();
    await press('sheet-close');
    fireEvent.press(screen.getByText(/One long break counts as time out until you check it\./));
    await settle(A_FEW_FRAMES);
    fireEvent.press(within(screen.getByTestId('working')).getByTestId('answer-usual'));
    await settle(A_FEW_FRAMES);
    expect(screen.getByTestId('main-finding', { includeHiddenElements: true })).toHaveTextContent(
      'You met your goal every day.',
    );
  });
});
