import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const mobile = (folder) => `./mobile/src/${folder}`;

// Each layer may import only the layers beneath it.
const layers = [
  { target: './entities', from: ['./mobile', './server'] },
  { target: './server', from: './mobile' },
  { target: mobile('shared'), from: ['features', 'screens', 'navigation'].map(mobile) },
  { target: mobile('features'), from: ['screens', 'navigation'].map(mobile) },
  { target: mobile('screens'), from: ['navigation', 'shared/storage', 'shared/api'].map(mobile) },
];

export default [
  { ignores: ['**/dist', '**/.expo'] },
  ...expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        node: { preserveSymlinks: false, extensions: ['.js', '.web.js'] },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: layers }],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{server,scripts,e2e,bench}/**', '**/*.test.js', '**/testing/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js'], rules: { 'max-lines': ['error', { max: 500, skipBlankLines: true }] } },
  { files: ['mobile/tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['entities/**'],
    ignores: ['**/*.test.js', '**/testing/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules have no clock: take the time as an argument.' },
      ],
    },
  },
];
