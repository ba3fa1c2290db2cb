const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const { defineConfig } = require('eslint/config');
const fs = require('node:fs');
const path = require('node:path');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const VIEW_IMPORTS = [
  'store',
  'services',
  'theme',
  'i18n',
  'domain',
  'components',
  'hooks',
  'navigation/types.ts',
];

/** For each directory of `src`, the other parts of `src` that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  storage: ['services', 'domain'],
  native: ['services', 'domain'],
  store: ['storage', 'services', 'theme', 'i18n', 'domain'],
  components: VIEW_IMPORTS,
  hooks: VIEW_IMPORTS,
  ...Object.fromEntries(
    fs
      .readdirSync(path.join(__dirname, 'src/screens'))
      .map(screen => [`screens/${screen}`, VIEW_IMPORTS]),
  ),
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [...new Set([directory, ...allowed])].map(name => `./${name}`),
  })),
  { target: ['./src/navigation', './src/App.tsx'], from: './src/native' },
  {
    target: './src',
    from: ['./bench', './dev', './e2e', './scripts', './test'],
  },
];

const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-video-thumbnails',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-pager-view',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
].map(name => ({ name, message: 'Import it in src/native only.' }));

const ICON_BARRELS = [
  '@fortawesome/free-regular-svg-icons',
  '@fortawesome/free-solid-svg-icons',
].map(name => ({ name, message: 'Import each icon from its own module.' }));

const REPLACED_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Image', 'Pressable', 'Text', 'TextInput'],
  message: 'Use the primitive in src/components.',
};

/** Code that works in the browser preview and fails on a phone. */
const PREVIEW_ONLY_SYNTAX = [
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes does not support the v flag.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]',
    message:
      'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Property[key.name="fontWeight"]',
    message:
      'With fontWeight, Android falls back to the system font. Use the weight prop of Text.',
  },
  {
    selector: 'ImportSpecifier[imported.name="KeyboardAvoidingView"]',
    message:
      'It ignores a keyboard that is open when it mounts. Use KeyboardInsetView.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="View"]:has(JSXAttribute[name.name="aria-hidden"][value]):not(:has(JSXAttribute[name.name=/^(accessible|collapsable)$/]))',
    message:
      'Set collapsable={false}, or each change of aria-hidden reattaches the native children.',
  },
];

const STALE_EFFECT_EVENT = {
  selector:
    'CallExpression[callee.name=/^(forwardRef|memo)$/] CallExpression[callee.name=/^use(AndroidBackButton|EffectEvent|LocateDevice)$/]',
  message:
    'React 19.2 never updates a useEffectEvent callback inside memo or forwardRef.',
};

const restrictImports = (...paths) => ({
  'no-restricted-imports': ['error', { paths }],
});

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'out', 'coverage', 'test-results'] },
  reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: __dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-void': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      // These type-check through @types/node or the ES library but are undefined on Hermes.
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'WebAssembly',
        // The app makes no network request and uses no DOM API.
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        ...PREVIEW_ONLY_SYNTAX,
        STALE_EFFECT_EVENT,
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ].map(property => ({ object: 'Intl', property })),
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { property: 'toSorted' },
        { property: 'formatToParts' },
        {
          property: 'localeCompare',
          message: 'It is slow on Hermes. Reuse one Intl.Collator.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: restrictImports(...NATIVE_ONLY_LIBRARIES, ...ICON_BARRELS),
  },
  {
    files: ['src/screens/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(
      ...NATIVE_ONLY_LIBRARIES,
      ...ICON_BARRELS,
      REPLACED_PRIMITIVES,
    ),
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(
      { name: 'react' },
      { name: 'react-native' },
      ...NATIVE_ONLY_LIBRARIES,
    ),
  },
);
