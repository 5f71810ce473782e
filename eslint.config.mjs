import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|server)/|^react-(native-web|dom)',
  message: 'src/ must not import development code.',
};
const ADAPTER_IMPORTS = { regex: '(^|/)adapters/', message: 'Only index.js imports adapters.' };
const NATIVE_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    'react-native-config',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-localize',
  ],
  message: 'Only adapters import non-visual native libraries.',
};
const UI_IMPORTS = {
  regex: '^@?react|/(screens|components|navigation|hooks|theme)/',
  message: 'This layer runs without a UI.',
};
const EFFECT_IMPORTS = {
  regex: 'redux|i18n|axios|/(services|pipeline|api)/',
  message: 'domain/ holds only pure functions and types.',
};
const APP_IMPORTS = [DEV_IMPORTS, ADAPTER_IMPORTS, NATIVE_IMPORTS];

const HERMES_MESSAGE = 'Hermes lacks this API or implements it differently from Node.';
const HERMES_GLOBALS = ['TextDecoder', 'crypto', 'structuredClone'].map(name => ({
  name,
  message: HERMES_MESSAGE,
}));
const HERMES_PROPERTIES = [
  { property: 'matchAll' },
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));
const TIMER_GLOBALS = ['setTimeout', 'setInterval', 'requestAnimationFrame', 'fetch'].map(name => ({
  name,
  message: 'JavaScript timers stop in the background. Use Clock.scheduleTimeout.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'build', 'server', '**/*.generated.ts']),
  js.configs.recommended,
  {
    files: ['**/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...HERMES_PROPERTIES,
        { object: 'Platform', property: 'OS', message: 'src/ targets Android only.' },
        { object: 'Platform', property: 'select', message: 'src/ targets Android only.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='RegExp'] MemberExpression[property.name='source']",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/{pipeline,redux,api}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', ...HERMES_GLOBALS, ...TIMER_GLOBALS] },
  },
  restrictImports(['src/**/*.{ts,tsx}'], APP_IMPORTS),
  restrictImports(['src/adapters/**/*.ts'], [DEV_IMPORTS]),
  restrictImports(['src/{pipeline,redux,api,services,i18n}/**/*.ts'], [...APP_IMPORTS, UI_IMPORTS]),
  restrictImports(['src/domain/**/*.ts'], [...APP_IMPORTS, UI_IMPORTS, EFFECT_IMPORTS]),
);
