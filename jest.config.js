const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@?expo',
  'nativewind',
  '@noble',
  '@scure',
  'image-dimensions',
  'qr/',
];

const sharedOptions = {
  testEnvironment: '<rootDir>/test/support/environment.js',
  transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
  moduleNameMapper: { '\\.(css|onnx)$': '<rootDir>/test/support/assetStub.js' },
};

// Jest runs CommonJS, so `import()` becomes `require()`.
const babelPlugins = ['@babel/plugin-transform-dynamic-import'];

module.exports = {
  testTimeout: 60_000,
  // A worker keeps some memory from every file that renders the app.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { configFile: false, presets: ['babel-preset-expo'], plugins: babelPlugins },
        ],
      },
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios' }, plugins: babelPlugins },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
    },
  ],
};
