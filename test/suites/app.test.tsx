import {afterEach, describe, jest} from '@jest/globals';
// Its first import registers the cleanup hook, which must apply to every suite.
import '@testing-library/react-native';
import {defineSuites} from '../support/defineSuites';

// The recorded calls of React Native's mocks retain every rendered tree.
afterEach(() => {
  jest.clearAllMocks();
});

defineSuites(describe, 'app');
