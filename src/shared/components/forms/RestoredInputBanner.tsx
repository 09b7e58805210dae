import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../ui/Banner';

interface RestoredInputBannerProps {
  /** Without it, nothing is rendered. */
  onDiscard: (() => void) | undefined;
}

export function RestoredInputBanner({
  onDiscard,
}: RestoredInputBannerProps): ReactNode {
  const {t} = useTranslation();
  return (
    onDiscard && (
      <Banner
        tone="info"
        icon="history"
        message={t('common.inputRestored')}
        actions={[{label: t('common.startOver'), onPress: onDiscard}]}
      />
    )
  );
}
