import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactNode {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      hint={getErrorText(error)}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}
