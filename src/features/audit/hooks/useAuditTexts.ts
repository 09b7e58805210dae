import {useTranslation} from 'react-i18next';
import type {AuditLogRow} from '@frondlet/core/audit';
import type {
  CareType,
  DeletionRequestState,
  Location,
  Language,
  PlantRating,
  PlantStatus,
  PotRating,
  RentalState,
  Role,
  Signature,
} from '@frondlet/core/documents';
import {LANGUAGE_NAMES} from '../../../i18n/language.service';
import {useCollection, useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {formatLocation} from '../../location/location.utils';
import {
  getRecordName,
  type NamedRecord,
} from '../../reports/utils/recordName.utils';
import {AUDIT_FIELDS, type AuditValueType} from '../auditFields';

export interface DisplayedValue {
  text: string;
  photoIds?: string[];
}

export interface FieldChange {
  label: string;
  previous?: DisplayedValue;
  next?: DisplayedValue;
}

interface AuditTexts {
  formatRecord: (event: AuditLogRow) => string;
  formatUser: (event: AuditLogRow) => string;
  formatConflictReason: (event: Pick<AuditLogRow, 'conflictReason'>) => string;
  listChanges: (event: AuditLogRow) => FieldChange[];
  summarizeChanges: (event: AuditLogRow) => string;
}

export function useAuditTexts(): AuditTexts {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatMoney} = useFormatters();
  const {currency} = useSession().organisation;

  function createNameFormatter(
    records: ReadonlyMap<string, NamedRecord>,
  ): (docId: string) => string {
    return docId => {
      const record = records.get(docId);
      return record ? getRecordName(record) : t('audit.values.deletedRecord');
    };
  }

  const formatters: Record<
    AuditValueType,
    (value: never, event: AuditLogRow) => string | undefined
  > = {
    text: value => String(value),
    date: formatDate,
    instant: formatDateTime,
    money: (amount: string) => formatMoney(amount, currency),
    boolean: value => t(value ? 'audit.values.yes' : 'audit.values.no'),
    plants: createNameFormatter(useCollection('plants')),
    species: createNameFormatter(useCollection('species')),
    customers: createNameFormatter(useCollection('customers')),
    users: createNameFormatter(useCollection('users')),
    state: (state, {collection}) =>
      collection === 'rentals'
        ? t(`domain.rentalState.${state as RentalState}`)
        : t(`privacy.state.${state as DeletionRequestState}`),
    plantStatus: (status: PlantStatus) => t(`domain.plantStatus.${status}`),
    careType: (type: CareType) => t(`domain.careType.${type}`),
    plantRating: (rating: PlantRating) => t(`domain.plantRating.${rating}`),
    potRating: (rating: PotRating) => t(`domain.potRating.${rating}`),
    role: (role: Role) => t(`domain.role.${role}`),
    language: (language: Language) => LANGUAGE_NAMES[language],
    location: (location: Location) => formatLocation(location, t),
    photos: ({length: count}: string[]) =>
      count > 0 ? t('audit.values.photos', {count}) : undefined,
    signature: ({signerName, signedAt}: Signature) =>
      t('audit.values.signature', {
        name: signerName,
        time: formatDateTime(signedAt),
      }),
  };

  function listChanges(event: AuditLogRow): FieldChange[] {
    return Object.entries(AUDIT_FIELDS).flatMap(([field, [labelKey, type]]) => {
      const [previous, next] = [event.previousValues, event.newValues].map(
        values => {
          const value = values?.[field] ?? undefined;
          const text =
            value === undefined
              ? undefined
              : formatters[type](value as never, event);
          return text
            ? {
                text,
                photoIds: type === 'photos' ? (value as string[]) : undefined,
              }
            : undefined;
        },
      );
      return previous || next ? {label: t(labelKey), previous, next} : [];
    });
  }

  return {
    formatRecord: ({collection, documentName}) =>
      t(`audit.records.${collection}`, {name: documentName ?? ''}),
    formatUser: ({userName}) => userName ?? t('audit.operator'),
    formatConflictReason: ({conflictReason}) =>
      conflictReason && conflictReason !== 'missing_reference'
        ? t(`audit.conflicts.reasons.${conflictReason}`)
        : '',
    listChanges,
    summarizeChanges: event =>
      joinMetadata(
        listChanges(event).map(({label, previous, next}) => {
          const nextText =
            event.newValues && (next?.text ?? t('audit.values.empty'));
          return `${label}: ${[previous?.text, nextText].filter(Boolean).join(' → ')}`;
        }),
      ).replace(/\s+/g, ' '),
  };
}
