const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const noBareText = require('./scripts/messages/no-bare-text');

/** Imports point down this list only. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'theme',
  'lib/outside',
  'lib/alerts',
  'lib/backup',
  'lib/photos',
  'lib/sync',
  'lib/store',
  'lib/device',
  'lib/domain',
];

/** The folders of lib/domain, which also import downwards only. Its loose files are helpers that lie beneath them all. */
const DOMAIN_LAYERS = [
  'outside',
  'alerts',
  'reminders',
  'stats',
  'import',
  'backup',
  'plan',
  'photos',
  'chewies',
  'money',
  'account',
  'wear',
  'treatment',
  'records',
  'time',
].map((folder) => `lib/domain/${folder}`);

const layerZones = [
  ...LAYERS.map((layer, index) => ({ target: layer, from: [...LAYERS.slice(0, index), 'backend', 'tests', 'bench'] })),
  { target: 'backend', from: [...LAYERS.slice(0, -1), 'tests', 'bench'] },
  ...DOMAIN_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: DOMAIN_LAYERS.slice(0, index + 1) })),
  { target: 'lib/domain/*.ts', from: DOMAIN_LAYERS },
];

const REACT_RULES = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => rule.startsWith('react'));

const NOTIFEE = {
  name: '@notifee/react-native',
  message: 'Only lib/device/alerts/notifications.ts may import Notifee.',
};
const PROCESS_ZONE = 'This reads the process zone, which goes stale on Hermes. Use lib/domain/time and name the zone.';
const LOCAL_DATE_METHOD =
  '/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String|to(Date|Time)String)$/';

module.exports = defineConfig([
  { ignores: ['dist/', 'data/', '.expo/', '.cache/', 'android/', 'ios/', 'test-results/', 'expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // The type checker covers these, and they parse every imported package to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': ['error', { paths: [NOTIFEE] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression > MemberExpression.callee[property.name=${LOCAL_DATE_METHOD}]`,
          message: PROCESS_ZONE,
        },
        { selector: "CallExpression[callee.name='moment']", message: PROCESS_ZONE },
        { selector: "CallExpression[callee.property.name='guess']", message: PROCESS_ZONE },
        { selector: "NewExpression[callee.name='Date'][arguments.length>1]", message: PROCESS_ZONE },
      ],
    },
  },
  { files: ['lib/device/alerts/notifications.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|node:|@react|@expo|@notifee)', message: 'lib/domain stays free of any platform.' },
          ],
        },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take `now` as an argument.' }],
    },
  },
  {
    files: ['components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [NOTIFEE],
          patterns: [
            {
              regex: '^@/(lib/(store|sync|alerts|photos)|components/(?!ui/))',
              message: 'The kit knows nothing of aligners.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    plugins: { language: { rules: { 'no-bare-text': noBareText } } },
    rules: { 'language/no-bare-text': 'error' },
  },
  {
    files: ['*.js', 'backend/**', 'bench/**', 'plugins/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  // These rules run the React Compiler over each file, which is slow, and there is no component here.
  {
    files: ['backend/**', 'bench/**', 'lib/domain/**', 'plugins/**', 'scripts/**', 'tests/**'],
    rules: Object.fromEntries(REACT_RULES.map((rule) => [rule, 'off'])),
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
  { files: ['tests/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['tests/native/**'], languageOptions: { globals: globals.jest } },
]);
