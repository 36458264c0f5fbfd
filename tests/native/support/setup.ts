import 'react-native-gesture-handler/jestSetup';
// As it loads, it arranges to unmount after each test. Loaded by a test file, it would do so for that file alone.
import '@testing-library/react-native';

import path from 'node:path';

import { setLanguage } from '@/lib/domain/language';

import { filesUnder } from '../../../scripts/project';
import { resetAppState } from './app-state';
import { runCleanups } from './cleanup';
import { resetNetwork } from './network';

// React takes a stack trace for each element that it makes, and jest has raised their depth to 100.
Error.stackTraceLimit = 10;
// React reads this clock for each component that it draws, and the preset's mock would keep a record of every call.
performance.now = Date.now;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

/**
 * Each file in fakes/ stands in for the package that its path names, such as `@notifee/react-native.ts`.
 * Its `reset` export, if it has one, runs before each test.
 * A fake outlives `jest.resetModules()`, as a phone's storage outlives the app.
 */
const FAKES = path.join(__dirname, 'fakes');
const fakes = new Map();
const load = (file) => fakes.get(file) ?? fakes.set(file, jest.requireActual(file)).get(file);

const files = filesUnder(FAKES);
for (const file of files) jest.doMock(path.relative(FAKES, file).replace(/\.tsx?$/, ''), () => load(file));
files.forEach(load);

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-01-06T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  resetAppState();
  resetNetwork();
  setLanguage('en');
  for (const fake of fakes.values()) fake.reset?.();
});

afterEach(runCleanups);
