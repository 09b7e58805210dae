import type {Translation} from '../en';

export const photos: Translation['photos'] = {
  label: 'Fotos',
  count_one: '{{count, number}} Foto',
  count_other: '{{count, number}} Fotos',
  takePhoto: 'Fotografieren',
  fromLibrary: 'Aus Galerie',
  position: 'Foto {{number}} von {{total}}',
  usage: '{{number}} von {{limit}} Fotos',
  remove: 'Foto {{number}} entfernen',
  uploadState: {
    pending: 'Wartet auf Upload',
    failed: 'Upload fehlgeschlagen, wird wiederholt',
  },
  awaited: {
    thumbnail: 'Upload steht aus',
    full: 'Dieses Foto ist noch auf dem Handy, mit dem es aufgenommen wurde. Es erscheint hier nach dessen Abgleich.',
  },
  unavailable: {
    thumbnail: 'Nur online',
    full: 'Dieses Foto ist nicht auf diesem Gerät. Es wird geladen, sobald der Server erreichbar ist.',
  },
  errors: {
    limitReached:
      'Bis zu {{limit}} Fotos sind möglich. Entfernen Sie eines, um ein anderes hinzuzufügen.',
    limitExceeded_one:
      'Bis zu {{limit}} Fotos sind möglich, daher wurde {{count, number}} Foto ausgelassen.',
    limitExceeded_other:
      'Bis zu {{limit}} Fotos sind möglich, daher wurden {{count, number}} Fotos ausgelassen.',
    failed:
      'Ein Foto konnte nicht hinzugefügt werden. Prüfen Sie, ob es ein Bild ist und das Gerät freien Speicher hat, und versuchen Sie es erneut.',
  },
  camera: {
    label: 'Kamera',
    shutter: 'Auslöser',
    denied: 'Frondlet darf die Kamera nicht verwenden',
    allowInSettings:
      'Erlauben Sie die Kamera in den Einstellungen Ihres Handys oder wählen Sie Fotos aus der Galerie.',
    allowInBrowser:
      'Erlauben Sie die Kamera in den Browsereinstellungen für diese Seite oder wählen Sie Fotos aus der Galerie.',
    openSettings: 'Einstellungen öffnen',
    unavailable:
      'Es ist keine Kamera verfügbar. Sie können stattdessen Fotos aus der Galerie wählen.',
  },
  gallery: {
    label: 'Fotogalerie',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
  },
};
