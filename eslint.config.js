const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import-x');

const TEST_FILES = ['**/__tests__/**', '**/*.spec.ts', '**/*.shots.ts'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  utils: [],
  theme: ['domain'],
  data: ['domain'],
  i18n: ['domain', 'utils'],
  db: ['domain', 'utils'],
  services: ['db', 'domain', 'data', 'utils'],
  native: ['services', 'db', 'domain', 'utils'],
  stores: ['services', 'db', 'domain', 'data', 'i18n', 'utils'],
  components: ['theme', 'i18n', 'utils', 'domain'],
};
const SCREEN_IMPORTS = [...ALLOWED_IMPORTS.stores, 'stores', 'components', 'theme'];
ALLOWED_IMPORTS.screens = [...SCREEN_IMPORTS, 'navigation'];
ALLOWED_IMPORTS.navigation = [...SCREEN_IMPORTS, 'screens'];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@swan-io/react-native-browser',
  'react-native-ble-plx',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-notify-kit',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
].map(name => ({ name, message: 'Only src/native/ may import a native-only library.' }));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import one icon from lucide-react-native/icons/NAME; the root has 2,500 modules.',
};

const STATUS_BAR = {
  name: 'react-native',
  importNames: ['StatusBar'],
  message: 'iOS ignores StatusBar in a native stack; use the screen options in RootNavigator.',
};

const METHODS_MISSING_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced'];
const GLOBALS_MISSING_IN_HERMES = ['structuredClone', 'crypto', 'Buffer', 'document', 'window'];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', 'coverage/', '**/generated/'] },
  // The preset does not know the extension of Vite's configuration file.
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    files: ['**/*.{ts,tsx,mts}'],
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        importPlugin.createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'no-bitwise': 'off',
      'no-empty': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/simulator/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx'], from: ['./dev', './test'] },
            { target: './App.tsx', from: './src/native' },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowed].map(name => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...NATIVE_ONLY_LIBRARIES, ICON_BARREL, STATUS_BAR] },
      ],
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map(property => ({ property })),
        ...INTL_MEMBERS_MISSING_IN_HERMES.map(property => ({ object: 'Intl', property })),
      ],
    },
  },
  { files: ['src/native/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }] },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme/.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
        },
      ],
    },
  },
];
