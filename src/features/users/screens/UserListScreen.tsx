import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserListResponse} from '@frondlet/core/users';
import {
  AppText,
  ErrorState,
  Screen,
  SkeletonList,
  Stack,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {InvitationCard} from '../components/InvitationCard';
import {InvitationSheet} from '../components/InvitationSheet';
import {UserCard} from '../components/UserCard';
import {useUserList} from '../hooks/useUserList';

function UserSections({users, invitations}: UserListResponse): ReactNode {
  const {t} = useTranslation();
  const admins = users.filter(({role, active}) => active && role === 'admin');
  return (
    <>
      {invitations.length > 0 && (
        <Stack gap="sm">
          <AppText variant="sectionLabel" headingLevel={2}>
            {t('users.invitationCount', {count: invitations.length})}
          </AppText>
          {invitations.map(invitation => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
        </Stack>
      )}
      <Stack gap="sm">
        <AppText variant="sectionLabel" headingLevel={2}>
          {t('users.userCount', {count: users.length})}
        </AppText>
        {users.map(user => (
          <UserCard
            key={user.id}
            user={user}
            isLastAdmin={admins.length === 1 && admins[0] === user}
          />
        ))}
      </Stack>
    </>
  );
}

export function UserListScreen(): ReactNode {
  const {t} = useTranslation();
  const {data, error, refetch} = useUserList();
  const invitationSheet = useDisclosure();
  return (
    <Screen
      title={t('navigation.items.UserList.label')}
      action={{
        label: t('users.invite.open'),
        icon: 'account-plus-outline',
        onPress: invitationSheet.onOpen,
      }}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : data ? (
        <UserSections {...data} />
      ) : (
        <SkeletonList />
      )}
      {invitationSheet.isOpen && (
        <InvitationSheet onClose={invitationSheet.onClose} />
      )}
    </Screen>
  );
}
