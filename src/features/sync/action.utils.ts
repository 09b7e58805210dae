import type {RouteTarget} from '../../app/navigation/route.types';
import type {IconName} from '../../shared/components';
import type {
  ActionKind,
  OutboxItem,
  ResidentCollections,
} from '../../shared/hooks/data';

const MAX_LISTED_NAME_COUNT = 3;

export const ACTION_ICONS: Record<ActionKind, IconName> = {
  savePlant: 'sprout-outline',
  retirePlant: 'archive-outline',
  deletePlant: 'trash-can-outline',
  saveSpecies: 'leaf',
  deleteSpecies: 'trash-can-outline',
  saveCustomer: 'domain',
  deleteCustomer: 'trash-can-outline',
  saveRentalDraft: 'file-edit-outline',
  cancelRental: 'cancel',
  rentOut: 'truck-delivery-outline',
  returnRental: 'keyboard-return',
  extendRental: 'calendar-edit',
  replacePlant: 'swap-horizontal',
  recordCare: 'watering-can-outline',
  logCondition: 'clipboard-check-outline',
  deleteEntries: 'trash-can-outline',
  requestDeletion: 'account-remove-outline',
};

function getItemName(
  {docId, payload = {}}: OutboxItem,
  {plants, customers, species, users}: ResidentCollections,
): unknown {
  const id = String(payload.plantId ?? payload.subjectId ?? docId);
  return (
    payload.code ??
    payload.name ??
    payload.commonName ??
    plants.get(id)?.code ??
    customers.get(id)?.name ??
    species.get(id)?.commonName ??
    users.get(id)?.displayName
  );
}

/** Names what `items` concern, such as "P-1, P-2, P-3 +4". */
export function describeSubjects(
  items: readonly OutboxItem[],
  collections: ResidentCollections,
): string {
  const names = [
    ...new Set(items.map(item => getItemName(item, collections))),
  ].filter(Boolean);
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return (
    names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') +
    (omittedCount > 0 ? ` +${omittedCount}` : '')
  );
}

/** Returns the form in which the user can repeat the action, if its document still exists. */
export function findEditRoute(
  kind: ActionKind,
  {docId}: OutboxItem,
  {plants, customers, species, openRentals}: ResidentCollections,
): RouteTarget | undefined {
  const rentalState = openRentals.get(docId)?.state;
  if (kind === 'savePlant' && plants.has(docId)) {
    return {name: 'PlantEdit', params: {plantId: docId}};
  }
  if (kind === 'saveCustomer' && customers.has(docId)) {
    return {name: 'CustomerEdit', params: {customerId: docId}};
  }
  if (kind === 'saveSpecies' && species.has(docId)) {
    return {name: 'SpeciesEdit', params: {speciesId: docId}};
  }
  if (kind === 'saveRentalDraft' && rentalState === 'draft') {
    return {name: 'RentOut', params: {rentalId: docId}};
  }
  if (kind === 'extendRental' && rentalState === 'active') {
    return {name: 'ExtendRentals', params: {rentalId: docId}};
  }
  return undefined;
}
