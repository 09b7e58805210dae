import type {CareEntry, Plant} from '@frondlet/core/documents';
import type {RentalSummary} from './documents.types';
import {createColumnCodec} from './rowCodec.utils';

// The documents that lists load by the ten thousand. The compiler reports a missing field.

export const PLANT_CODEC = createColumnCodec<Plant>((columns, index) => ({
  id: columns.id[index],
  orgId: columns.orgId[index],
  updatedAt: columns.updatedAt[index],
  serverUpdatedAt: columns.serverUpdatedAt[index],
  deleted: columns.deleted[index],
  createdAt: columns.createdAt[index],
  createdBy: columns.createdBy[index],
  code: columns.code[index],
  requestedCode: columns.requestedCode[index],
  speciesId: columns.speciesId[index],
  potDescription: columns.potDescription[index],
  purchaseDate: columns.purchaseDate[index],
  notes: columns.notes[index],
  photoIds: columns.photoIds[index],
  status: columns.status[index],
  statusChangedAt: columns.statusChangedAt[index],
  retiredAt: columns.retiredAt[index],
  currentRentalId: columns.currentRentalId[index],
  rentalCount: columns.rentalCount[index],
}));

export const RENTAL_SUMMARY_CODEC = createColumnCodec<RentalSummary>(
  (columns, index) => ({
    id: columns.id[index],
    orgId: columns.orgId[index],
    updatedAt: columns.updatedAt[index],
    serverUpdatedAt: columns.serverUpdatedAt[index],
    deleted: columns.deleted[index],
    createdAt: columns.createdAt[index],
    plantId: columns.plantId[index],
    originalPlantId: columns.originalPlantId[index],
    customerId: columns.customerId[index],
    lenderUserId: columns.lenderUserId[index],
    state: columns.state[index],
    conflictReason: columns.conflictReason[index],
    replacesRentalId: columns.replacesRentalId[index],
    startDate: columns.startDate[index],
    plannedReturnDate: columns.plannedReturnDate[index],
    dailyRate: columns.dailyRate[index],
    placement: columns.placement[index],
    deliveryLocation: columns.deliveryLocation[index],
    outPhotoIds: columns.outPhotoIds[index],
    outConditionId: columns.outConditionId[index],
    outSignature: columns.outSignature[index],
    outSignatureGroupId: columns.outSignatureGroupId[index],
    returnDate: columns.returnDate[index],
    returnedAt: columns.returnedAt[index],
    returnRecordedAt: columns.returnRecordedAt[index],
    returnUserId: columns.returnUserId[index],
    returnLocation: columns.returnLocation[index],
    returnPhotoIds: columns.returnPhotoIds[index],
    returnConditionId: columns.returnConditionId[index],
    returnSignature: columns.returnSignature[index],
    returnSignatureGroupId: columns.returnSignatureGroupId[index],
    amountDue: columns.amountDue[index],
  }),
);

export const CARE_ENTRY_CODEC = createColumnCodec<CareEntry>(
  (columns, index) => ({
    id: columns.id[index],
    orgId: columns.orgId[index],
    updatedAt: columns.updatedAt[index],
    serverUpdatedAt: columns.serverUpdatedAt[index],
    deleted: columns.deleted[index],
    userId: columns.userId[index],
    plantId: columns.plantId[index],
    rentalId: columns.rentalId[index],
    visitId: columns.visitId[index],
    capturedAt: columns.capturedAt[index],
    location: columns.location[index],
    type: columns.type[index],
    inCare: columns.inCare[index],
    note: columns.note[index],
    photoIds: columns.photoIds[index],
  }),
);
