import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/Icon';

interface QuickTapWay {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface QuickTapWays {
  builtIn: QuickTapWay[];
  byLink: QuickTapWay[];
}

const ICON: QuickTapWay = {
  icon: 'touch-app',
  title: 'The app’s icon',
  subtitle: 'Touch and hold it, then choose Put in or Take out.',
};

const ON_IOS: QuickTapWays = {
  builtIn: [
    {
      icon: 'widgets',
      title: 'Widgets',
      subtitle: 'Touch and hold the Home Screen or Lock Screen, add a widget, and choose Aligner Tracker.',
    },
    { icon: 'timer', title: 'Live Activity', subtitle: 'Each break counts down on the Lock Screen, with Back in.' },
    ICON,
  ],
  byLink: [
    {
      icon: 'mic',
      title: 'Siri',
      subtitle: 'In Shortcuts, make a shortcut with the action Open URLs and one of the links. Then say its name.',
    },
    {
      icon: 'smart-button',
      title: 'Action button',
      subtitle: 'In Settings, open Action Button and pick that shortcut.',
    },
    {
      icon: 'smartphone',
      title: 'Back Tap',
      subtitle: 'In Settings, open Accessibility, Touch, then Back Tap, and pick that shortcut.',
    },
    {
      icon: 'nfc',
      title: 'A sticker on your case',
      subtitle: 'In Shortcuts, add an NFC automation, scan the sticker, and have it open the toggle link.',
    },
  ],
};

const STICKER: QuickTapWay = {
  icon: 'nfc',
  title: 'A sticker on your case',
  subtitle: 'Write the toggle link to an NFC sticker with a tag-writing app. Then hold your unlocked phone to it.',
};

const ON_ANDROID: QuickTapWays = {
  builtIn: [
    {
      icon: 'widgets',
      title: 'Widget',
      subtitle:
        'Touch and hold the home screen, then choose Widgets and Aligner Tracker. It works with the app closed.',
    },
    ICON,
  ],
  byLink: [STICKER],
};

const IN_A_BROWSER: QuickTapWays = {
  builtIn: [
    {
      ...ICON,
      subtitle:
        'Install the app from your browser’s menu. Its icon then offers Put in and Take out, except on an iPhone.',
    },
  ],
  byLink: [
    { icon: 'bookmark-border', title: 'A bookmark', subtitle: 'Make any bookmark, and paste a link as its address.' },
    STICKER,
  ],
};

export const QUICK_TAP_WAYS = Platform.select({ ios: ON_IOS, android: ON_ANDROID, default: IN_A_BROWSER });
