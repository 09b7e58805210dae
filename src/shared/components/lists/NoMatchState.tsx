import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/EmptyState';

interface NoMatchStateProps {
  onReset?: () => void;
}

export function NoMatchState({onReset}: NoMatchStateProps): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatch.title')}
      hint={t('common.noMatch.hint')}
      action={onReset && {label: t('common.noMatch.action'), onPress: onReset}}
    />
  );
}
