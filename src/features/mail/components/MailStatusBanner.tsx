import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MailStatus} from '@frondlet/core/mail';
import {Banner} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

export const MAIL_STATE_TONES = {
  queued: 'info',
  retrying: 'warning',
  sent: 'success',
  failed: 'danger',
} as const;

export function MailStatusBanner({mail}: {mail?: MailStatus}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    mail && (
      <Banner
        tone={MAIL_STATE_TONES[mail.state]}
        message={t(`mail.state.${mail.state}`, {
          recipient: mail.recipient,
          time: formatDateTime(mail.sentAt ?? mail.createdAt),
        })}
      />
    )
  );
}
