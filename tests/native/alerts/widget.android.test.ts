import { catalog as german } from '@/lib/domain/language/catalogs/de';
import { toIso } from '@/lib/domain/time/units';
import { PALETTES } from '@/theme/tokens';

import { wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { system } from '../support/fakes/@notifee/react-native';
import { disk } from '../support/fakes/@react-native-async-storage/async-storage';
import { launcher } from '../support/fakes/react-native-android-widget';
import { Phone, USUAL_DAYS } from './phone';

/** In since 08:00, at 12:00, with the app dead. */
async function withWidget(...size) {
  const phone = await Phone.wearing({}, { hasWidgets: true });
  phone.kill();
  await launcher.place(...size);
  phone.kill();
  return phone;
}

test('it shows the state, since when, the ring and one button, in light and dark', async () => {
  await withWidget(320, 150);
  expect(launcher.texts()).toEqual(['4 h 00 m', 'of 22 h', 'at Wed 12:00', 'Aligners in', 'Since 08:00', 'Take out']);
  for (const scheme of ['light', 'dark']) {
    const ring = launcher.nodes(scheme).find(({ type }) => type === 'SvgWidget').props.svgString;
    expect(ring).toContain(`stroke="${PALETTES[scheme].sage}" stroke-linecap="round" stroke-dasharray="51.4 283"`);
  }
});

test('with the app dead, its button is saved, synced and alerted for', async () => {
  const phone = await withWidget();
  await launcher.run(launcher.click('Take out'));
  phone.kill();
  expect(launcher.texts()).toEqual(['Aligners out', 'Since 12:00', '4 h 00 m', 'at Wed 12:00', 'Put in']);
  await phone.waitUntil('13:05');
  expect([phone.heard, phone.server.mailDue]).toEqual([['13:00'], ['13:00']]);

  phone.kill();
  await launcher.run(launcher.click('Put in'));
  expect([phone.sessions, phone.server.mailDue, system.shown.size]).toEqual([['08:00-12:00', '13:05-'], [], 0]);
});

test('a press that runs late, and again after a newer tap, counts once at its own time', async () => {
  const phone = await withWidget();
  const press = launcher.click('Take out');
  await phone.waitUntil('12:09');
  await launcher.run(press);
  await phone.waitUntil('12:30');
  await launcher.run(launcher.click('Put in'));
  phone.kill();
  await launcher.run(press);
  expect(phone.sessions).toEqual(['08:00-12:00', '12:30-']);
});

test('the second half of a double tap does not press the button that has taken its place', async () => {
  const phone = await withWidget();
  await launcher.run(launcher.click('Take out'));
  await phone.waitUntil('12:00:00.300');
  await launcher.run(launcher.click('Put in'));
  expect(phone.sessions).toEqual(['08:00-12:00']);
});

test('a press that races a tap in the open app loses neither', async () => {
  const phone = await withWidget();
  const press = launcher.click('Take out');
  await phone.waitUntil('12:20');
  await phone.open();
  await Promise.all([launcher.run(press), phone.perform(tapIn())]);
  phone.kill();
  await phone.open();
  expect([phone.sessions, launcher.texts()[1]]).toEqual([['08:00-12:00', '12:20-'], 'Since 12:20']);
});

test('it follows a tap in the app, and one on another device', async () => {
  const phone = await withWidget();
  await phone.open();
  await phone.perform(tapOut());
  expect(launcher.texts()[0]).toBe('Aligners out');
  phone.kill();
  await phone.waitUntil('12:25');
  await phone.changeElsewhere([wornBetween(toIso(Date.now()), null)]);
  await phone.waitUntil('12:30');
  await launcher.run({ widgetAction: 'WIDGET_UPDATE' });
  expect(launcher.texts()).toEqual(['Aligners in', 'Since 12:25', '4 h 05 m', 'at Wed 12:30', 'Take out']);
});

test('it starts each new day at midnight with the app dead, unseen and unheard', async () => {
  const phone = await withWidget();
  for (const [date, day] of [
    ['07', 'Thu'],
    ['08', 'Fri'],
  ]) {
    await phone.waitUntil(`2027-01-${date}T00:01Z`);
    phone.kill();
    expect(launcher.texts()).toEqual(['Aligners in', 'Since Wed 08:00', '0 h 00 m', `at ${day} 00:00`, 'Take out']);
  }
  expect([phone.heard, system.shown.size]).toEqual([[], 0]);
});

test('a press on a full disk says so, and is saved once there is room', async () => {
  const phone = await withWidget();
  disk.writesLeft = 0;
  await launcher.run(launcher.click('Take out'));
  expect([...system.shown.values()].map(({ title }) => title)).toEqual(['Your tap at 12:00 is not saved yet']);
  phone.kill();
  disk.writesLeft = Infinity;
  await phone.waitUntil('12:30');
  await launcher.run({ widgetAction: 'WIDGET_UPDATE' });
  expect([phone.sessions, system.shown.size]).toEqual([['08:00-12:00'], 0]);
});

test('after signing out it shows nothing, and its old press does not reach the next account', async () => {
  const phone = await withWidget();
  const press = launcher.click('Take out');
  await phone.open();
  await phone.app.signOut();
  await phone.waitUntil('12:00:01');
  expect([launcher.texts(), system.triggers.size]).toEqual([['Open Aligner Tracker'], 0]);
  await phone.signIn();
  await launcher.run(press);
  expect(phone.sessions).toEqual([]);
});

test('once there are habits it forecasts the day, with a sign and with words for TalkBack', async () => {
  const phone = await withWidget(320, 150);
  await phone.open();
  await phone.perform(() => USUAL_DAYS);
  expect(launcher.texts()).toContain('≈ Heading for 21 h 30 m');
  expect(JSON.stringify(launcher.nodes('light'))).toContain('Close to goal. Heading for 21 h 30 m');
});

test('it is redrawn on a change of language, and keeps that language with the app dead', async () => {
  const phone = await withWidget();
  await phone.open();
  await jest.requireActual('@/lib/store/language').chooseLanguage('de');
  await jest.advanceTimersByTimeAsync(0);
  expect(launcher.texts().at(-1)).toBe(german['Take out']);
  phone.kill();
  await launcher.run(launcher.click(german['Take out']));
  expect(launcher.texts().at(-1)).toBe(german['Put in']);
});
