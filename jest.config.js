// Keeps Node's fetch; expo/fetch is a non-functional stub under jest-expo.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'react-error-boundary',
];

const modulePathIgnorePatterns = ['<rootDir>/.runtime', '<rootDir>/[^/]+/dist'];

function createAppProject(platform) {
  const preset = {...require(`jest-expo/${platform}/jest-preset`)};
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/(mobile|tests/app)/**/*.test.ts?(x)'],
    resolver: '<rootDir>/tests/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@app/(.*)$': '<rootDir>/mobile/src/$1',
    },
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${esmPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns,
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/setupApp.js'],
  };
}

module.exports = {
  // The Firebase SDKs keep connections and timers open after their last use.
  forceExit: true,
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(domain|functions|dev|tests)/**/*.test.ts'],
      modulePathIgnorePatterns,
      transform: {'\\.[jt]s$': 'babel-jest'},
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
      setupFilesAfterEnv: ['<rootDir>/tests/setupNode.js'],
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
