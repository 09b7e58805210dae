import type {TFunction} from 'i18next';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  CareType,
  PlantRating,
  PlantStatus,
  PotRating,
  RentalState,
} from '@frondlet/core/documents';
import {
  listReportColumns,
  type ReportCollection,
  type ReportColumnKey,
  type ReportRow,
  type ReportValueType,
} from '@frondlet/core/reports';
import type {reports} from '../../../i18n/locales/en/reports';
import {
  Icon,
  PlantRatingChip,
  PlantStatusChip,
  PotRatingChip,
  RentalStateChip,
} from '../../../shared/components';
import {TableText, type TableColumn} from '../../../shared/components/table';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {CARE_TYPE_ICONS} from '../../../shared/utils/appearance.utils';
import type {Formatters} from '../../../shared/utils/format.utils';
import {colors} from '../../../theme';

/** Places a column that core declares. Its type selects the default `renderCell`. */
export interface ColumnLayout<Name extends ReportCollection> extends Partial<
  TableColumn<ReportRow<Name>>
> {
  key: ReportColumnKey<Name> & keyof typeof reports.columns;
  width: number;
}

function createColumns<Name extends ReportCollection>(
  collection: Name,
  layouts: readonly ColumnLayout<Name>[],
  t: TFunction,
  {formatDate, formatDateTime, formatMoney, formatNumber}: Formatters,
  currency: string,
): TableColumn<ReportRow<Name>>[] {
  const renderers: Partial<
    Record<ReportValueType, (value: never) => ReactNode>
  > = {
    integer: formatNumber,
    money: (amount: string) => formatMoney(amount, currency),
    date: formatDate,
    instant: formatDateTime,
    text: (text: string) => text.replace(/[\r\n]+/g, ', '),
    plantStatus: (status: PlantStatus) => <PlantStatusChip status={status} />,
    rentalState: (state: RentalState) => <RentalStateChip state={state} />,
    // The usual ratings are plain text, so that the others stand out.
    plantRating: (rating: PlantRating) =>
      rating === 'good' ? (
        t('domain.plantRating.good')
      ) : (
        <PlantRatingChip rating={rating} />
      ),
    potRating: (rating: PotRating) =>
      rating === 'intact' ? (
        t('domain.potRating.intact')
      ) : (
        <PotRatingChip rating={rating} />
      ),
    careType: (type: CareType) => (
      <>
        <Icon name={CARE_TYPE_ICONS[type]} size={16} color={colors.primary} />
        <TableText>{t(`domain.careType.${type}`)}</TableText>
      </>
    ),
  };
  const columns = listReportColumns(collection);

  return layouts.map(layout => {
    const {type, isSortable, getValue} = columns.find(
      ({key}) => key === layout.key,
    )!;
    return {
      title: t(`reports.columns.${layout.key as keyof typeof reports.columns}`),
      isSortable,
      ...((type === 'integer' || type === 'money') && {
        align: 'right',
        flexGrow: 0.3,
      }),
      renderCell: row => {
        const value = getValue(row);
        if (layout.key === 'code' || layout.key === 'plantCode') {
          // Codes usually differ in their last characters, so they are never truncated.
          return (
            <TableText variant="label" numberOfLines={undefined}>
              {value}
            </TableText>
          );
        }
        return value === undefined
          ? undefined
          : renderers[type]?.(value as never);
      },
      ...layout,
    };
  });
}

/** `layouts` is constant or memoised, because new columns render every row again. */
export function useReportColumns<Name extends ReportCollection>(
  collection: Name,
  layouts: readonly ColumnLayout<Name>[],
): TableColumn<ReportRow<Name>>[] {
  const {t} = useTranslation();
  const {currency} = useSession().organisation;
  const formatters = useFormatters();
  return useMemo(
    () => createColumns(collection, layouts, t, formatters, currency),
    [collection, layouts, t, formatters, currency],
  );
}
