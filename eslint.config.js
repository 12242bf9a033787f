const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const PRODUCTION_IMPORT_RESTRICTIONS = [
  { regex: '(^|/)(dev|test|e2e|bench)/', message: 'Production code must not import tooling.' },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/inter|date-fns)$',
    message: 'Import by subpath; the package root bundles every module.',
  },
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...PRODUCTION_IMPORT_RESTRICTIONS, ...patterns] },
      ],
    },
  };
}

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'build/', 'coverage/', 'test-results/'],
  },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.ts', '{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      curly: ['error', 'multi-line'],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser behavior belongs in dev/.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**']),
  restrictImports(
    ['src/engine/**'],
    { regex: '^(?!\\.|decimal\\.js$)', message: 'The engine imports no package but decimal.js.' },
    {
      regex:
        '\\./(components|constants|forms|hooks|lib|navigation|screens|services|storage|store)/',
      message: 'The engine imports no other layer.',
    }
  ),
  restrictImports(['src/{storage,store,lib,forms}/**'], {
    regex: '^react(-native)?$|\\./(components|hooks|navigation|screens)/',
    message: 'This layer must not depend on the UI.',
  }),
  restrictImports(['src/storage/**'], {
    regex: '^react(-native)?$|\\./(components|forms|hooks|lib|navigation|screens|services|store)/',
    message: 'Storage depends only on the engine and constants.',
  }),
  restrictImports(['src/components/**'], {
    regex: '^react-redux$|\\./(store|screens)/|/useAppStore$',
    message: 'Components receive their data as props.',
  }),
]);
