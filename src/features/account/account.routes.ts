import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface AccountRouteParams {
  AcceptInvitation: {invitationCode?: string};
  ForgotPassword: NoParams;
  ResetPassword: {resetCode?: string};
  ChangePassword: NoParams;
}

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {
  AcceptInvitation: {
    path: 'accept-invitation',
    component: createLazyScreen(
      async () =>
        (await import('./screens/AcceptInvitationScreen'))
          .AcceptInvitationScreen,
    ),
    sessionStatus: 'any',
  },
  ForgotPassword: {
    path: 'forgot-password',
    component: createLazyScreen(
      async () =>
        (await import('./screens/ForgotPasswordScreen')).ForgotPasswordScreen,
    ),
    sessionStatus: 'signedOut',
  },
  ResetPassword: {
    path: 'reset-password',
    component: createLazyScreen(
      async () =>
        (await import('./screens/ResetPasswordScreen')).ResetPasswordScreen,
    ),
    sessionStatus: 'any',
  },
  ChangePassword: {
    path: 'settings/password',
    component: createLazyScreen(
      async () =>
        (await import('./screens/ChangePasswordScreen')).ChangePasswordScreen,
    ),
  },
};
