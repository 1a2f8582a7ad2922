const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const { hermesRules } = require('./tools/eslint/hermesRules');
const { layerRules, createPackageRules } = require('./tools/eslint/importRules');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported module, which is slow, and tsc reports the same mistakes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(gif|png|wav)$'] }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: testFiles, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: testFiles,
    rules: {
      ...hermesRules,
      ...layerRules,
      ...createPackageRules('app'),
      // React Compiler silently skips a component that has syntax which it does not support.
      'react-hooks/todo': 'error',
    },
  },
  { files: ['src/device/**'], rules: createPackageRules('device') },
  { files: ['src/domain/**'], ignores: testFiles, rules: createPackageRules('domain') },
]);
