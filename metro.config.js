const { readFileSync } = require('node:fs');

const { getDefaultConfig } = require('expo/metro-config');

const { expo } = require('./app.json');
const resolveForWeb = require('./web/resolve');

const config = getDefaultConfig(__dirname);

// These decide what Babel writes, but Metro's cache, which the whole machine shares, does not count them as inputs.
config.cacheVersion = JSON.stringify([
  expo.version,
  expo.plugins.find(([name]) => name === 'expo-router'),
  process.env.EXPO_PUBLIC_API_URL,
  ...['./babel.config.js', './web/babel-direct-imports.js'].map((file) => readFileSync(require.resolve(file), 'utf8')),
]);

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && !context.dev ? resolveForWeb(context, name) : context.resolveRequest(context, name, platform);

// On the web a module runs when it is first used, and not at start.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// A stack trace that reaches a script's top level makes V8 parse the whole script again, so a web release starts apart.
if (process.env.WEB_TRIMMED_FILES)
  config.serializer.getRunModuleStatement = (id) => `queueMicrotask(() => __r(${JSON.stringify(id)}));`;

module.exports = config;
