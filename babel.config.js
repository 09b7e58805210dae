module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last entry.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, where `import()` of a lazy screen is unavailable.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
