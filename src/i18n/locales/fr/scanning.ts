import type {Translation} from '../en';

export const scanning: Translation['scanning'] = {
  screenTitle: 'Scanner une plante',
  panelTitle: 'Scanner des plantes',
  codeLabel: 'Code de la plante',
  codePlaceholder: 'Saisissez un code',
  submitCode: 'Trouver cette plante',
  added: '{{code}} ajoutée.',
  alreadyListed: '{{code}} est déjà dans la liste.',
  limitReached: 'Vous pouvez sélectionner au plus {{limit}} plantes à la fois.',
  unknownCode: 'Aucune plante n’a le code «\u00a0{{code}}\u00a0».',
  unknownLabel:
    'La plante de cette étiquette n’est pas sur cet appareil. Elle a peut-être été supprimée, ou n’est pas encore synchronisée.',
  notALabel: 'Ce n’est pas une étiquette de plante.',
  camera: {
    hint: 'Visez l’étiquette de la plante',
    denied: 'L’accès à l’appareil photo est désactivé',
    unavailable: 'L’appareil photo est indisponible',
    alternative:
      'Vous pouvez saisir le code de la plante ou utiliser une douchette.',
    openSettings: 'Ouvrir les réglages',
  },
};
