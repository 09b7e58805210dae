import {jest} from '@jest/globals';

// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
