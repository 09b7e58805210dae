import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  SortField,
  Stack,
  type SortState,
} from '../../../shared/components';
import {ExpandableList} from '../../../shared/components/lists/ExpandableList';
import {HistoryStatus} from '../../../shared/components/lists/HistoryStatus';
import type {HistoryResult, RentalSummary} from '../../../shared/hooks/data';
import {RentalCard} from '../../rentals/components/RentalCard';
import {sortRentals} from '../../rentals/utils/rentalSort.utils';

const SORT_KEYS = ['startDate', 'returnDate'] as const;
const INITIAL_RENTAL_COUNT = 8;

export function CustomerRentals({
  history,
}: {
  history: HistoryResult<RentalSummary>;
}): ReactNode {
  const {t} = useTranslation();
  const [sort, setSort] = useState<SortState<(typeof SORT_KEYS)[number]>>({
    key: 'startDate',
    order: 'desc',
  });
  const rentals = useMemo(
    () => sortRentals(history.documents, sort),
    [history.documents, sort],
  );
  const isEmpty = rentals.length === 0;
  return (
    <Stack gap="sm">
      <AppText variant="sectionLabel" headingLevel={2}>
        {history.isComplete
          ? t('customers.detail.rentals', {total: rentals.length})
          : t('domain.collection.rentals')}
      </AppText>
      {!isEmpty && (
        <>
          <SortField
            options={SORT_KEYS.map(key => ({
              value: key,
              label: t(`customers.detail.sort.${key}`),
            }))}
            value={sort}
            onChange={setSort}
          />
          <ExpandableList
            items={rentals}
            initialCount={INITIAL_RENTAL_COUNT}
            renderItem={rental => (
              <RentalCard rental={rental} context="customer" />
            )}
          />
        </>
      )}
      <HistoryStatus
        history={history}
        emptyText={isEmpty ? t('customers.detail.noRentals') : undefined}
      />
    </Stack>
  );
}
