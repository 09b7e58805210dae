import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  ContentStyleContext,
  EmptyState,
  ErrorState,
  NoMatchState,
  Row,
  Screen,
  Stack,
  type EmptyStateProps,
  type ScreenProps,
} from '../../../shared/components';
import {
  DataTable,
  TableBar,
  type DataTableProps,
} from '../../../shared/components/table';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {spacing} from '../../../theme';
import type {TablePageState} from '../hooks/useTablePage';
import {useTableParams} from '../hooks/useTableParams';
import {FilterBar, type TableSearch} from './filters/FilterBar';

export interface TableScreenProps<Row> extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'action' | 'accessory' | 'isTopLevel' | 'footer'
> {
  state: TablePageState<{rows: Row[]; totalCount: number}> & {
    activeFilterNames: readonly string[];
  };
  table: Omit<DataTableProps<Row>, 'rows' | 'getRowKey'>;
  /** Figures above the filters. On a phone, the whole page then scrolls. */
  tiles?: ReactNode;
  search?: TableSearch;
  filters?: ReactNode;
  formatCount: (count: number) => string;
  /** Follows the count. */
  summary?: ReactNode;
  emptyState: EmptyStateProps;
  /** A column at the right of the table, or a modal. */
  children?: ReactNode;
}

function ContentRow({children}: {children: ReactNode}): ReactNode {
  return (
    <View style={[useContext(ContentStyleContext), styles.content]}>
      {children}
    </View>
  );
}

/** A page of filters above a table that scrolls within the window. */
export function TableScreen<Row extends {id: string}>({
  state: {page, isLoading, error, retry, paging, pageKey, activeFilterNames},
  table,
  tiles,
  search,
  filters,
  formatCount,
  summary,
  emptyState,
  children,
  ...screenProps
}: TableScreenProps<Row>): ReactNode {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [, changeParams] = useTableParams();
  const rows = page?.rows ?? [];
  const isEmpty =
    !isLoading && page?.totalCount === 0 && activeFilterNames.length === 0;
  const isScrollable = !useIsDesktop() && tiles !== undefined;
  const Content = isScrollable ? Row : ContentRow;

  function clearFilters(): void {
    changeParams(
      Object.fromEntries(activeFilterNames.map(name => [name, undefined])),
    );
  }

  function renderPlaceholder(): ReactNode {
    if (error) {
      return <ErrorState error={error} onRetry={retry} />;
    }
    return activeFilterNames.length > 0 ? (
      <NoMatchState onReset={clearFilters} />
    ) : (
      <EmptyState {...emptyState} />
    );
  }

  return (
    <Screen width="table" isScrollable={isScrollable} {...screenProps}>
      <Content>
        <Stack isFlexible gap="sm">
          {tiles}
          {!isEmpty && (
            <FilterBar
              search={search}
              activeFilterNames={activeFilterNames}
              onClear={clearFilters}>
              {filters}
            </FilterBar>
          )}
          {error && rows.length > 0 ? (
            <Banner
              tone="danger"
              title={t('reports.table.stale')}
              message={getErrorText(error)}
              actions={[
                {label: t('common.retry'), icon: 'refresh', onPress: retry},
              ]}
            />
          ) : null}
          <DataTable
            {...table}
            rows={rows}
            getRowKey={row => row.id}
            isLoading={isLoading}
            scrollKey={pageKey}
            placeholder={renderPlaceholder()}
            bar={
              (isLoading || rows.length > 0) && (
                <TableBar
                  summary={
                    page && rows.length > 0
                      ? formatCount(page.totalCount)
                      : t('common.loading')
                  }
                  paging={paging}
                  isLoading={isLoading}>
                  {summary}
                </TableBar>
              )
            }
          />
        </Stack>
        {children}
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
