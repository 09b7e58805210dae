import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RENTAL_STATES} from '@frondlet/core/documents';
import {convertToHundredths, convertToMoney} from '@frondlet/core/money';
import type {RentalRow, ReportTotals} from '@frondlet/core/reports';
import {AppText, Pill} from '../../../shared/components';
import {TableText} from '../../../shared/components/table';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {colors} from '../../../theme';
import {RentalChip} from '../../rentals/components/RentalChip';
import {useFirstRentalAction} from '../../rentals/hooks/useFirstRentalAction';
import {DateRangeFilter} from '../components/filters/DateRangeFilter';
import {OptionFilter} from '../components/filters/OptionFilter';
import {RecordFilter} from '../components/filters/RecordFilter';
import {ReportScreen} from '../components/ReportScreen';
import {UnfinishedFlowsButton} from '../components/UnfinishedFlowsButton';
import {useReport} from '../hooks/useReport';
import type {ColumnLayout} from '../hooks/useReportColumns';
import {useTableParams} from '../hooks/useTableParams';

const COLUMNS: ColumnLayout<'rentals'>[] = [
  {key: 'plantCode', width: 78},
  {key: 'speciesName', width: 100, flexGrow: 3},
  {key: 'customerName', width: 120, flexGrow: 5},
  {key: 'lenderName', width: 102, flexGrow: 2},
  {
    key: 'state',
    width: 102,
    renderCell: rental => (
      <RentalChip rental={rental} isOverdue={rental.isOverdue} />
    ),
  },
  {key: 'startDate', width: 102, flexGrow: 2},
  {
    key: 'returnDate',
    width: 118,
    renderCell: rental =>
      rental.plannedReturnDate && rental.state !== 'cancelled' ? (
        <ReturnDateText rental={rental} />
      ) : undefined,
  },
  {key: 'dayCount', width: 76},
  {key: 'dailyRate', width: 115, isOptional: true},
  {key: 'amount', width: 100},
];

function ReturnDateText({
  rental: {returnDate, plannedReturnDate = '', isOverdue},
}: {
  rental: RentalRow;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return returnDate ? (
    <TableText>{formatDate(returnDate)}</TableText>
  ) : (
    <TableText color={isOverdue ? colors.danger : colors.textOnTint}>
      {t('reports.rentals.due', {date: formatDate(plannedReturnDate)})}
    </TableText>
  );
}

function RentalTotals({
  totals: {totalAmount = '0', totalAmountDue = '0'},
}: {
  totals: ReportTotals;
}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const activeHundredths =
    convertToHundredths(totalAmount) - convertToHundredths(totalAmountDue);
  return (
    <>
      <AppText variant="label">
        {t('reports.rentals.total', {
          amount: formatMoney(totalAmount, currency),
        })}
      </AppText>
      {activeHundredths > 0 && (
        <AppText variant="hint">
          {t('reports.rentals.totalParts', {
            returned: formatMoney(totalAmountDue, currency),
            active: formatMoney(convertToMoney(activeHundredths), currency),
          })}
        </AppText>
      )}
    </>
  );
}

export function RentalTableScreen(): ReactNode {
  const {t} = useTranslation();
  const report = useReport('rentals');
  const firstRentalAction = useFirstRentalAction();
  const [, changeParams] = useTableParams();
  const isOverdueOnly = report.query.overdue === 'true';
  return (
    <ReportScreen
      report={report}
      columns={COLUMNS}
      action={{
        label: t('rentals.rentOut.title'),
        icon: 'truck-delivery-outline',
        link: {name: 'RentOut'},
      }}
      accessory={<UnfinishedFlowsButton />}
      search={{label: t('rentals.list.search')}}
      filters={
        <>
          <Pill
            role="checkbox"
            label={t('domain.rentalState.overdue')}
            isSelected={isOverdueOnly}
            onPress={() =>
              changeParams({
                state: undefined,
                overdue: isOverdueOnly ? undefined : 'true',
              })
            }
          />
          <OptionFilter
            name="state"
            label={t('reports.columns.state')}
            values={RENTAL_STATES}
            getLabel={state => t(`domain.rentalState.${state}`)}
          />
          <RecordFilter name="customerId" />
          <RecordFilter name="lenderUserId" />
          <RecordFilter name="speciesId" />
          <DateRangeFilter label={t('reports.columns.startDate')} />
          <DateRangeFilter
            label={t('reports.columns.returnDate')}
            fromName="returnFromDate"
            toName="returnToDate"
          />
        </>
      }
      formatCount={count => t('domain.rentalCount', {count})}
      summary={report.page && <RentalTotals totals={report.page} />}
      getRowAction={({id}) => ({
        link: {name: 'RentalDetail', params: {rentalId: id}},
      })}
      getRowTone={({isOverdue}) => (isOverdue ? 'danger' : undefined)}
      emptyState={{
        icon: 'truck-outline',
        title: t('rentals.list.empty'),
        hint: t('rentals.list.emptyHint'),
        action: firstRentalAction,
      }}
    />
  );
}
