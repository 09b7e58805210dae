import type {ServerTexts} from '../en';

export const receipts: ServerTexts['receipts'] = {
  title: {
    out: 'Bon de livraison',
    return: 'Bon de retour',
    replacement: 'Bon de remplacement',
  },
  customer: 'Client',
  address: 'Adresse',
  approximateAddress: locality => `Près de ${locality}`,
  erased: 'Effacé sur demande',
  section: {
    out: plantCount =>
      plantCount === 1 ? '1 plante livrée' : `${plantCount} plantes livrées`,
    return: plantCount =>
      plantCount === 1 ? '1 plante reprise' : `${plantCount} plantes reprises`,
  },
  columns: {
    plant: 'Plante',
    condition: 'État',
    startDate: 'Du',
    plannedReturnDate: 'Retour prévu',
    returnDate: 'Retour',
    dayCount: 'Jours',
    dailyRate: 'Tarif/jour',
    amountDue: 'Montant',
  },
  plantRating: {
    good: 'Bonne',
    fair: 'Moyenne',
    poor: 'Mauvaise',
    dead: 'Morte',
  },
  potRating: {
    intact: 'pot intact',
    damaged: 'pot abîmé',
    broken: 'pot cassé',
  },
  total: {
    out: 'Total par jour',
    return: 'Total pour la période de location',
  },
  photos: 'Photos',
  awaitedPhotos: photoCount =>
    photoCount === 1
      ? '1 photo n’était pas encore envoyée à la création de cet exemplaire.'
      : `${photoCount} photos n’étaient pas encore envoyées à la création de cet exemplaire.`,
  omittedPhotos: photoCount =>
    photoCount === 1
      ? '1 autre photo est conservée dans le dossier de location.'
      : `${photoCount} autres photos sont conservées dans le dossier de location.`,
  terms: 'Conditions',
  signature: 'Signature',
  signatureHint:
    'En signant, le client a confirmé l’exactitude des informations ci-dessus. Ce bon n’est pas une facture.',
  mail: {
    subject: (title, organisationName) => `${title} – ${organisationName}`,
    introduction: (signerName, signedAt) =>
      `Veuillez trouver ci-joint le bon signé par ${signerName} le ${signedAt}.`,
    replyHint: organisationName =>
      `Si vous constatez une erreur, répondez à cet e-mail pour joindre ${organisationName}.`,
  },
};
