import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RunPreview} from '@frondlet/core/billing';
import {Banner} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useRuns} from '../hooks/useBillingQueries';

const MAX_LISTED_DEVICE_COUNT = 8;

export function PreviewWarnings({preview}: {preview: RunPreview}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatList} = useFormatters();
  const {billingStartDate} = useSession().organisation;
  const isFirstRun = useRuns().data?.every(run => run.statementCount === 0);
  const deviceCount = preview.unsyncedDevices.length;
  const deviceTexts: string[] = preview.unsyncedDevices
    .slice(0, MAX_LISTED_DEVICE_COUNT)
    .map(({userName: name, lastSyncAt}) =>
      lastSyncAt
        ? t('billing.run.lastSync', {name, time: formatDateTime(lastSyncAt)})
        : t('billing.run.neverSynced', {name}),
    );
  if (deviceCount > deviceTexts.length) {
    deviceTexts.push(
      t('billing.run.moreDevices', {count: deviceCount - deviceTexts.length}),
    );
  }
  return (
    <>
      {deviceCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('billing.run.unsyncedTitle', {
            count: deviceCount,
            date: formatDate(preview.periodEndDate),
          })}
          message={t('billing.run.unsyncedMessage', {
            devices: formatList(deviceTexts),
          })}
        />
      )}
      {isFirstRun && !billingStartDate && (
        <Banner
          tone="info"
          title={t('billing.run.firstRunTitle')}
          message={t('billing.run.firstRunMessage')}
          actions={[
            {
              label: t('billing.run.firstRunAction'),
              link: {name: 'OrganisationSettings'},
            },
          ]}
        />
      )}
    </>
  );
}
