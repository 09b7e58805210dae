import type {Translation} from '../en';

export const location: Translation['location'] = {
  address: 'Adresse',
  approximateAddress: 'Nahe {{address}}',
  accuracy: '±{{metres, number}}\u00a0m',
  notRecorded: 'Nicht erfasst',
  refresh: 'Standort neu bestimmen',
  openSettings: 'Standortzugriff erlauben',
  earlierAddresses: 'Frühere Lieferungen',
  source: {gps: 'GPS', manual: 'Manuell eingegeben'},
  hint: {
    locating: 'Standort wird bestimmt… Sie müssen nicht warten.',
    ok: 'Aus Ihrem Standort übernommen. Sie können sie ändern.',
    approximate:
      'Ungefähr: Das ist der nächste Ort. Ergänzen Sie die Straße, falls bekannt.',
    coordinatesOnly:
      'Standort gefunden. Die Adresse wird beim Abgleich ermittelt.',
    denied: 'Der Standortzugriff ist aus. Sie können die Adresse eingeben.',
    unavailable:
      'Ihr Standort ist nicht verfügbar. Sie können die Adresse eingeben.',
    timeout: 'Hier gibt es kein GPS-Signal. Sie können die Adresse eingeben.',
  },
};
