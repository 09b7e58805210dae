import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STATEMENT_SORT_KEYS, STATEMENT_STATUSES} from '@frondlet/core/billing';
import {
  Button,
  ButtonBar,
  DateField,
  PickerField,
  Pill,
  Row,
  SearchField,
  Sheet,
  SortField,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useSearchText} from '../../../shared/hooks/useSearchText';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {CustomerPickerField} from '../../customers/components/CustomerPickerField';
import {useRuns} from '../hooks/useBillingQueries';
import type {StatementList} from '../hooks/useStatementList';

export function StatementToolbar({
  filter,
  changeFilter,
  resetFilter,
}: StatementList): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatMoney} = useFormatters();
  const [searchText, setSearchText] = useSearchText();
  const sheet = useDisclosure();
  const {customerId, runId, fromDate, toDate} = filter;
  const customer = useDocument('customers', customerId);
  const runOptions = (useRuns().data ?? []).map(run => ({
    value: run.runId,
    label: t('billing.list.runOption', {date: formatDate(run.periodEndDate)}),
    description: joinMetadata([
      formatDateTime(run.issuedAt),
      t('billing.statementCount', {count: run.statementCount}),
      formatMoney(run.totalAmount, run.currency),
    ]),
  }));
  const labelsByFilterName = {
    customerId:
      customerId && (customer?.name ?? t('billing.columns.customerName')),
    runId:
      runId &&
      (runOptions.find(({value}) => value === runId)?.label ??
        t('billing.list.run')),
    fromDate:
      fromDate &&
      t('billing.list.fromDateFilter', {date: formatDate(fromDate)}),
    toDate:
      toDate && t('billing.list.toDateFilter', {date: formatDate(toDate)}),
  };

  return (
    <Row isWrapping style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField
          label={t('billing.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <Row role="radiogroup" aria-label={t('billing.columns.status')}>
        {[undefined, ...STATEMENT_STATUSES].map(status => (
          <Pill
            key={status ?? 'all'}
            role="radio"
            label={status ? t(`billing.status.${status}`) : t('common.all')}
            isSelected={filter.status === status}
            onPress={() => changeFilter({status})}
          />
        ))}
      </Row>
      <Button
        variant="text"
        size="compact"
        icon="tune-variant"
        label={t('common.filterAndSort')}
        onPress={sheet.onOpen}
      />
      {Object.entries(labelsByFilterName).map(([name, label]) =>
        label ? (
          <Pill
            key={name}
            role="button"
            label={label}
            accessibilityLabel={t('billing.list.removeFilter', {label})}
            trailingIcon="close"
            onPress={() => changeFilter({[name]: undefined})}
          />
        ) : null,
      )}
      <Sheet
        title={t('common.filterAndSort')}
        isOpen={sheet.isOpen}
        onClose={sheet.onClose}
        footer={
          <ButtonBar
            buttons={[
              {label: t('common.reset'), onPress: resetFilter},
              {label: t('common.done'), onPress: sheet.onClose},
            ]}
          />
        }>
        <CustomerPickerField
          isClearable
          placeholder={t('common.all')}
          value={customerId}
          onChange={value => changeFilter({customerId: value})}
        />
        <PickerField
          isClearable
          label={t('billing.list.run')}
          placeholder={t('common.all')}
          options={runOptions}
          value={runId}
          onChange={value => changeFilter({runId: value})}
        />
        {(['fromDate', 'toDate'] as const).map(name => (
          <DateField
            key={name}
            isClearable
            label={t(`billing.list.${name}`)}
            value={filter[name]}
            onChange={date => changeFilter({[name]: date})}
          />
        ))}
        <SortField
          options={STATEMENT_SORT_KEYS.map(value => ({
            value,
            label: t(`billing.columns.${value}`),
          }))}
          value={{key: filter.sort, order: filter.order}}
          onChange={({key, order}) => changeFilter({sort: key, order})}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {rowGap: 0},
  search: {flexGrow: 1, flexBasis: 280, maxWidth: 420},
});
