import type {Translation} from '../en';

export const photos: Translation['photos'] = {
  label: 'Photos',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
  takePhoto: 'Photographier',
  fromLibrary: 'Galerie',
  position: 'Photo {{number}} sur {{total}}',
  usage: '{{number}} sur {{limit}} photos',
  remove: 'Retirer la photo {{number}}',
  uploadState: {
    pending: 'En attente d’envoi',
    failed: 'Échec de l’envoi, nouvel essai prévu',
  },
  awaited: {
    thumbnail: 'Pas encore envoyée',
    full: 'Cette photo est encore sur le téléphone qui l’a prise. Elle apparaîtra ici après sa synchronisation.',
  },
  unavailable: {
    thumbnail: 'Connexion requise',
    full: 'Cette photo n’est pas sur cet appareil. Elle se chargera dès que le serveur sera joignable.',
  },
  errors: {
    limitReached:
      'Vous pouvez ajouter jusqu’à {{limit}} photos. Retirez-en une pour en ajouter une autre.',
    limitExceeded_one:
      'Vous pouvez ajouter jusqu’à {{limit}} photos\u00a0: {{count, number}} photo a été ignorée.',
    limitExceeded_other:
      'Vous pouvez ajouter jusqu’à {{limit}} photos\u00a0: {{count, number}} photos ont été ignorées.',
    failed:
      'Une photo n’a pas pu être ajoutée. Vérifiez que c’est bien une image et qu’il reste de l’espace sur l’appareil, puis réessayez.',
  },
  camera: {
    label: 'Appareil photo',
    shutter: 'Déclencheur',
    denied: 'Frondlet n’a pas accès à l’appareil photo',
    allowInSettings:
      'Autorisez l’appareil photo dans les réglages du téléphone, ou choisissez des photos dans votre galerie.',
    allowInBrowser:
      'Autorisez la caméra pour ce site dans les réglages du navigateur, ou choisissez des photos dans votre galerie.',
    openSettings: 'Ouvrir les réglages',
    unavailable:
      'Aucun appareil photo n’est disponible. Vous pouvez choisir des photos dans votre galerie.',
  },
  gallery: {
    label: 'Galerie de photos',
    previous: 'Photo précédente',
    next: 'Photo suivante',
  },
};
