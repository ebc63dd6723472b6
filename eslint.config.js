const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Imports run one way: app, modules, data and components, lib. Nothing in src imports dev. */
const layerZones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './tests', './scripts'] },
  { target: './src/lib', from: ['./src/app', './src/modules', './src/data', './src/components'] },
  { target: './src/components', from: ['./src/app', './src/modules', './src/data'] },
  { target: './src/data', from: ['./src/app', './src/modules', './src/components'] },
  { target: './src/modules', from: './src/app' },
];

const moduleNames = readdirSync(`${__dirname}/src/modules`);
const moduleZones = moduleNames.map((name) => ({
  target: `./src/modules/${name}`,
  from: './src/modules',
  except: [`./${name}`, ...moduleNames.map((otherName) => `./${otherName}/index.ts`)],
  message: 'Import another module only through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    'generated',
    '**/dist',
    '**/.expo',
    'test-results',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{dev,generated,tests}/**', group: 'external' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...moduleZones] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
