const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@notifee',
  '@noble',
  '@likashefqet',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/native'],
  // A file named `x.ios.test.ts` or `x.android.test.ts` runs on that platform alone.
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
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
