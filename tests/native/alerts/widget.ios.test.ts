import { limitThisBreak } from '@/lib/domain/alerts/break-edits';
import { catalog as german } from '@/lib/domain/language/catalogs/de';
import { toIso } from '@/lib/domain/time/units';
import { PALETTES } from '@/theme/tokens';

import { wornBetween } from '../../support/records';
import { tapOut } from '../../support/taps';
import { widgetKit } from '../support/fakes/expo-widgets';
import { Phone, USUAL_DAYS } from './phone';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

const withWidget = () => Phone.wearing({}, { hasWidgets: true });

async function closedUntil(phone, time) {
  phone.kill();
  await phone.waitUntil(time);
}

test('every size draws in the extension, with a ground for light and dark, and links to the next tap', async () => {
  await withWidget();
  const links = ['alignertracker://out'];
  expect(FAMILIES.map((family) => widgetKit.widget(family))).toMatchObject([
    { texts: ['Aligners in', 'Since 08:00', '4:00:00', 'of 22 h', 'Take out'], links },
    { texts: ['4:00:00', 'of 22 h', 'Aligners in', 'Since 08:00', 'Take out'], links },
    { texts: ['Take out'], links },
    { texts: ['Aligners in', '4:00:00', 'Tap to take out'], links },
    { texts: ['Aligners in. Since 08:00'], links: [] },
  ]);
  for (const scheme of ['light', 'dark']) {
    expect(JSON.stringify(widgetKit.widget('systemSmall', scheme).ground)).toContain(PALETTES[scheme].sageTint);
  }
  widgetKit.timeline = [];
  for (const family of FAMILIES)
    expect(widgetKit.widget(family)).toMatchObject({ texts: [], ground: expect.anything() });
});

test('on iOS 16, where a small widget ignores its button’s link, the whole widget has that link', async () => {
  const phone = await withWidget();
  // Each start of the app loads React Native afresh.
  jest.spyOn(jest.requireActual('react-native').Platform, 'Version', 'get').mockReturnValue('16.7');
  await phone.perform(tapOut());
  expect(widgetKit.widget('systemSmall').links).toEqual(['alignertracker://in', 'alignertracker://in']);
  expect(widgetKit.widget('systemMedium').links).toEqual(['alignertracker://in']);
});

test('with the app dead its figure runs on, starts again at midnight, and goes when the timeline ends', async () => {
  const phone = await withWidget();
  for (const [time, texts] of [
    ['23:59:30', ['Since 08:00', '15:59:30', 'of 22 h']],
    ['2027-01-07T00:07Z', ['Since Wed 08:00', '0:07:00', 'of 22 h']],
    ['2027-01-07T12:01Z', ['Since Wed 08:00']],
  ]) {
    await closedUntil(phone, time);
    expect(widgetKit.widget().texts).toEqual(['Aligners in', ...texts, 'Take out']);
  }
});

test('its button starts the dead app, which sets the alert and a Live Activity whose own button ends the break', async () => {
  const phone = await withWidget();
  phone.kill();
  await phone.followLink(widgetKit.widget().links[0]);
  await closedUntil(phone, '12:34');
  expect(widgetKit.widget().texts).toEqual(['Aligners out', 'Since 12:00', '4 h 00 m', 'of 22 h', 'Put in']);
  expect(widgetKit.activity().texts).toEqual(['Aligners out', '0:26:00', 'until your limit', 'Back in']);

  await closedUntil(phone, '13:07');
  expect(widgetKit.activity('expandedBottom').texts).toEqual(['Aligners out', '0:07:00', 'over your limit', 'Back in']);
  expect([widgetKit.activity('compactTrailing').texts, phone.heard]).toEqual([['0:07:00'], ['13:00']]);
  await phone.followLink(widgetKit.activity().links[0]);
  expect([phone.sessions, widgetKit.activities]).toEqual([['08:00-12:00', '13:07-'], []]);
});

test('a watch shows the countdown, and no button', async () => {
  const phone = await withWidget();
  await phone.perform(tapOut());
  await closedUntil(phone, '12:34');
  const texts = ['Aligners out', '0:26:00', 'until your limit'];
  expect(widgetKit.activity('bannerSmall')).toMatchObject({ texts, links: [] });
});

test('the Live Activity counts down the day’s out time when that ends first, then the limit', async () => {
  const phone = await withWidget();
  await phone.perform(() => [wornBetween('2027-01-06T00:00Z', '2027-01-06T06:20Z')]);
  await phone.perform(tapOut());
  expect(widgetKit.activity().texts.slice(1, 3)).toEqual(['0:20:00', 'of out time left today']);
  await closedUntil(phone, '12:25');
  expect(widgetKit.activity().texts.slice(1, 3)).toEqual(['0:35:00', 'until your limit']);
});

test('a later start keeps the one Live Activity, which follows a new limit and ends on a pulled In', async () => {
  const phone = await withWidget();
  await phone.perform(tapOut());
  await closedUntil(phone, '12:10');
  await phone.open();
  await phone.perform(limitThisBreak(20));
  expect([widgetKit.activities.length, widgetKit.activity().texts[1]]).toEqual([1, '0:10:00']);
  await phone.changeElsewhere([wornBetween(toIso(Date.now()), null)]);
  await phone.waitUntil('12:11');
  expect([widgetKit.activities, widgetKit.widget().texts[1]]).toEqual([[], 'Since 12:10']);
});

test('a Live Activity that was swiped away stays away, and with them switched off the alert still comes', async () => {
  const phone = await withWidget();
  widgetKit.allowsActivities = false;
  await phone.perform(tapOut());
  widgetKit.allowsActivities = true;
  await phone.open();
  expect(widgetKit.activities.splice(0)).toHaveLength(1);
  await phone.open();
  await closedUntil(phone, '13:01');
  expect([widgetKit.activities, phone.heard]).toEqual([[], ['13:00']]);
});

test('after signing out nothing of the wearer is left in the extension', async () => {
  const phone = await withWidget();
  await phone.perform(tapOut());
  await phone.app.signOut();
  await phone.waitUntil('12:00:01');
  expect([widgetKit.activities, widgetKit.timeline.length]).toEqual([[], 1]);
  for (const family of FAMILIES)
    expect(widgetKit.widget(family)).toMatchObject({ texts: ['Open Aligner Tracker'], links: [] });
});

test('once there are habits it forecasts the day, and stops when the last tap is too old to go by', async () => {
  const phone = await withWidget();
  await phone.perform(() => USUAL_DAYS);
  expect(widgetKit.widget().texts).toContain('≈ Heading for 21 h 30 m');
  await phone.perform(tapOut());
  await closedUntil(phone, '12:31');
  expect(widgetKit.widget('systemMedium').texts).toContain('≈ 21 h 00 m if in now');
  await closedUntil(phone, '13:01');
  expect(widgetKit.widget().texts).toContain('– 20 h 30 m if in now');
  await closedUntil(phone, '15:31');
  expect(widgetKit.widget().texts).toEqual(['Aligners out', 'Since 12:00', '10 h 30 m', 'of 22 h', 'Put in']);
});

test('a change of language redraws the widget and a running Live Activity', async () => {
  const phone = await withWidget();
  await phone.perform(tapOut());
  await jest.requireActual('@/lib/store/language').chooseLanguage('de');
  await jest.advanceTimersByTimeAsync(0);
  expect([widgetKit.widget().texts.at(-1), widgetKit.activity().texts.at(-1)]).toEqual([
    german['Put in'],
    german['Back in'],
  ]);
});
