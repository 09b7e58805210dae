const BABEL_PACKAGES = ['@?react-native[^/]*', '@bam\\.tech', '@dr\\.pogodin'];
const ESBUILD_PACKAGES = [
  '@react-navigation',
  'qr',
  'react-native-(gesture-handler|reanimated|screens|svg|vision-camera|worklets)',
  'standard-navigation',
  'uuid',
];
const TRANSFORMED_PACKAGES = [...BABEL_PACKAGES, ...ESBUILD_PACKAGES];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [
      '<rootDir>/test/app/**/*.test.{ts,tsx}',
      '<rootDir>/test/suites/app.test.tsx',
    ],
    resolver: '<rootDir>/test/support/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/jest/setup.ts',
    ],
    // Looking up a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.[jt]sx?$`]:
        '<rootDir>/test/support/jest/esbuildTransformer.js',
      '^.+\\.(js|ts|tsx)$': '<rootDir>/test/support/jest/babelTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its modules lazily, so the first test pays for a cold transform cache.
  testTimeout: 180_000,
};
