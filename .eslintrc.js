// A feature imports only the features that precede it in this list.
const FEATURE_ORDER = [
  'preferences',
  'drafts',
  'sports',
  'players',
  'leagues',
  'games',
  'assessments',
  'analysis',
  'comparison',
  'export',
  'share',
  'import',
  'backup',
  'merging',
  'leagueList',
  'leagueDetail',
  'playerList',
  'playerProfile',
  'settings',
];

const SHARED_DIRECTORIES = [
  'components',
  'database',
  'hooks',
  'services',
  'statistics',
  'store',
  'theme',
  'utils',
];

const NATIVE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'react-native-fs',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-view-shot',
];

const COMPOSITION_DIRECTORIES = ['./src/app', './src/navigation'];

const importZones = [
  ...FEATURE_ORDER.map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: [
      ...FEATURE_ORDER.slice(index + 1).map(laterFeature => `./src/features/${laterFeature}`),
      './src/app',
    ],
  })),
  { target: './src/features', from: './src/navigation', except: ['./routeNames.js'] },
  {
    target: SHARED_DIRECTORIES.map(directory => `./src/${directory}`),
    from: ['./src/features', ...COMPOSITION_DIRECTORIES],
  },
  {
    target: ['./App.js', './src/features', './src/components', ...COMPOSITION_DIRECTORIES],
    from: './src/services/native',
  },
  { target: ['./index.js', './App.js', './src'], from: ['./bench', './dev', './test'] },
];

const NETWORK_GLOBALS = ['EventSource', 'fetch', 'navigator', 'WebSocket', 'XMLHttpRequest'];
const ABSENT_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];
const ABSENT_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const ABSENT_SYNTAX_SELECTORS = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"]',
];
const ABSENT_MESSAGE = 'Hermes does not provide this API.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'build/', 'ios/', '/screenshots/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
    ],
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
  },
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**'],
      globals: { atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app never uses the network.' })),
          ...ABSENT_GLOBALS.map(name => ({ name, message: ABSENT_MESSAGE })),
        ],
        'no-restricted-imports': ['error', ...NATIVE_LIBRARIES],
        'no-restricted-properties': [
          'error',
          ...ABSENT_PROPERTIES.map(entry => ({ ...entry, message: ABSENT_MESSAGE })),
          { property: 'localeCompare', message: 'Use compareText, which reuses one collator.' },
          { property: 'downloadFile', message: 'The app never uses the network.' },
          { property: 'uploadFiles', message: 'The app never uses the network.' },
        ],
        'no-restricted-syntax': [
          'error',
          ...ABSENT_SYNTAX_SELECTORS.map(selector => ({ selector, message: ABSENT_MESSAGE })),
          {
            selector:
              'CallExpression[callee.object.name="navigation"] > Literal:first-child[value=/^[A-Z]/]',
            message: 'Use RouteName.',
          },
        ],
      },
    },
    { files: ['src/services/native/**'], rules: { 'no-restricted-imports': 'off' } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 2022, sourceType: 'module' } },
    { files: ['bench/**', 'dev/**', 'test/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
