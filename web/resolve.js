const { existsSync } = require('node:fs');
const path = require('node:path');

const KEY_VALUE = require.resolve('../lib/device/key-value.web.ts');
const REPLACED = {
  'expo-router/entry': require.resolve('./App.tsx'),
  'expo/internal/async-require-module': require.resolve('./async-require.js'),
  './createMemoryHistory': require.resolve('./history.js'),
};

/**
 * Metro does not shake trees, so these parts of libraries, which nothing here uses, become empty modules.
 * To start using one, take it off this list.
 */
const LEFT_OUT = [
  // Messages in other languages, and ways to convert or compile a schema.
  /zod\/v4\/(locales\/index|core\/(compile|serialize|json-schema-generator)|classic\/(from-json-schema|deserialize|deep-partial))\.js$/,
  // Browsers have XMLHttpRequest, which axios prefers.
  /axios\/lib\/adapters\/fetch\.js$/,
  // The app draws its own titles and tab bar.
  /@react-navigation\/.*\/(Header|HeaderSearchBar|HeaderBackButton|Badge|Button|PlatformPressable|HeaderButton|HeaderTitle|HeaderBackground|MissingIcon|TabBarIcon|BottomTabItem)\.js$/,
  // The site map is off, the app has its own error screen and links with `router`, and the toolbar is for iOS.
  /expo-router\/build\/(views\/(Sitemap|ErrorBoundary)|link\/(ExpoLink|elements|zoom\/link-apple-zoom)|ui\/Slot|layouts\/stack-utils\/toolbar\/index)\.js$/,
  // SVG from text, shapes that take presses, and transform parsers that only phones call.
  /react-native-svg\/.*\/(xml|xmlTags|SvgTouchableMixin|transform|transformToRn)\.js$/,
  // Every hook but useQuery and useMutation.
  /@tanstack\/.*\/(use(Suspense|Prefetch|Infinite|Queries|IsFetching|MutationState)\w*|(queries|infiniteQuery)Observer|[Hh]ydration\w*|streamedQuery)\.js$/,
  // Ids are of versions 4 and 5.
  /^uuid\/.*\/(v(1|3|6|7|1ToV6|6ToV1)|md5)\.js$/,
  // Checks of styles that run only in development, and stacks that only phones draw.
  /react-native-web\/.*\/StyleSheet\/validate\.js$/,
  /react-native-screens\/.*\/ScreenStackItem\.js$/,
  // The app draws its own toasts.
  /react-native-toast-message\/.*\/(Base|Success|Error|Info)Toast\.js$/,
  // Native tabs, and the phones' own palettes.
  /expo-router\/build\/(native-tabs\/(utils\/icon|common\/elements)|color\/index)\.js$/,
  // Animated.FlatList and Animated.SectionList.
  /react-native-web\/.*\/Animated(Flat|Section)List\.js$/,
];

/** Metro's resolver for a web release. */
module.exports = function resolveForWeb(context, name) {
  const replacement = REPLACED[name];
  if (replacement && context.originModulePath !== replacement) return { type: 'sourceFile', filePath: replacement };

  const resolution = context.resolveRequest(context, name, 'web');
  if (resolution.filePath === KEY_VALUE) return { ...resolution, filePath: require.resolve('./key-value.ts') };
  const [, inPackages] = (resolution.filePath ?? resolution.filePaths?.[0] ?? '').split(/.*node_modules\//);
  if (!inPackages) return resolution;
  if (LEFT_OUT.some((pattern) => pattern.test(inPackages))) return { type: 'empty' };

  // scripts/build/trim.ts writes these.
  const trimmed = process.env.WEB_TRIMMED_FILES && path.join(process.env.WEB_TRIMMED_FILES, inPackages);
  return trimmed && existsSync(trimmed) ? { ...resolution, filePath: trimmed, filePaths: [trimmed] } : resolution;
};
