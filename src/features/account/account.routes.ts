import {lazy} from 'react';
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
    component: lazy(async () => ({
      default: (await import('./screens/AcceptInvitationScreen'))
        .AcceptInvitationScreen,
    })),
    sessionStatus: 'any',
  },
  ForgotPassword: {
    path: 'forgot-password',
    component: lazy(async () => ({
      default: (await import('./screens/ForgotPasswordScreen'))
        .ForgotPasswordScreen,
    })),
    sessionStatus: 'signedOut',
  },
  ResetPassword: {
    path: 'reset-password',
    component: lazy(async () => ({
      default: (await import('./screens/ResetPasswordScreen'))
        .ResetPasswordScreen,
    })),
    sessionStatus: 'any',
  },
  ChangePassword: {
    path: 'settings/password',
    component: lazy(async () => ({
      default: (await import('./screens/ChangePasswordScreen'))
        .ChangePasswordScreen,
    })),
  },
};
