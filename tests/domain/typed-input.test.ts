import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { codeField } from '@/lib/domain/account/account';
import { amountAsTyped, formatAmount, readAmount } from '@/lib/domain/money/amounts';
import { CURRENCY_CODES, currencyOf } from '@/lib/domain/money/currencies';
import { MAX_AMOUNT_MINOR } from '@/lib/domain/records/expenses';
import { readDecimal, readHoursAsMinutes, readMinutesAsSeconds, readWholeNumber } from '@/lib/domain/typed-numbers';

const SEPARATORS = [null, '.', ',', '٫'];
const read = (text, code, decimalSeparator = null) => readAmount(text, code, { decimalSeparator });

describe('an amount, in every locale', () => {
  const READINGS = [
    ['EUR', ['14,99', '14.99', ' €14.99 ', '14,99 €', 'eur 14.99', '１４．９９', '١٤٫٩٩', '\u200f14.99\u00a0€'], 1499],
    ['EUR', ['1.234,56', '1,234.56', '1 234,56', '1\u202f234,56', '١٬٢٣٤٫٥٦', '1234.56'], 123456],
    ['EUR', ['14', '14.', '14,', '14,-', '14,– €', '014', '14.0'], 1400],
    ['EUR', ['.5', ',50', '0,5', '€.50', '0.500'], 50],
    ['USD', ['3 000', '$3,000.00', 'US$ 3000'], 300000],
    ['USD', ['19.99'], 1999],
    ['USD', ['1,234,567', '1.234.567'], 123456700],
    ['CHF', ["1'234.50", 'Fr. 1’234.50'], 123450],
    ['INR', ['1,23,456', '₹1,23,456.00', 'Rs.123456/-'], 12345600],
    ['JPY', ['3000', '３０００', '3,000円', '￥3,000', '3000.00'], 3000],
    ['KWD', ['1.25', '1,2500', 'KD 1.25'], 1250],
    ['KWD', ['0.250'], 250],
    ['KWD', ['1,250.000', '1250', '1250.000'], 1250000],
    ['IDR', ['30000000', 'Rp 30.000.000'], 3_000_000_000],
  ];
  for (const [code, texts, amountMinor] of READINGS) {
    for (const text of texts) {
      test(`${code} "${text}" is ${amountMinor}`, () => {
        for (const separator of SEPARATORS) assert.deepEqual(read(text, code, separator), { ok: true, amountMinor });
      });
    }
  }

  const REFUSALS = [
    ['EUR', ['0', '0,00', '-5', '−5', '€-5', '5-', '(5)'], /more than 0/],
    ['EUR', ['abc', '', ' ', '.', '1e3', '12+3'], /as a number, such as 14.99/],
    ['EUR', ['1.2345', '0.001', '1234.567'], /EUR has only 2 decimal places/],
    ['JPY', ['30.5'], /JPY has no decimal places/],
    ['EUR', ['14 99', '1,23,4', '1.234.56', '1,2.50', '14..99', '1.5 0'], /separators/],
    ['EUR', ['$14.99', '14.99 USD', '3k'], /does not stand for EUR/],
    ['USD', ['A$5'], /“A\$” does not stand for USD/],
    ['EUR', ['10000000000.01', '9'.repeat(50)], /too large/],
    ['EUR', ['1'.repeat(100_000)], /too long/],
  ];
  for (const [code, texts, cause] of REFUSALS) {
    for (const text of texts) {
      test(`${code} "${text.slice(0, 20)}" is refused with ${cause}`, () => {
        for (const separator of SEPARATORS) assert.match(read(text, code, separator).message, cause);
      });
    }
  }
});

test("three digits after the device's decimal mark get a question, and after the other mark they are thousands", () => {
  assert.equal(read('19.999', 'USD', '.').message, 'Did you mean 19.99 or 19999? Type the one that you mean.');
  assert.equal(read('3,000', 'EUR', ',').message, 'Did you mean 3,00 or 3000? Type the one that you mean.');
  for (const [text, mark] of [
    ['3,000', '.'],
    ['3.000', ','],
    ['3,000', null],
    ['3.000', null],
  ]) {
    assert.equal(read(text, 'USD', mark).amountMinor, 300_000);
  }
});

