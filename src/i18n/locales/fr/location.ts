import type {Translation} from '../en';

export const location: Translation['location'] = {
  address: 'Adresse',
  approximateAddress: 'Près de {{address}}',
  accuracy: '±{{metres, number}}\u00a0m',
  notRecorded: 'Non renseignée',
  refresh: 'Actualiser ma position',
  openSettings: 'Autoriser la localisation',
  earlierAddresses: 'Livraisons précédentes',
  source: {gps: 'GPS', manual: 'Saisie à la main'},
  hint: {
    locating: 'Recherche de votre position… Inutile d’attendre.',
    ok: 'Remplie d’après votre position. Vous pouvez la modifier.',
    approximate:
      'Approximative\u00a0: c’est la commune la plus proche. Ajoutez la rue si vous la connaissez.',
    coordinatesOnly:
      'Position trouvée. L’adresse sera recherchée à la synchro.',
    denied: 'La localisation est désactivée. Vous pouvez saisir l’adresse.',
    unavailable:
      'Votre position est indisponible. Vous pouvez saisir l’adresse.',
    timeout: 'Pas de signal GPS ici. Vous pouvez saisir l’adresse.',
  },
};
