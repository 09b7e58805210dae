import {useTranslation} from 'react-i18next';
import type {ListedUser, UserChanges} from '@frondlet/core/users';
import {updateUser} from '../../../services/api/endpoints/users.api';
import type {ButtonProps} from '../../../shared/components';
import {useApi, useSyncNow} from '../../../shared/hooks/data';
import {useConfirmedRequest} from '../../../shared/hooks/useConfirmedRequest';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useUserListRefresh} from './useUserList';

const USER_ACTIONS = {
  makeAdmin: {changes: {role: 'admin'}, icon: 'shield-account-outline'},
  makeStaff: {changes: {role: 'staff'}, icon: 'account-outline'},
  deactivate: {changes: {active: false}, icon: 'account-off-outline'},
  reactivate: {changes: {active: true}, icon: 'account-check-outline'},
} as const satisfies Record<
  string,
  {changes: UserChanges} & Pick<ButtonProps, 'icon'>
>;

function useUserAction(
  {id, displayName: name, lastSyncAt}: ListedUser,
  isOwnAccount: boolean,
  actionName: keyof typeof USER_ACTIONS,
): ButtonProps {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const refreshUserList = useUserListRefresh();
  const {formatDateTime} = useFormatters();
  const lastSync = lastSyncAt ? formatDateTime(lastSyncAt) : t('users.never');
  const {changes, icon} = USER_ACTIONS[actionName];
  const label = t(`users.actions.${actionName}.label`);
  const isDestructive = actionName === 'deactivate';
  const request = useConfirmedRequest({
    confirmation: {
      title: t(`users.actions.${actionName}.title`, {name}),
      message: isOwnAccount
        ? t('users.ownAccountWarning')
        : t(`users.actions.${actionName}.message`, {lastSync}),
      confirmLabel: label,
      icon,
      isDestructive,
    },
    sendRequest: async () => {
      await updateUser(api, id, changes);
      // Admins who change their own account may no longer read the list.
      await (isOwnAccount ? syncNow() : refreshUserList());
    },
    successText: t(`users.actions.${actionName}.success`, {name}),
  });
  return {
    ...request,
    label,
    variant: isDestructive ? 'dangerOutline' : 'secondary',
  };
}

export function useUserActions(
  user: ListedUser,
  isOwnAccount: boolean,
): ButtonProps[] {
  const roleAction = useUserAction(
    user,
    isOwnAccount,
    user.role === 'admin' ? 'makeStaff' : 'makeAdmin',
  );
  const accessAction = useUserAction(
    user,
    isOwnAccount,
    user.active ? 'deactivate' : 'reactivate',
  );
  return user.active ? [roleAction, accessAction] : [accessAction];
}
