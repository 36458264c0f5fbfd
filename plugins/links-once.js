const { AndroidConfig, withAndroidManifest, withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const WITH_LATEST_LINK_ONLY = `override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE}
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

/**
 * When Android brings the app back, from Recents or after reclaiming its memory, it repeats the link that first opened it,
 * which would record this morning's Out again. And React Native drops a new link that comes before JavaScript is running,
 * unless it becomes the activity's own.
 */
const withLatestLinkOnly = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has changed. Update plugins/links-once.js.');
    if (!contents.includes('isFromRecents')) {
      activity.modResults.contents = contents.replace(ON_CREATE, WITH_LATEST_LINK_ONLY);
    }
    return activity;
  });

const NFC_TAG = 'android.nfc.action.NDEF_DISCOVERED';

/** Android offers an NFC sticker's link only to an app that asks for stickers. */
const withNfcLinks = (config) =>
  withAndroidManifest(config, (android) => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults)['intent-filter'];
    if (!filters.some(({ action }) => action[0].$['android:name'] === NFC_TAG)) {
      filters.push({
        action: [{ $: { 'android:name': NFC_TAG } }],
        category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
        data: [{ $: { 'android:scheme': config.scheme } }],
      });
    }
    return android;
  });

/** Makes Android hand each In or Out link to the app exactly once. */
module.exports = (config) => withNfcLinks(withLatestLinkOnly(config));
