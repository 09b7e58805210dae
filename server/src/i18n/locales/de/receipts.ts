import type {ServerTexts} from '../en';

export const receipts: ServerTexts['receipts'] = {
  title: {
    out: 'Übergabebeleg',
    return: 'Rückgabebeleg',
    replacement: 'Tauschbeleg',
  },
  customer: 'Kunde',
  address: 'Adresse',
  approximateAddress: locality => `Nahe ${locality}`,
  erased: 'Auf Antrag gelöscht',
  section: {
    out: plantCount =>
      plantCount === 1
        ? '1 Pflanze übergeben'
        : `${plantCount} Pflanzen übergeben`,
    return: plantCount =>
      plantCount === 1
        ? '1 Pflanze zurückgegeben'
        : `${plantCount} Pflanzen zurückgegeben`,
  },
  columns: {
    plant: 'Pflanze',
    condition: 'Zustand',
    startDate: 'Von',
    plannedReturnDate: 'Geplant bis',
    returnDate: 'Rückgabe',
    dayCount: 'Tage',
    dailyRate: 'Tagespreis',
    amountDue: 'Betrag',
  },
  plantRating: {good: 'Gut', fair: 'Mittel', poor: 'Schlecht', dead: 'Tot'},
  potRating: {
    intact: 'Topf intakt',
    damaged: 'Topf beschädigt',
    broken: 'Topf zerbrochen',
  },
  total: {
    out: 'Summe pro Tag',
    return: 'Summe für die Mietdauer',
  },
  photos: 'Fotos',
  awaitedPhotos: photoCount =>
    photoCount === 1
      ? '1 Foto war beim Erstellen dieses Exemplars noch nicht hochgeladen.'
      : `${photoCount} Fotos waren beim Erstellen dieses Exemplars noch nicht hochgeladen.`,
  omittedPhotos: photoCount =>
    photoCount === 1
      ? '1 weiteres Foto liegt bei den Mietunterlagen.'
      : `${photoCount} weitere Fotos liegen bei den Mietunterlagen.`,
  terms: 'Bedingungen',
  signature: 'Unterschrift',
  signatureHint:
    'Mit seiner Unterschrift hat der Kunde bestätigt, dass die obigen Angaben richtig sind. Dieser Beleg ist keine Rechnung.',
  mail: {
    subject: (title, organisationName) => `${title} von ${organisationName}`,
    introduction: (signerName, signedAt) =>
      `Im Anhang finden Sie den Beleg, den ${signerName} am ${signedAt} unterschrieben hat.`,
    replyHint: organisationName =>
      `Falls etwas nicht stimmt, erreichen Sie ${organisationName} mit einer Antwort auf diese E-Mail.`,
  },
};
