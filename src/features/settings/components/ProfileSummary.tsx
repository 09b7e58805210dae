import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Avatar, Row, Stack} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';

export function ProfileSummary(): ReactNode {
  const {t} = useTranslation();
  const {user, organisation} = useSession();
  return (
    <Row gap="lg">
      <Avatar name={user.displayName} size={80} />
      <Stack gap="xs" isFlexible>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="hint">{user.email}</AppText>
        <AppText variant="hint" numberOfLines={2}>
          {joinMetadata([t(`domain.role.${user.role}`), organisation.name])}
        </AppText>
      </Stack>
    </Row>
  );
}
