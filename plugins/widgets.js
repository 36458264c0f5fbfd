const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const { withStrings } = require('./android-resources');

/** As in lib/domain/outside/glance.ts. */
const NAME = 'WearWidget';
const TITLE = 'In and Out';
const DESCRIPTION = 'Today’s wear, and one button for your next tap.';
/** The shortest period that Android allows. */
const HALF_AN_HOUR = 30 * 60 * 1000;
const INTER = './node_modules/@expo-google-fonts/inter';

/** expo-widgets asks for remote push even when it is off. The app uses none, and a free Apple ID cannot sign it. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

const iosWidgets = (appId) => ({
  bundleIdentifier: `${appId}.widgets`,
  groupIdentifier: `group.${appId}`,
  widgets: [
    {
      name: NAME,
      displayName: TITLE,
      description: DESCRIPTION,
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'accessoryCircular',
          'accessoryRectangular',
          'accessoryInline',
        ],
        contentMarginsDisabled: true,
      },
    },
  ],
});

const ANDROID_WIDGETS = {
  fonts: [`${INTER}/400Regular/Inter_400Regular.ttf`, `${INTER}/600SemiBold/Inter_600SemiBold.ttf`],
  widgets: [
    {
      name: NAME,
      label: '@string/widget_label',
      description: DESCRIPTION,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: HALF_AN_HOUR,
    },
  ],
};

/** Adds the iOS widget extension and the Android widget. Of two plugins that change one file, the first listed runs last. */
module.exports = (config) =>
  withPlugins(config, [
    withoutRemotePush,
    [withStrings, { widget_label: TITLE }],
    ['expo-widgets', iosWidgets(config.ios.bundleIdentifier)],
    ['react-native-android-widget', ANDROID_WIDGETS],
  ]);
