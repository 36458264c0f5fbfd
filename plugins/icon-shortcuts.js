const { AndroidConfig, withAndroidManifest, withPlugins, XML } = require('expo/config-plugins');

const { withResourceFiles, withStrings } = require('./android-resources');

const SHORTCUTS = [
  { id: 'in', title: 'Put in', icon: 'symbol:checkmark.circle' },
  { id: 'out', title: 'Take out', icon: 'symbol:pause.circle' },
];

function shortcutsXml({ scheme, android }) {
  const shortcut = SHORTCUTS.map(({ id }) => ({
    $: {
      'android:shortcutId': id,
      'android:icon': '@mipmap/ic_launcher',
      'android:shortcutShortLabel': `@string/shortcut_${id}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': `${scheme}://${id}`,
        'android:targetPackage': android.package,
        'android:targetClass': `${android.package}.MainActivity`,
      },
    },
  }));
  return { shortcuts: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, shortcut } };
}

const withShortcutsDeclared = (config) =>
  withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults);
    const $ = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };
    const others = (activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== $['android:name']);
    activity['meta-data'] = [...others, { $ }];
    return android;
  });

/**
 * In and Out on a long press of the app's icon. On Android they are plain links, because expo-quick-actions reads its
 * action once, as JavaScript starts, and so would miss it whenever a widget or an alert had started the app first.
 */
module.exports = (config) =>
  withPlugins(config, [
    ['expo-quick-actions', { iosActions: SHORTCUTS }],
    [withResourceFiles, (android) => ({ 'xml/shortcuts.xml': XML.format(shortcutsXml(android)) })],
    [withStrings, Object.fromEntries(SHORTCUTS.map(({ id, title }) => [`shortcut_${id}`, title]))],
    withShortcutsDeclared,
  ]);
