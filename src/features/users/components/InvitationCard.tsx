import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Invitation} from '@frondlet/core/users';
import {Banner, IconTile} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useInvitationActions} from '../hooks/useInvitationActions';
import {AccountCard} from './AccountCard';

const STATUS_TONES = {
  queued: 'warning',
  retrying: 'warning',
  sent: 'success',
  failed: 'danger',
  expired: 'neutral',
} as const;

export function InvitationCard({
  invitation,
}: {
  invitation: Invitation;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const buttons = useInvitationActions(invitation);
  const {email, role, expiresAt, isExpired, mail} = invitation;
  const status = isExpired ? 'expired' : (mail?.state ?? 'sent');
  return (
    <AccountCard
      leading={<IconTile icon="email-outline" isRound />}
      title={email}
      role={role}
      status={{
        label: t(`users.invitationStatus.${status}`),
        tone: STATUS_TONES[status],
      }}
      details={[
        t(isExpired ? 'users.expiredAt' : 'users.expiresAt', {
          time: formatDateTime(expiresAt),
        }),
      ]}
      buttons={buttons}>
      {(status === 'retrying' || status === 'failed') && (
        <Banner
          tone={STATUS_TONES[status]}
          message={t(`users.mailProblem.${status}`)}
        />
      )}
    </AccountCard>
  );
}
