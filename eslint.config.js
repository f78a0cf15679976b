const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer of src/ may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'drafts',
  'config',
  'services',
  'utils',
  'theme',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['build/', 'dev/dist/', '**/.expo/', 'src/services/schema.d.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent'],
          pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/jest/**'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: 'Use a ternary: an empty string or 0 outside <Text> is an error on a phone.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '.ci/**', 'dev/start.js', 'e2e/**', 'server/benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'jest/**'],
    languageOptions: { globals: globals.jest },
  },
]);
