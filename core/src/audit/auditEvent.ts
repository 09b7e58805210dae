import type {Collection, ConflictReason} from '../documents';

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'delete',
  'restore',
  'activate',
  'return',
  'cancel',
  'retire',
  'conflict',
  'assignPlant',
  'acceptDates',
  'correct',
  'merge',
  'import',
  'erase',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const UNAUDITED_FIELDS = new Set([
  'id',
  'orgId',
  'createdAt',
  'updatedAt',
  'serverUpdatedAt',
  'statusChangedAt',
  'retiredAt',
  'returnRecordedAt',
  'deleted',
]);
const SUBJECT_FIELDS = ['customerId', 'subjectId'];

export type FieldValues = Record<string, unknown>;

export interface AuditEvent {
  action: AuditAction;
  collection: Collection;
  docId: string;
  /** Absent for an operator's command. */
  userId?: string;
  /** Marks a sync conflict. When `action` is "conflict", `newValues` holds the pushed values. */
  conflictReason?: ConflictReason;
  /** The reason that the user gave. */
  note?: string;
  previousValues?: FieldValues;
  newValues?: FieldValues;
  /** The customers and users, besides docId, whose personal data the values may hold. */
  subjectIds?: string[];
}

export interface AuditedChange extends Pick<
  AuditEvent,
  'action' | 'collection' | 'docId' | 'userId' | 'conflictReason' | 'note'
> {
  /** Omit for a new document: the document itself holds its first values. */
  previous?: object;
  /** Omit for a deletion, so that the event keeps every field. */
  next?: object;
}

export function listChangedFields(previous: object, next: object): string[] {
  return Object.keys({...previous, ...next}).filter(field => {
    const previousValue = (previous as FieldValues)[field];
    const nextValue = (next as FieldValues)[field];
    return (
      previousValue !== nextValue &&
      !UNAUDITED_FIELDS.has(field) &&
      JSON.stringify(previousValue) !== JSON.stringify(nextValue)
    );
  });
}

function pickValues(version: object, fields: string[]): FieldValues {
  return Object.fromEntries(
    fields.map(field => [field, (version as FieldValues)[field] ?? null]),
  );
}

/** Creates an event that holds the fields in which `previous` and `next` differ. */
export function createAuditEvent({
  previous,
  next,
  ...event
}: AuditedChange): AuditEvent {
  if (!previous) {
    return event;
  }
  const changedFields = listChangedFields(previous, next ?? {});
  const subjectIds = [previous, next ?? {}]
    .flatMap(version => Object.values(pickValues(version, SUBJECT_FIELDS)))
    .filter(subjectId => typeof subjectId === 'string');
  return {
    ...event,
    previousValues: pickValues(previous, changedFields),
    newValues: next && pickValues(next, changedFields),
    subjectIds: [...new Set(subjectIds)],
  };
}
