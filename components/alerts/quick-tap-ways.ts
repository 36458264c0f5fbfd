import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { t } from '@/lib/domain/language';

interface QuickTapWay {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface QuickTapWays {
  builtIn: QuickTapWay[];
  byLink: QuickTapWay[];
}

const appIcon = (): QuickTapWay => ({
  icon: 'touch-app',
  title: t('The app’s icon'),
  subtitle: t('Touch and hold it, then choose Put in or Take out.'),
});

const onIos = (): QuickTapWays => ({
  builtIn: [
    {
      icon: 'widgets',
      title: t('Widgets'),
      subtitle: t('Touch and hold the Home Screen or Lock Screen, add a widget, and choose Aligner Tracker.'),
    },
    {
      icon: 'timer',
      title: t('Live Activity', { context: 'Apple’s name for the iPhone feature' }),
      subtitle: t('Each break counts down on the Lock Screen, with Back in.'),
    },
    appIcon(),
  ],
  byLink: [
    {
      icon: 'mic',
      title: t('Siri', { context: 'Apple’s name for the iPhone feature' }),
      subtitle: t('In Shortcuts, make a shortcut with the action Open URLs and one of the links. Then say its name.'),
    },
    {
      icon: 'smart-button',
      title: t('Action button', { context: 'Apple’s name for the iPhone feature' }),
      subtitle: t('In Settings, open Action Button and pick that shortcut.'),
    },
    {
      icon: 'smartphone',
      title: t('Back Tap', { context: 'Apple’s name for the iPhone feature' }),
      subtitle: t('In Settings, open Accessibility, Touch, then Back Tap, and pick that shortcut.'),
    },
    {
      icon: 'nfc',
      title: t('A sticker on your case'),
      subtitle: t('In Shortcuts, add an NFC automation, scan the sticker, and have it open the toggle link.'),
    },
  ],
});

const sticker = (): QuickTapWay => ({
  icon: 'nfc',
  title: t('A sticker on your case'),
  subtitle: t('Write the toggle link to an NFC sticker with a tag-writing app. Then hold your unlocked phone to it.'),
});

const onAndroid = (): QuickTapWays => ({
  builtIn: [
    {
      icon: 'widgets',
      title: t('Widget'),
      subtitle: t(
        'Touch and hold the home screen, then choose Widgets and Aligner Tracker. It works with the app closed.',
      ),
    },
    appIcon(),
  ],
  byLink: [sticker()],
});

const inABrowser = (): QuickTapWays => ({
  builtIn: [
    {
      ...appIcon(),
      subtitle: t(
        'Install the app from your browser’s menu. Its icon then offers Put in and Take out, except on an iPhone.',
      ),
    },
  ],
  byLink: [
    {
      icon: 'bookmark-border',
      title: t('A bookmark'),
      subtitle: t('Make any bookmark, and paste a link as its address.'),
    },
    sticker(),
  ],
});

export const quickTapWays = Platform.select({ ios: onIos, android: onAndroid, default: inABrowser });
