import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  sync: {
    title: 'Synchronisation',
    details: 'Détails',
    pending: 'En attente d’envoi',
    pendingCount_one: '{{count, number}} fiche',
    pendingCount_other: '{{count, number}} fiches',
    nothingPending: 'Rien',
    lastSync: 'Dernière synchro',
    never: 'Pas encore',
    syncNow: 'Synchroniser',
  },
  data: 'Données',
  account: 'Compte',
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter avec du travail non envoyé\u00a0?',
    message_one:
      '{{count, number}} fiche n’est pas encore sur le serveur. Elle reste sur cet appareil et sera envoyée à votre prochaine connexion ici.',
    message_other:
      '{{count, number}} fiches ne sont pas encore sur le serveur. Elles restent sur cet appareil et seront envoyées à votre prochaine connexion ici.',
  },
  about: {
    version: 'Version {{version}}',
    tagline: 'Louez et entretenez des plantes en pot, en ligne ou hors ligne.',
    server: 'Serveur',
    credits: 'Sources des données',
    geoNames:
      'Les noms de communes proviennent de GeoNames (geonames.org), sous licence CC BY 4.0.',
    openAddresses:
      'Les adresses, si votre serveur en dispose, proviennent d’OpenAddresses (openaddresses.io) et des organismes qui y sont cités.',
    assets:
      'Les icônes sont les Material Design Icons de Pictogrammers (Apache 2.0). Les PDF utilisent Noto Sans (SIL Open Font License).',
  },
};
