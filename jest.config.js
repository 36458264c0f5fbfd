const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@notifee',
  '@likashefqet',
  'uuid',
];

/**
 * These run on iOS alone, because the two platforms differ there only in parts that have tests of their own on both:
 * sheets, date pickers and sharing. Any other file runs on both, unless it is named `x.ios.test` or `x.android.test`.
 */
const SAME_ON_BOTH = [
  ...['account', 'alerts/mail', 'chewies', 'choose-server', 'csv-import', 'double-taps', 'expenses'],
  ...[
    'lost-account',
    'passphrase',
    'photo-uploads',
    'plan',
    'restore',
    'stats',
    'sync',
    'timelapse',
    'without-account',
  ],
];

const LEFT_OUT = {
  ios: ['\\.android\\.test\\.'],
  android: ['\\.ios\\.test\\.', ...SAME_ON_BOTH.map((name) => `/tests/native/${name}\\.test\\.`)],
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/native'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: LEFT_OUT[platform],
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
  // Naming the phones' engine compiles the code as a build does, and with far fewer of Babel's plugins.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
  },
  // Reading a global is very slow inside jest's sandbox, so each module is handed these.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/react-native-(reanimated|worklets)/plugin/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The first test to draw a screen also waits for Babel to compile React Native.
  testTimeout: 180_000,
};
