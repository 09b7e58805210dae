import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonBar, Screen, type Action} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {ExportButton} from '../../exports/components/ExportButton';
import {BillingTiles} from '../components/BillingTiles';
import {StatementTable} from '../components/StatementTable';
import {StatementToolbar} from '../components/StatementToolbar';
import {useStatementList} from '../hooks/useStatementList';

export function BillingScreen(): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const list = useStatementList();
  const {filter, page} = list;
  const runAction: Action = {
    label: t('billing.newRun'),
    icon: 'plus',
    link: {name: 'BillingRun', params: {customerId: filter.customerId}},
  };
  return (
    <Screen
      title={t('billing.title')}
      width="table"
      isTopLevel
      accessory={
        <ExportButton
          path="/billing/export"
          query={filter}
          label={filter.runId && t('billing.list.exportRun')}
          description={t(
            filter.status === 'voided'
              ? 'billing.list.voidedExportHint'
              : 'billing.list.exportHint',
          )}
          isDisabled={!page.data?.totalCount}
        />
      }
      action={isDesktop ? runAction : undefined}
      footer={!isDesktop && <ButtonBar buttons={[runAction]} />}>
      <BillingTiles />
      <StatementToolbar {...list} />
      <StatementTable {...list} />
    </Screen>
  );
}
