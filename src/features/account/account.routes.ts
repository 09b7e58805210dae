import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface AccountRouteParams {
  AcceptInvitation: {invitationCode?: string};
  ForgotPassword: NoParams;
  ResetPassword: {resetCode?: string};
  ChangePassword: NoParams;
}

export const ACCOUNT_ROUTES: RouteTable<AccountRouteParams> = {};
