const reactNativeConfig = require('@react-native/eslint-config/flat');
const hermesConfig = require('./scripts/hermes-lint-config');

/** Directories of src/ that each layer must not import. */
const forbiddenImportsByLayer = {
  screens: [],
  navigation: [],
  components: ['screens'],
  hooks: ['screens', 'components'],
  redux: ['screens', 'navigation', 'components', 'hooks'],
  features: ['screens', 'navigation', 'components', 'hooks'],
  api: ['screens', 'navigation', 'components', 'hooks', 'features', 'redux'],
  services: [
    'screens',
    'navigation',
    'components',
    'hooks',
    'features',
    'redux',
    'api',
  ],
  styles: [
    'screens',
    'navigation',
    'components',
    'hooks',
    'features',
    'redux',
    'api',
  ],
  utils: ['screens', 'navigation', 'components', 'hooks', 'features', 'redux'],
};

const alwaysForbidden = [
  {
    regex: '^\\..*/(dev|test|e2e|server)/',
    message: 'The app must not import development or server code.',
  },
  {
    regex: '/services/native',
    message: 'Only index.js imports the native adapters; call useServices().',
  },
];

function restrictImports(files, layers) {
  const patterns = layers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: `Imports point one way: this layer must not import src/${layer}.`,
  }));
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [...alwaysForbidden, ...patterns],
          paths: [
            {
              name: 'date-fns',
              message:
                'Import date-fns/<function>: Metro bundles every re-export.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  {ignores: ['android', 'ios', 'server', 'build', 'src/api/generatedApi.ts']},
  ...reactNativeConfig,
  hermesConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
      // A browser renders a string outside Text; React Native reports an error.
      'react-native/no-raw-text': 'error',
    },
  },
  // Navigators take render functions, such as `layout`, as props.
  {
    files: ['src/navigation/**'],
    rules: {
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {files: ['test/**'], languageOptions: {globals: {jest: 'readonly'}}},
  restrictImports(['App.tsx'], []),
  ...Object.entries(forbiddenImportsByLayer).map(([layer, forbiddenLayers]) =>
    restrictImports([`src/${layer}/**`], forbiddenLayers),
  ),
];
