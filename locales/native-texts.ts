import { t } from '@/lib/domain/language';

/** Expo writes each text between straight quotes, and escapes none inside it. */
function quotable(texts: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, text.replaceAll('"', '”')]));
}

/**
 * What a phone shows without running the app, in the form of Expo's `locales`. `npm run messages` writes it to
 * locales/native for each language. The English that a phone shows is in app.json and plugins, and a test compares them.
 */
export function nativeTexts(): Record<'ios' | 'android', Record<string, string>> {
  const [putIn, takeOut] = [t('Put in'), t('Take out')];
  const calendar = t('Aligner Tracker adds your aligner change dates to a calendar of its own.');
  const reminders = t('Aligner Tracker does not read or change your reminders.');
  return {
    ios: quotable({
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
      NSRemindersUsageDescription: reminders,
      NSRemindersFullAccessUsageDescription: reminders,
      NSCameraUsageDescription: t(
        'Aligner Tracker uses the camera for photos of your smile, which are encrypted on this device.',
      ),
      NSPhotoLibraryUsageDescription: t(
        'Aligner Tracker imports only the photos that you choose, and encrypts them on this device.',
      ),
      NSPhotoLibraryAddUsageDescription: t('Aligner Tracker saves a time-lapse to your photos when you ask it to.'),
      NSLocalNetworkUsageDescription: t('Aligner Tracker syncs with your own server, which may be on this network.'),
      // iOS looks a shortcut's title up by its English. A name with a space needs quotes, which Expo does not add.
      '"Put in"': putIn,
      '"Take out"': takeOut,
    }),
    android: quotable({
      shortcut_in: putIn,
      shortcut_out: takeOut,
      widget_label: t('In and Out', { context: 'the name of the widget' }),
      widget_wearwidget_description: t('Today’s wear, and one button for your next tap.'),
    }),
  };
}
