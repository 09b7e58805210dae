import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  ButtonBar,
  ErrorBanner,
  ErrorState,
  ProgressBar,
  Sheet,
  SkeletonList,
  Stack,
} from '../../../shared/components';
import {joinTruncatedList} from '../../../shared/utils/metadata.utils';
import {useRunMailing} from '../hooks/useRunMailing';

interface RunMailSheetProps {
  runId: string;
  onClose: () => void;
}

export function RunMailSheet({runId, onClose}: RunMailSheetProps): ReactNode {
  const {t} = useTranslation();
  const mailing = useRunMailing(runId, onClose);
  const {query, mailableCount: count, skippedCustomerNames, progress} = mailing;
  const skippedCount = skippedCustomerNames.length;

  return (
    <Sheet
      title={t('billing.runMail.open')}
      isOpen
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={mailing.errorText} />
          <ButtonBar
            buttons={[
              count > 0
                ? {
                    label: t('billing.runMail.send', {count}),
                    isLoading: mailing.isRunning,
                    onPress: mailing.runAction,
                  }
                : {label: t('common.done'), onPress: onClose},
            ]}
          />
        </>
      }>
      {query.isPending && <SkeletonList rowCount={1} />}
      {query.isLoadingError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {query.data && count + skippedCount === 0 && (
        <Banner tone="success" message={t('billing.runMail.empty')} />
      )}
      {count > 0 && (
        <AppText>
          {t('billing.runMail.message')} {t('mail.hint')}
        </AppText>
      )}
      {skippedCount > 0 && (
        <Banner
          tone="warning"
          title={t('billing.runMail.skipped', {count: skippedCount})}
          message={joinTruncatedList(skippedCustomerNames)}
        />
      )}
      {progress !== undefined && (
        <Stack gap="xs">
          <AppText variant="hint">{t('billing.runMail.sending')}</AppText>
          <ProgressBar
            fraction={progress}
            accessibilityLabel={t('billing.mailState.queued')}
          />
        </Stack>
      )}
    </Sheet>
  );
}
