import type {NoParams, RouteTable} from '../../app/navigation/route.types';
import {AccessBlockedScreen} from './screens/AccessBlockedScreen';
import {SignInScreen} from './screens/SignInScreen';

export interface AuthRouteParams {
  SignIn: NoParams;
  AccessBlocked: NoParams;
}

export const AUTH_ROUTES: RouteTable<AuthRouteParams> = {
  SignIn: {
    path: 'sign-in',
    component: SignInScreen,
    sessionStatus: 'signedOut',
  },
  AccessBlocked: {
    path: 'blocked',
    component: AccessBlockedScreen,
    sessionStatus: 'blocked',
  },
};
