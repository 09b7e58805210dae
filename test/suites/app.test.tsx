import {describe} from '@jest/globals';
// Its first import registers the cleanup hook, which must apply to every suite.
import '@testing-library/react-native';
import {defineSuites} from '../support/defineSuites';

defineSuites(describe, 'app');
