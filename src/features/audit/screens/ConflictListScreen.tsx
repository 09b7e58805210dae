import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CONFLICT_STATUSES, type ConflictRow} from '@frondlet/core/conflicts';
import {CONFLICT_REASONS} from '@frondlet/core/documents';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {Icon, StatusChip} from '../../../shared/components';
import {TableText, type TableColumn} from '../../../shared/components/table';
import {useSyncNow} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors} from '../../../theme';
import {DateRangeFilter} from '../../reports/components/filters/DateRangeFilter';
import {OptionFilter} from '../../reports/components/filters/OptionFilter';
import {RecordFilter} from '../../reports/components/filters/RecordFilter';
import {TableScreen} from '../../reports/components/TableScreen';
import {AuditEventSheet} from '../components/AuditEventSheet';
import {useAuditTable} from '../hooks/useAuditTable';
import {useAuditTexts} from '../hooks/useAuditTexts';

const STATUS_TONES = {
  open: 'warning',
  resolved: 'success',
  automatic: 'neutral',
} as const;

const RECORDED_REASONS = CONFLICT_REASONS.filter(
  reason => reason !== 'missing_reference',
);
type RecordedReason = (typeof RECORDED_REASONS)[number];

function getResolutionLink({collection, docId}: ConflictRow): RouteTarget {
  return collection === 'plants'
    ? {name: 'PlantEdit', params: {plantId: docId}}
    : {name: 'RentalConflict', params: {rentalId: docId}};
}

function ConflictOutcome({conflict}: {conflict: ConflictRow}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {resolutionAction, resolvedAt, resolvedByName, resolutionNote} =
    conflict;
  const isPlant = conflict.collection === 'plants';
  if (conflict.status === 'open') {
    return (
      <>
        <TableText variant="label" color={colors.primary}>
          {t(`audit.conflicts.${isPlant ? 'rename' : 'resolve'}`)}
        </TableText>
        <Icon name="chevron-right" size={16} color={colors.primary} />
      </>
    );
  }
  return (
    <TableText numberOfLines={undefined}>
      {resolutionAction && resolvedAt
        ? joinMetadata([
            t(
              isPlant && resolutionAction === 'update'
                ? 'audit.conflicts.renamed'
                : `audit.actions.${resolutionAction}`,
            ),
            resolvedByName,
            formatDateTime(resolvedAt),
            resolutionNote,
          ])
        : t(
            `audit.conflicts.outcomes.${conflict.conflictReason as RecordedReason}`,
          )}
    </TableText>
  );
}

export function ConflictListScreen(): ReactNode {
  const {t} = useTranslation();
  const syncNow = useSyncNow();
  const {state, leadingColumns, selectedEvent, selectEvent} =
    useAuditTable('/conflicts');
  const title = t('navigation.items.ConflictList.label');
  const {formatConflictReason} = useAuditTexts();
  const columns: TableColumn<ConflictRow>[] = [
    ...leadingColumns,
    {
      key: 'reason',
      title: t('audit.columns.reason'),
      width: 170,
      flexGrow: 2,
      renderCell: formatConflictReason,
    },
    {
      key: 'status',
      title: t('reports.columns.status'),
      width: 110,
      flexGrow: 0.3,
      renderCell: ({status}) => (
        <StatusChip
          label={t(`audit.conflicts.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      ),
    },
    {
      key: 'outcome',
      title: t('audit.columns.resolution'),
      width: 210,
      flexGrow: 4,
      renderCell: conflict => <ConflictOutcome conflict={conflict} />,
    },
  ];

  // The resolution pages read the device's documents.
  useEffect(() => {
    void syncNow();
  }, [syncNow]);

  return (
    <TableScreen
      title={title}
      action={
        useIsDesktop()
          ? {
              variant: 'secondary',
              icon: 'account-sync-outline',
              label: t('audit.conflicts.lastSync'),
              link: {name: 'UserList'},
            }
          : undefined
      }
      state={state}
      table={{
        label: title,
        columns,
        getRowAction: conflict =>
          conflict.status === 'open'
            ? {link: getResolutionLink(conflict)}
            : {onPress: () => selectEvent(conflict)},
      }}
      filters={
        <>
          <OptionFilter
            name="status"
            label={t('reports.columns.status')}
            values={CONFLICT_STATUSES}
            getLabel={status => t(`audit.conflicts.status.${status}`)}
          />
          <OptionFilter
            name="conflictReason"
            label={t('audit.columns.reason')}
            values={RECORDED_REASONS}
            getLabel={conflictReason => formatConflictReason({conflictReason})}
          />
          <RecordFilter name="userId" label={t('audit.columns.user')} />
          <DateRangeFilter label={t('audit.columns.time')} />
        </>
      }
      formatCount={count => t('audit.conflicts.count', {count})}
      emptyState={{
        icon: 'check-circle-outline',
        title: t('audit.conflicts.empty'),
        hint: t('audit.conflicts.emptyHint'),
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
