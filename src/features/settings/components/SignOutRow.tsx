import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuRow} from '../../../shared/components';
import {useSignOut} from '../hooks/useSignOut';

export function SignOutRow(): ReactNode {
  const {t} = useTranslation();
  const {runAction, isRunning, errorText} = useSignOut();
  return (
    <MenuRow
      icon="logout"
      tone="neutral"
      label={t('settings.signOut.label')}
      description={errorText}
      trailing={false}
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}
