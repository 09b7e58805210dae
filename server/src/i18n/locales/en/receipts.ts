export const receipts = {
  title: {
    out: 'Handover receipt',
    return: 'Return receipt',
    replacement: 'Replacement receipt',
  },
  customer: 'Customer',
  address: 'Address',
  approximateAddress: (locality: string): string => `Near ${locality}`,
  erased: 'Erased on request',
  section: {
    out: (plantCount: number): string =>
      plantCount === 1
        ? '1 plant handed over'
        : `${plantCount} plants handed over`,
    return: (plantCount: number): string =>
      plantCount === 1 ? '1 plant returned' : `${plantCount} plants returned`,
  },
  columns: {
    plant: 'Plant',
    condition: 'Condition',
    startDate: 'From',
    plannedReturnDate: 'Planned return',
    returnDate: 'Returned',
    dayCount: 'Days',
    dailyRate: 'Daily rate',
    amountDue: 'Amount',
  },
  plantRating: {good: 'Good', fair: 'Fair', poor: 'Poor', dead: 'Dead'},
  potRating: {
    intact: 'pot intact',
    damaged: 'pot damaged',
    broken: 'pot broken',
  },
  total: {out: 'Total per day', return: 'Total for the rental period'},
  photos: 'Photos',
  awaitedPhotos: (photoCount: number): string =>
    photoCount === 1
      ? '1 photo had not been uploaded when this copy was made.'
      : `${photoCount} photos had not been uploaded when this copy was made.`,
  omittedPhotos: (photoCount: number): string =>
    photoCount === 1
      ? '1 more photo is kept with the rental records.'
      : `${photoCount} more photos are kept with the rental records.`,
  terms: 'Terms',
  signature: 'Signature',
  signatureHint:
    'By signing, the customer confirmed that the details above are correct. This receipt is not an invoice.',
  mail: {
    subject: (title: string, organisationName: string): string =>
      `${title} from ${organisationName}`,
    introduction: (signerName: string, signedAt: string): string =>
      `Attached is the receipt that ${signerName} signed on ${signedAt}.`,
    replyHint: (organisationName: string): string =>
      `If anything in it looks wrong, reply to this e-mail to reach ${organisationName}.`,
  },
};
