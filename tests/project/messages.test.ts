import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { Linter } from 'eslint';

import { nativeTexts } from '@/locales/native-texts';

import { faultOf } from '../../scripts/messages/catalogs';
import noBareText from '../../scripts/messages/no-bare-text';
import { readMessages } from '../../scripts/messages/source';
import { ROOT } from '../../scripts/project';
import { scratchFolder } from '../support/copy-project';

test('a translation is refused when it is missing, broken, or differs in its placeholders', () => {
  const message = '{worn, select, retainers {Retainers} other {Aligners}}: {days, plural, one {# day} other {# days}}';
  const fault = (translation) => faultOf({ message, translation, origin: [] });
  const worn = '{worn, select, retainers {保持器} other {牙套}}';
  assert.equal(fault(`${worn}：{days} 天`), null);
  assert.match(fault(''), /not translated/);
  assert.match(fault(`${worn} {days`), /not valid/);
  assert.match(fault(`${worn} {jours}`), /\{jours, days\}/);
  assert.match(fault(`${worn} d'{days}'`), /\{days\}/);
  assert.match(fault('{days} 天'), /worn:retainers/);
});

test('a call that could not be translated is refused', () => {
  const file = path.join(scratchFolder(), 'calls.ts');
  const calls = [
    "t('Early')",
    '() => t(`${a} days`)',
    "() => t('{days} days', { day })",
    "() => t('In', { context: 'a' })",
  ];
  writeFileSync(file, calls.join(';\n'));
  const { messages, problems } = readMessages([file]);
  assert.deepEqual(
    problems.map((problem) => /:(\d):/.exec(problem)[1]),
    ['1', '2', '3'],
  );
  assert.deepEqual(
    messages.map(({ english, context }) => [english, context]),
    [['In', 'a']],
  );
});

test('the linter refuses words outside t, and nothing else', () => {
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { language: { rules: { bare: noBareText } } },
    rules: { 'language/bare': 'error' },
  };
  const count = (code) => new Linter().verify(code, config).length;
  const bare = [
    '<A>Save</A>',
    '<A title="Save" />',
    '<A aria-label={a ? `${b} days` : c} />',
    "ask({ message: 'Sure?' })",
  ];
  assert.deepEqual(bare.map(count), [1, 1, 1, 1]);
  assert.equal(count(`<A icon="check" testID="save" title={t('Save')}>{a} · {b} Aligner Tracker</A>`), 0);
});

test('the native texts that are translated are those that the phone projects have in English', () => {
  const files = ['app.json', 'plugins/widgets.js', 'plugins/icon-shortcuts.js'];
  const source = files.map((file) => readFileSync(path.join(ROOT, file), 'utf8')).join();
  const translated = Object.values(nativeTexts()).flatMap(Object.values);
  for (const text of translated) assert.ok(source.includes(text), text);
  for (const [, text] of source.matchAll(/(?:Permission|UsageDescription)": "(.+?)"/g))
    assert.ok(translated.includes(text), text);
});
