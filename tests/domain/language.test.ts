import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { addCatalog, formatList, inEnglish, messageKey, setLanguage, t } from '@/lib/domain/language';
import { bestLanguage, LANGUAGES, OFFERED } from '@/lib/domain/language/languages';
import { formatAmount, readAmount } from '@/lib/domain/money/amounts';
import { rememberLast } from '@/lib/domain/remember-last';
import { formatDate, formatMinuteOfDay, formatWeekday, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

afterEach(() => setLanguage('en'));

test('English needs no set-up, for plurals and selects too', () => {
  const message = '{count, plural, =0 {None} one {# {unit, select, night {night} other {day}}} other {# days}} left';
  const worded = [0, 1, 1200].map((count) => t(message, { count, unit: 'night' }));
  assert.deepEqual(worded, ['None left', '1 night left', '1200 days left']);
  assert.equal(formatList(['a', 'b', 'c']), 'a, b and c');
});

test('the wearer’s own text stays as it is', () => {
  const name = String.raw`{name} # $& '{ \x41 \u0041`;
  assert.equal(t('{count, plural, other {# of {name}}}', { count: 2, name }), `2 of ${name}`);
});

test('a shortened month at the end of a sentence gives one full stop', () => {
  const worded = ['29. Sept.', '8. Mai'].map((date) => t('Ab {date}. Bis {date}.', { date }));
  assert.deepEqual(worded, ['Ab 29. Sept. Bis 29. Sept.', 'Ab 8. Mai. Bis 8. Mai.']);
  assert.equal(t('{name}.csv', { name: 'Sept.' }), 'Sept..csv');
});

test('a context picks the translation, and a message without one stays English', () => {
  addCatalog('es', { Change: 'Cambiar', [messageKey('Change', 'noun')]: 'Cambio' });
  setLanguage('es');
  assert.deepEqual([t('Change'), t('Change', { context: 'noun' }), t('Other')], ['Cambiar', 'Cambio', 'Other']);
  assert.deepEqual([inEnglish(() => t('Change')), t('Change')], ['Change', 'Cambiar']);
});

test('each language’s plural rule is Unicode’s', () => {
  for (const { tag, isOne } of OFFERED.map((language) => LANGUAGES[language]))
    for (const count of [0, 0.5, 1, 1.5, 2, 11, 21, 101])
      assert.equal(isOne(count), new Intl.PluralRules(tag).select(count) === 'one', `${count} in ${tag}`);
});

test('the first of the device’s languages that the app speaks is taken', () => {
  const devices = [['nl-NL', 'de-AT', 'en'], ['en-US', 'fr'], ['zh-Hans-CN'], ['PT_br'], ['ja'], ['constructor'], []];
  assert.deepEqual(devices.map(bestLanguage), ['de', 'en', 'zh', 'pt', 'en', 'en', 'en']);
});

test('dates, times and amounts follow the language', () => {
  setLanguage('de');
  assert.equal(formatDate('2027-05-08', 'long', NEUTRAL_CONVENTIONS), 'Samstag, 8. Mai');
  assert.equal(formatWeekday(0, 'fullWeekday'), 'Sonntag');
  const amount = formatAmount(300_050, 'EUR', NEUTRAL_CONVENTIONS);
  assert.equal(amount, '3.000,50 EUR');
  assert.deepEqual(readAmount(amount, 'EUR', NEUTRAL_CONVENTIONS), { ok: true, amountMinor: 300_050 });
  setLanguage('zh');
  assert.equal(formatDate('2027-05-08', 'withYear', NEUTRAL_CONVENTIONS), '2027年5月8日');
  assert.equal(formatMinuteOfDay(19 * 60 + 5, { ...NEUTRAL_CONVENTIONS, uses24Hours: false }), '下午7:05');
});

test('the pseudo-locale leaves no plain letter but in the values, and nothing is remembered across languages', () => {
  const remembered = rememberLast();
  const word = () => remembered([], () => t('Go {place}', { place: 'home' }));
  assert.equal(word(), 'Go home');
  setLanguage('pseudo');
  assert.equal(word(), 'ĝö home');
});
