import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuditLogRow} from '@frondlet/core/audit';
import {RENTAL_SIDES} from '@frondlet/core/documents';
import {
  AppText,
  Button,
  DetailRow,
  ErrorState,
  Row,
  Sheet,
  Stack,
} from '../../../shared/components';
import {useHistoryDocument} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {RentalSideCard} from '../../rentals/components/detail/RentalSideCard';
import {getRecordLink, isRejectedVersion} from '../auditEvent.utils';
import {useAuditTexts} from '../hooks/useAuditTexts';
import {ChangeList} from './ChangeList';

interface AuditEventSheetProps {
  event: AuditLogRow;
  onClose: () => void;
}

/** The photos, ratings and signature of each side that `event` signs. */
function SignedEvidence({event}: {event: AuditLogRow}): ReactNode {
  const {t} = useTranslation();
  const {
    status,
    document: rental,
    retry,
  } = useHistoryDocument('rentals', event.docId);
  const values = Object.fromEntries(
    Object.entries(event.newValues ?? {}).map(([field, value]) => [
      field,
      value ?? undefined,
    ]),
  );
  const sides = RENTAL_SIDES.filter(side => values[`${side}Signature`]);
  return (
    sides.length > 0 && (
      <Stack gap="sm">
        <AppText variant="sectionLabel">
          {t(
            `audit.details.${isRejectedVersion(event) ? 'rejectedEvidence' : 'evidence'}`,
          )}
        </AppText>
        {status === 'unavailable' && (
          <ErrorState error={{code: 'network'}} onRetry={retry} />
        )}
        {rental &&
          sides.map(side => (
            <RentalSideCard
              key={side}
              rental={{...rental, ...values}}
              side={side}
            />
          ))}
      </Stack>
    )
  );
}

export function AuditEventSheet({
  event,
  onClose,
}: AuditEventSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatRecord, formatUser, formatConflictReason, listChanges} =
    useAuditTexts();
  const {action, docId} = event;
  return (
    <Sheet
      title={formatRecord(event)}
      isOpen
      onClose={onClose}
      footer={
        <Row isWrapping justify="flex-end">
          <Button
            variant="secondary"
            size="compact"
            label={t('audit.details.showHistory')}
            link={{name: 'AuditLog', params: {docId}}}
          />
          {action !== 'delete' && action !== 'merge' && (
            <Button
              size="compact"
              label={t('audit.details.openRecord')}
              link={getRecordLink(event)}
            />
          )}
        </Row>
      }>
      <Stack gap="sm">
        <DetailRow
          label={t('audit.columns.action')}
          value={t(`audit.actions.${action}`)}
        />
        <DetailRow
          label={t('audit.columns.reason')}
          value={formatConflictReason(event)}
        />
        <DetailRow label={t('audit.columns.user')} value={formatUser(event)} />
        <DetailRow
          label={t('audit.columns.time')}
          value={formatDateTime(event.occurredAt)}
        />
        <DetailRow label={t('audit.columns.note')} value={event.note} />
      </Stack>
      {event.collection === 'rentals' && <SignedEvidence event={event} />}
      <ChangeList
        changes={listChanges(event)}
        isRejected={isRejectedVersion(event)}
        isDeletion={!event.newValues}
      />
    </Sheet>
  );
}
