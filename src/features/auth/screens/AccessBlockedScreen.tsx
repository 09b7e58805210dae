import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, BrandedScreen, Button} from '../../../shared/components';
import {useAccessBlocked} from '../hooks/useAccessBlocked';

export function AccessBlockedScreen(): ReactNode {
  const {t} = useTranslation();
  const {reason, hasRetried, retry, signOut} = useAccessBlocked();
  if (!reason) {
    return null;
  }
  return (
    <BrandedScreen
      title={t(`auth.blocked.${reason}.title`)}
      subtitle={t(`auth.blocked.${reason}.message`)}>
      {hasRetried && (
        <Banner tone="neutral" message={t('auth.blocked.unchanged')} />
      )}
      <Button
        label={t('common.retry')}
        icon="refresh"
        isLoading={retry.isRunning}
        onPress={retry.runAction}
      />
      <Button
        variant="secondary"
        label={t('auth.signOut')}
        isLoading={signOut.isRunning}
        onPress={signOut.runAction}
      />
    </BrandedScreen>
  );
}
