import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ButtonBar,
  ContentStyleContext,
  Screen,
  Stack,
  type Action,
} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {spacing} from '../../../theme';
import {ExportButton} from '../../exports/components/ExportButton';
import {BillingTiles} from '../components/BillingTiles';
import {StatementFilters} from '../components/StatementFilters';
import {StatementTable} from '../components/StatementTable';
import {useStatementList, type StatementList} from '../hooks/useStatementList';

/** On desktop the table scrolls under its header; on a phone the whole page scrolls. */
function BillingContent(list: StatementList): ReactNode {
  const contentStyle = useContext(ContentStyleContext);
  return (
    <Stack
      gap="sm"
      style={useIsDesktop() && [contentStyle, styles.desktopContent]}>
      <BillingTiles />
      <StatementFilters {...list} />
      <StatementTable {...list} />
    </Stack>
  );
}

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
      isScrollable={!isDesktop}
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
      <BillingContent {...list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  desktopContent: {flex: 1, paddingVertical: spacing.lg},
});
