const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|scripts)/|^\\./(dev|test|scripts)/',
  message: 'Shipped code never imports dev/, test/ or scripts/.',
};
const deviceImports = {
  regex:
    '^(expo(?!-status-bar$)(-.+|/.+)?|react-native-(mmkv|nfc-manager)|onnxruntime-.+|@shopify/react-native-skia)$',
  allowTypeImports: true,
  message: 'Device libraries are imported only in src/adapters/.',
};
const reactImports = {
  regex: '^(react|react-native.*|react-i18next|@react-navigation/.+|zustand.*)$',
  message: 'This layer has no React.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: `This layer does not import ${layers.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [toolingImports, ...patterns] },
      ],
    },
  };
}

const userInterfaceLayers = ['screens', 'components', 'navigation', 'hooks'];
const layersAboveServices = ['adapters', ...userInterfaceLayers, 'store'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these, and the import plugin parses every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // jest.mock factories and late-loaded modules need `require`.
  { files: testFiles, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.ts', 'src/adapters/**/*.{ts,tsx}'], []),
  restrictImports(
    ['src/App.tsx', `src/{${userInterfaceLayers.join(',')},i18n,config,ports}/**/*.{ts,tsx}`],
    [deviceImports, forbidLayers('adapters')],
  ),
  restrictImports(
    ['src/store/**/*.ts'],
    [deviceImports, forbidLayers('adapters', ...userInterfaceLayers)],
  ),
  restrictImports(
    ['src/services/**/*.ts'],
    [deviceImports, reactImports, forbidLayers(...layersAboveServices)],
  ),
  restrictImports(
    ['src/emrtd/**/*.ts'],
    [deviceImports, reactImports, forbidLayers(...layersAboveServices, 'services')],
  ),
  restrictImports(
    ['src/crypto/**/*.ts'],
    [deviceImports, reactImports, forbidLayers(...layersAboveServices, 'services', 'emrtd')],
  ),
]);
