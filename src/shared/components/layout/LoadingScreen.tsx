import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SkeletonList} from '../lists/SkeletonList';
import {Screen} from './Screen';

export function LoadingScreen({title}: {title?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={title ?? t('common.loading')}>
      <SkeletonList rowCount={3} />
    </Screen>
  );
}
