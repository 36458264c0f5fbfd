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

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/native'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
  setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/tests/native/support/transform.js', { platform }] },
  resolver: '<rootDir>/tests/native/support/resolver.js',
  // Reading a global is very slow inside jest's sandbox, so each module is handed these.
  sandboxInjectedGlobals: ['Array', 'Error', 'Infinity', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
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
