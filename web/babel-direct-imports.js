const { existsSync } = require('node:fs');
const path = require('node:path');

const EXPORTS = 'react-native-web/dist/exports';
/** Before and after Expo's preset has renamed it. */
const WHOLE_LIBRARY = /^react-native(-web\/dist\/index)?$/;
const exportsFolder = path.dirname(path.dirname(require.resolve(`${EXPORTS}/View`)));

const isKnownExport = ({ key, parent }) =>
  key === 'object' && !parent.computed && existsSync(path.join(exportsFolder, parent.property.name));

const requiresReactNative = ({ path: { node } }) =>
  node.id?.type === 'Identifier' &&
  node.init?.callee?.name === 'require' &&
  WHOLE_LIBRARY.test(node.init.arguments[0].value);

/**
 * Expo Router ships as CommonJS, and its `require('react-native')` would put all of react-native-web in the first
 * chunk. This points each use at its own file, as Expo's preset already does for `import`.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program: {
      // By now JSX has become calls, which a fresh crawl finds.
      exit({ scope }) {
        if (!Object.values(scope.bindings).some(requiresReactNative)) return;
        scope.crawl();
        const { path: declaration, referencePaths: uses } = Object.values(scope.bindings).find(requiresReactNative);
        if (!uses.every(isKnownExport)) return;
        for (const { parentPath: use } of uses)
          use.replaceWith(template.expression.ast(`require('${EXPORTS}/${use.node.property.name}').default`));
        declaration.remove();
      },
    },
  },
});
