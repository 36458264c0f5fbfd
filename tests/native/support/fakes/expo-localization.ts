import { HOME_ZONE } from '../../../support/records';

const BRITISH = {
  timeZone: HOME_ZONE,
  languageTag: 'en-GB',
  decimalSeparator: '.',
  currencyCode: 'GBP',
  uses24hourClock: true,
  /** 1 is Sunday. */
  firstWeekday: 2,
};

/** The phone's region settings. As on a phone, changing one tells nobody: the app has to ask again. */
export const region = { ...BRITISH };

export function getCalendars() {
  const { timeZone, uses24hourClock, firstWeekday } = region;
  return [{ calendar: 'gregory', timeZone, uses24hourClock, firstWeekday }];
}

export function getLocales() {
  const { languageTag, decimalSeparator, currencyCode } = region;
  const [languageCode, regionCode] = languageTag.split('-');
  return [{ languageTag, languageCode, regionCode, decimalSeparator, currencyCode, textDirection: 'ltr' }];
}

export function reset() {
  Object.assign(region, BRITISH);
}