describe('1.250 in a currency with three decimals', () => {
  test('gets a message that offers a way to type either amount', () => {
    assert.equal(
      read('1.250', 'KWD').message,
      '1.250 could mean two amounts. Type 1250 for the larger or 1.2500 for the smaller.',
    );
    assert.equal(read('1250', 'KWD').amountMinor, 1_250_000);
    assert.equal(read('1.2500', 'KWD').amountMinor, 1250);
  });

  test("is settled by the device's locale", () => {
    assert.equal(read('1.250', 'KWD', '.').amountMinor, 1250);
    assert.equal(read('1.250', 'KWD', ',').amountMinor, 1_250_000);
    assert.equal(read('١٫٢٥٠', 'KWD', '٫').amountMinor, 1250);
  });
});

test('decimal places follow ISO 4217, also where Intl differs', () => {
  const withDecimals = (count) => CURRENCY_CODES.filter((code) => currencyOf(code).decimals === count).join(' ');
  assert.equal(withDecimals(0), 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
  assert.equal(withDecimals(3), 'BHD IQD JOD KWD LYD OMR TND');
  assert.equal(currencyOf('QQQ').decimals, 2);
});

test('amounts are written with the decimal mark of the device', () => {
  assert.equal(formatAmount(300000, 'USD', { decimalSeparator: '.' }), '3,000.00 USD');
  assert.equal(formatAmount(123456, 'EUR', { decimalSeparator: ',' }), '1\u00a0234,56 EUR');
  assert.equal(formatAmount(3000, 'JPY', { decimalSeparator: null }), '3,000 JPY');
  assert.equal(formatAmount(5, 'KWD', { decimalSeparator: '.' }), '0.005 KWD');
});

test('any amount put in the form reads back unchanged, with any of its signs', () => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 2_000_000 }), fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }));
  const codes = fc.oneof(fc.constantFrom('KWD', 'JPY'), fc.constantFrom(...CURRENCY_CODES));
  fc.assert(
    fc.property(amounts, codes, fc.constantFrom(...SEPARATORS), (amountMinor, code, decimalSeparator) => {
      const text = amountAsTyped(amountMinor, code, { decimalSeparator });
      const signed = [code, ...currencyOf(code).signs].flatMap((sign) => [sign + text, `${text} ${sign}`]);
      for (const typed of [text, ...signed])
        assert.deepEqual(read(typed, code, decimalSeparator), { ok: true, amountMinor }, typed);
    }),
    { seed: 4217, numRuns: 1000 },
  );
});

test('a goal in hours', () => {
  for (const text of ['21,5', '21.5', ' 21.5 h', '21:30', '21h30', '21 h 30 m', '２１．５', '٢١٫٥'])
    assert.equal(readHoursAsMinutes(text), 1290, text);
  for (const text of ['', 'h', '21:75', '21,5,0']) assert.equal(readHoursAsMinutes(text), NaN, text);
});

test('a length in minutes', () => {
  for (const text of ['2,5', '2.5', '2:30', '2.5 min', '٢٫٥']) assert.equal(readMinutesAsSeconds(text), 150, text);
  assert.equal(readMinutesAsSeconds('2 h'), NaN);
});

test('hours, minutes and amounts as each language writes them', () => {
  const goals = ['21 h 30 min', '21h 30min', '21,5 Std.', '21 Stunden 30 Minuten', '21,5 heures', '21,5 horas'];
  for (const text of [...goals, '21时30分', '21小时30分钟', '21。5', '２１：３０'])
    assert.equal(readHoursAsMinutes(text), 1290, text);
  for (const text of ['30 min', '21 h 30 h', '21,5 h 30']) assert.equal(readHoursAsMinutes(text), NaN, text);
  for (const text of ['2,5 Min.', '2,5 Minuten', '2,5 minutos', '2。5分钟'])
    assert.equal(readMinutesAsSeconds(text), 150, text);
  const amounts = {
    EUR: ['12,50', '12,50 €', '12,50 Euro'],
    BRL: ['12,50 reais'],
    CNY: ['12。50', '￥１２．５', '12.5块'],
  };
  for (const [code, texts] of Object.entries(amounts))
    for (const text of texts)
      for (const mark of ['.', ',']) assert.deepEqual(read(text, code, mark), { ok: true, amountMinor: 1250 }, text);
});

test('a code, pasted or autofilled', () => {
  for (const text of ['123 456', '123-456', ' 123456\n', '１２３４５６', '١٢٣ ٤٥٦'])
    assert.equal(codeField.parse(text), '123456', text);
  assert.match(codeField.safeParse('12345').error.issues[0].message, /six digits/);
});

test('other digits read the same as ASCII digits', () => {
  for (const text of ['1800', '1,800', '１８００', '١٨٠٠', '۱۸۰۰', '१८००'])
    assert.equal(readWholeNumber(text), 1800, text);
  assert.equal(readDecimal('٠٫٥'), 0.5);
});
