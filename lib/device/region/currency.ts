import { getLocales } from 'expo-localization';

/** The code of the currency that the device's region uses, if it says. */
export function readCurrency(): string | null {
  return getLocales()[0].currencyCode;
}
