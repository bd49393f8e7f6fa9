const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');

/** The app's layers, top first. Each may import only those below it. */
const layers = [
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/store'],
  ['src/key'],
  ['src/services'],
];
const shipped = ['index.js', 'src', 'platform', 'protocol', 'unit', 'server'];

const zones = [
  ...layers.slice(1).map((target, above) => ({
    target,
    from: layers.slice(0, above + 1).flat(),
  })),
  {target: shipped, from: ['dev', 'test', 'bench', 'scripts']},
  {target: 'src', from: ['platform', 'server', 'unit']},
  {target: 'platform', from: ['server', 'unit', ...layers.slice(0, -1).flat()]},
  {target: 'server', from: ['src', 'platform', 'unit']},
  {target: 'unit', from: ['src', 'platform', 'server']},
  {target: 'protocol', from: ['src', 'platform', 'server', 'unit']},
];

module.exports = [
  {ignores: ['android', 'ios', 'vendor', '**/dist', '**/build', 'coverage']},
  ...reactNative,
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones}],
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    // The phone may wake the key with no screen.
    files: ['src/key/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', 'redux*', '@reduxjs/*']},
      ],
    },
  },
  {files: ['protocol/unit/**'], rules: {'no-bitwise': 'off'}},
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      'import-x/no-restricted-paths': 'off',
      'no-bitwise': 'off',
    },
  },
];
