const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const FORGET_OLD_LINK = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

/**
 * When Android brings the app back, from Recents or after reclaiming its memory, it repeats the link that first opened it.
 * JavaScript cannot tell that from a new link, and would record this morning's Out again.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has changed. Update plugins/links-once.js.');
    if (!contents.includes(FORGET_OLD_LINK)) {
      activity.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + FORGET_OLD_LINK);
    }
    return activity;
  });
