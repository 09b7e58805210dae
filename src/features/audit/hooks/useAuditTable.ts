import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {auditLogQuerySchema, type AuditLogRow} from '@frondlet/core/audit';
import {conflictQuerySchema} from '@frondlet/core/conflicts';
import type {TableColumn} from '../../../shared/components/table';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  useTablePage,
  type TablePageState,
} from '../../reports/hooks/useTablePage';
import {
  pickValidParams,
  useTableParams,
} from '../../reports/hooks/useTableParams';
import {fetchAuditPage, type AuditPages} from '../audit.api';
import {useAuditTexts} from './useAuditTexts';

const FILTER_SCHEMAS = {
  '/audit-log': auditLogQuerySchema.omit({limit: true, cursor: true}),
  '/conflicts': conflictQuerySchema.omit({limit: true, cursor: true}),
};

interface AuditTable<Page> {
  state: TablePageState<Page> & {activeFilterNames: string[]};
  /** When, who and which record. */
  leadingColumns: TableColumn<AuditLogRow>[];
  selectedEvent?: AuditLogRow;
  selectEvent: (event?: AuditLogRow) => void;
}

export function useAuditTable<Path extends keyof AuditPages>(
  path: Path,
): AuditTable<AuditPages[Path]> {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatRecord, formatUser} = useAuditTexts();
  const [params] = useTableParams();
  const [selectedEvent, selectEvent] = useState<AuditLogRow>();
  const filters = pickValidParams(params, FILTER_SCHEMAS[path]);
  if (!useIsFocused() && selectedEvent) {
    selectEvent(undefined);
  }
  return {
    state: {
      ...useTablePage(path, filters, fetchAuditPage<Path>),
      activeFilterNames: Object.keys(filters),
    },
    leadingColumns: [
      {
        key: 'time',
        title: t('audit.columns.time'),
        width: 158,
        flexGrow: 0,
        renderCell: event => formatDateTime(event.occurredAt),
      },
      {
        key: 'user',
        title: t('audit.columns.user'),
        width: 120,
        renderCell: formatUser,
      },
      {
        key: 'record',
        title: t('audit.columns.record'),
        width: 160,
        flexGrow: 2,
        renderCell: formatRecord,
      },
    ],
    selectedEvent,
    selectEvent,
  };
}
