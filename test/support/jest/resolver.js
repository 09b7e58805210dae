const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveReanimatedModule = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both packages supply one.
module.exports = (request, options) =>
  resolveReanimatedModule(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNativeModule(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
