import {describe} from 'node:test';
import {defineSuites} from '../support/defineSuites';

defineSuites(describe, 'sync');
