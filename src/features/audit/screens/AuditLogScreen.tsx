import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AUDIT_ACTIONS, type AuditLogRow} from '@frondlet/core/audit';
import {COLLECTIONS} from '@frondlet/core/documents';
import type {TableColumn} from '../../../shared/components/table';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {DateRangeFilter} from '../../reports/components/filters/DateRangeFilter';
import {OptionFilter} from '../../reports/components/filters/OptionFilter';
import {RecordFilter} from '../../reports/components/filters/RecordFilter';
import {TableScreen} from '../../reports/components/TableScreen';
import {isRejectedVersion} from '../auditEvent.utils';
import {AuditEventSheet} from '../components/AuditEventSheet';
import {useAuditTable} from '../hooks/useAuditTable';
import {useAuditTexts} from '../hooks/useAuditTexts';

export function AuditLogScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatConflictReason, summarizeChanges} = useAuditTexts();
  const {state, leadingColumns, selectedEvent, selectEvent} =
    useAuditTable('/audit-log');
  const title = t('navigation.items.AuditLog.label');
  const columns: TableColumn<AuditLogRow>[] = [
    ...leadingColumns,
    {
      key: 'action',
      title: t('audit.columns.action'),
      width: 130,
      renderCell: ({action}) => t(`audit.actions.${action}`),
    },
    {
      key: 'changes',
      title: t('audit.columns.changes'),
      width: 260,
      flexGrow: 8,
      renderCell: event =>
        joinMetadata([
          formatConflictReason(event),
          isRejectedVersion(event) && t('audit.details.rejected'),
          summarizeChanges(event),
          event.note,
        ]),
    },
  ];
  return (
    <TableScreen
      title={title}
      state={state}
      table={{
        label: title,
        columns,
        getRowAction: event => ({onPress: () => selectEvent(event)}),
      }}
      filters={
        <>
          <RecordFilter name="userId" label={t('audit.columns.user')} />
          <OptionFilter
            name="collection"
            label={t('audit.columns.collection')}
            values={COLLECTIONS}
            getLabel={collection => t(`domain.collection.${collection}`)}
          />
          <OptionFilter
            name="action"
            label={t('audit.columns.action')}
            values={AUDIT_ACTIONS}
            getLabel={action => t(`audit.actions.${action}`)}
          />
          <DateRangeFilter label={t('audit.columns.time')} />
        </>
      }
      formatCount={count => t('audit.log.count', {count})}
      emptyState={{
        icon: 'history',
        title: t('audit.log.empty'),
        hint: t('audit.log.emptyHint'),
      }}>
      {selectedEvent && (
        <AuditEventSheet
          event={selectedEvent}
          onClose={() => selectEvent(undefined)}
        />
      )}
    </TableScreen>
  );
}
