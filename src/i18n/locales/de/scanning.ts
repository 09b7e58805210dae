import type {Translation} from '../en';

export const scanning: Translation['scanning'] = {
  screenTitle: 'Pflanze scannen',
  panelTitle: 'Pflanzen scannen',
  codeLabel: 'Pflanzencode',
  codePlaceholder: 'Pflanzencode eingeben',
  submitCode: 'Diese Pflanze suchen',
  added: '{{code}} hinzugefügt.',
  alreadyListed: '{{code}} steht schon in der Liste.',
  limitReached: 'Sie können höchstens {{limit}} Pflanzen auf einmal auswählen.',
  unknownCode: 'Keine Pflanze hat den Code „{{code}}“.',
  unknownLabel:
    'Die Pflanze zu diesem Etikett ist nicht auf diesem Gerät. Sie wurde vielleicht gelöscht oder ist noch nicht abgeglichen.',
  notALabel: 'Das ist kein Pflanzenetikett.',
  camera: {
    hint: 'Richten Sie die Kamera auf das Etikett',
    denied: 'Der Kamerazugriff ist aus',
    unavailable: 'Die Kamera ist nicht verfügbar',
    alternative:
      'Sie können den Pflanzencode eingeben oder einen Handscanner verwenden.',
    openSettings: 'Einstellungen öffnen',
  },
};
