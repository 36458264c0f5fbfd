import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { parseSync, transformFileSync, traverse } from '@babel/core';

import { ROOT } from '../../scripts/project';

const found = (text, pattern) => [...text.matchAll(pattern)].map(([, part]) => part);

describe('the widgets as a release compiles them', () => {
  function compiled(name, platform) {
    const caller = {
      name: 'metro',
      bundler: 'metro',
      engine: 'hermes',
      platform,
      isDev: false,
      supportsReactCompiler: true,
      supportsStaticESM: true,
    };
    return transformFileSync(path.join(ROOT, `components/widgets/${name}.tsx`), {
      cwd: ROOT,
      envName: 'production',
      caller,
    }).code;
  }

  test('Android’s has no hook from React Compiler', () => {
    assert.doesNotMatch(compiled('AndroidWidget', 'android'), /compiler-runtime/);
  });

  for (const name of ['IosWidget', 'BreakActivity']) {
    test(`${name} names nothing that the extension lacks, such as a helper of Babel’s`, () => {
      let layout;
      let needed;
      const parse = (code) => parseSync(code, { configFile: false });
      traverse(parse(compiled(name, 'ios')), { TemplateElement: ({ node }) => void (layout = node.value.cooked) });
      traverse(parse(`(${layout})`), { Program: ({ scope }) => void (needed = Object.keys(scope.globals)) });
      const source = readFileSync(path.join(ROOT, `components/widgets/${name}.tsx`), 'utf8');
      const given = [
        'Date',
        '_jsx',
        '_jsxs',
        ...found(source, /import \{([^}]*)\} from '@expo\/ui/g)
          .join()
          .match(/\w+/g),
      ];
      assert.deepEqual(needed.sort(), given.sort());
    });
  }
});
