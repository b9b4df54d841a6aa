const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// On each side, a folder imports only from those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'api', 'stores', 'utils', 'types'];
const BACKEND_LAYERS = [
  'cli',
  'jobs',
  'demo',
  'routes',
  'middlewares',
  'controllers',
  'rules',
  'services',
  'models',
  'config',
].map((name) => `backend/${name}`);

const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

const SHARE_ONLY_CONTRACT = 'The app and the backend share only contract/.';

const APP_FILES = APP_LAYERS.map((name) => `${name}/**`);
const TEST_FILES = ['**/tests/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '.data', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'no-console': 'error',
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  { files: ['scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...oneWay(APP_LAYERS),
            ...oneWay(BACKEND_LAYERS),
            { target: [...APP_LAYERS, 'contract'], from: 'backend', message: SHARE_ONLY_CONTRACT },
            { target: ['backend', 'contract'], from: APP_LAYERS, message: SHARE_ONLY_CONTRACT },
          ],
        },
      ],
    },
  },
  {
    files: [...APP_FILES, 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ].map((missing) => ({
          ...missing,
          message: 'Hermes, the engine on phones, does not have it.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'It bundles every icon set. Use components/ui/Icon.' },
        { name: 'date-fns', message: 'It bundles every function. Import from date-fns/NAME.' },
      ],
    },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures take a function named `use`, and the backend has no React.
  { files: ['e2e/**', 'backend/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
