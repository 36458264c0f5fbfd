/** The language is this device's, not an account's: it holds before a sign-in and after a sign-out. */
import { readLanguageTags, showLanguage } from '@/lib/device/region/locale';
import { keyValue } from '@/lib/device/storage/key-value';
import { setLanguage } from '@/lib/domain/language';
import { bestLanguage, type Language, LANGUAGES, OFFERED } from '@/lib/domain/language/languages';
import { loadLanguage } from '@/lib/domain/language/load';
import { serialQueue } from '@/lib/domain/serial-queue';

import { STORAGE_KEYS } from './keys';
import { useTracker } from './state';

const inTurn = serialQueue();

const languageFor = (choice: Language | null): Language => choice ?? bestLanguage(readLanguageTags());

async function speak(chosenLanguage: Language | null): Promise<void> {
  const [language, before] = [languageFor(chosenLanguage), useTracker.getState()];
  if (language === before.language && chosenLanguage === before.chosenLanguage) return;
  await loadLanguage(language);
  setLanguage(language);
  showLanguage(LANGUAGES[language].tag);
  useTracker.setState({ language, chosenLanguage });
}

/** Takes up the saved choice, or else the device's language. One that cannot be loaded leaves the language as it is. */
export function followLanguage(): Promise<void> {
  return inTurn(async () => {
    const [saved] = await keyValue.read([STORAGE_KEYS.language]).catch(() => [useTracker.getState().chosenLanguage]);
    await speak(OFFERED.find((language) => language === saved) ?? null);
  }).catch((error: unknown) => console.warn('The language could not be loaded.', error));
}

/** Null follows the device. Rejects, with nothing changed, if the language cannot be loaded or the choice saved. */
export function chooseLanguage(choice: Language | null): Promise<void> {
  return inTurn(async () => {
    await loadLanguage(languageFor(choice));
    await keyValue.write([[STORAGE_KEYS.language, choice]]);
    await speak(choice);
  });
}
