import type {AuditLogRow} from '@frondlet/core/audit';
import type {Collection} from '@frondlet/core/documents';
import type {RouteTarget} from '../../app/navigation/route.types';

export function getRecordLink({collection, docId}: AuditLogRow): RouteTarget {
  const links: Record<Collection, RouteTarget> = {
    organisations: {name: 'OrganisationSettings'},
    users: {name: 'UserList'},
    species: {name: 'SpeciesEdit', params: {speciesId: docId}},
    plants: {name: 'PlantDetail', params: {plantId: docId}},
    customers: {name: 'CustomerDetail', params: {customerId: docId}},
    rentals: {name: 'RentalDetail', params: {rentalId: docId}},
    careEntries: {name: 'CareEntryDetail', params: {entryId: docId}},
    conditionEntries: {name: 'ConditionEntryDetail', params: {entryId: docId}},
    deletionRequests: {name: 'DeletionRequestList'},
  };
  return links[collection];
}

/** True when the event's newValues lost a conflict and exist only in the audit log. */
export function isRejectedVersion({conflictReason}: AuditLogRow): boolean {
  return (
    conflictReason === 'stale_write' ||
    conflictReason === 'rental_already_returned'
  );
}
