import { sendTestAlert } from '@/lib/domain/alerts/wanted';
import { catalog as german } from '@/lib/domain/language/catalogs/de';

import { system } from '../support/fakes/@notifee/react-native';
import { disk } from '../support/fakes/@react-native-async-storage/async-storage';
import { region } from '../support/fakes/expo-localization';
import { Phone } from './phone';

async function titleHeard(phone) {
  phone.kill();
  await phone.waitUntil('12:01');
  return system.sounded.map(({ notification }) => notification.title);
}

test('a change of language rewrites a pending alert, and reaches the Profile', async () => {
  const phone = await Phone.wearing();
  await phone.perform(sendTestAlert);
  await jest.requireActual('@/lib/store/language').chooseLanguage('de');
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.records.Profile.rows()[0].data.language).toBe('de');
  expect(await titleHeard(phone)).toEqual([german['Test alert']]);
});

test('an app that starts with no screen has the device’s language before it words an alert', async () => {
  const phone = await Phone.wearing();
  await phone.perform(sendTestAlert);
  phone.kill();
  region.languageTag = 'de-AT';
  phone.app = phone.startProcess();
  await phone.app.resumeSession();
  await jest.advanceTimersByTimeAsync(0);
  expect(await titleHeard(phone)).toEqual([german['Test alert']]);
});

test('storage that cannot be read is not reported before the device’s language is ready', async () => {
  const phone = await Phone.wearing();
  phone.kill();
  region.languageTag = 'de-AT';
  disk.readsFail = true;
  phone.app = phone.startProcess();
  const languages = new Set();
  phone.app.useTracker.subscribe(({ phase, language }) => phase === 'unreadable' && languages.add(language));
  await phone.app.resumeSession();
  expect([...languages]).toEqual(['de']);
});
