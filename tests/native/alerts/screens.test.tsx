import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { runAlerts } from '../support/alerts';
import { setAppState } from '../support/app-state';
import { system } from '../support/fakes/@notifee/react-native';
import { currentPath, openApp, settle } from '../support/screens';
import { signIn } from '../support/wearer';

const IS_ANDROID = Platform.OS === 'android';

async function openSignedIn(route) {
  runAlerts();
  await signIn();
  const view = await openApp(route);
  await comeBack();
  return view;
}

async function comeBack() {
  await act(() => setAppState('active'));
  await settle();
}

async function press(element) {
  fireEvent.press(element);
  await settle();
}

const tap = (side) => press(screen.getByTestId(`wear-${side}`));

async function wait(seconds) {
  for (let second = 0; second < seconds; second += 5) {
    await settle(5 * SECOND);
    await system.fireDueAlarms();
  }
}

test('acceptance 6: the alert comes a minute after Out, and not when In is tapped first', async () => {
  await openSignedIn('/more/reminders');
  await press(screen.getByTestId('out-limit'));
  fireEvent.changeText(screen.getByTestId('setting-value'), '1');
  await press(screen.getByTestId('save-setting'));
  await press(screen.getByTestId('tab-today'));

  await tap('out');
  const outAt = Date.now();
  await wait(55);
  expect([system.shown.size, screen.queryByTestId('overrun-banner')]).toEqual([0, null]);
  await wait(15);
  expect(system.sounded.map(({ at }) => at - outAt)).toEqual([MINUTE]);
  expect(screen.getByTestId('overrun-banner')).toHaveTextContent('Just over your limit');

  await press(screen.getByTestId('tab-more'));
  await act(() => system.press(system.sounded[0].notification));
  await settle();
  expect(currentPath()).toBe('/');

  await tap('in');
  await tap('out');
  await wait(30);
  await tap('in');
  await wait(90);
  expect(system.sounded).toHaveLength(1);
});

test('permission is asked for after the first Out, and its alert then comes', async () => {
  system.permission = 'unasked';
  await openSignedIn('/');
  expect(screen.queryByTestId('alert-reach')).toBeNull();
  await tap('out');
  expect(system.calls).not.toContain('requestPermission');
  await press(screen.getByText('Allow alerts'));
  expect(screen.queryByTestId('alert-reach')).toBeNull();

  jest.setSystemTime(Date.now() + 60 * MINUTE);
  await system.fireDueAlarms();
  expect(system.sounded).toHaveLength(1);
});

test('a refusal is explained, opens the right setting and offers email', async () => {
  Object.assign(system, { permission: 'unasked', answer: 'denied' });
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => system.openedSettings.push('notifications'));
  await openSignedIn('/');
  await tap('out');
  await press(screen.getByText('Allow alerts'));
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  await press(screen.getByText('Open settings'));
  expect(system.openedSettings).toEqual(['notifications']);
  await press(screen.getByText('Use email'));
  expect(currentPath()).toBe('/more/reminders');

  system.permission = 'granted';
  await comeBack();
  expect(screen.queryByTestId('alert-reach')).toBeNull();
});

test('the first chewie timer asks for permission, and a tap on its end that starts the app opens Chewies', async () => {
  system.permission = 'unasked';
  const view = await openSignedIn('/more/chewies');
  await press(screen.getByText('Start'));
  expect(system.permission).toBe('granted');
  view.unmount();
  jest.setSystemTime(Date.now() + 5 * MINUTE);
  await system.fireDueAlarms();

  await system.press(system.sounded[0].notification);
  await openApp('/');
  expect(currentPath()).toBe('/more/chewies');
  expect(screen.getByTestId('chewie-count')).toHaveTextContent('1 of 3 sessions');
  await press(screen.getByTestId('back'));
  expect(currentPath()).toBe('/more');
});

test('after a refusal the chewie timer still runs, asks no more, and says that it will be silent', async () => {
  Object.assign(system, { permission: 'unasked', answer: 'denied' });
  await openSignedIn('/more/chewies');
  for (const button of ['Start', 'Stop', 'Start', 'Stop']) await press(screen.getByText(button));
  expect(system.calls.filter((name) => name === 'requestPermission')).toHaveLength(1);
  expect(screen.getByText(/cannot tell you when it ends/)).toBeOnTheScreen();
});

if (IS_ANDROID) {
  test('a blocked channel, inexact alarms and battery optimisation each open their own setting', async () => {
    Object.assign(system, { blockedChannels: new Set(['overrun']), exactAlarms: false, batteryOptimised: true });
    await openSignedIn('/more/reminders');
    await press(screen.getByText('Open settings'));
    system.blockedChannels.clear();
    await comeBack();
    await press(screen.getByText('Allow alarms'));
    await press(screen.getByTestId('battery-help'));
    expect(system.openedSettings).toEqual(['channel overrun', 'alarms', 'battery']);
    expect(screen.getByTestId('shade-timer-on')).not.toBeChecked();
  });
}
