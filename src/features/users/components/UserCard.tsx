import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListedUser} from '@frondlet/core/users';
import {Avatar} from '../../../shared/components';
import {useClock, useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useUserActions} from '../hooks/useUserActions';
import {AccountCard} from './AccountCard';

interface UserCardProps {
  user: ListedUser;
  isLastAdmin: boolean;
}

export function UserCard({user, isLastAdmin}: UserCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const currentTimeMs = Date.parse(useClock().getCurrentInstant());
  const isOwnAccount = useSession().user.id === user.id;
  const buttons = useUserActions(user, isOwnAccount);
  const formatTime = (time?: string): string =>
    time ? formatRelativeTime(time, currentTimeMs) : t('users.never');
  const name = user.displayName;
  return (
    <AccountCard
      leading={<Avatar name={name} />}
      title={isOwnAccount ? t('users.ownName', {name}) : name}
      role={user.role}
      status={
        user.active
          ? undefined
          : {label: t('users.deactivated'), tone: 'warning'}
      }
      details={[
        user.email,
        t('users.lastSignIn', {time: formatTime(user.lastSignInAt)}),
        t('users.lastSync', {time: formatTime(user.lastSyncAt)}),
        ...(isLastAdmin ? [t('users.lastAdminHint')] : []),
      ]}
      buttons={isLastAdmin ? [] : buttons}
    />
  );
}
