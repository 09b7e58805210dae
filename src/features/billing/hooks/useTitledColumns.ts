import {useTranslation} from 'react-i18next';
import type {billing} from '../../../i18n/locales/en/billing';
import type {TableColumn} from '../../../shared/components/table';

type UntitledColumn<Row> = Omit<TableColumn<Row>, 'title'> & {
  key: keyof typeof billing.columns;
};

export function useTitledColumns<Row>(
  columns: readonly UntitledColumn<Row>[],
): TableColumn<Row>[] {
  const {t} = useTranslation();
  return columns.map(column => ({
    ...column,
    title: t(`billing.columns.${column.key}`),
  }));
}
