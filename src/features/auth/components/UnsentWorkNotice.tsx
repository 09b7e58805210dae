import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../shared/components';
import type {UnsentWork} from '../../../shared/hooks/data';
import {getServerHost} from '../auth.utils';

interface UnsentWorkNoticeProps {
  work: UnsentWork;
  currentServerUrl?: string;
}

export function UnsentWorkNotice({
  work: {actionCount, email, serverUrl},
  currentServerUrl,
}: UnsentWorkNoticeProps): ReactNode {
  const {t} = useTranslation();
  const messageKey = serverUrl === currentServerUrl ? 'message' : 'otherServer';
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('auth.unsent.title', {count: actionCount})}
      message={
        email
          ? t(`auth.unsent.${messageKey}`, {
              email,
              host: getServerHost(serverUrl),
            })
          : t('auth.unsent.erasedUser')
      }
    />
  );
}
