import type {RentalSummary} from '../../../services/documents/documents.types';
import type {
  FlowDetails,
  FlowKind,
  FlowParams,
  FlowReferences,
  StoredFlow,
} from '../flow.types';
import {createEmptyDetails, selectOutPlants} from './flowDetails.utils';
import {groupPreparedDrafts, isPreparedDraft} from './savedDraft.utils';

/** True when an unfinished flow concerns the plant, rental or customer that `params` name. */
export function matchesFlowParams(
  details: FlowDetails,
  {plantId, rentalId, customerId}: FlowParams,
): boolean {
  if (rentalId) {
    return [
      ...details.returnRentalIds,
      ...Object.values(details.savedDraft?.rentalIdsByPlantId ?? {}),
    ].includes(rentalId);
  }
  if (plantId) {
    return details.outPlants.some(outPlant => outPlant.plantId === plantId);
  }
  return customerId !== undefined && details.customerId === customerId;
}

/** Returns the draft named by rentalId, or the draft that was saved for plantId alone. */
export function findSavedDraft(
  {plantId, rentalId, formId}: FlowParams,
  {openRentals}: FlowReferences,
): RentalSummary | undefined {
  if (plantId && !rentalId && !formId) {
    return [...groupPreparedDrafts(openRentals).values()].find(drafts =>
      drafts.every(draft => draft.plantId === plantId),
    )?.[0];
  }
  const rental = openRentals.get(rentalId ?? '');
  return isPreparedDraft(rental) ? rental : undefined;
}

/** Returns undefined when `params` name a record that is absent or in the wrong state. */
export function createNewFlow(
  kind: FlowKind,
  {plantId, rentalId, customerId}: FlowParams,
  references: FlowReferences,
): StoredFlow | undefined {
  const {plants, customers, openRentals, today} = references;
  const rental = openRentals.get(rentalId ?? '');
  if (
    (plantId && !plants.has(plantId)) ||
    (customerId && !customers.has(customerId)) ||
    (rentalId && (kind === 'rentOut' || rental?.state !== 'active'))
  ) {
    return undefined;
  }
  return {
    signerName: '',
    details: {
      ...selectOutPlants(
        createEmptyDetails(today),
        kind === 'rentOut' && plantId ? [plantId] : [],
        references,
      ),
      customerId: rental?.customerId ?? customerId,
      returnRentalIds: rental ? [rental.id] : [],
      isRentalFixed: rental !== undefined,
    },
  };
}
